import { listBlockedMembersQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { blockMember, listBlockedMembers, unblockMember } from '@/lib/api/generated/sdk.gen';
import type { UserSummary } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';
import { getDisplayName } from '@/lib/text/get-display-name';

import { CONTENT_OPERATIONS } from './content-operations';

const BLOCK_OPERATIONS = [...CONTENT_OPERATIONS, 'listBlockedMembers'] as const;

export function useBlockedMembers() {
  return usePagedQuery({
    queryKey: listBlockedMembersQueryKey(),
    fetchPage: (cursor, signal) => listBlockedMembers({ query: { cursor }, signal }),
  });
}

export function useBlockMember() {
  return useWriteMutation({
    sendRequest: ({ id }: UserSummary) => blockMember({ path: { id } }),
    invalidates: BLOCK_OPERATIONS,
    onSuccess: (_data, member) =>
      showToast(i18n.t('reports:block.success', { name: getDisplayName(member) })),
  });
}

export function useUnblockMember() {
  return useWriteMutation({
    sendRequest: ({ id }: UserSummary) => unblockMember({ path: { id } }),
    invalidates: BLOCK_OPERATIONS,
    onSuccess: (_data, member) =>
      showToast(i18n.t('reports:blockedMembers.unblocked', { name: getDisplayName(member) })),
  });
}

import { useQuery } from '@tanstack/react-query';

import {
  getOwnSuspensionOptions,
  listMembersQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listMembers, reinstateMember, suspendMember } from '@/lib/api/generated/sdk.gen';
import type { MemberSummary, SuspensionFields } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

export function useOwnSuspension() {
  return useQuery(getOwnSuspensionOptions());
}

export function useMemberSearch(search: { query: string; suspendedOnly: boolean }) {
  return usePagedQuery({
    queryKey: listMembersQueryKey({ query: search }),
    fetchPage: (cursor, signal) => listMembers({ query: { ...search, cursor }, signal }),
  });
}

export function useSuspendMember({ id, nickname }: MemberSummary, draftKey: string) {
  return useWriteMutation({
    sendRequest: (body: SuspensionFields) => suspendMember({ path: { id }, body }),
    invalidates: ['listMembers'],
    draftKey,
    onSuccess: () => showToast(i18n.t('moderator:members.suspendDone', { name: nickname })),
  });
}

export function useReinstateMember({ id, nickname }: MemberSummary) {
  return useWriteMutation({
    sendRequest: () => reinstateMember({ path: { id } }),
    invalidates: ['listMembers'],
    onSuccess: () => showToast(i18n.t('moderator:members.reinstateDone', { name: nickname })),
  });
}

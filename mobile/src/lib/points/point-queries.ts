import { useQuery } from '@tanstack/react-query';

import {
  getPointSummaryOptions,
  listPointEntriesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listPointEntries } from '@/lib/api/generated/sdk.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function usePointSummary() {
  return useQuery({ ...getPointSummaryOptions(), ...PERSIST_PRIVATE, enabled: useIsSignedIn() });
}

export function usePointEntries() {
  return usePagedQuery({
    queryKey: listPointEntriesQueryKey(),
    fetchPage: (cursor, signal) => listPointEntries({ query: { cursor }, signal }),
  });
}

import { listAuditEntriesQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { listAuditEntries } from '@/lib/api/generated/sdk.gen';
import { usePagedQuery } from '@/lib/query/use-paged-query';

/** Always stale, because every moderator action adds an entry. */
export function useAuditEntries() {
  return usePagedQuery({
    queryKey: listAuditEntriesQueryKey(),
    fetchPage: (cursor, signal) => listAuditEntries({ query: { cursor }, signal }),
    staleTime: 0,
  });
}

import { listErrorReportGroupsQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { listErrorReportGroups } from '@/lib/api/generated/sdk.gen';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function useErrorReportGroups() {
  return usePagedQuery({
    queryKey: listErrorReportGroupsQueryKey(),
    fetchPage: (cursor, signal) => listErrorReportGroups({ query: { cursor }, signal }),
  });
}

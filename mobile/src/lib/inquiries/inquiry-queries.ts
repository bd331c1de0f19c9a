import { useQuery } from '@tanstack/react-query';

import {
  getInquiryOptions,
  getSupportContactOptions,
  listInquiryQueueQueryKey,
  listOwnInquiriesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listInquiryQueue, listOwnInquiries } from '@/lib/api/generated/sdk.gen';
import { PERSIST_PUBLIC } from '@/lib/query/persistence';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function useOwnInquiries() {
  return usePagedQuery({
    queryKey: listOwnInquiriesQueryKey(),
    fetchPage: (cursor, signal) => listOwnInquiries({ query: { cursor }, signal }),
  });
}

export function useInquiryQueue() {
  return usePagedQuery({
    queryKey: listInquiryQueueQueryKey(),
    fetchPage: (cursor, signal) => listInquiryQueue({ query: { cursor }, signal }),
  });
}

export function useInquiry(id: string) {
  return useQuery(getInquiryOptions({ path: { id } }));
}

export function useSupportContact() {
  return useQuery({ ...getSupportContactOptions(), ...PERSIST_PUBLIC });
}

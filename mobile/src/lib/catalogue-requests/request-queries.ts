import { useQuery } from '@tanstack/react-query';

import {
  getCatalogueRequestOptions,
  listCatalogueRequestQueueQueryKey,
  listOwnCatalogueRequestsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listCatalogueRequestQueue, listOwnCatalogueRequests } from '@/lib/api/generated/sdk.gen';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function useOwnCatalogueRequests() {
  return usePagedQuery({
    queryKey: listOwnCatalogueRequestsQueryKey(),
    fetchPage: (cursor, signal) => listOwnCatalogueRequests({ query: { cursor }, signal }),
  });
}

export function useCatalogueRequestQueue() {
  return usePagedQuery({
    queryKey: listCatalogueRequestQueueQueryKey(),
    fetchPage: (cursor, signal) => listCatalogueRequestQueue({ query: { cursor }, signal }),
  });
}

/** Never cached, so that a decision starts from the product's current version. */
export function useCatalogueRequest(id: string) {
  return useQuery({ ...getCatalogueRequestOptions({ path: { id } }), gcTime: 0 });
}

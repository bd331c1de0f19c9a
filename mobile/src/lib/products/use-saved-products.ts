import { useQuery } from '@tanstack/react-query';

import {
  getSavedProductStatusOptions,
  listSavedProductsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listSavedProducts, saveProduct, unsaveProduct } from '@/lib/api/generated/sdk.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

export function useSavedProducts() {
  return usePagedQuery({
    ...PERSIST_PRIVATE,
    queryKey: listSavedProductsQueryKey(),
    fetchPage: (cursor, signal) => listSavedProducts({ query: { cursor }, signal }),
    enabled: useIsSignedIn(),
  });
}

export function useIsProductSaved(productId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    ...getSavedProductStatusOptions({ path: { id: productId } }),
    ...PERSIST_PRIVATE,
    enabled: isSignedIn,
  });
  return isSignedIn && data?.saved === true;
}

export function useSetProductSaved(productId: string) {
  const path = { id: productId };
  return useWriteMutation({
    sendRequest: (saved: boolean) => (saved ? saveProduct({ path }) : unsaveProduct({ path })),
    onSuccess: (_data, saved) =>
      queryClient.setQueryData(getSavedProductStatusOptions({ path }).queryKey, { saved }),
    invalidates: ['listSavedProducts', 'getSavedProductStatus'],
  });
}

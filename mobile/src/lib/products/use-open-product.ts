import { useNavigation } from '@react-navigation/native';

import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { queryClient } from '@/lib/query/query-client';

function getSummaryQueryKey(productId: string): string[] {
  return ['productSummary', productId];
}

export function getCachedProductSummary(productId: string): ProductSummary | undefined {
  return queryClient.getQueryData(getSummaryQueryKey(productId));
}

/** Opens Product with the summary cached, so that its first frame has the photo and name. */
export function useOpenProduct(): (product: ProductSummary) => void {
  const navigation = useNavigation();
  return (product) => {
    queryClient.setQueryData(getSummaryQueryKey(product.id), product);
    navigation.navigate('Product', { productId: product.id });
  };
}

import { createURL } from 'expo-linking';
import { Share } from 'react-native';

import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { showErrorToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

import { getProductFullName } from './product-names';

/** Opens the system share sheet with the product's name and deep link. */
export async function shareProduct(product: ProductSummary): Promise<void> {
  try {
    const url = createURL(`products/${product.id}`);
    await Share.share({ message: `${getProductFullName(product)}\n${url}` });
  } catch {
    showErrorToast(i18n.t('products:detail.shareFailed'));
  }
}

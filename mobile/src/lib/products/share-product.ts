import { createURL } from 'expo-linking';
import { Share } from 'react-native';

import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { showErrorToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Opens the system share sheet with the product's name and deep link. */
export async function shareProduct({ id, brand, name }: ProductSummary): Promise<void> {
  try {
    await Share.share({ message: `${brand} ${name}\n${createURL(`products/${id}`)}`.trim() });
  } catch {
    showErrorToast(i18n.t('products:detail.shareFailed'));
  }
}

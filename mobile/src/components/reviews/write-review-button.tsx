import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { useOwnReviewStatus } from '@/lib/reviews/review-queries';

export function WriteReviewButton({ product }: { product: ProductSummary }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { data: status } = useOwnReviewStatus(product.id);
  return (
    <WriteButton
      fill
      label={status?.review ? t('edit') : t('write')}
      onPress={() => navigation.navigate('ReviewForm', { productId: product.id })}
    />
  );
}

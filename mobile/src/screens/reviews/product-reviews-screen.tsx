import { useTranslation } from 'react-i18next';

import { ProductNotFoundState } from '@/components/products/product-not-found-state';
import { ProductReviewList } from '@/components/reviews/product-review-list';
import { ReviewCardSkeleton } from '@/components/reviews/review-card';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useProduct } from '@/lib/products/use-product';

export function ProductReviewsScreen({ route }: ScreenProps<'ProductReviews'>) {
  const { t } = useTranslation('reviews');
  const { productId, ...initialFilters } = route.params;
  const productQuery = useProduct(productId);
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryContent
        query={productQuery}
        skeleton={<ReviewCardSkeleton />}
        notFoundState={<ProductNotFoundState />}
      >
        {(product) => (
          <ProductReviewList
            product={product}
            initialFilters={initialFilters}
            onRefresh={productQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

import Share from 'lucide-react-native/icons/share-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NutritionSection } from '@/components/product-detail/nutrition-section';
import { ProductActionBar } from '@/components/product-detail/product-action-bar';
import { ProductOverview } from '@/components/product-detail/product-overview';
import { ProductSkeleton } from '@/components/product-detail/product-skeleton';
import { RawMaterialsSection } from '@/components/product-detail/raw-materials-section';
import { SaveProductButton } from '@/components/product-detail/save-product-button';
import {
  type Section,
  SectionedScrollView,
} from '@/components/product-detail/sectioned-scroll-view';
import { ProductNotFoundState } from '@/components/products/product-not-found-state';
import { ProductReviewsSection } from '@/components/reviews/product-reviews-section';
import { Divider } from '@/components/ui/divider';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';
import { getProductShortName } from '@/lib/products/product-names';
import { shareProduct } from '@/lib/products/share-product';
import { getCachedProductSummary } from '@/lib/products/use-open-product';
import { useProduct } from '@/lib/products/use-product';
import { invalidateOperations } from '@/lib/query/query-client';

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation('products');
  const { productId } = route.params;
  const productQuery = useProduct(productId);
  const product = productQuery.data;
  const summary = product ?? getCachedProductSummary(productId);
  const sections = useMemo(() => (product ? buildSections(product) : []), [product]);
  const [areTabsPinned, setAreTabsPinned] = useState(false);

  const actions = summary && (
    <>
      <SaveProductButton productId={productId} />
      <IconButton
        icon={Share}
        size={22}
        label={t('detail.share')}
        onPress={() => shareProduct(summary)}
      />
    </>
  );

  function refreshProduct(): Promise<unknown> {
    invalidateOperations(['listProductReviews', 'getDailyPortion']);
    return productQuery.refetch();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={areTabsPinned && product ? getProductShortName(product) : undefined}
          actions={actions}
        />
      }
    >
      <QueryContent
        query={{ ...productQuery, data: summary }}
        skeleton={<ProductSkeleton includesOverview />}
        notFoundState={<ProductNotFoundState />}
      >
        {(loadedSummary) => (
          <>
            <SectionedScrollView
              header={
                <>
                  <ProductOverview product={loadedSummary} />
                  <QueryContent isCompact query={productQuery} skeleton={<ProductSkeleton />}>
                    {() => <Divider variant="band" />}
                  </QueryContent>
                </>
              }
              sections={sections}
              areTabsPinned={areTabsPinned}
              onTabsPinnedChange={setAreTabsPinned}
              onRefresh={refreshProduct}
            />
            {product && <ProductActionBar product={product} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function buildSections(product: ProductDetail): Section[] {
  const sections: Section[] = [];
  if (product.nutrition) {
    sections.push({
      value: 'nutrition',
      label: i18n.t('products:detail.nutrition'),
      content: <NutritionSection product={product} nutrition={product.nutrition} />,
    });
  }
  sections.push({
    value: 'rawMaterials',
    label: i18n.t('products:detail.rawMaterials'),
    content: <RawMaterialsSection product={product} />,
  });
  sections.push({
    value: 'reviews',
    label: i18n.t('reviews:title'),
    content: <ProductReviewsSection product={product} />,
  });
  return sections;
}

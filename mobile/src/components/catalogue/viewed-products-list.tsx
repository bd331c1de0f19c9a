import { useTranslation } from 'react-i18next';

import { renderProductCard } from '@/components/products/product-card';
import { ErrorState } from '@/components/ui/error-state';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import { useViewedProducts } from '@/lib/products/use-viewed-products';

/** Replaces the search results while they cannot be loaded offline. */
export function ViewedProductsList({
  searchText,
  onRetry,
}: {
  searchText: string;
  onRetry: () => void;
}) {
  const { t } = useTranslation('products');
  const viewedProductsQuery = useViewedProducts(searchText);
  const header = (
    <Column gap="xxs" style={{ paddingBottom: SPACING.md }}>
      <Text role="heading" variant="row">
        {t('catalogue.viewed.title')}
      </Text>
      <Text variant="hint" color="textTertiary">
        {t('catalogue.viewed.message')}
      </Text>
    </Column>
  );
  return (
    <QueryList
      variant="cards"
      isRefreshable={false}
      query={viewedProductsQuery}
      header={viewedProductsQuery.data?.items.length ? header : undefined}
      renderItem={renderProductCard}
      emptyState={<ErrorState error={null} onRetry={onRetry} />}
    />
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSearchResultRenderer } from '@/components/catalogue/use-search-result-renderer';
import { RequestProductButton } from '@/components/catalogue-requests/request-product-button';
import { DictionaryMatches } from '@/components/dictionary/dictionary-matches';
import { ProductCardSkeleton } from '@/components/products/product-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SectionHeader } from '@/components/ui/section-header';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { openTab } from '@/lib/navigation/navigation-ref';
import { useProductSearch } from '@/lib/products/use-product-search';

/** Dictionary matches, then products. */
export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('home');
  const productsQuery = useProductSearch({ query });
  const renderProduct = useSearchResultRenderer(query);
  // Offline, the placeholder would keep showing the products of the previous query.
  const isOutdated = productsQuery.isPlaceholderData && productsQuery.isPaused;

  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <QueryList
      ref={listRef}
      variant="cards"
      query={isOutdated ? { ...productsQuery, data: undefined } : productsQuery}
      renderItem={renderProduct}
      skeleton={<ProductCardSkeleton />}
      header={
        <Column gap="lg" style={styles.header}>
          <DictionaryMatches query={query} />
          <Column paddingHorizontal="lg">
            <SectionHeader
              title={t('search.products')}
              onSeeAll={() => openTab('Catalogue', { query })}
            />
          </Column>
        </Column>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={SearchX}
          title={t('search.noProductsTitle', { query })}
          message={t('search.noProductsMessage')}
          action={<RequestProductButton query={query} />}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  // Dictionary rows add their own gutter.
  header: { marginHorizontal: -GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

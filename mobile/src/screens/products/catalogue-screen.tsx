import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import { CatalogueEmptyState } from '@/components/catalogue/catalogue-empty-state';
import { CatalogueHeader } from '@/components/catalogue/catalogue-header';
import { FilterBar } from '@/components/catalogue/filter-bar';
import { RecentSearches } from '@/components/catalogue/recent-searches';
import { useSearchResultRenderer } from '@/components/catalogue/use-search-result-renderer';
import { ViewedProductsList } from '@/components/catalogue/viewed-products-list';
import { ProductCardSkeleton } from '@/components/products/product-card';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { buildProductSearch, DEFAULT_FILTERS } from '@/lib/products/catalogue-filters';
import { useProductSearch } from '@/lib/products/use-product-search';

export function CatalogueScreen({ route: { params } }: ScreenProps<'Catalogue'>) {
  const [searchText, setSearchText] = useState(params?.query ?? '');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  // The screen stays mounted in its tab, so a search sent from Home arrives as new `params`.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams && params?.query !== undefined) {
    setAppliedParams(params);
    setSearchText(params.query);
    setFilters(DEFAULT_FILTERS);
  }

  const query = useDebouncedValue(searchText.trim());
  const productsQuery = useProductSearch(buildProductSearch(query, filters, useSelectedPet()));
  const hasCurrentResults = productsQuery.data !== undefined && !productsQuery.isPlaceholderData;
  const canShowResults = useIsOnline() || hasCurrentResults;
  const totalCount = productsQuery.data?.pages[0]?.totalCount ?? undefined;

  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const renderProduct = useSearchResultRenderer(query);
  const filterProps = { filters, onFiltersChange: setFilters };
  return (
    <Screen
      isGrouped
      header={
        <CatalogueHeader
          {...filterProps}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      }
    >
      <FilterBar {...filterProps} totalCount={canShowResults ? totalCount : undefined} />
      {canShowResults ? (
        <QueryList
          ref={listRef}
          variant="cards"
          query={productsQuery}
          renderItem={renderProduct}
          skeleton={<ProductCardSkeleton />}
          header={query === '' ? <RecentSearches onSelect={setSearchText} /> : undefined}
          emptyState={<CatalogueEmptyState {...filterProps} query={query} />}
        />
      ) : (
        <ViewedProductsList searchText={query} onRetry={productsQuery.refetch} />
      )}
    </Screen>
  );
}

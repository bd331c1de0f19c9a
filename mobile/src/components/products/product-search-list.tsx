import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { IsInsideSheetContext } from '@/components/ui/sheet';
import { SheetQueryList } from '@/components/ui/sheet-query-list';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { zSpecies } from '@/lib/api/generated/zod.gen';
import { getProductTypeLabel, getTargetLabel } from '@/lib/products/product-labels';
import { type ProductSearch, useProductSearch } from '@/lib/products/use-product-search';

import { ProductRow } from './product-row';
import { SpeciesTabs } from './species-tabs';

export interface ProductSearchListProps {
  onSelect: (product: ProductSummary) => void;
  /** Narrows the products that are listed before any text is typed, and sets the initial tab. */
  suggestionFilters?: ProductSearch;
}

/** A search field above compact results. It fills a screen or a tall sheet. */
export function ProductSearchList({
  onSelect,
  suggestionFilters = {},
  hasFloatingButton,
}: ProductSearchListProps & { hasFloatingButton?: boolean }) {
  const { t } = useTranslation('products');
  const List = use(IsInsideSheetContext) ? SheetQueryList : QueryList;
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const [species, setSpecies] = useState(zSpecies.safeParse(suggestionFilters.species).data);
  const productsQuery = useProductSearch(
    query === '' ? { ...suggestionFilters, species } : { query, species },
  );
  const renderProduct = useCallback(
    ({ item }: { item: ProductSummary }) => (
      <Column paddingHorizontal="lg">
        <ProductRow
          product={item}
          detail={`${getProductTypeLabel(item)} · ${getTargetLabel(item)}`}
          trailing={<Icon icon={ChevronRight} color="textTertiary" />}
          onPress={() => onSelect(item)}
        />
      </Column>
    ),
    [onSelect],
  );
  return (
    <Column fill>
      <Column paddingHorizontal="lg" paddingVertical="md">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('catalogue.searchPlaceholder')}
        />
      </Column>
      <SpeciesTabs value={species} onChange={setSpecies} />
      <List
        key={[query, species].join()}
        variant="plain"
        hasFloatingButton={hasFloatingButton}
        query={productsQuery}
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            isCompact={query !== ''}
            icon={SearchX}
            title={t('catalogue.empty.title')}
            message={t(query === '' ? 'picker.noSuggestionsMessage' : 'picker.emptyMessage')}
          />
        }
      />
    </Column>
  );
}

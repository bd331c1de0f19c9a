import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { SheetQueryList } from '@/components/ui/sheet-query-list';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { type ProductSearch, useProductSearch } from '@/lib/products/use-product-search';

import { ProductRow } from './product-row';

interface ProductPickerProps {
  onSelect: (product: ProductSummary) => void;
  /** Narrows the products that are listed before any text is typed. */
  suggestionFilters?: ProductSearch;
}

/** Searches the catalogue for one product, and closes on selection. */
export function ProductPickerSheet({
  isVisible,
  onClose,
  onSelect,
  suggestionFilters,
}: ProductPickerProps & SheetControlProps) {
  const { t } = useTranslation('products');
  return (
    <Sheet isTall title={t('picker.title')} isVisible={isVisible} onClose={onClose}>
      <ProductPicker
        suggestionFilters={suggestionFilters}
        onSelect={(product) => {
          onClose();
          onSelect(product);
        }}
      />
    </Sheet>
  );
}

function ProductPicker({ onSelect, suggestionFilters = {} }: ProductPickerProps) {
  const { t } = useTranslation('products');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const productsQuery = useProductSearch(query === '' ? suggestionFilters : { query });
  const renderProduct = useCallback(
    ({ item }: { item: ProductSummary }) => (
      <Column paddingHorizontal="lg">
        <ProductRow product={item} onPress={() => onSelect(item)} />
      </Column>
    ),
    [onSelect],
  );
  return (
    <Column fill gap="sm">
      <Column paddingHorizontal="lg">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('catalogue.searchPlaceholder')}
        />
      </Column>
      <SheetQueryList
        key={query}
        variant="plain"
        query={productsQuery}
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('catalogue.empty.title')}
            message={t('picker.emptyMessage')}
          />
        }
      />
    </Column>
  );
}

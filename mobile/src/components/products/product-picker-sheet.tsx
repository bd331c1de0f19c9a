import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '@/components/ui/sheet';

import { ProductSearchList, type ProductSearchListProps } from './product-search-list';

/** Searches the catalogue for one product, and closes on selection. */
export function ProductPickerSheet({
  isVisible,
  onClose,
  onSelect,
  suggestionFilters,
}: ProductSearchListProps & SheetControlProps) {
  const { t } = useTranslation('products');
  return (
    <Sheet isTall title={t('picker.title')} isVisible={isVisible} onClose={onClose}>
      <ProductSearchList
        suggestionFilters={suggestionFilters}
        onSelect={(product) => {
          onClose();
          onSelect(product);
        }}
      />
    </Sheet>
  );
}

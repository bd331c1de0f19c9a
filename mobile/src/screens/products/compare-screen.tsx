import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonPhotos, ComparisonTitles } from '@/components/compare/comparison-header';
import { ComparisonSkeleton } from '@/components/compare/comparison-skeleton';
import { ComparisonTable } from '@/components/compare/comparison-table';
import { PetSwitcher } from '@/components/products/pet-switcher';
import { ProductPickerSheet } from '@/components/products/product-picker-sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { NotFoundState } from '@/components/ui/not-found-state';
import { Notice } from '@/components/ui/notice';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import {
  addToComparison,
  clearComparison,
  MAX_COMPARED_PRODUCT_COUNT,
  useCompareStore,
} from '@/lib/products/compare-store';
import { COMPARISON_BASES, type ComparisonBasis } from '@/lib/products/comparison-values';
import { useComparedProducts } from '@/lib/products/use-compared-products';

const BASIS_ICONS = { dryMatter: Droplets, asFed: Tag, per100Kcal: Flame };

export function CompareScreen() {
  const { t } = useTranslation('products');
  const pet = useSelectedPet();
  const hasLargeText = useHasLargeText();
  const productIds = useCompareStore((state) => state.productIds);
  const productsQuery = useComparedProducts(productIds);
  const [basis, setBasis] = useState<ComparisonBasis>('dryMatter');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const basisOptions = COMPARISON_BASES.map((value) => ({
    value,
    label: t(`compare.bases.${value}.label`),
  }));
  const firstProduct = productsQuery.data?.[0];
  const suggestionFilters = {
    category: firstProduct?.category ?? 'food',
    species: firstProduct?.species ?? pet?.species,
  };

  function openPicker(): void {
    setIsPickerVisible(true);
  }

  const actions = productIds.length > 0 && (
    <>
      <IconButton icon={Trash} size={22} label={t('compare.clear')} onPress={clearComparison} />
      {productIds.length < MAX_COMPARED_PRODUCT_COUNT && (
        <IconButton icon={Plus} label={t('compare.add')} onPress={openPicker} />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('compare.title')} actions={actions} />}>
      {productIds.length === 0 ? (
        <EmptyState
          icon={Scale}
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
          action={<Button icon={Plus} label={t('compare.add')} onPress={openPicker} />}
        />
      ) : (
        <QueryContent
          query={productsQuery}
          skeleton={<ComparisonSkeleton />}
          notFoundState={
            <NotFoundState
              title={t('compare.notFoundTitle')}
              action={{ label: t('compare.restart'), onPress: clearComparison }}
            />
          }
        >
          {(products) => (
            <ScrollContent
              padding="none"
              gap="none"
              // Enlarged titles would cover most of the table.
              stickyHeaderIndices={hasLargeText ? undefined : [1]}
              onRefresh={productsQuery.refetch}
            >
              <ComparisonPhotos products={products} onAddProduct={openPicker} />
              <ComparisonTitles products={products} />
              <Column paddingVertical="sm">
                <ChipGroup options={basisOptions} value={basis} onChange={setBasis} />
              </Column>
              <ComparisonTable products={products} basis={basis} />
              <Column gap="md" paddingHorizontal="lg">
                <PetSwitcher />
                <Notice
                  icon={BASIS_ICONS[basis]}
                  title={t(`compare.bases.${basis}.title`)}
                  message={t(`compare.bases.${basis}.message`)}
                />
              </Column>
            </ScrollContent>
          )}
        </QueryContent>
      )}
      <ProductPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(product) => addToComparison(product.id)}
        suggestionFilters={suggestionFilters}
      />
    </Screen>
  );
}

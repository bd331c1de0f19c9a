import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/products/category-chips';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ChipRow } from '@/components/ui/chip-row';
import { Column, Row } from '@/components/ui/layout';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type CatalogueFilters, DEFAULT_FILTERS } from '@/lib/products/catalogue-filters';
import { getLifeStageLabel } from '@/lib/products/product-labels';

import { AllergenFilter } from './allergen-filter';

export interface FilterControlProps {
  filters: CatalogueFilters;
  onFiltersChange: (filters: CatalogueFilters) => void;
}

/** Edits a copy of the filters, which takes effect on Apply. */
export function FilterSheet({
  isVisible,
  onClose,
  filters,
  onFiltersChange,
}: FilterControlProps & SheetControlProps) {
  const { t } = useTranslation('products');
  const [editedFilters, setEditedFilters] = useState<CatalogueFilters>();
  const draft = editedFilters ?? filters;
  const lifeStageOptions = [
    { value: undefined, label: t('filters.anyLifeStage') },
    { value: 'growth', label: getLifeStageLabel('growth', filters.species) },
    { value: 'adult', label: getLifeStageLabel('adult') },
  ] as const;

  function closeSheet(): void {
    setEditedFilters(undefined);
    onClose();
  }

  function resetDraft(): void {
    setEditedFilters({ ...DEFAULT_FILTERS, species: filters.species, sort: filters.sort });
  }

  function applyDraft(): void {
    onFiltersChange(draft);
    closeSheet();
  }

  return (
    <Sheet title={t('filters.title')} isVisible={isVisible} onClose={closeSheet}>
      <Column gap="xs">
        <Text variant="label">{t('filters.category')}</Text>
        <ChipRow wrap>
          <CategoryChips
            value={draft.category}
            onChange={(category) => setEditedFilters({ ...draft, category })}
          />
        </ChipRow>
      </Column>
      <Column gap="xs">
        <Text variant="label">{t('filters.lifeStage')}</Text>
        <ChipGroup
          wrap
          options={lifeStageOptions}
          value={draft.lifeStage}
          onChange={(lifeStage) => setEditedFilters({ ...draft, lifeStage })}
        />
      </Column>
      <Column gap="xs">
        <Text variant="label">{t('filters.forMyPet')}</Text>
        <AllergenFilter
          value={draft.excludesAvoidedAllergens}
          onChange={(excludesAvoidedAllergens) =>
            setEditedFilters({ ...draft, excludesAvoidedAllergens })
          }
        />
      </Column>
      <Row gap="sm">
        <Button variant="secondary" label={t('filters.reset')} onPress={resetDraft} />
        <Button fill label={t('filters.apply')} onPress={applyDraft} />
      </Row>
    </Sheet>
  );
}

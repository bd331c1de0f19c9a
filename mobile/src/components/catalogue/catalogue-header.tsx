import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesTabs } from '@/components/products/species-tabs';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { Species } from '@/lib/api/generated/types.gen';
import { usePets } from '@/lib/pets/use-pets';
import { selectPet, useSelectedPet } from '@/lib/pets/use-selected-pet';
import { recordSearch } from '@/lib/products/recent-searches-store';

import { type FilterControlProps, FilterSheet } from './filter-sheet';

interface CatalogueHeaderProps extends FilterControlProps {
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

export function CatalogueHeader({
  searchText,
  onSearchTextChange,
  filters,
  onFiltersChange,
}: CatalogueHeaderProps) {
  const { t } = useTranslation('products');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: pets } = usePets();
  const selectedPet = useSelectedPet();
  const isHidingAllergens =
    filters.excludesAvoidedAllergens && Boolean(selectedPet?.avoidedAllergens.length);

  // The allergen filter and Product use the selected pet, so it follows the listed species.
  function selectSpecies(species: Species | undefined): void {
    const matchingPet = pets?.find((pet) => pet.species === species);
    if (matchingPet && selectedPet?.species !== species) selectPet(matchingPet.id);
    onFiltersChange({ ...filters, species });
  }

  return (
    <>
      <Row gap="xs" style={styles.searchRow}>
        <Column fill>
          <SearchField
            value={searchText}
            onChangeText={onSearchTextChange}
            onSubmitEditing={() => recordSearch(searchText)}
            placeholder={t('catalogue.searchPlaceholder')}
          />
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          size={22}
          label={t('filters.title')}
          hasDot={filters.lifeStage !== undefined || isHidingAllergens}
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <SpeciesTabs value={filters.species} onChange={selectSpecies} />
      <FilterSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        filters={filters}
        onFiltersChange={onFiltersChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingTop: SPACING.sm, paddingLeft: GUTTER, paddingRight: SPACING.xs },
});

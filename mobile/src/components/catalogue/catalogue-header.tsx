import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { GUTTER, SPACING } from '@/constants/spacing';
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
  const speciesOptions = [
    { value: undefined, label: t('catalogue.allSpecies') },
    { value: 'dog', label: t('species.dog') },
    { value: 'cat', label: t('species.cat') },
  ] as const;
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
          hasDot={filters.lifeStage !== undefined || filters.excludesAvoidedAllergens}
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <UnderlineTabs
        options={speciesOptions}
        value={filters.species}
        onChange={(species) => onFiltersChange({ ...filters, species })}
      />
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

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from '@/components/products/category-chips';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Row } from '@/components/ui/layout';
import { OptionMenu } from '@/components/ui/option-menu';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { zProductSort } from '@/lib/api/generated/zod.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { formatAllergenList, getLifeStageLabel } from '@/lib/products/product-labels';
import { formatNumber } from '@/lib/text/format-number';

import type { FilterControlProps } from './filter-sheet';

interface FilterBarProps extends FilterControlProps {
  totalCount: number | undefined;
}

/** The active sheet filters and the categories as chips, above the result count and sort order. */
export function FilterBar({ filters, onFiltersChange, totalCount }: FilterBarProps) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const avoidedAllergens = formatAllergenList(useSelectedPet()?.avoidedAllergens ?? [], 'and');
  const sortOptions = zProductSort.options.map((sort) => ({
    value: sort,
    label: t(`sorts.${sort}`),
  }));
  return (
    <View style={styles.bar}>
      <ChipRow>
        {filters.excludesAvoidedAllergens && avoidedAllergens !== '' && (
          <Chip
            isSelected
            icon={X}
            label={t('filters.hidingAllergens', { allergens: avoidedAllergens })}
            onPress={() => onFiltersChange({ ...filters, excludesAvoidedAllergens: false })}
          />
        )}
        {filters.lifeStage && (
          <Chip
            isSelected
            icon={X}
            label={getLifeStageLabel(filters.lifeStage, filters.species)}
            onPress={() => onFiltersChange({ ...filters, lifeStage: undefined })}
          />
        )}
        <CategoryChips
          value={filters.category}
          onChange={(category) => onFiltersChange({ ...filters, category })}
        />
      </ChipRow>
      <Row wrap justify="space-between" paddingHorizontal="lg">
        <Text aria-live="polite" variant="hint" color="textTertiary">
          {totalCount !== undefined &&
            t('catalogue.productCount', { count: totalCount, total: formatNumber(totalCount) })}
        </Text>
        <OptionMenu
          title={t('catalogue.sortBy')}
          options={sortOptions}
          value={filters.sort}
          onChange={(sort) => onFiltersChange({ ...filters, sort })}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingTop: SPACING.sm, backgroundColor: colors.background },
}));

import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { OptionMenu } from '@/components/ui/option-menu';
import type { ReviewFilterState } from '@/lib/reviews/use-review-filters';

const RATINGS = [5, 4, 3, 2, 1];

interface KeywordChipsProps {
  filterState: ReviewFilterState;
  wrap?: boolean;
}

export function KeywordChips({ filterState, wrap }: KeywordChipsProps) {
  const { filters, updateFilters } = filterState;
  const { keywords } = filterState.counts;
  if (keywords.length === 0) return null;
  return (
    <ChipRow wrap={wrap}>
      {keywords.map(({ word, count }) => (
        <Chip
          key={word}
          label={word}
          count={count}
          isSelected={word === filters.keyword}
          onPress={() => updateFilters({ keyword: word === filters.keyword ? undefined : word })}
        />
      ))}
    </ChipRow>
  );
}

export function ReviewFilterBar({ filterState }: { filterState: ReviewFilterState }) {
  const { t } = useTranslation(['reviews', 'ui']);
  const { filters, pet, updateFilters } = filterState;
  const ratingOptions = [
    { value: undefined, label: t('filters.allRatings') },
    ...RATINGS.map((rating) => ({ value: rating, label: t('ui:rating.stars', { count: rating }) })),
  ];
  return (
    <ChipRow>
      <OptionMenu
        title={t('filters.ratingTitle')}
        options={ratingOptions}
        value={filters.rating}
        onChange={(rating) => updateFilters({ rating })}
      />
      {pet && (
        <Chip
          label={t('filters.sameBreed', { name: pet.name })}
          isSelected={Boolean(filters.hasSameBreed)}
          onPress={() => updateFilters({ hasSameBreed: !filters.hasSameBreed })}
        />
      )}
      <Chip
        label={t('filters.notSponsored')}
        isSelected={Boolean(filters.excludesSponsored)}
        onPress={() => updateFilters({ excludesSponsored: !filters.excludesSponsored })}
      />
    </ChipRow>
  );
}

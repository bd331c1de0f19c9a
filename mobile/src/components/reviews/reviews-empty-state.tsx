import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { ReviewFilterState } from '@/lib/reviews/use-review-filters';

interface ReviewsEmptyStateProps {
  filterState: ReviewFilterState;
  isCompact?: boolean;
}

export function ReviewsEmptyState({ filterState, isCompact }: ReviewsEmptyStateProps) {
  const { t } = useTranslation('reviews');
  if (!filterState.isFiltered) {
    return (
      <EmptyState
        icon={Star}
        title={t('empty.title')}
        message={t('empty.message')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon={ListFilter}
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={
        <Button variant="secondary" label={t('filters.clear')} onPress={filterState.clearFilters} />
      }
      isCompact={isCompact}
    />
  );
}

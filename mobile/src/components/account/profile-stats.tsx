import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import { usePointSummary } from '@/lib/points/point-queries';
import { useOwnReviewCount } from '@/lib/reviews/review-queries';
import { formatNumber } from '@/lib/text/format-number';

function formatStat(value: number | undefined): string {
  return value === undefined ? '–' : formatNumber(value);
}

export function ProfileStats() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { data: pointSummary } = usePointSummary();
  const reviewCount = useOwnReviewCount();
  return (
    <StatRow
      stats={[
        {
          label: t('stats.points'),
          value: formatStat(pointSummary?.balance),
          onPress: () => navigation.navigate('Points'),
        },
        {
          label: t('stats.reviews'),
          value: formatStat(reviewCount),
          onPress: () => navigation.navigate('MyReviews'),
        },
        {
          label: t('stats.donated'),
          value: formatStat(pointSummary?.donatedPoints),
          onPress: () => navigation.navigate('Campaigns'),
        },
      ]}
    />
  );
}

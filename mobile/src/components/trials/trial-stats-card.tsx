import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import type { TrialEventSummary } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';
import { formatWinningChance } from '@/lib/trials/trial-labels';

export function TrialStatsCard({ event }: { event: TrialEventSummary }) {
  const { t } = useTranslation('trials');
  const chanceLabel = t(event.status === 'open' ? 'stats.chanceSoFar' : 'stats.chance');
  return (
    <Card variant="muted">
      <StatRow
        stats={[
          { value: formatNumber(event.slots), label: t('stats.slots', { count: event.slots }) },
          { value: formatNumber(event.applicantCount), label: t('stats.applicants') },
          { value: formatWinningChance(event), label: chanceLabel },
        ]}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { useLiveUpdates } from '@/lib/live-updates/subscriptions';
import { formatNumber } from '@/lib/text/format-number';

/** The raised points against the goal. The campaign receives live updates while this is shown. */
export function CampaignProgress({ campaign }: { campaign: CampaignSummary }) {
  const { t } = useTranslation('donations');
  const { id, raisedPoints, goalPoints } = campaign;
  useLiveUpdates('campaign', id);
  // Rounded down, so that 100% means that the goal is reached.
  const percent = Math.floor((100 * raisedPoints) / goalPoints);
  const isGoalReached = percent >= 100;
  return (
    <Column gap="sm">
      <ProgressBar
        label={t('progress.label')}
        progress={raisedPoints / goalPoints}
        color={isGoalReached ? 'successFill' : 'primary'}
      />
      <Row gap="sm">
        <Text variant="label" weight="regular" color="textTertiary" fill>
          <Text variant="label" weight="bold" color={isGoalReached ? 'success' : 'primary'}>
            {formatNumber(raisedPoints)}
          </Text>
          {t('progress.goal', { goalPoints })}
        </Text>
        <Text variant="label" weight="bold">
          {t('progress.percent', { percent })}
        </Text>
      </Row>
    </Column>
  );
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import type { PointSummary } from '@/lib/api/generated/types.gen';

export function EarningRulesSection({ summary }: { summary: PointSummary }) {
  const { t } = useTranslation('points');
  const stats = summary.earningRules.map(({ reason, amount }) => ({
    value: t('earned', { amount }),
    label: t(`reasons.${reason}`),
  }));
  return (
    <Column gap="md">
      <SectionHeader title={t('earning.title')} />
      <Card variant="tint">
        <StatRow stats={stats} />
        <Text variant="caption" color="primary" align="center">
          {t('earning.limit', { dailyLimit: summary.dailyLimit })}
        </Text>
      </Card>
    </Column>
  );
}

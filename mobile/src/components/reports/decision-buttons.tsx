import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ReportQueueItem } from '@/lib/api/generated/types.gen';
import { confirmDecision } from '@/lib/reports/confirm-decision';
import { useDismissReport, useUpholdReport } from '@/lib/reports/use-reports';

/** Dismisses or upholds a report. Each button is named for its effect on the content. */
export function DecisionButtons({ item }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const dismissReport = useDismissReport();
  const upholdReport = useUpholdReport();
  const { dismissName, upholdName } = getDecisionNames(item);

  async function confirmDismiss(): Promise<void> {
    if (await confirmDecision(dismissName, item.targetType)) dismissReport.mutate(item.id);
  }

  async function confirmUphold(): Promise<void> {
    if (await confirmDecision(upholdName, item.targetType)) upholdReport.mutate(item.id);
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t(`decisions.${dismissName}.label`)}
        isLoading={dismissReport.isPending}
        isDisabled={!isOnline || upholdReport.isPending}
        onPress={confirmDismiss}
      />
      <Button
        fill
        variant="danger"
        label={t(`decisions.${upholdName}.label`)}
        isLoading={upholdReport.isPending}
        isDisabled={!isOnline || dismissReport.isPending}
        onPress={confirmUphold}
      />
    </Row>
  );
}

function getDecisionNames({ currentContent }: ReportQueueItem) {
  if (!currentContent) return { dismissName: 'dismiss', upholdName: 'uphold' } as const;
  const dismissName = currentContent.isHidden ? 'restore' : 'keep';
  return { dismissName, upholdName: 'remove' } as const;
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ReportDetail, ReportQueueItem } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { useDismissReport, useUpholdReport } from '@/lib/reports/use-reports';
import { formatRelativeTime } from '@/lib/text/format-date';

import { ReportedContentCard } from './reported-content-card';

export function ReportCard({ item }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  return (
    <Card testID="report-card">
      <Row gap="sm" align="flex-start">
        <Row fill wrap gap="xs">
          <Badge tone="primary" label={t(`targetTypes.${item.targetType}`)} />
          <VisibilityBadge item={item} />
        </Row>
        <Text variant="caption" color="textTertiary">
          {formatRelativeTime(item.createdAt)}
        </Text>
      </Row>
      <ReportedContentCard item={item} />
      <ReportReasons reports={item.reports} />
      <DecisionButtons item={item} />
    </Card>
  );
}

function VisibilityBadge({ item: { currentContent, reports } }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  if (!currentContent) return <Badge label={t('queue.deleted')} />;
  if (!currentContent.isHidden) return <Badge label={t('queue.visible')} />;
  return (
    <Badge tone="danger" icon={EyeOff} label={t('queue.hiddenAfter', { count: reports.length })} />
  );
}

function ReportReasons({ reports }: { reports: ReportDetail[] }) {
  const { t } = useTranslation('reports');
  const reasonCounts = [...new Set(reports.map((report) => report.reason))].map((reason) =>
    t('queue.reasonCount', {
      reason: t(`reasons.${reason}.label`),
      count: reports.filter((report) => report.reason === reason).length,
    }),
  );
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Icon icon={Flag} size={15} color="textSecondary" />
        <Text variant="hint" color="textSecondary" fill>
          {reasonCounts.join(' · ')}
        </Text>
      </Row>
      {reports
        .filter((report) => report.detail)
        .map(({ id, detail }) => (
          <Text key={id} variant="hint" color="textTertiary">
            {t('queue.reporterNote', { detail })}
          </Text>
        ))}
    </Column>
  );
}

function DecisionButtons({ item }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const dismissReport = useDismissReport();
  const upholdReport = useUpholdReport();
  const isDeleted = item.currentContent === null;
  const keepLabel = t(item.currentContent?.isHidden ? 'queue.restore' : 'queue.keep');

  async function confirmUphold(): Promise<void> {
    const isConfirmed =
      isDeleted ||
      (await requestConfirmation({
        title: t('queue.removeTitle', { noun: t(`targetNouns.${item.targetType}`) }),
        message: t('violationWarning'),
        confirmLabel: t('queue.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) upholdReport.mutate(item.id);
  }

  return (
    <Row gap="sm">
      <Button
        fill
        variant="secondary"
        label={isDeleted ? t('queue.dismiss') : keepLabel}
        isLoading={dismissReport.isPending}
        isDisabled={!isOnline || upholdReport.isPending}
        onPress={() => dismissReport.mutate(item.id)}
      />
      <Button
        fill
        variant="danger"
        label={t(isDeleted ? 'queue.uphold' : 'queue.remove')}
        isLoading={upholdReport.isPending}
        isDisabled={!isOnline || dismissReport.isPending}
        onPress={confirmUphold}
      />
    </Row>
  );
}

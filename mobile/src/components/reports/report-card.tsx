import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ReportDetail, ReportQueueItem } from '@/lib/api/generated/types.gen';

import { DecisionButtons } from './decision-buttons';
import { ReportedContentCard } from './reported-content-card';

export function ReportCard({ item }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  return (
    <Card testID="report-card">
      <CardHeading timestamp={item.createdAt}>
        <Badge tone="primary" label={t(`targetTypes.${item.targetType}`)} />
        <VisibilityBadge item={item} />
      </CardHeading>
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

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Skeleton } from '@/components/ui/skeleton';
import { MIN_HEIGHT } from '@/constants/spacing';
import type { ReportQueueItem } from '@/lib/api/generated/types.gen';
import { useReportQueue } from '@/lib/reports/use-reports';

import { ReportCard } from './report-card';

export function ReportQueue() {
  const { t } = useTranslation('reports');
  return (
    <QueryList
      variant="cards"
      query={useReportQueue()}
      renderItem={renderReportCard}
      skeleton={
        <Card>
          <Skeleton width="55%" height={22} />
          <Skeleton height={84} />
          <Skeleton width="35%" />
          <Skeleton height={MIN_HEIGHT.control} />
        </Card>
      }
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}

function renderReportCard({ item }: { item: ReportQueueItem }) {
  // The key keeps a pending decision from carrying over to a recycled card.
  return <ReportCard key={item.id} item={item} />;
}

import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { ModeratorTrialEvent } from '@/lib/api/generated/types.gen';
import { useOpenProduct } from '@/lib/products/use-open-product';
import { formatDateTime } from '@/lib/text/format-date';
import { formatEventCounts } from '@/lib/trials/trial-labels';

import { EventStatusBadge } from './event-status-badge';
import { TrialConditions } from './trial-rules';
import { TrialTimeline } from './trial-timeline';

export function EventOverviewCard({ event }: { event: ModeratorTrialEvent }) {
  const { t } = useTranslation('trials');
  const openProduct = useOpenProduct();
  return (
    <Card gap="lg">
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <EventStatusBadge event={event} />
          <Text variant="hint" color="textSecondary">
            {formatEventCounts(event)}
          </Text>
        </Row>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <ProductRow product={event.product} onPress={() => openProduct(event.product)} />
      </Column>
      <TrialTimeline event={event} />
      {(event.status === 'draft' || event.status === 'scheduled') && (
        <TrialConditions event={event} />
      )}
      {event.status === 'drawing' && event.winnerCount !== null && (
        <Notice
          tone="success"
          message={t('moderator.drawnNotice', { date: formatDateTime(event.announceAt) })}
        />
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ProductImage } from '@/components/products/product-image';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TrialEventSummary } from '@/lib/api/generated/types.gen';
import { formatEventCounts } from '@/lib/trials/trial-labels';

import { EventStatusBadge } from './event-status-badge';

const IMAGE_SIZE = 108;

interface TrialCardProps {
  event: TrialEventSummary;
  onPress: () => void;
  /** Shown beside the event's status. */
  badge?: ReactNode;
  variant?: 'outlined' | 'tint';
  style?: StyleProp<ViewStyle>;
}

export function TrialCard({ event, onPress, badge, variant, style }: TrialCardProps) {
  const imageSize = useHasLargeText() ? IMAGE_SIZE / 2 : IMAGE_SIZE;
  return (
    <Card testID="trial-card" variant={variant} onPress={onPress} style={[styles.card, style]}>
      <Row gap="md">
        <Column fill gap="sm">
          <Row gap="xs" wrap>
            <EventStatusBadge event={event} />
            {badge}
          </Row>
          <Text variant="row" weight="bold">
            {event.title}
          </Text>
          <Text variant="hint" color="textSecondary">
            {formatEventCounts(event)}
          </Text>
        </Column>
        <ProductImage product={event.product} size={imageSize} style={styles.image} />
      </Row>
    </Card>
  );
}

export function TrialCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column fill gap="md">
          <Skeleton width="50%" height={22} />
          <Skeleton width="90%" />
          <Skeleton width="60%" height={12} />
        </Column>
        <Skeleton width={IMAGE_SIZE} height={IMAGE_SIZE} radius={RADIUS.card} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: SPACING.md, paddingLeft: SPACING.lg },
  image: { maxWidth: '36%' },
});

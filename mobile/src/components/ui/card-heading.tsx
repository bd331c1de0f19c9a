import type { ReactNode } from 'react';

import { SPACING } from '@/constants/spacing';
import { formatRelativeTime } from '@/lib/text/format-date';

import { Row } from './layout';
import { Text } from './text';

/** The first row of a card: its badges, and how long ago `timestamp` was. */
export function CardHeading({ timestamp, children }: { timestamp: string; children: ReactNode }) {
  return (
    <Row gap="sm" align="flex-start">
      <Row fill wrap gap="xs">
        {children}
      </Row>
      <Text variant="caption" color="textTertiary" style={{ paddingTop: SPACING.xs }}>
        {formatRelativeTime(timestamp)}
      </Text>
    </Row>
  );
}

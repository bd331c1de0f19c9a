import type { ReactNode } from 'react';

import { formatRelativeTime } from '@/lib/text/format-date';

import { Row } from './layout';
import { Text } from './text';

/** The first row of a card: its badges, and how long ago `timestamp` was. */
export function CardHeading({ timestamp, children }: { timestamp: string; children: ReactNode }) {
  return (
    <Row gap="sm">
      <Row fill wrap gap="xs">
        {children}
      </Row>
      <Text variant="caption" color="textTertiary">
        {formatRelativeTime(timestamp)}
      </Text>
    </Row>
  );
}

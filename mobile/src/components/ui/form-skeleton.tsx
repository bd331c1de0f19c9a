import { MIN_HEIGHT, RADIUS } from '@/constants/spacing';

import { Column, Row } from './layout';
import { Skeleton } from './skeleton';

const LABEL_WIDTHS = ['25%', '35%', '30%'] as const;

/** The placeholder for an edit form whose values are loading. */
export function FormSkeleton({ hasAvatar }: { hasAvatar?: boolean }) {
  return (
    <Column gap="xl" padding="lg">
      {hasAvatar && (
        <Row justify="center">
          <Skeleton width={96} height={96} radius={RADIUS.full} />
        </Row>
      )}
      {LABEL_WIDTHS.map((labelWidth) => (
        <Column key={labelWidth} gap="sm">
          <Skeleton width={labelWidth} />
          <Skeleton height={MIN_HEIGHT.control} />
        </Column>
      ))}
    </Column>
  );
}

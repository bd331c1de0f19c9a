import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/spacing';

export function EntrySkeleton() {
  return (
    <Column gap="lg" padding="lg">
      <Row gap="lg">
        <Skeleton width={84} height={84} radius={RADIUS.full} />
        <Skeleton width="45%" height={26} />
      </Row>
      <Skeleton height={62} radius={RADIUS.card} />
      <Skeleton width="30%" height={18} />
      <Skeleton />
      <Skeleton width="75%" />
    </Column>
  );
}

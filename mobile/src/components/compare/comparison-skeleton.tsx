import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';

const ROW_COUNT = 7;

export function ComparisonSkeleton() {
  return (
    <Column gap="xl" padding="lg">
      <Row gap="md" justify="flex-end">
        <Skeleton width="35%" height={112} />
        <Skeleton width="35%" height={112} />
      </Row>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={20} />
      ))}
    </Column>
  );
}

import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { MIN_HEIGHT } from '@/constants/spacing';

export function FormSkeleton() {
  return (
    <Column gap="xl" padding="lg">
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={3 * MIN_HEIGHT.control} />
    </Column>
  );
}

import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { MIN_HEIGHT, RADIUS } from '@/constants/spacing';

/** The placeholder for a form that starts with an `AvatarPicker`. */
export function AvatarFormSkeleton() {
  return (
    <Column align="center" gap="xxl" padding="lg">
      <Skeleton width={96} height={96} radius={RADIUS.full} />
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={MIN_HEIGHT.control} />
    </Column>
  );
}

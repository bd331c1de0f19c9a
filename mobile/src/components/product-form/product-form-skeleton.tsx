import { TILE_SHAPE } from '@/components/media/photo-tile';
import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { MIN_HEIGHT } from '@/constants/spacing';

export function ProductFormSkeleton() {
  return (
    <Column gap="xl" padding="lg">
      <Skeleton width="60%" height={22} />
      <Skeleton width={TILE_SHAPE.width} height={TILE_SHAPE.height} />
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={MIN_HEIGHT.control} />
      <Skeleton height={132} />
    </Column>
  );
}

import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';

const NUTRIENT_NAME_WIDTHS = ['35%', '25%', '38%', '45%'] as const;

export function ProductSkeleton({ includesOverview }: { includesOverview?: boolean }) {
  return (
    <>
      {includesOverview && <Skeleton height={300} radius={0} />}
      <Column gap="xl" padding="lg">
        <Skeleton width="70%" height={22} />
        {NUTRIENT_NAME_WIDTHS.map((width) => (
          <Column key={width} gap="md">
            <Skeleton width={width} />
            <Skeleton height={8} />
          </Column>
        ))}
      </Column>
    </>
  );
}

import { Card } from './card';
import { Skeleton } from './skeleton';

/** The placeholder of a card that has a `CardHeading` and a few lines of text. */
export function TextCardSkeleton() {
  return (
    <Card>
      <Skeleton width="45%" height={22} />
      <Skeleton height={44} />
      <Skeleton width="60%" />
    </Card>
  );
}

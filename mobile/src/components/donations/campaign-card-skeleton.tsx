import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/spacing';

export function CampaignCardSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={56} height={56} radius={RADIUS.full} />
        <Column fill gap="sm">
          <Skeleton width="80%" height={16} />
          <Skeleton width="60%" height={12} />
        </Column>
      </Row>
      <Skeleton height={8} />
      <Skeleton width="50%" />
    </Card>
  );
}

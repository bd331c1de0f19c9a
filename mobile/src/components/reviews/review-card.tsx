import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import type { ProductReview } from '@/lib/api/generated/types.gen';
import { useUserId } from '@/lib/auth/session-store';
import { getDisplayName } from '@/lib/text/get-display-name';

import { ReviewContent, ReviewPetDetails } from './review-content';
import { ReviewMenu } from './review-menu';

export const ReviewCard = memo(function ReviewCard({ review }: { review: ProductReview }) {
  const { t } = useTranslation('reviews');
  const isOwnReview = useUserId() === review.author.id;
  const authorName = getDisplayName(review.author);
  return (
    <Column testID="review-card" gap="sm" padding="lg">
      <Row gap="md">
        <Avatar
          name={authorName}
          photoUrl={review.author.photoUrl}
          illustration={SPECIES_ILLUSTRATIONS[review.species]}
        />
        <Column fill gap="xxs">
          <Row gap="sm" wrap>
            <Text variant="label">{authorName}</Text>
            {isOwnReview && <Badge tone="primary" label={t('card.you')} />}
          </Row>
          <ReviewPetDetails review={review} />
        </Column>
        <ReviewMenu review={review} />
      </Row>
      <ReviewContent review={review} highlightedWords={review.highlightedWords} />
    </Column>
  );
});

export function ReviewCardSkeleton() {
  return (
    <Column paddingVertical="sm">
      <SkeletonRow />
      <Column gap="sm" paddingHorizontal="lg">
        <Skeleton width={80} />
        <Skeleton />
        <Skeleton width="70%" />
      </Column>
    </Column>
  );
}

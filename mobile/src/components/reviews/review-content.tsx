import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { PhotoStrip } from '@/components/ui/photo-strip';
import { StarRating } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import type { ReviewDetail } from '@/lib/api/generated/types.gen';
import { formatContentTime } from '@/lib/community/format-content-time';

import { ReviewBody } from './review-body';

interface ReviewContentProps {
  review: ReviewDetail;
  highlightedWords?: string[];
}

/** The stars, labels, text and photos of a review. */
export function ReviewContent({ review, highlightedWords }: ReviewContentProps) {
  const { t } = useTranslation('reviews');
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <StarRating rating={review.rating} size={15} />
        {review.sponsored && <Badge tone="info" icon={Gift} label={t('card.sponsored')} />}
        <Text variant="caption" color="textTertiary">
          {formatContentTime(review)}
        </Text>
      </Row>
      <ReviewBody body={review.body} highlightedWords={highlightedWords} />
      <PhotoStrip key={review.id} urls={review.photoUrls} />
    </Column>
  );
}

export function ReviewPetDetails({ review }: { review: ReviewDetail }) {
  const { t } = useTranslation(['reviews', 'pets']);
  return (
    <Text variant="caption" color="textTertiary">
      {t('card.details', {
        breed: review.breedName,
        ageGroup: t(`pets:ageGroups.${review.species}.${review.ageGroup}`),
        usagePeriod: t(`usagePeriods.${review.usagePeriod}`).toLowerCase(),
      })}
    </Text>
  );
}

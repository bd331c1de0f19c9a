import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { StarRatingInput } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import type { ReviewFormInput, ReviewFormValues } from '@/lib/reviews/review-form-schema';

interface RatingFieldProps {
  control: Control<ReviewFormInput, unknown, ReviewFormValues>;
}

export function RatingField({ control }: RatingFieldProps) {
  const { t } = useTranslation('reviews');
  const labelsByRating = t('form.ratingLabels', { returnObjects: true });
  return (
    <Field control={control} name="rating" errorAlign="center">
      {({ value, onChange, isInvalid }) => (
        <>
          <StarRatingInput value={value} onChange={onChange} />
          {!isInvalid && (
            <Text variant="label" color={value > 0 ? 'primary' : 'textTertiary'} align="center">
              {labelsByRating[value]}
            </Text>
          )}
        </>
      )}
    </Field>
  );
}

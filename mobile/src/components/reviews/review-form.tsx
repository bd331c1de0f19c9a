import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/media/photo-field';
import { ProductRow } from '@/components/products/product-row';
import { Checkbox } from '@/components/ui/checkbox';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { PickerField } from '@/components/ui/picker-field';
import { RestoredDraftNotice } from '@/components/ui/restored-draft-notice';
import { TextField } from '@/components/ui/text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { OwnReviewStatus, ProductSummary } from '@/lib/api/generated/types.gen';
import { zUsagePeriod } from '@/lib/api/generated/zod.gen';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import { showPointAward } from '@/lib/points/show-point-award';
import {
  buildReviewFormValues,
  buildReviewFormSchema,
  MAX_BODY_LENGTH,
  MAX_PHOTO_COUNT,
  MIN_BODY_LENGTH,
  type ReviewFormValues,
} from '@/lib/reviews/review-form-schema';
import { getReviewDraftKey, useSaveReview } from '@/lib/reviews/review-mutations';

import { RatingField } from './rating-field';
import { ReviewPetField } from './review-pet-field';

interface ReviewFormProps {
  product: ProductSummary;
  status: OwnReviewStatus;
}

export function ReviewForm({ product, status }: ReviewFormProps) {
  const { t } = useTranslation(['reviews', 'ui']);
  const navigation = useNavigation();
  const { review, isTrialReview, pointAmount } = status;
  const { pets, defaultPet } = useEligiblePets(product);
  const saveReview = useSaveReview(product.id, review?.id);
  const { form, hasDraft, isRestored, discardDraft } = useDraftForm({
    draftKey: getReviewDraftKey(product.id),
    schema: buildReviewFormSchema(review, pets),
    defaultValues: buildReviewFormValues(review, defaultPet),
  });
  const usagePeriodOptions = zUsagePeriod.options.map((usagePeriod) => ({
    value: usagePeriod,
    label: t(`usagePeriods.${usagePeriod}`),
  }));
  const postLabel =
    pointAmount > 0 ? t('form.postAndEarn', { count: pointAmount }) : t('form.post');

  async function submitReview(values: ReviewFormValues): Promise<void> {
    const { pointAward } = await saveReview.mutateAsync(values);
    navigation.goBack();
    showPointAward(review ? t('form.updated') : t('form.posted'), pointAward);
  }

  return (
    <Form form={form} submitLabel={review ? t('form.save') : postLabel} onSubmit={submitReview}>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <ProductRow product={product} />
      {isTrialReview && (
        <Notice
          tone="info"
          icon={Gift}
          title={t('form.trialTitle')}
          message={t('form.trialMessage')}
        />
      )}
      <RatingField control={form.control} />
      <ReviewPetField form={form} product={product} review={review} />
      <PickerField
        control={form.control}
        name="usagePeriod"
        label={t('form.usagePeriod')}
        placeholder={t('form.usagePeriodPlaceholder')}
        options={usagePeriodOptions}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        hint={t('form.bodyHint', { minimum: MIN_BODY_LENGTH })}
        note={hasDraft ? t('ui:draft.saved') : undefined}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('form.photos')}
        maxCount={MAX_PHOTO_COUNT}
      />
      {!isTrialReview && (
        <Field control={form.control} name="sponsored">
          {({ value, onChange }) => (
            <Checkbox
              label={t('form.sponsored')}
              description={t('form.sponsoredHint')}
              value={value}
              onChange={onChange}
            />
          )}
        </Field>
      )}
    </Form>
  );
}

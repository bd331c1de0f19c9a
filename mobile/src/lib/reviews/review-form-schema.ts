import { z } from 'zod';

import type { PetDetail, ReviewDetail } from '@/lib/api/generated/types.gen';
import { zUsagePeriod } from '@/lib/api/generated/zod.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

export const MIN_BODY_LENGTH = 20;
export const MAX_BODY_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;

export function buildReviewFormSchema(review: ReviewDetail | null, eligiblePets: PetDetail[]) {
  // An existing review may keep its pet, even a deleted one (null).
  function isAllowedPetId(petId: string | null): boolean {
    return petId === review?.petId || eligiblePets.some((pet) => pet.id === petId);
  }

  return z.object({
    rating: z.number().min(1, i18n.t('reviews:form.ratingRequired')),
    petId: z.string().nullable().refine(isAllowedPetId, i18n.t('reviews:form.petRequired')),
    usagePeriod: z
      .string()
      .pipe(z.enum(zUsagePeriod.options, i18n.t('reviews:form.usagePeriodRequired'))),
    body: buildTextSchema(MIN_BODY_LENGTH, MAX_BODY_LENGTH),
    photoUrls: z.array(z.string()),
    sponsored: z.boolean(),
  });
}

type ReviewFormSchema = ReturnType<typeof buildReviewFormSchema>;
export type ReviewFormInput = z.input<ReviewFormSchema>;
export type ReviewFormValues = z.output<ReviewFormSchema>;

export function buildReviewFormValues(
  review: ReviewDetail | null,
  defaultPet: PetDetail | undefined,
): ReviewFormInput {
  if (review) {
    const { rating, petId, usagePeriod, body, photoUrls, sponsored } = review;
    return { rating, petId, usagePeriod, body, photoUrls, sponsored };
  }
  const petId = defaultPet?.id ?? null;
  return { rating: 0, petId, usagePeriod: '', body: '', photoUrls: [], sponsored: false };
}

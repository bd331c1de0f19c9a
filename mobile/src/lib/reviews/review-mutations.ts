import { getOwnReviewStatusOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createReview, deleteReview, updateReview } from '@/lib/api/generated/sdk.gen';
import type { ReviewDetail } from '@/lib/api/generated/types.gen';
import { deleteDraft } from '@/lib/drafts/draft-store';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { INVALIDATED_OPERATIONS } from '@/lib/live-updates/invalidated-operations';
import { uploadPhotos } from '@/lib/media/upload-photos';
import { type OperationName, queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';
import { TRIAL_OPERATIONS } from '@/lib/trials/trial-cache';

import type { ReviewFormValues } from './review-form-schema';

const REVIEW_OPERATIONS: OperationName[] = [
  'listProductReviews',
  'getOwnReviewStatus',
  'listOwnReviews',
  'countOwnReviews',
  'getProduct',
  'listProducts',
  'listSavedProducts',
  'listRecommendations',
  ...INVALIDATED_OPERATIONS.points,
  ...TRIAL_OPERATIONS,
];

export function getReviewDraftKey(productId: string): string {
  return `review:${productId}`;
}

/** The form reads its values once, so it must never open on an outdated review. */
function cacheOwnReview(productId: string, review: ReviewDetail | null): void {
  queryClient.setQueryData(
    getOwnReviewStatusOptions({ path: { id: productId } }).queryKey,
    (status) => status && { ...status, review },
  );
}

/** Updates the review with `reviewId`, or creates one. */
export function useSaveReview(productId: string, reviewId: string | undefined) {
  return useWriteMutation({
    sendRequest: async (values: ReviewFormValues, headers) => {
      const body = { ...values, photoUrls: await uploadPhotos(values.photoUrls) };
      if (reviewId) return updateReview({ path: { id: reviewId }, body });
      if (body.petId === null) throw new Error('petId=null is valid only for an existing review');
      return createReview({ body: { ...body, productId, petId: body.petId }, headers });
    },
    invalidates: REVIEW_OPERATIONS,
    draftKey: getReviewDraftKey(productId),
    onSuccess: (review) => cacheOwnReview(productId, review),
  });
}

export function useDeleteReview() {
  return useWriteMutation({
    sendRequest: (review: ReviewDetail) => deleteReview({ path: { id: review.id } }),
    invalidates: REVIEW_OPERATIONS,
    onSuccess: (_data, { productId }) => {
      cacheOwnReview(productId, null);
      deleteDraft(getReviewDraftKey(productId));
      showToast(i18n.t('reviews:deleted'));
    },
  });
}

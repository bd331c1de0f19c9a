import type {
  OwnReviewStatus,
  ProductReview,
  ProductReviewPage,
  RecommendationList,
  Segment,
} from '@/lib/api/generated/types.gen';

import { buildProductSummary } from './product-builders';

export function buildReview(overrides: Partial<ProductReview> = {}): ProductReview {
  return {
    id: '7',
    productId: '1',
    author: { id: '1', nickname: 'Sam', photoUrl: null },
    petId: '1',
    species: 'dog',
    breedName: 'Shiba Inu',
    ageGroup: 'adult',
    rating: 5,
    usagePeriod: 'oneToSixMonths',
    body: 'Her coat is softer after three weeks.',
    photoUrls: [],
    sponsored: false,
    status: 'visible',
    hiddenReason: null,
    createdAt: '2025-01-06T09:00:00Z',
    editedAt: null,
    highlightedWords: [],
    ...overrides,
  };
}

export function buildReviewPage(items: ProductReview[]): ProductReviewPage {
  return { items, nextCursor: null, viewerCounts: null };
}

export function buildOwnReviewStatus(overrides: Partial<OwnReviewStatus> = {}): OwnReviewStatus {
  return { review: null, hiddenReason: null, isTrialReview: false, pointAmount: 50, ...overrides };
}

/** One product, ranked within `segment`, or as a top product when `segment` is null. */
export function buildRecommendationList(segment: Segment | null): RecommendationList {
  const segmentRating = segment && { avgRating: 4.79, reviewCount: 24, score: 15.4 };
  const product = buildProductSummary({ avgRating: 4.6, reviewCount: 94 });
  return { items: [{ ...product, segmentRating }], segment };
}

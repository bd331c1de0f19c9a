import { useState } from 'react';

import type { ReviewFilters } from '@/constants/routes';
import type {
  ListProductReviewsData,
  PetDetail,
  ProductDetail,
  ReviewCounts,
} from '@/lib/api/generated/types.gen';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';

import { useReviewCounts } from './review-queries';

export interface ReviewFilterState {
  filters: ReviewFilters;
  /** The request parameters for `filters`. */
  query: ListProductReviewsData['query'];
  isFiltered: boolean;
  counts: ReviewCounts;
  /** The pet that `filters.hasSameBreed` refers to. */
  pet: PetDetail | undefined;
  updateFilters: (changes: ReviewFilters) => void;
  clearFilters: () => void;
}

export function useReviewFilters(
  product: ProductDetail,
  initialFilters: ReviewFilters = {},
): ReviewFilterState {
  const [filters, setFilters] = useState(initialFilters);
  const pet = useEligiblePets(product).defaultPet;
  const counts = useReviewCounts(product);
  const query = {
    // A keyword that has lost its chip could not be turned off, so it no longer filters.
    keyword: counts.keywords.find(({ word }) => word === filters.keyword)?.word,
    rating: filters.rating,
    breedId: filters.hasSameBreed ? pet?.breedId : undefined,
    excludeSponsored: filters.excludesSponsored || undefined,
  };
  return {
    filters,
    query,
    isFiltered: Object.values(query).some((value) => value !== undefined),
    counts,
    pet,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({}),
  };
}

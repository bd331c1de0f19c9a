import type {
  LifeStage,
  PetDetail,
  ProductCategory,
  ProductSort,
  Species,
} from '@/lib/api/generated/types.gen';

import type { ProductSearch } from './use-product-search';

export interface CatalogueFilters {
  species: Species | undefined;
  category: ProductCategory | undefined;
  lifeStage: Exclude<LifeStage, 'all'> | undefined;
  excludesAvoidedAllergens: boolean;
  sort: ProductSort;
}

export const DEFAULT_FILTERS: CatalogueFilters = {
  species: undefined,
  category: undefined,
  lifeStage: undefined,
  excludesAvoidedAllergens: false,
  sort: 'mostReviewed',
};

export function buildProductSearch(
  query: string,
  { excludesAvoidedAllergens, ...filters }: CatalogueFilters,
  pet: PetDetail | undefined,
): ProductSearch {
  return {
    ...filters,
    query,
    excludedAllergens: excludesAvoidedAllergens ? pet?.avoidedAllergens : undefined,
  };
}

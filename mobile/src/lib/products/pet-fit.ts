import type {
  AllergenStatus,
  LifeStage,
  PetDetail,
  ProductAllergen,
  ProductSummary,
  Species,
} from '@/lib/api/generated/types.gen';

export function getPetLifeStage(pet: PetDetail): Exclude<LifeStage, 'all'> {
  return pet.ageGroup === 'young' ? 'growth' : 'adult';
}

/** The product's results with `status`, among the allergens that the pet avoids, in label order. */
export function findAvoidedAllergens(
  product: ProductSummary,
  pet: PetDetail | undefined,
  status: AllergenStatus,
): ProductAllergen[] {
  return product.allergens
    .filter((result) => result.status === status && pet?.avoidedAllergens.includes(result.allergen))
    .sort((first, second) => (first.rawMaterialIndex ?? 0) - (second.rawMaterialIndex ?? 0));
}

/** The `contains` results and then the `mayContain` results for the pet. */
export function findAllergenWarnings(
  product: ProductSummary,
  pet: PetDetail | undefined,
): ProductAllergen[] {
  return [
    ...findAvoidedAllergens(product, pet, 'contains'),
    ...findAvoidedAllergens(product, pet, 'mayContain'),
  ];
}

/** True when the absence of a warning says nothing, because the label could not be checked. */
export function isUncheckedForPet(product: ProductSummary, pet: PetDetail | undefined): boolean {
  if (!pet || pet.avoidedAllergens.length === 0) return false;
  return product.hasUnknownAllergens && findAllergenWarnings(product, pet).length === 0;
}

export function isMadeForSpecies({ species }: ProductSummary, petSpecies: Species): boolean {
  return species === 'both' || species === petSpecies;
}

/** The species or life stage that the product is made for, when it is not the pet's. */
export function findMismatchedTarget(
  { species, lifeStage }: ProductSummary,
  pet: PetDetail,
): 'dog' | 'cat' | 'growth' | 'adult' | undefined {
  if (species !== 'both' && species !== pet.species) return species;
  if (lifeStage && lifeStage !== 'all' && lifeStage !== getPetLifeStage(pet)) return lifeStage;
  return undefined;
}

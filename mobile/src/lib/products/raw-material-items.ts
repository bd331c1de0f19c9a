import type {
  PetDetail,
  ProductAllergen,
  ProductDetail,
  RawMaterialExplanation,
} from '@/lib/api/generated/types.gen';
import { capitalizeFirstLetter } from '@/lib/text/capitalize-first-letter';

import { findAllergenWarnings } from './pet-fit';

export interface RawMaterialItem {
  /** One-based position on the label. */
  position: number;
  name: string;
  glossaryEntry: RawMaterialExplanation | null;
  warnings: ProductAllergen[];
}

/** Joins each raw material with its glossary entry and the pet's allergen warnings. */
export function buildRawMaterialItems(
  product: ProductDetail,
  pet: PetDetail | undefined,
): RawMaterialItem[] {
  const warnings = findAllergenWarnings(product, pet);
  return product.rawMaterials.map((rawMaterial, index) => ({
    position: index + 1,
    name: capitalizeFirstLetter(rawMaterial),
    glossaryEntry: product.glossaryEntries[index] ?? null,
    warnings: warnings.filter((warning) => warning.rawMaterialIndex === index),
  }));
}

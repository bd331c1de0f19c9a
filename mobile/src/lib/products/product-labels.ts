import type {
  Allergen,
  LifeStage,
  Nutrient,
  ProductCategory,
  ProductSpecies,
  ProductSummary,
} from '@/lib/api/generated/types.gen';
import { zNutrient, zProductCategory } from '@/lib/api/generated/zod.gen';
import { i18n } from '@/lib/i18n/i18n';

export const PRODUCT_CATEGORIES: ProductCategory[] = zProductCategory.options;

/** In the order of a guaranteed analysis. */
export const NUTRIENTS: Nutrient[] = zNutrient.options;

/** The form of a food, such as "Dry food", or else the category. */
export function getProductTypeLabel({ category, foodForm }: ProductSummary): string {
  return category === 'food' && foodForm
    ? i18n.t(`products:foodForms.${foodForm}`)
    : i18n.t(`products:categories.${category}`);
}

export function getLifeStageLabel(lifeStage: LifeStage, species: ProductSpecies = 'both'): string {
  return lifeStage === 'growth' && species !== 'both'
    ? i18n.t(`products:profiles.${species}.growth`)
    : i18n.t(`products:lifeStages.${lifeStage}`);
}

/** The species and life stage in one short label: "Adult dog", "Kitten", "Cats". */
export function getTargetLabel({
  species,
  lifeStage,
}: Pick<ProductSummary, 'species' | 'lifeStage'>): string {
  return species === 'both' || lifeStage === null || lifeStage === 'all'
    ? i18n.t(`products:species.${species}`)
    : i18n.t(`products:profiles.${species}.${lifeStage}`);
}

/** Lists allergens for use inside a sentence: "chicken, beef and egg". */
export function formatAllergenList(allergens: Allergen[], conjunction: 'and' | 'or'): string {
  return formatList(
    allergens.map((allergen) => i18n.t(`pets:allergens.${allergen}`)),
    conjunction,
  );
}

/** Lists nutrients for use inside a sentence: "protein and fat". */
export function formatNutrientList(nutrients: Nutrient[]): string {
  return formatList(
    nutrients.map((nutrient) => i18n.t(`products:nutrients.${nutrient}`)),
    'and',
  );
}

// Hermes has no `Intl.ListFormat`.
function formatList(labels: string[], conjunction: 'and' | 'or'): string {
  const names = labels.map((label) => label.toLowerCase());
  const last = names.pop() ?? '';
  if (names.length === 0) return last;
  return i18n.t(`products:list.${conjunction}`, { others: names.join(', '), last });
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

/** Pads to one decimal place, or two for minerals. It never rounds: 17.97 is below 18. */
export function formatDryMatterPercent(percent: number, nutrient: Nutrient): string {
  const paddedText = percent.toFixed(nutrient === 'calcium' || nutrient === 'phosphorus' ? 2 : 1);
  return Number(paddedText) === percent ? `${paddedText}%` : formatPercent(percent);
}

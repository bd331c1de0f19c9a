import type { Nutrient, ProductDetail } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';

import { formatDryMatterPercent, formatPercent } from './product-labels';

export const COMPARISON_BASES = ['dryMatter', 'asFed', 'per100Kcal'] as const;

export type ComparisonBasis = (typeof COMPARISON_BASES)[number];
export type ComparedNutrient = Nutrient | 'carbohydrate';

export function getComparedNutrients(basis: ComparisonBasis): ComparedNutrient[] {
  const nutrients: ComparedNutrient[] = [
    'protein',
    'fat',
    'carbohydrate',
    'fiber',
    'calcium',
    'phosphorus',
  ];
  return basis === 'asFed' ? [...nutrients, 'moisture'] : nutrients;
}

/** Returns grams for the basis `per100Kcal`, a percentage otherwise, and null without data. */
function getComparisonValue(
  { analysis, nutrition }: ProductDetail,
  nutrient: ComparedNutrient,
  basis: ComparisonBasis,
): number | null {
  if (!nutrition) return null;
  if (nutrient !== 'carbohydrate') {
    const valuesByBasis = {
      dryMatter: nutrition.dryMatterPercents,
      asFed: analysis,
      per100Kcal: nutrition.gramsPer100Kcal,
    };
    return valuesByBasis[basis][nutrient];
  }
  if (!nutrition.carbohydrate) return null;
  const { dryMatterPercent, asFedPercent, gramsPer100Kcal } = nutrition.carbohydrate;
  if (basis === 'per100Kcal') return gramsPer100Kcal;
  // Whole percentages, because carbohydrate is an estimate.
  return Math.round(basis === 'dryMatter' ? dryMatterPercent : asFedPercent);
}

export function formatComparisonValue(
  product: ProductDetail,
  nutrient: ComparedNutrient,
  basis: ComparisonBasis,
): string | null {
  const value = getComparisonValue(product, nutrient, basis);
  if (value === null) return null;
  if (basis === 'per100Kcal') return i18n.t('products:compare.grams', { grams: value });
  if (basis === 'asFed' || nutrient === 'carbohydrate') return formatPercent(value);
  return formatDryMatterPercent(value, nutrient);
}

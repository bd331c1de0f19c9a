import type { AafcoProfile, NutrientRow } from '@/lib/api/generated/types.gen';
import { buildPet } from '@/test-support/builders';
import { buildNutrientRow } from '@/test-support/product-builders';

import { findClosestProfile, summarizeProfile } from './aafco-profiles';

describe('summarizeProfile', () => {
  it.each<[string, Partial<NutrientRow>[]]>([
    ['Meets 2 minimums', [{}, {}]],
    ['Meets 1 minimum, no data for 1', [{ verdict: 'noData' }, {}]],
    ['Below the minimum for protein', [{ verdict: 'below' }, { verdict: 'noData' }]],
    [
      'Below the minimum for protein and fat',
      [{ verdict: 'below' }, { nutrient: 'fat', verdict: 'below' }],
    ],
    ['Above the maximum for calcium', [{}, { nutrient: 'calcium', exceedsMaximum: true }]],
    ['Not enough on the label to check', [{ verdict: 'noData' }]],
  ])('returns "%s"', (expectedSummary, rows) => {
    const nutrientRows = rows.map(buildNutrientRow);

    expect(summarizeProfile({ species: 'dog', lifeStage: 'adult', nutrientRows })).toBe(
      expectedSummary,
    );
  });
});

describe('findClosestProfile', () => {
  const adultDog: AafcoProfile = { species: 'dog', lifeStage: 'adult', nutrientRows: [] };
  const adultCat: AafcoProfile = { ...adultDog, species: 'cat' };
  const growingCat: AafcoProfile = { ...adultCat, lifeStage: 'growth' };
  const kitten = buildPet({ species: 'cat', ageGroup: 'young' });

  it('matches the species and life stage of the pet', () => {
    expect(findClosestProfile([adultDog, adultCat, growingCat], kitten)).toBe(growingCat);
  });

  it('falls back to the species of the pet', () => {
    expect(findClosestProfile([adultDog, adultCat], kitten)).toBe(adultCat);
  });

  it('returns the first profile without a pet', () => {
    expect(findClosestProfile([adultDog, adultCat], undefined)).toBe(adultDog);
  });
});

import { buildPet } from '@/test-support/builders';
import { buildProductAllergen, buildProductSummary } from '@/test-support/product-builders';

import { findAllergenWarnings, findMismatchedTarget } from './pet-fit';

describe('findMismatchedTarget', () => {
  it.each([
    ['cat', 'adult', 'adult', 'cat'],
    ['both', 'adult', 'senior', undefined],
    ['dog', 'adult', 'young', 'adult'],
    ['dog', 'growth', 'adult', 'growth'],
    ['dog', 'growth', 'young', undefined],
    ['dog', 'all', 'young', undefined],
    ['dog', null, 'young', undefined],
  ] as const)(
    'maps species=%s lifeStage=%s for a dog with ageGroup=%s to %s',
    (species, lifeStage, ageGroup, expectedTarget) => {
      const product = buildProductSummary({ species, lifeStage });

      expect(findMismatchedTarget(product, buildPet({ ageGroup }))).toBe(expectedTarget);
    },
  );
});

describe('findAllergenWarnings', () => {
  const possibleChicken = buildProductAllergen({ status: 'mayContain' });
  const fish = buildProductAllergen({ allergen: 'fish' });
  const product = buildProductSummary({ allergens: [possibleChicken, fish] });

  it('orders contains before mayContain', () => {
    const pet = buildPet({ avoidedAllergens: ['chicken', 'fish'] });

    expect(findAllergenWarnings(product, pet)).toEqual([fish, possibleChicken]);
  });

  it('ignores allergens that the pet does not avoid', () => {
    expect(findAllergenWarnings(product, buildPet({ avoidedAllergens: ['beef'] }))).toEqual([]);
  });
});

import { REFERENCE_ENTRIES } from '@/test-support/dictionary-builders';

import { FOOD_ILLUSTRATIONS } from './food-illustrations';

it('bundles exactly the illustrations that the reference entries name', () => {
  const referenceKeys = REFERENCE_ENTRIES.flatMap((entry) => entry.illustration ?? []);

  expect(new Set(Object.keys(FOOD_ILLUSTRATIONS))).toEqual(new Set(referenceKeys));
});

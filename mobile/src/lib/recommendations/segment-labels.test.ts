import { buildPet } from '@/test-support/builders';

import { formatSegmentName } from './segment-labels';

it.each([
  ['Shiba Inu', 'Shiba Inus'],
  ['Siberian Husky', 'Siberian Huskies'],
  ['Brittany', 'Brittanys'],
  ['Maltese', 'Maltese'],
  ['Great Pyrenees', 'Great Pyrenees'],
  ['Mixed', 'mixed-breed dogs'],
])('names the breed segment of %s as %s', (breedName, expectedName) => {
  expect(formatSegmentName(buildPet({ breedName }), 'breed')).toBe(expectedName);
});

it('names young cats as kittens', () => {
  const pet = buildPet({ species: 'cat', ageGroup: 'young' });

  expect(formatSegmentName(pet, 'ageGroup')).toBe('kittens');
});

import { buildPet } from '@/test-support/builders';

import { formatAge, formatPetSummary } from './pet-labels';

jest.useFakeTimers({ now: new Date(2026, 0, 20, 12) });

it.each([
  ['2026-01-01', 'Under a month'],
  ['2025-01-21', '11 months'],
  ['2025-01-20', '1 year'],
  ['2019-01-21', '6 years'],
])('formats the age for birth date %s as %j', (birthDate, expectedText) => {
  expect(formatAge(birthDate)).toBe(expectedText);
});

it('joins each number and its unit with a no-break space', () => {
  const pet = buildPet({ breedName: 'Shiba Inu', birthDate: '2023-01-01', weightKg: 10 });

  expect(formatPetSummary(pet, 'kg')).toBe('Shiba Inu · 3\u00a0years · 10\u00a0kg');
});

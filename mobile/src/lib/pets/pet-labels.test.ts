import { formatAge } from './pet-labels';

jest.useFakeTimers({ now: new Date(2026, 0, 20, 12) });

it.each([
  ['2026-01-01', 'Under a month'],
  ['2025-01-21', '11 months'],
  ['2025-01-20', '1 year'],
  ['2019-01-21', '6 years'],
])('formats the age for birth date %s as %j', (birthDate, expectedText) => {
  expect(formatAge(birthDate)).toBe(expectedText);
});

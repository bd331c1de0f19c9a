import { countDaysUntil, formatWinningChance } from './trial-labels';

jest.useFakeTimers({ now: new Date(2026, 2, 4, 23, 30) });

describe('formatWinningChance', () => {
  it.each([
    [20, 143, '1 in 7'],
    [20, 40, '1 in 2'],
    [20, 28, '71%'],
    [999, 1000, '99%'],
    [20, 20, '100%'],
    [20, 0, '100%'],
  ])('formats %i slots and %i applicants as %s', (slots, applicantCount, expectedText) => {
    expect(formatWinningChance({ slots, applicantCount })).toBe(expectedText);
  });
});

describe('countDaysUntil', () => {
  it.each([
    ['yesterday', new Date(2026, 2, 3, 12), 0],
    ['before midnight', new Date(2026, 2, 4, 23, 59), 0],
    ['after midnight', new Date(2026, 2, 5, 0, 1), 1],
  ])('counts calendar days for a deadline %s', (_description, deadline, expectedCount) => {
    expect(countDaysUntil(deadline.toISOString())).toBe(expectedCount);
  });
});

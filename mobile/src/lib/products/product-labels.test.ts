import { formatAllergenList, formatDryMatterPercent } from './product-labels';

describe('formatDryMatterPercent', () => {
  it.each([
    [20, 'protein', '20.0%'],
    [17.97, 'protein', '17.97%'],
    [1, 'phosphorus', '1.00%'],
    [0.499, 'calcium', '0.499%'],
  ] as const)('formats %d for %s as %s', (percent, nutrient, expectedText) => {
    expect(formatDryMatterPercent(percent, nutrient)).toBe(expectedText);
  });
});

describe('formatAllergenList', () => {
  it('returns a single name in lower case', () => {
    expect(formatAllergenList(['chicken'], 'and')).toBe('chicken');
  });

  it('puts the conjunction before the last name', () => {
    expect(formatAllergenList(['chicken', 'beef', 'fish'], 'or')).toBe('chicken, beef or fish');
  });
});

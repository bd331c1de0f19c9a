import { type ColorName, COLORS, TONES } from './colors';

const TEXT_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ['textPrimary', 'background'],
  ['textPrimary', 'primaryTint'],
  ['textSecondary', 'primaryTint'],
  ['textTertiary', 'background'],
  ['textTertiary', 'backgroundGrouped'],
  ['primary', 'background'],
  ['danger', 'background'],
  ['textOnDark', 'backgroundAlert'],
  ['textOnDark', 'dangerFill'],
  ['heroAccent', 'hero'],
  ...Object.values(TONES).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(['light', 'dark'] as const)('%s colors', (colorScheme) => {
  it.each(TEXT_PAIRS)(
    'gives %s on %s a contrast ratio of at least 4.5',
    (foreground, background) => {
      const luminances = [foreground, background].map(
        (name) => calculateLuminance(COLORS[colorScheme][name]) + 0.05,
      );

      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it('has no bright background in the dark scheme', () => {
  const brightBackgrounds = Object.entries(COLORS.dark).filter(
    ([name, color]) => name.startsWith('background') && calculateLuminance(color) > 0.1,
  );

  expect(brightBackgrounds).toEqual([]);
});

import { i18n } from './i18n';

// Hermes has no `Intl.PluralRules`. i18next's fallback is correct for English only.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  i18n.services.pluralResolver.clearCache();
});

it.each([
  [1, 'A photo didn’t upload'],
  [2, '2 photos didn’t upload'],
])('selects the plural form for %i without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('media:uploadFailed', { count })).toBe(expectedText);
});

import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { selectReferenceEntries } from '@/test-support/dictionary-builders';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const mockLocale = { regionCode: 'US' };
jest.mock('expo-localization', () => ({ getLocales: () => [{ ...mockLocale }] }));

async function renderEntry(entryId: string, regionCode = 'US') {
  mockLocale.regionCode = regionCode;
  mockApi('GET /dictionary', { items: selectReferenceEntries('banana', 'grape') });
  await renderScreen('DictionaryEntry', { params: { entryId } });
}

it('shows a verdict per species', async () => {
  await renderEntry('banana');

  expect(await screen.findByLabelText('Dogs · Safe')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cats · Caution')).toBeOnTheScreen();
});

it('shows the reason, the amount and each symptom', async () => {
  await renderEntry('grape');

  expect(await screen.findByText(/can cause sudden kidney injury/)).toBeOnTheScreen();
  expect(screen.getByText(/No safe amount is known/)).toBeOnTheScreen();
  expect(screen.getByText('Little or no urine')).toBeOnTheScreen();
});

it.each([
  ['US', /ASPCA Poison Control 888-426-4435 Pet Poison Helpline 855-764-7661 Fees may apply/],
  ['GB', /^Animal PoisonLine 01202 509000 Fees may apply/],
])('shows the helplines of region %s for a dangerous food', async (regionCode, expectedText) => {
  await renderEntry('grape', regionCode);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says to call a vet in a region with no helpline', async () => {
  await renderEntry('grape', 'KR');

  expect(await screen.findByText(/^Call your vet/)).toBeOnTheScreen();
  expect(screen.queryByText(/888-426-4435/)).toBeNull();
});

it('has no call card for a food that is not dangerous', async () => {
  await renderEntry('banana');
  await screen.findByRole('heading', { name: 'Banana' });

  expect(screen.queryByText('Already eaten? Call now.')).toBeNull();
});

it('opens the source page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await renderEntry('grape');

  await userEvent.press(await screen.findByRole('button', { name: 'Also listed at aspcapro.org' }));

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.aspcapro.org/resource/toxic-component-grapes-and-raisins-identified',
  );
});

it('explains an unknown entry id', async () => {
  await renderEntry('missing');

  expect(await screen.findByText('We can’t find that food')).toBeOnTheScreen();
});

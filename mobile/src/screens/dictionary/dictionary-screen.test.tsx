import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab } from '@/lib/navigation/navigation-ref';
import { selectReferenceEntries } from '@/test-support/dictionary-builders';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';

const ENTRIES = selectReferenceEntries('banana', 'garlic', 'grape', 'ketchup', 'plain-bread');

async function renderDictionary(query?: string) {
  mockApi('GET /dictionary', { items: ENTRIES });
  await renderScreen('Dictionary', { params: { query } });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
}

function listVisibleNames() {
  return screen
    .queryAllByText(/^(Banana|Garlic|Grape|Ketchup|Plain bread)$/)
    .map((element) => element.props.children);
}

it('fetches the dictionary before the Food guide is opened', async () => {
  await renderScreen('Licenses');

  await waitFor(() => expect(getRequests('GET /dictionary')).toHaveLength(1));
});

it('lists featured foods and then every food', async () => {
  await renderDictionary();

  expect(listVisibleNames()).toEqual([
    'Grape',
    'Banana',
    'Garlic',
    'Grape',
    'Ketchup',
    'Plain bread',
  ]);
});

it.each([
  ['Dangerous', ['Garlic', 'Grape']],
  ['Caution', ['Banana', 'Ketchup']],
  ['Safe', ['Plain bread']],
])('filters %s by the stricter of the two verdicts', async (name, expectedNames) => {
  await renderDictionary();

  await userEvent.press(screen.getByRole('radio', { name }));

  expect(listVisibleNames()).toEqual(expectedNames);
});

it('does not let the Safe filter hide a dangerous match', async () => {
  await renderDictionary();
  await userEvent.press(screen.getByRole('radio', { name: 'Safe' }));

  fireEvent.changeText(screen.getByRole('searchbox'), 'bread with garlic');

  expect(listVisibleNames()).toEqual(['Garlic', 'Plain bread']);
  expect(screen.getByText('Eaten together? Go by the strictest verdict.')).toBeOnTheScreen();
});

it('shows a badge per species and the call card for a dangerous match', async () => {
  await renderDictionary('grape');

  expect(screen.getByText('Dogs · Dangerous')).toBeOnTheScreen();
  expect(screen.getByText('Cats · Dangerous')).toBeOnTheScreen();
  expect(screen.getByText('Already eaten? Call now.')).toBeOnTheScreen();
});

it('names the alias that matched', async () => {
  await renderDictionary('tartar sauce');

  expect(screen.getByText('Includes tartar sauce')).toBeOnTheScreen();
});

it('warns about an unlisted food and shows the call card', async () => {
  await renderDictionary('lily');

  expect(screen.getByText(/isn’t listed is not known to be safe/)).toBeOnTheScreen();
  expect(screen.getByText('Already eaten? Call now.')).toBeOnTheScreen();
});

it('shows no safe badge on a suggestion', async () => {
  await renderDictionary('bananna');

  expect(listVisibleNames()).toEqual(['Banana']);
  expect(screen.queryByText('Dogs · Safe')).toBeNull();
});

it('replaces the search when it is opened with another query', async () => {
  await renderDictionary('banana');

  act(() => openTab('Dictionary', { query: 'garlic' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('garlic');
});

it('opens the pressed entry', async () => {
  await renderDictionary('garlic');

  await userEvent.press(screen.getByText('Garlic'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'DictionaryEntry',
    params: { entryId: 'garlic' },
  });
});

it('searches offline', async () => {
  await renderDictionary();
  setOnline(false);

  fireEvent.changeText(screen.getByRole('searchbox'), 'grapes');

  expect(listVisibleNames()).toEqual(['Grape']);
});

it('retries a failed fetch', async () => {
  mockApiError('GET /dictionary', 500, 'INTERNAL_ERROR');
  await renderScreen('Dictionary');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('GET /dictionary', { items: ENTRIES });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Garlic')).toBeOnTheScreen();
});

describe('Emergency', () => {
  async function callHelpline(name: string) {
    await renderScreen('Dictionary');
    await userEvent.press(screen.getByRole('button', { name: 'Emergency' }));
    await userEvent.press(screen.getByText(name));
  }

  it.each([
    ['ASPCA Poison Control', 'tel:+18884264435'],
    ['Pet Poison Helpline', 'tel:+18557647661'],
    ['Animal PoisonLine', 'tel:+441202509000'],
  ])('dials %s although the dictionary has not loaded', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

    await callHelpline(name);

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shows the number when the device cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for tel:'));

    await callHelpline('Pet Poison Helpline');

    expect(await screen.findByText(/Dial 855-764-7661 from a phone/)).toBeOnTheScreen();
  });
});

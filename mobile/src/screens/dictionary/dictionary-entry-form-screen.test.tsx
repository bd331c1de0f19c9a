import { screen, userEvent, within } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildDictionaryEntry } from '@/test-support/dictionary-builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const ENTRY = buildDictionaryEntry({ verdictDog: 'caution', verdictCat: 'caution', version: 3 });
const CREATE_ROUTE = 'POST /moderator/dictionary';
const UPDATE_ROUTE = 'PUT /moderator/dictionary/1';

async function renderForm(params?: { entryId: string }) {
  mockApi('GET /dictionary', { items: [ENTRY] });
  mockApi(CREATE_ROUTE, ENTRY);
  mockApi(UPDATE_ROUTE, ENTRY);
  await renderScreen('DictionaryEntryForm', {
    params,
    account: buildAccount({ role: 'moderator' }),
  });
  await screen.findByLabelText('Name');
}

async function selectVerdict(groupLabel: string, name: string) {
  await userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
}

it('creates an entry from every field', async () => {
  await renderForm();
  await fillField('Name', ' Quince ');
  await fillField('Other names', 'membrillo, quince paste,');
  await selectVerdict('For dogs', 'Caution');
  await selectVerdict('For cats', 'Dangerous');
  await fillField('Summary', 'Never the seeds');
  await fillField('Why', 'The seeds release cyanide.');
  await fillField('Safe amount', 'A small cooked piece.');
  await fillField('Symptoms to watch for', 'Vomiting');
  await pressButton('Picture');
  await userEvent.press(screen.getByLabelText('pear'));

  await pressButton('Save');

  expect(await screen.findByText('Quince saved.')).toBeOnTheScreen();
  expect(getRequests(CREATE_ROUTE)[0]?.body).toEqual({
    name: 'Quince',
    aliases: ['membrillo', 'quince paste'],
    verdictDog: 'caution',
    verdictCat: 'dangerous',
    summary: 'Never the seeds',
    reason: 'The seeds release cyanide.',
    amountNote: 'A small cooked piece.',
    symptoms: 'Vomiting',
    sourceUrl: null,
    illustration: 'pear',
    featured: false,
  });
});

it('has no default verdict for a new entry', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findAllByText('Choose a verdict.')).toHaveLength(2);
});

it.each([
  ['Name', 'Parsnip, raw', /Leave out punctuation/],
  ['Other names', 'root/top', /Use up to 50 names/],
  ['Source link (optional)', 'example.com', /Enter a full web address/],
])('refuses an invalid value for %s', async (label, text, expectedMessage) => {
  await renderForm({ entryId: '1' });
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('says that the name is taken', async () => {
  await renderForm({ entryId: '1' });
  mockApiError(UPDATE_ROUTE, 409, 'FOOD_NAME_TAKEN', 'name');

  await pressButton('Save');

  expect(await screen.findByText(/already has a food with this name/)).toBeOnTheScreen();
});

it('saves a stricter verdict without confirmation', async () => {
  await renderForm({ entryId: '1' });
  await selectVerdict('For cats', 'Dangerous');

  await pressButton('Save');

  await screen.findByText('Parsnip saved.');
  expect(getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
    verdictCat: 'dangerous',
    version: 3,
    confirmLessStrict: false,
  });
});

describe('a less strict verdict', () => {
  beforeEach(async () => {
    await renderForm({ entryId: '1' });
    await selectVerdict('For cats', 'Safe');
    await pressButton('Save');
    await screen.findByText(/^Cats: from Caution to Safe\./);
  });

  it('is saved after confirmation', async () => {
    await pressButton('Change verdict');

    await screen.findByText('Parsnip saved.');
    expect(getRequests(UPDATE_ROUTE)[0]?.body).toMatchObject({
      verdictCat: 'safe',
      confirmLessStrict: true,
    });
  });

  it('is not sent when the moderator cancels', async () => {
    await pressButton('Cancel');

    expect(getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});

describe('an edit conflict', () => {
  beforeEach(async () => {
    await renderForm({ entryId: '1' });
    mockApi('GET /dictionary', { items: [{ ...ENTRY, summary: 'Their summary', version: 4 }] });
    mockApiError(UPDATE_ROUTE, 409, 'EDIT_CONFLICT');
    await fillField('Summary', 'My summary');
    await pressButton('Save');
    await screen.findByText('Someone else changed this');
  });

  it('keeps the typed text and disables saving', () => {
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('My summary');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('continues from the newer version once it is loaded', async () => {
    mockApi(UPDATE_ROUTE, ENTRY);

    await pressButton('Load their version');
    await pressButton('Save');

    await screen.findByText('Parsnip saved.');
    expect(getRequests(UPDATE_ROUTE)[1]?.body).toMatchObject({
      summary: 'Their summary',
      version: 4,
    });
  });
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { selectReferenceEntries } from '@/test-support/dictionary-builders';
import { mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

async function renderList(role: 'member' | 'moderator' = 'moderator') {
  mockApi('GET /dictionary', { items: selectReferenceEntries('banana', 'grape') });
  await renderScreen('ModeratorDictionary', { account: buildAccount({ role }) });
}

it('shows a member neither the list nor the add button', async () => {
  await renderList('member');

  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'New food' })).toBeNull();
});

it('filters the list by a prefix', async () => {
  await renderList();
  await screen.findByText('Grape');

  fireEvent.changeText(screen.getByRole('searchbox'), 'ban');

  expect(screen.getByText('Banana')).toBeOnTheScreen();
  expect(screen.queryByText('Grape')).toBeNull();
});

it('opens the pressed entry in the editor', async () => {
  await renderList();

  await userEvent.press(await screen.findByText('Grape'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'DictionaryEntryForm',
    params: { entryId: 'grape' },
  });
});

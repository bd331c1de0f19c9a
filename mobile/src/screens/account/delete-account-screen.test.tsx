import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { buildPost } from '@/test-support/community-builders';
import { pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';
import { testDependencies } from '@/test-support/test-dependencies';

beforeEach(async () => {
  mockApi('DELETE /me');
  await renderScreen('DeleteAccount', { account: buildAccount() });
});

async function deleteAccount() {
  await pressButton('Delete my account');
  await pressDialogButton('Delete');
  await screen.findByText('Your account was deleted.');
}

it('requests deletion of the content when the checkbox is set', async () => {
  await userEvent.press(screen.getByRole('checkbox'));
  await deleteAccount();

  expect(getRequests('DELETE /me')).toMatchObject([{ query: { deleteContent: 'true' } }]);
});

it('says that the content is deleted when the checkbox is set', async () => {
  await userEvent.press(screen.getByRole('checkbox'));

  expect(screen.getByText(/^Your reviews, posts and comments/)).toHaveTextContent(
    'Your reviews, posts and comments are deleted too.',
  );
});

it('removes a post from Home after the server has deleted the content', async () => {
  const post = buildPost({ title: 'Beach day' });
  mockApi('GET /posts', { items: [post], nextCursor: null });
  await userEvent.press(screen.getByRole('checkbox'));
  await deleteAccount();
  await screen.findByText('Beach day');
  mockApi('GET /posts', { items: [], nextCursor: null });

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('deletes the token', async () => {
  await deleteAccount();

  expect(await testDependencies.tokenStorage.readToken()).toBeNull();
});

it('sends nothing when the dialog is canceled', async () => {
  await pressButton('Delete my account');
  await pressDialogButton('Cancel');

  expect(getRequests('DELETE /me')).toEqual([]);
});

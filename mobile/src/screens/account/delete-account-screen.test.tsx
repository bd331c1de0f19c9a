import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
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

it('deletes the token', async () => {
  await deleteAccount();

  expect(await testDependencies.tokenStorage.readToken()).toBeNull();
});

it('sends nothing when the dialog is canceled', async () => {
  await pressButton('Delete my account');
  await pressDialogButton('Cancel');

  expect(getRequests('DELETE /me')).toEqual([]);
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setWeightUnit } from '@/lib/pets/weight';
import { queryClient } from '@/lib/query/query-client';
import { buildAccount, buildPet } from '@/test-support/builders';
import { fillField, pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';

const account = buildAccount();

beforeEach(() => {
  setWeightUnit('kg');
  mockApi('GET /pets', { items: [buildPet({ avoidedAllergens: ['chicken', 'egg'] })] });
});

describe('for a guest', () => {
  beforeEach(() => renderScreen('MyPage'));

  it('opens Sign-in', async () => {
    await pressButton('Sign in');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });

  it('reaches the licenses through Settings', async () => {
    await pressButton('Settings');
    await pressButton('Open-source licenses');

    expect(await screen.findByText('@gorhom/bottom-sheet')).toBeOnTheScreen();
  });
});

describe('for a member', () => {
  beforeEach(() => renderScreen('MyPage', { account }));

  it('shows what a pet avoids', async () => {
    expect(await screen.findByText('Avoids chicken +1')).toBeOnTheScreen();
  });

  it('shows weights in the unit chosen in Settings', async () => {
    await pressButton('Settings');
    await userEvent.press(screen.getByRole('radio', { name: 'Pounds' }));
    await pressButton('Back');

    expect(await screen.findByText(/ · 22\.05 lb$/)).toBeOnTheScreen();
  });

  it('refuses to add a pet while offline', async () => {
    setOnline(false);
    await pressButton('Add');

    expect(await screen.findByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('MyPage');
  });

  it('shows a nickname conflict inline', async () => {
    mockApiError('PUT /me', 409, 'NICKNAME_TAKEN', 'nickname');
    await pressButton(/Edit profile/);
    await fillField('Nickname', 'Robin');
    await pressButton('Save');

    expect(await screen.findByText('That nickname is taken. Try another.')).toBeOnTheScreen();
  });

  it('revokes the token on sign-out', async () => {
    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    await screen.findByText('You’re signed out.');
    expect(getRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { Authorization: 'Bearer token-1' } },
    ]);
  });
});

it('tells a suspended member why writing is unavailable', async () => {
  await renderScreen('MyPage', { account: buildAccount({ suspended: true }) });

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

it('shows one error when the profile and the pets fail to load', async () => {
  await renderScreen('MyPage', { account });
  mockApiError('GET /me', 500, 'INTERNAL_ERROR');
  mockApiError('GET /pets', 500, 'INTERNAL_ERROR');

  await act(() => queryClient.resetQueries());

  await waitFor(() => expect(screen.queryByText('My pets')).not.toBeOnTheScreen());
  expect(screen.getAllByText('We couldn’t load this')).toHaveLength(1);
});

import { screen, waitFor } from '@testing-library/react-native';

import { LicensesScreen } from '@/screens/account/licenses-screen';
import { pressButton } from '@/test-support/form-actions';
import { getRequests } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

jest.mock('@/screens/account/licenses-screen', () => ({
  LicensesScreen: Object.defineProperty(jest.fn(), 'name', { value: 'LicensesScreen' }),
}));

async function openThrowingScreen(error: Error): Promise<void> {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(LicensesScreen).mockImplementation(() => {
    throw error;
  });
  await renderScreen('Settings');
  await pressButton('Open-source licenses');
  await screen.findByText('We got a little tangled');
}

it('reports a render error', async () => {
  await openThrowingScreen(new RangeError('Invalid time value'));

  await waitFor(() =>
    expect(getRequests('POST /error-reports')[0]?.body).toMatchObject({
      source: 'render',
      message: 'RangeError: Invalid time value',
    }),
  );
});

it('restarts on Home, not on the screen that failed', async () => {
  await openThrowingScreen(new TypeError('undefined is not a function'));
  await pressButton('Back to Home');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
});

import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

beforeEach(async () => {
  const latestReport = {
    source: 'render',
    stack: 'PetChips@1:200',
    deviceInfo: { model: 'Pixel 9', os: 'Android 16', appVersion: '1.0.0' },
    createdAt: '2026-03-04T12:00:00Z',
  };
  mockApi('GET /moderator/error-reports', {
    items: [{ id: '1', message: 'Error in PetChips', reportCount: 1200, latestReport }],
    nextCursor: null,
  });
  await renderScreen('ModeratorErrorReports', { account: buildAccount({ role: 'moderator' }) });
});

it('shows the report count and the latest device of a group', async () => {
  expect(await screen.findByText('1,200 reports')).toBeOnTheScreen();
  expect(screen.getByText('Pixel 9 · Android 16 · App 1.0.0')).toBeOnTheScreen();
});

it('expands the stack trace', async () => {
  await pressButton('Show stack trace');

  expect(screen.getByText('PetChips@1:200')).toBeOnTheScreen();
});

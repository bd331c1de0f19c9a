import { screen } from '@testing-library/react-native';

import type { AuditEntryDetail } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

async function renderEntry(overrides: Partial<AuditEntryDetail> = {}) {
  const entry = {
    id: '1',
    moderator: { id: '1', nickname: 'Robin', photoUrl: null },
    action: 'reportUpheld',
    subjectTitle: 'Snack ideas',
    before: { targetType: 'comment', status: 'visible' },
    after: { targetType: 'comment', status: 'hidden' },
    createdAt: '2025-01-06T09:00:00Z',
    ...overrides,
  };
  mockApi('GET /moderator/audit-entries', { items: [entry], nextCursor: null });
  await renderScreen('AuditLog', { account: buildAccount({ role: 'moderator' }) });
}

it('shows the category of an answered inquiry as user text', async () => {
  await renderEntry({ action: 'inquiryAnswered', subjectTitle: 'Bug' });

  expect(await screen.findByText('App problem')).toBeOnTheScreen();
});

it('shows the changes of an entry as user text', async () => {
  await renderEntry();

  await pressButton(/Removed a reported comment/);

  expect(await screen.findByTestId('change-status')).toHaveTextContent(
    'StatusBeforeVisibleAfterHidden',
  );
});

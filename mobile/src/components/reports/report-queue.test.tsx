import { screen } from '@testing-library/react-native';

import type { ReportedContent, ReportQueueItem } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { OTHER_AUTHOR } from '@/test-support/community-builders';
import { pressButton, pressDialogButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { renderScreen } from '@/test-support/render-screen';

const HIDDEN_CONTENT = { text: 'Buy now', photoUrls: [], isHidden: true };

async function renderQueue(currentContent: ReportedContent | null = HIDDEN_CONTENT): Promise<void> {
  const createdAt = '2025-01-06T09:00:00Z';
  const item: ReportQueueItem = {
    id: '1',
    createdAt,
    targetType: 'comment',
    targetId: '30',
    author: { ...OTHER_AUTHOR, createdAt },
    subjectId: '7',
    subjectTitle: 'Morning walk',
    currentContent,
    reports: (['advertising', 'abuse', 'advertising'] as const).map((reason, index) => ({
      id: String(index + 1),
      reason,
      detail: null,
      status: 'open',
      reportedText: 'Buy now',
    })),
  };
  mockApi('GET /moderator/reports', { items: [item], nextCursor: null });
  await renderScreen('Moderator', { account: buildAccount({ role: 'moderator' }) });
  await screen.findByTestId('report-card');
}

it('counts the reports by reason', async () => {
  await renderQueue();

  expect(screen.getByText('Advertising × 2 · Abuse × 1')).toBeOnTheScreen();
});

it('shows both the reported and the current text of edited content', async () => {
  await renderQueue({ ...HIDDEN_CONTENT, text: 'Nice day' });

  expect(screen.getByTestId('report-card')).toHaveTextContent(/When reportedBuy nowNowNice day/);
});

it('shows the reported text of deleted content', async () => {
  await renderQueue(null);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  expect(screen.getByText('Buy now')).toBeOnTheScreen();
});

it.each([
  ['Keep', { ...HIDDEN_CONTENT, isHidden: false }],
  ['Restore', HIDDEN_CONTENT],
  ['Remove', HIDDEN_CONTENT],
  ['Dismiss', null],
  ['Uphold', null],
])('warns that %s is final', async (label, currentContent) => {
  await renderQueue(currentContent);

  await pressButton(label);

  expect(screen.getByTestId('confirm-dialog')).toHaveTextContent(/This can’t be undone\./);
});

it('dismisses nothing when the confirmation is canceled', async () => {
  await renderQueue();

  await pressButton('Restore');
  await pressDialogButton('Cancel');

  expect(getRequests('POST /moderator/reports/1/dismiss')).toEqual([]);
});

it('upholds a report after confirmation', async () => {
  mockApi('POST /moderator/reports/1/uphold');
  await renderQueue();

  await pressButton('Remove');
  await pressDialogButton('Remove');

  expect(await screen.findByText('Report upheld.')).toBeOnTheScreen();
});

it('says when another moderator has already decided', async () => {
  mockApiError('POST /moderator/reports/1/dismiss', 409, 'ALREADY_DECIDED');
  await renderQueue();

  await pressButton('Restore');
  await pressDialogButton('Restore');

  expect(await screen.findByText('This has already been decided.')).toBeOnTheScreen();
});

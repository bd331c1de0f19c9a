import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationDetail, NotificationType } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

function mockNotification(overrides: Partial<NotificationDetail> = {}) {
  const notification: NotificationDetail = {
    id: '1',
    type: 'postCommented',
    subjectId: '7',
    subjectTitle: 'Tear stains',
    isRead: false,
    createdAt: '2025-01-06T09:00:00Z',
    ...overrides,
  };
  mockApi('GET /notifications', { items: [notification], nextCursor: null });
  mockApi('GET /notifications/unread-count', { unreadCount: notification.isRead ? 0 : 1 });
}

const renderInbox = () => renderScreen('Notifications', { account: buildAccount() });

it.each<[NotificationType, object, RegExp]>([
  ['postCommented', { name: 'Post', params: { postId: '7' } }, /New comment on your post/],
  ['commentRemoved', { name: 'Post', params: { postId: '7' } }, /Your comment was removed/],
  ['reviewHidden', { name: 'MyReviews' }, /Your review is hidden for now/],
  ['reviewRestored', { name: 'Product', params: { productId: '7' } }, /Your review is back/],
  ['trialSelected', { name: 'MyTrials' }, /You won a free trial/],
  ['trialNotSelected', { name: 'Trial', params: { eventId: '7' } }, /Not picked this time/],
  ['catalogueRequestApproved', { name: 'CatalogueRequests' }, /request was approved/],
  ['inquiryAnswered', { name: 'Inquiries' }, /We replied to your message/],
  ['accountSuspended', { name: 'InquiryForm' }, /Your account is suspended/],
])('navigates from %s to %j', async (type, expectedRoute, title) => {
  mockNotification({ type, isRead: true });
  await renderInbox();

  await pressButton(title);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('marks an opened notification as read', async () => {
  mockNotification();
  mockApi('POST /notifications/1/read');
  await renderInbox();

  await pressButton(/Tear stains/);

  await waitFor(() => expect(getRequests('POST /notifications/1/read')).toHaveLength(1));
});

it('removes the unread count after marking all as read', async () => {
  mockNotification();
  mockApi('POST /notifications/read', () => mockNotification({ isRead: true }));
  await renderInbox();
  await screen.findByText('1 unread');

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryByText('1 unread')).not.toBeOnTheScreen());
});

it('shows the empty state without notifications', async () => {
  mockApi('GET /notifications', { items: [], nextCursor: null });
  await renderInbox();

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderScreen('Notifications');

  expect(screen.getByText(/Sign in to hear about comments/)).toBeVisible();
});

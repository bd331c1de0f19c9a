import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import * as formatDate from '@/lib/text/format-date';
import { buildAccount } from '@/test-support/builders';
import {
  buildComment,
  buildPost,
  mockPostThread,
  OWN_AUTHOR,
} from '@/test-support/community-builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import {
  getCurrentRoute,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  setOnline,
} from '@/test-support/render-screen';

const params = { postId: '7' };
const createdComment = { ...buildComment(), pointAward: { amount: 2, isLimited: false } };

async function renderPost(account = buildAccount()): Promise<void> {
  await renderScreen('Post', { params, account });
  await screen.findByRole('heading', { name: 'Morning walk' });
}

async function sendComment(): Promise<void> {
  await fillField('Comment', 'So sweet');
  await pressButton('Send');
}

beforeEach(() => mockPostThread());

describe('like', () => {
  it('is shown before the server answers', async () => {
    mockApi('PUT /posts/7/like', () => new Promise(() => undefined));
    await renderPost();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Like 4' }));

    expect(await screen.findByRole('checkbox', { name: 'Like 5' })).toBeChecked();
  });

  it('reverts when the server refuses it', async () => {
    mockApiError('PUT /posts/7/like', 429, 'RATE_LIMITED');
    await renderPost();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Like 4' }));

    await screen.findByText(/a lot of tries/);
    expect(screen.getByRole('checkbox', { name: 'Like 4' })).not.toBeChecked();
  });
});

describe('comment input', () => {
  it('is cleared after sending', async () => {
    mockApi('POST /posts/7/comments', createdComment);
    await renderPost();

    await sendComment();

    expect(await screen.findByText('Comment posted. You earned 2 points.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('keeps text that is typed while a comment is being sent', async () => {
    let sendResponse: (body: object) => void = jest.fn();
    mockApi('POST /posts/7/comments', () => new Promise((resolve) => (sendResponse = resolve)));
    await renderPost();
    await sendComment();

    await userEvent.type(screen.getByLabelText('Comment'), 'Also');
    await act(async () => sendResponse(createdComment));

    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Also'));
  });

  it('retries a failed comment with the same text and idempotency key', async () => {
    mockApiError('POST /posts/7/comments', 500, 'INTERNAL_ERROR');
    await renderPost();
    await sendComment();
    await screen.findByText(/went wrong on our side/);

    await pressButton('Send');

    const [firstRequest, secondRequest] = getRequests('POST /posts/7/comments');
    expect(firstRequest?.headers['Idempotency-Key']).toEqual(expect.any(String));
    expect(secondRequest).toEqual(firstRequest);
  });

  it('refuses more than 500 characters', async () => {
    await renderPost();

    await fillField('Comment', 'a'.repeat(501));
    await pressButton('Send');

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('stays editable offline, with Send disabled', async () => {
    await renderPost();
    setOnline(false);

    await fillField('Comment', 'So sweet');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('So sweet');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('re-renders neither the post nor a comment row while typing', async () => {
    mockPostThread(buildPost(), [buildComment()]);
    // The post and each row format their time on every render.
    const formatRelativeTime = jest.spyOn(formatDate, 'formatRelativeTime');
    await renderPost();
    await screen.findByText('Lovely!');
    expect(formatRelativeTime).toHaveBeenCalled();
    formatRelativeTime.mockClear();

    await userEvent.type(screen.getByLabelText('Comment'), 'So sweet');

    expect(formatRelativeTime).not.toHaveBeenCalled();
  });

  it('saves an edited comment', async () => {
    mockPostThread(buildPost(), [buildComment({ author: OWN_AUTHOR })]);
    mockApi('PUT /comments/30', buildComment());
    await renderPost();

    await pressButton('Comment options');
    await pressButton('Edit');
    await userEvent.type(screen.getByLabelText('Comment'), '!');
    await pressButton('Save');

    await screen.findByText('Comment updated.');
    expect(getRequests('PUT /comments/30')[0]?.body).toEqual({ body: 'Lovely!!' });
  });

  it('restores the unsent comment after an edit is canceled', async () => {
    mockPostThread(buildPost(), [buildComment({ author: OWN_AUTHOR })]);
    await renderPost();
    await fillField('Comment', 'Unsent');

    await pressButton('Comment options');
    await pressButton('Edit');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Unsent');
  });

  it('opens Sign-in for a guest', async () => {
    await renderScreen('Post', { params });

    await pressButton('Sign in to comment');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });
});

describe('menu', () => {
  it('deletes an own post after confirmation and goes back', async () => {
    mockPostThread(buildPost({ author: OWN_AUTHOR }));
    mockApi('DELETE /posts/7');
    await renderPost();

    await pressButton('Post options');
    await pressButton('Delete');
    await screen.findByText('Delete this post?');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
  });

  it('offers no Edit for a hidden post', async () => {
    mockPostThread(buildPost({ author: OWN_AUTHOR, status: 'hidden', hiddenReason: 'violation' }));
    await renderPost();

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it.each([
    ['member', 0],
    ['moderator', 1],
  ] as const)('offers a %s %i hide actions', async (role, expectedCount) => {
    await renderPost(buildAccount({ role }));

    await pressButton('Post options');

    const hideButtons = screen.queryAllByRole('button', { name: 'Remove for everyone' });
    expect(hideButtons).toHaveLength(expectedCount);
  });
});

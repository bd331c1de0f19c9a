import { getDraft, saveDraft } from '@/lib/drafts/draft-store';
import { savePickedPhoto } from '@/lib/media/local-photos';
import { PERSIST_PRIVATE, PERSIST_PUBLIC } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';
import { buildAccount } from '@/test-support/builders';
import { signInAccount } from '@/test-support/session';
import { testDependencies } from '@/test-support/test-dependencies';

import { endSession, expireSession, restoreSession } from './session';
import { useSessionStore } from './session-store';

beforeEach(async () => {
  await signInAccount();
  saveDraft('post', { title: 'Walk', photos: [await savePickedPhoto('file:///cache/1.jpg')] });
  await queryClient.fetchQuery({ queryKey: ['pets'], queryFn: () => 'Mochi', ...PERSIST_PRIVATE });
  await queryClient.fetchQuery({ queryKey: ['foods'], queryFn: () => 'Grape', ...PERSIST_PUBLIC });
});

describe('endSession', () => {
  beforeEach(() => endSession());

  it('clears private queries', () => {
    expect(queryClient.getQueryData(['pets'])).toBeUndefined();
  });

  it('keeps public queries', () => {
    expect(queryClient.getQueryData(['foods'])).toBe('Grape');
  });

  it('deletes the drafts', async () => {
    await signInAccount();

    expect(getDraft('post')).toBeUndefined();
  });

  it('deletes the photo files of the drafts', () => {
    expect(testDependencies.photoStorage.listFileNames()).toEqual([]);
  });
});

describe('expireSession', () => {
  beforeEach(() => expireSession());

  it('keeps the drafts for the same member', async () => {
    await signInAccount();

    expect(getDraft('post')?.values).toMatchObject({ title: 'Walk' });
  });

  it('hides the drafts from a different member', async () => {
    await signInAccount(buildAccount({ id: '2' }));

    expect(getDraft('post')).toBeUndefined();
  });
});

describe('restoreSession', () => {
  it('restores the stored token', async () => {
    useSessionStore.setState({ token: null });
    await restoreSession();

    expect(useSessionStore.getState().token).toBe('token-1');
  });

  it('ignores a token that an earlier installation left', async () => {
    useSessionStore.setState({ token: null, ownerId: null });
    await restoreSession();

    expect(useSessionStore.getState().token).toBeNull();
  });
});

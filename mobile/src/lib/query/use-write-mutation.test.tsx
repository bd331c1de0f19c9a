import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createPet } from '@/lib/api/generated/sdk.gen';
import { getDraft, saveDraft } from '@/lib/drafts/draft-store';
import { buildPet } from '@/test-support/builders';
import { getRequests, mockApi, mockApiError, mockNetworkError } from '@/test-support/mock-api';
import { signInAccount } from '@/test-support/session';

import { queryClient } from './query-client';
import { useWriteMutation } from './use-write-mutation';

const body = { name: 'Bo', species: 'dog', breedId: '10', birthDate: '2020-01-06' } as const;

/** Returns a function that calls `mutate` `callCount` times in one tick. */
function renderMutation(draftKey?: string) {
  const { result } = renderHook(
    () =>
      useWriteMutation({
        sendRequest: (_: void, headers) => createPet({ body, headers }),
        draftKey,
      }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  return (callCount = 1) =>
    act(async () => {
      for (let index = 0; index < callCount; index++) result.current.mutate();
    });
}

function countIdempotencyKeys() {
  const keys = getRequests('POST /pets').map(({ headers }) => headers['Idempotency-Key']);
  return { sentCount: keys.filter(Boolean).length, distinctCount: new Set(keys).size };
}

beforeEach(async () => {
  await signInAccount();
  mockApi('POST /pets', buildPet());
});

it('ignores a call while another is pending', async () => {
  await renderMutation()(2);

  expect(getRequests('POST /pets')).toHaveLength(1);
});

it('sends nothing while offline', async () => {
  onlineManager.setOnline(false);
  await renderMutation()();

  expect(getRequests('POST /pets')).toEqual([]);
});

it.each([
  ['a network failure', 1, () => mockNetworkError('POST /pets')],
  ['a success', 2, () => mockApi('POST /pets', buildPet())],
  ['a refused key', 2, () => mockApiError('POST /pets', 409, 'IDEMPOTENCY_KEY_REUSED')],
])(
  'a second call after %s brings the distinct key count to %i',
  async (_, distinctCount, mockReply) => {
    mockReply();
    const callMutate = renderMutation();
    await callMutate();
    await callMutate();

    expect(countIdempotencyKeys()).toEqual({ sentCount: 2, distinctCount });
  },
);

it('sends the same key for a draft that is opened again', async () => {
  mockNetworkError('POST /pets');
  saveDraft('pet', body);
  await renderMutation('pet')();
  await renderMutation('pet')();

  expect(countIdempotencyKeys()).toEqual({ sentCount: 2, distinctCount: 1 });
});

it('deletes the draft on success', async () => {
  saveDraft('pet', body);
  await renderMutation('pet')();

  expect(getDraft('pet')).toBeUndefined();
});

import { type MutateOptions, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getErrorCode, showRequestError } from '@/lib/api/errors';
import { runWriteAction } from '@/lib/auth/write-action';
import { deleteDraft, getDraft, renewIdempotencyKey } from '@/lib/drafts/draft-store';

import { invalidateOperations, type OperationName } from './query-client';

interface WriteMutationOptions<Data, Variables, Snapshot> extends Pick<
  UseMutationOptions<Data, Error, Variables, Snapshot>,
  'onMutate' | 'onSuccess' | 'onError'
> {
  /** Calls the generated function. A create request passes `headers` on to it. */
  sendRequest: (
    variables: Variables,
    headers: { 'Idempotency-Key': string },
  ) => Promise<{ data: Data }>;
  /** The operations whose responses this write changes. */
  invalidates?: readonly OperationName[];
  /** The draft that holds the idempotency key across restarts. Success deletes it. */
  draftKey?: string;
}

/**
 * `mutate` is for buttons: it runs behind `runWriteAction`, ignores a call while another is
 * pending, and shows a failure as a toast unless the call has its own `onError`.
 * `mutateAsync` is for `Form`, which has its own guards and shows the rejection.
 */
export function useWriteMutation<Data, Variables = void, Snapshot = unknown>({
  sendRequest,
  invalidates = [],
  draftKey,
  ...options
}: WriteMutationOptions<Data, Variables, Snapshot>) {
  const isRunning = useRef(false);
  const idempotencyKey = useRef<string>(undefined);

  const { mutateAsync, isPending, error, data, variables, reset } = useMutation({
    ...options,
    mutationFn: async (input: Variables) => {
      idempotencyKey.current ??= randomUUID();
      const key = (draftKey && getDraft(draftKey)?.idempotencyKey) || idempotencyKey.current;
      return (await sendRequest(input, { 'Idempotency-Key': key })).data;
    },
    onSettled: (_data, failure) => {
      if (!failure) {
        idempotencyKey.current = undefined;
        if (draftKey) deleteDraft(draftKey);
      } else if (getErrorCode(failure) === 'IDEMPOTENCY_KEY_REUSED') {
        // An earlier attempt succeeded unseen. The user is told, and may send this one as new.
        idempotencyKey.current = undefined;
        if (draftKey) renewIdempotencyKey(draftKey);
      }
      // After a failure too: a refusal often means that the screen shows stale data.
      invalidateOperations(invalidates);
    },
  });

  function mutate(
    input: Variables,
    callbacks?: MutateOptions<Data, Error, Variables, Snapshot>,
  ): void {
    if (isRunning.current) return;
    isRunning.current = true;
    runWriteAction(() => mutateAsync(input, callbacks))
      .catch((failure: unknown) => {
        if (!callbacks?.onError) showRequestError(failure);
      })
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { mutate, mutateAsync, isPending, error, data, variables, reset };
}

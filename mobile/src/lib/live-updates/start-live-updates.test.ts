import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { useSessionStore } from '@/lib/auth/session-store';
import { type OperationName, queryClient } from '@/lib/query/query-client';

import { startLiveUpdates } from './start-live-updates';
import { useLiveUpdates } from './subscriptions';

let sockets: FakeWebSocket[] = [];
let stopLiveUpdates: () => void;

class FakeWebSocket extends EventTarget {
  readyState = 0;
  sentMessages: unknown[] = [];
  url: string;

  constructor(url: string) {
    super();
    this.url = url;
    sockets.push(this);
    setTimeout(() => {
      this.readyState = 1;
      this.dispatchEvent(new Event('open'));
    });
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code: number) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  receiveTopics(topics: object[]) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify({ topics }) }));
  }
}

const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);
const countOpenSockets = () => sockets.filter(({ readyState }) => readyState === 1).length;

async function setToken(token: string | null) {
  useSessionStore.setState({ token });
  await advanceTime();
}

function cacheOperation(operationName: OperationName) {
  const queryKey = [{ _id: operationName }];
  queryClient.setQueryData(queryKey, {});
  return { isInvalidated: () => queryClient.getQueryState(queryKey)?.isInvalidated };
}

beforeEach(() => {
  sockets = [];
  // MessageEvent is undefined on a phone.
  Object.assign(globalThis, { WebSocket: FakeWebSocket, MessageEvent: undefined });
  focusManager.setFocused(true);
  stopLiveUpdates = startLiveUpdates('https://127.0.0.1');
});

afterEach(() => {
  stopLiveUpdates();
});

it('opens no socket for a guest without subscriptions', async () => {
  await advanceTime();

  expect(sockets).toEqual([]);
});

it('sends the token in the first message and not in the URL', async () => {
  await setToken('secret');

  expect(sockets[0]?.url).toBe('wss://127.0.0.1/live-updates');
  expect(sockets[0]?.sentMessages).toEqual([{ token: 'secret', topics: [] }]);
});

it('invalidates only the queries of a changed topic', async () => {
  const queries = [cacheOperation('getPointSummary'), cacheOperation('listCampaigns')];
  await setToken('secret');

  sockets[0]?.receiveTopics([{ type: 'points', subjectId: '1' }]);
  await advanceTime();

  expect(queries.map((query) => query.isInvalidated())).toEqual([true, false]);
});

it('defines MessageEvent when the runtime lacks it', async () => {
  await setToken('secret');

  expect(new MessageEvent('message', { data: 'text' }).data).toBe('text');
});

it('keeps a topic until its last subscriber unmounts', async () => {
  await setToken('secret');
  const subscribers = [1, 2].map(() => renderHook(() => useLiveUpdates('post', '7')));

  for (const subscriber of subscribers) {
    subscriber.unmount();
    await advanceTime();
  }

  expect(sockets[0]?.sentMessages.slice(1)).toEqual([
    { topics: [{ type: 'post', subjectId: '7' }] },
    { topics: [] },
  ]);
});

it('subscribes again after a lost connection', async () => {
  renderHook(() => useLiveUpdates('post', '7'));
  await setToken('secret');

  sockets[0]?.close(1006);
  await advanceTime(2100);

  expect(sockets[1]?.sentMessages).toEqual([
    { token: 'secret', topics: [{ type: 'post', subjectId: '7' }] },
  ]);
});

it('keeps a socket open only in the foreground', async () => {
  await setToken('secret');

  focusManager.setFocused(false);
  await advanceTime(60_000);
  expect(countOpenSockets()).toBe(0);

  focusManager.setFocused(true);
  await advanceTime();
  expect(countOpenSockets()).toBe(1);
});

it('closes the socket at sign-out', async () => {
  await setToken('secret');

  await setToken(null);

  expect(countOpenSockets()).toBe(0);
});

it('refetches the account instead of reconnecting when the token is refused', async () => {
  const accountQuery = cacheOperation('getAccount');
  await setToken('revoked');

  sockets[0]?.close(4401);
  await advanceTime(60_000);

  expect([sockets.length, accountQuery.isInvalidated()]).toEqual([1, true]);
});

import ReconnectingWebSocket from 'partysocket/ws';

import type { SubscriptionMessage } from '@/lib/api/generated/types.gen';
import { zLiveUpdateMessage } from '@/lib/api/generated/zod.gen';
import { invalidateOperations, queryClient } from '@/lib/query/query-client';

import { INVALIDATED_OPERATIONS } from './invalidated-operations';
import { installMessageEventPolyfill } from './message-event-polyfill';
import { getSubscribedTopics } from './subscriptions';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface LiveUpdateSocket {
  token: string | null;
  sendTopics: () => void;
  close: () => void;
}

/** Opens a socket that reconnects until it is closed or the server refuses `token`. */
export function openSocket(apiUrl: string, token: string | null): LiveUpdateSocket {
  installMessageEventPolyfill();
  const socket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live-updates`, null, {
    // The random factor spreads out the clients of a restarted server.
    minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
    maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    // A queued message would precede the one that carries the token.
    maxEnqueuedMessages: 0,
    shouldReconnectOnClose: ({ code }) => code !== INVALID_TOKEN_CLOSE_CODE,
  });

  function sendMessage(message: SubscriptionMessage): void {
    socket.send(JSON.stringify(message));
  }

  socket.onopen = () => sendMessage({ token, topics: getSubscribedTopics() });
  socket.onmessage = ({ data }) => invalidateChangedQueries(data);
  socket.onclose = ({ code }) => {
    // A private query's refetch receives a 401, which opens Sign-in.
    if (code === INVALID_TOKEN_CLOSE_CODE) void queryClient.invalidateQueries();
  };

  return {
    token,
    sendTopics: () => sendMessage({ topics: getSubscribedTopics() }),
    close: () => socket.close(),
  };
}

/** The first message of a connection lists every topic, so a reconnect refetches all of them. */
function invalidateChangedQueries(messageText: string): void {
  const topics = zLiveUpdateMessage.safeParse(JSON.parse(messageText)).data?.topics ?? [];
  invalidateOperations([...new Set(topics.flatMap(({ type }) => INVALIDATED_OPERATIONS[type]))]);
}

import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '@/lib/auth/session-store';

import { type LiveUpdateSocket, openSocket } from './socket';
import { getSubscribedTopics, subscriptionStore } from './subscriptions';

/**
 * Keeps one socket open while the app is in the foreground, is online and has a topic.
 * Returns a function that stops it.
 */
export function startLiveUpdates(apiUrl: string): () => void {
  let socket: LiveUpdateSocket | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function synchronizeSocket(): void {
    const { token } = useSessionStore.getState();
    const hasTopics = token !== null || getSubscribedTopics().length > 0;
    const shouldBeOpen = hasTopics && focusManager.isFocused() && onlineManager.isOnline();
    if (shouldBeOpen && socket?.token === token) {
      socket.sendTopics();
      return;
    }
    socket?.close();
    socket = shouldBeOpen ? openSocket(apiUrl, token) : undefined;
  }

  // Deferred, so that the subscriptions of one render become one message.
  function scheduleSynchronization(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(synchronizeSocket);
  }

  const unsubscribers = [
    useSessionStore.subscribe(scheduleSynchronization),
    subscriptionStore.subscribe(scheduleSynchronization),
    onlineManager.subscribe(scheduleSynchronization),
    // Not deferred, because Android pauses timers in the background.
    focusManager.subscribe(synchronizeSocket),
  ];
  scheduleSynchronization();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timeoutId);
    socket?.close();
  };
}

import { useEffect } from 'react';
import { createStore } from 'zustand';

import type { PublicTopic } from '@/lib/api/generated/types.gen';

const MAX_PUBLIC_TOPIC_COUNT = 50;

/** One entry per mounted `useLiveUpdates`, so a topic can occur more than once. */
export const subscriptionStore = createStore<{ topics: PublicTopic[] }>(() => ({ topics: [] }));

/** Keeps a post or campaign current while the caller is mounted. Private topics need no call. */
export function useLiveUpdates(type: PublicTopic['type'], subjectId: string): void {
  useEffect(() => {
    const topic = { type, subjectId };
    subscriptionStore.setState(({ topics }) => ({ topics: [topic, ...topics] }));
    return () =>
      subscriptionStore.setState(({ topics }) => ({
        topics: topics.filter((otherTopic) => otherTopic !== topic),
      }));
  }, [type, subjectId]);
}

/** Returns the distinct topics, newest first, up to the server's limit. */
export function getSubscribedTopics(): PublicTopic[] {
  const { topics } = subscriptionStore.getState();
  const topicsByKey = new Map(topics.map((topic) => [`${topic.type}:${topic.subjectId}`, topic]));
  return [...topicsByKey.values()].slice(0, MAX_PUBLIC_TOPIC_COUNT);
}

import { useQuery } from '@tanstack/react-query';

import {
  countUnreadNotificationsOptions,
  listNotificationsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/lib/api/generated/sdk.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

const INBOX_OPERATIONS = ['countUnreadNotifications', 'listNotifications'] as const;

export function useNotifications() {
  return usePagedQuery({
    queryKey: listNotificationsQueryKey(),
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
  });
}

/** 0 for a guest. */
export function useUnreadCount(): number {
  const { data } = useQuery({ ...countUnreadNotificationsOptions(), enabled: useIsSignedIn() });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  return useWriteMutation({
    sendRequest: (id: string) => markNotificationRead({ path: { id } }),
    invalidates: INBOX_OPERATIONS,
  });
}

export function useMarkAllNotificationsRead() {
  return useWriteMutation({
    sendRequest: () => markAllNotificationsRead(),
    invalidates: INBOX_OPERATIONS,
  });
}

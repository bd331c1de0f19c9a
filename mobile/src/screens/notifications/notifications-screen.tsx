import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { NotificationRow } from '@/components/notifications/notification-row';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Row } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import type { NotificationDetail } from '@/lib/api/generated/types.gen';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/lib/notifications/use-notifications';
import { refetchActiveQueries } from '@/lib/query/query-client';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <MemberGate message={t('guestMessage')}>
        <UnreadBar />
        <NotificationList />
      </MemberGate>
    </Screen>
  );
}

function UnreadBar() {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  if (unreadCount === 0) return null;
  return (
    <Row paddingHorizontal="lg" justify="space-between" wrap>
      <Text variant="hint" color="textSecondary">
        {t('unreadCount', { count: unreadCount })}
      </Text>
      <TextLink
        variant="hint"
        icon={CheckCheck}
        label={t('markAllRead')}
        isDisabled={markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
      />
    </Row>
  );
}

function NotificationList() {
  const { t } = useTranslation('notifications');
  return (
    <QueryList
      query={useNotifications()}
      renderItem={renderNotification}
      onRefresh={refetchActiveQueries}
      emptyState={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}

function renderNotification({ item }: { item: NotificationDetail }) {
  return <NotificationRow notification={item} />;
}

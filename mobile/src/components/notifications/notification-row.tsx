import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Circle } from '@/components/ui/circle';
import { IconCircle } from '@/components/ui/icon-circle';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { GUTTER, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { NotificationDetail } from '@/lib/api/generated/types.gen';
import { openNotificationSubject } from '@/lib/notifications/open-notification-subject';
import { useMarkNotificationRead } from '@/lib/notifications/use-notifications';
import { formatRelativeTime } from '@/lib/text/format-date';

import { NOTIFICATION_APPEARANCE } from './notification-appearance';

export function NotificationRow({ notification }: { notification: NotificationDetail }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const markRead = useMarkNotificationRead();
  const { id, type, subjectTitle, isRead, createdAt } = notification;

  function openNotification(): void {
    openNotificationSubject(notification);
    // After a failure the row stays unread, which needs no message on the opened screen.
    if (!isRead) markRead.mutateAsync(id).catch(() => undefined);
  }

  return (
    <TouchableRow onPress={openNotification} style={[styles.row, !isRead && styles.unread]}>
      <IconCircle {...NOTIFICATION_APPEARANCE[type]} />
      <Column fill gap="xxs">
        <Text weight="semibold">{t(`types.${type}.title`)}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {t(`types.${type}.message`, { subject: subjectTitle })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(createdAt)}
        </Text>
      </Column>
      {!isRead && (
        <View role="img" aria-label={t('unread')} style={styles.dot}>
          <Circle size={8} color="primary" />
        </View>
      )}
    </TouchableRow>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingVertical: SPACING.lg },
  unread: { backgroundColor: colors.primaryTint },
  dot: { paddingTop: SPACING.sm },
}));

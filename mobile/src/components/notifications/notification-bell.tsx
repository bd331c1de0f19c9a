import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/lib/notifications/use-notifications';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('unreadLabel', { count: unreadCount }) : t('title')}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

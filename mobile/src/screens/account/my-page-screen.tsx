import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { ActivityMenu } from '@/components/account/activity-menu';
import { GuestCard } from '@/components/account/guest-card';
import { ProfileCard } from '@/components/account/profile-card';
import { SettingsMenu } from '@/components/account/settings-menu';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { MyPetsCard } from '@/components/pets/my-pets-card';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { ScreenProps } from '@/constants/routes';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { refetchActiveQueries } from '@/lib/query/query-client';

export function MyPageScreen({ navigation }: ScreenProps<'MyPage'>) {
  const { t } = useTranslation(['account', 'common']);
  const isSignedIn = useIsSignedIn();
  const headerActions = (
    <>
      <NotificationBell />
      <IconButton
        icon={Settings}
        label={t('settings.open')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen
      isGrouped
      header={<TabHeader title={t('common:tabs.MyPage')} actions={headerActions} />}
    >
      {isSignedIn ? (
        <ScrollContent gap="md" onRefresh={refetchActiveQueries}>
          <ProfileCard />
          <MyPetsCard />
          <ActivityMenu />
          <SettingsMenu />
        </ScrollContent>
      ) : (
        <ScrollContent gap="md">
          <GuestCard />
          <SettingsMenu />
        </ScrollContent>
      )}
    </Screen>
  );
}

import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { ActivityMenu } from '@/components/account/activity-menu';
import { GuestCard } from '@/components/account/guest-card';
import { ProfileCard } from '@/components/account/profile-card';
import { SettingsMenu } from '@/components/account/settings-menu';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { MyPetsCard } from '@/components/pets/my-pets-card';
import { Card } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SharedErrorState } from '@/components/ui/shared-error-state';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/lib/account/use-account';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { usePets } from '@/lib/pets/use-pets';
import { refetchActiveQueries } from '@/lib/query/query-client';
import { findSharedFailures } from '@/lib/query/query-state';

export function MyPageScreen({ navigation }: ScreenProps<'MyPage'>) {
  const { t } = useTranslation(['account', 'common']);
  const isSignedIn = useIsSignedIn();
  const failedQueries = findSharedFailures([useAccount(), usePets()]);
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
          {failedQueries.length > 0 ? (
            <Card>
              <SharedErrorState failedQueries={failedQueries} isCompact />
            </Card>
          ) : (
            <>
              <ProfileCard />
              <MyPetsCard />
            </>
          )}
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

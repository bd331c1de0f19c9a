import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { ModeratorMenuRow } from '@/components/moderator/moderator-menu-row';
import { MenuRow } from '@/components/ui/menu-row';
import { SectionCard } from '@/components/ui/section-card';
import { useIsModerator } from '@/lib/account/use-account';
import { revokeAndEndSession } from '@/lib/auth/session';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';

export function SettingsMenu() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isModerator = useIsModerator();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (!isConfirmed) return;
    await revokeAndEndSession();
    showToast(t('signOut.done'));
  }

  return (
    <SectionCard title={t('menu.more')}>
      {isModerator && <ModeratorMenuRow />}
      <MenuRow
        icon={Mail}
        label={t('menu.inquiries')}
        onPress={() => navigation.navigate('Inquiries')}
      />
      <MenuRow
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isSignedIn && (
        <MenuRow
          icon={LogOut}
          label={t('signOut.label')}
          hasChevron={false}
          onPress={confirmSignOut}
        />
      )}
    </SectionCard>
  );
}

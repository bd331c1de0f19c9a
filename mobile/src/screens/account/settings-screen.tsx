import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { PreferencesCard } from '@/components/account/preferences-card';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { LogoMark } from '@/components/ui/logo';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useIsSignedIn } from '@/lib/auth/session-store';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  return (
    <Screen isGrouped header={<StackHeader title={t('settings.title')} />}>
      <ScrollContent gap="md">
        <PreferencesCard />
        <SectionCard title={t('settings.about')}>
          <MenuRow
            icon={FileText}
            label={t('settings.terms')}
            onPress={() => navigation.navigate('LegalDocument', { documentType: 'terms' })}
          />
          <MenuRow
            icon={LockKeyhole}
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('LegalDocument', { documentType: 'privacy' })}
          />
          <MenuRow
            icon={Scale}
            label={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SectionCard>
        {isSignedIn && (
          <SectionCard title={t('settings.account')}>
            <MenuRow
              icon={Ban}
              label={t('menu.blockedMembers')}
              onPress={() => navigation.navigate('BlockedMembers')}
            />
            <MenuRow
              icon={UserRoundX}
              label={t('deletion.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </SectionCard>
        )}
        <Column align="center" gap="sm" paddingVertical="lg">
          <LogoMark size={32} />
          <Text variant="hint" color="textTertiary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

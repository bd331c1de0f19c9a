import { useNavigation } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import Bug from 'lucide-react-native/icons/bug';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/icon-circle';
import { MenuRow } from '@/components/ui/menu-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionCard } from '@/components/ui/section-card';

const SECTIONS = [
  {
    name: 'content',
    rows: [
      { routeName: 'ModeratorProducts', icon: Package },
      { routeName: 'ModeratorDictionary', icon: Apple },
      { routeName: 'ModeratorTrials', icon: Gift },
      { routeName: 'ModeratorCampaigns', icon: HeartHandshake },
    ],
  },
  {
    name: 'service',
    rows: [
      { routeName: 'ModeratorMembers', icon: UsersRound },
      { routeName: 'ModeratorErrorReports', icon: Bug },
      { routeName: 'AuditLog', icon: ScrollText },
    ],
  },
] as const;

export function ManageMenu() {
  const { t } = useTranslation('moderator', { keyPrefix: 'manage' });
  const navigation = useNavigation();
  return (
    <ScrollContent gap="md">
      {SECTIONS.map(({ name, rows }) => (
        <SectionCard key={name} title={t(name)}>
          {rows.map(({ routeName, icon }) => (
            <MenuRow
              key={routeName}
              leading={<IconCircle icon={icon} tone="primary" />}
              label={t(`${routeName}.label`)}
              description={t(`${routeName}.description`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </SectionCard>
      ))}
    </ScrollContent>
  );
}

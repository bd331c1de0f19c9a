import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SuspensionNotice } from '@/components/suspensions/suspension-notice';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryContent } from '@/components/ui/query-content';
import { SectionCard } from '@/components/ui/section-card';
import { Skeleton, SkeletonRow } from '@/components/ui/skeleton';
import { useAccount } from '@/lib/account/use-account';

import { ProfileStats } from './profile-stats';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const accountQuery = useAccount();
  const skeleton = (
    <Column gap="sm" paddingVertical="sm">
      <SkeletonRow paddingHorizontal="none" />
      <Skeleton height={40} />
    </Column>
  );
  return (
    <SectionCard>
      <QueryContent query={accountQuery} skeleton={skeleton} isCompact>
        {({ nickname, photoUrl, suspended }) => (
          <>
            <MenuRow
              leading={<Avatar name={nickname} photoUrl={photoUrl} size={56} />}
              label={nickname}
              description={t('profile.title')}
              onPress={() => navigation.navigate('ProfileForm')}
            />
            <Column gap="md" paddingVertical="sm">
              <ProfileStats />
              {suspended && <SuspensionNotice />}
            </Column>
          </>
        )}
      </QueryContent>
    </SectionCard>
  );
}

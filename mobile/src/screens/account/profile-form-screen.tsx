import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/account/profile-form';
import { MemberGate } from '@/components/auth/member-gate';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/lib/account/use-account';
import { showToast } from '@/lib/feedback/toast';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation(['account', 'common']);
  const accountQuery = useAccount();

  function closeForm(): void {
    navigation.goBack();
    showToast(t('profile.saved'));
  }

  return (
    <Screen header={<StackHeader leading="close" title={t('profile.title')} />}>
      <MemberGate>
        <QueryContent query={accountQuery} skeleton={<FormSkeleton hasAvatar />}>
          {(account) => (
            <ProfileForm
              account={account}
              submitLabel={t('common:actions.save')}
              onSaved={closeForm}
            />
          )}
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { MemberSearch } from '@/components/suspensions/member-search';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ModeratorMembersScreen() {
  const { t } = useTranslation('moderator');
  return (
    <Screen header={<StackHeader title={t('members.title')} />}>
      <ModeratorGate>
        <MemberSearch />
      </ModeratorGate>
    </Screen>
  );
}

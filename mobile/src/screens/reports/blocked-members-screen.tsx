import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { BlockedMemberList } from '@/components/reports/blocked-member-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function BlockedMembersScreen() {
  const { t } = useTranslation('reports');
  return (
    <Screen header={<StackHeader title={t('blockedMembers.title')} />}>
      <MemberGate>
        <BlockedMemberList />
      </MemberGate>
    </Screen>
  );
}

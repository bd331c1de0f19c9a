import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { NewRequestButton } from '@/components/catalogue-requests/new-request-button';
import { OwnRequestList } from '@/components/catalogue-requests/own-request-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function CatalogueRequestsScreen() {
  const { t } = useTranslation('catalogue-requests');
  return (
    <Screen isGrouped header={<StackHeader title={t('list.title')} />}>
      <MemberGate message={t('list.guestMessage')}>
        <OwnRequestList />
        <NewRequestButton />
      </MemberGate>
    </Screen>
  );
}

import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { OwnInquiryList } from '@/components/inquiries/own-inquiry-list';
import { SupportAddress } from '@/components/inquiries/support-address';
import { FloatingButton } from '@/components/ui/floating-button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { runWriteAction } from '@/lib/auth/write-action';

export function InquiriesScreen({ navigation }: ScreenProps<'Inquiries'>) {
  const { t } = useTranslation(['inquiries', 'account']);
  const isSignedIn = useIsSignedIn();
  return (
    <Screen isGrouped header={<StackHeader title={t('account:menu.inquiries')} />}>
      <MemberGate message={t('guestMessage')}>
        <OwnInquiryList />
        <FloatingButton
          icon={PencilLine}
          label={t('form.title')}
          onPress={() => runWriteAction(() => navigation.navigate('InquiryForm'))}
        />
      </MemberGate>
      {!isSignedIn && <SupportAddress />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { InquiryForm } from '@/components/inquiries/inquiry-form';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function InquiryFormScreen({ navigation }: ScreenProps<'InquiryForm'>) {
  const { t } = useTranslation('inquiries');
  return (
    <Screen header={<StackHeader leading="close" title={t('form.title')} />}>
      <MemberGate message={t('guestMessage')}>
        <InquiryForm onSent={navigation.goBack} />
      </MemberGate>
    </Screen>
  );
}

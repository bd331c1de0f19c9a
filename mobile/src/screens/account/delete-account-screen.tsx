import CalendarX from 'lucide-react-native/icons/calendar-x';
import Coins from 'lucide-react-native/icons/coins';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { StepHeading } from '@/components/auth/step-heading';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { StackHeader } from '@/components/ui/header';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDeleteAccount } from '@/lib/account/use-delete-account';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  const deleteAccount = useDeleteAccount();
  const form = useForm({ defaultValues: { deleteContent: false } });
  const deletesContent = useWatch({ control: form.control, name: 'deleteContent' });
  const consequences = [
    { name: 'personalData', icon: Trash },
    { name: 'points', icon: Coins },
    { name: deletesContent ? 'deletedContent' : 'content', icon: MessageSquareText },
    { name: 'email', icon: CalendarX },
  ] as const;

  async function confirmDeletion(values: { deleteContent: boolean }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount.mutateAsync(values);
    showToast(t('deletion.done'));
  }

  return (
    <Screen header={<StackHeader leading="close" title={t('deletion.title')} />}>
      <MemberGate>
        <Form
          form={form}
          submitLabel={t('deletion.submit')}
          isDestructive
          onSubmit={confirmDeletion}
        >
          <StepHeading title={t('deletion.heading')} message={t('deletion.message')} />
          {consequences.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <IconCircle icon={icon} />
              <Text fill>{t(`deletion.consequences.${name}`)}</Text>
            </Row>
          ))}
          <Field control={form.control} name="deleteContent">
            {({ value, onChange }) => (
              <Card variant="muted">
                <Checkbox
                  label={t('deletion.deleteContent')}
                  description={t('deletion.deleteContentHint')}
                  value={value}
                  onChange={onChange}
                />
              </Card>
            )}
          </Field>
        </Form>
      </MemberGate>
    </Screen>
  );
}

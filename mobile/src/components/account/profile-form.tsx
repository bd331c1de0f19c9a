import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/media/avatar-picker';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import {
  MAX_NICKNAME_LENGTH,
  profileFormSchema,
  type ProfileFormValues,
  useUpdateProfile,
} from '@/lib/account/profile';
import type { Account } from '@/lib/api/generated/types.gen';

interface ProfileFormProps {
  account: Account;
  submitLabel: string;
  heading?: ReactNode;
  secondaryAction?: ReactNode;
  onSaved: () => void;
}

export function ProfileForm({ account, heading, onSaved, ...formProps }: ProfileFormProps) {
  const { t } = useTranslation('account');
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: account.nickname, photoUrl: account.photoUrl },
  });
  const nickname = useWatch({ control: form.control, name: 'nickname' });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function submitProfile(values: ProfileFormValues): Promise<void> {
    await updateProfile.mutateAsync(values);
    allowExit();
    onSaved();
  }

  return (
    <Form {...formProps} form={form} onSubmit={submitProfile}>
      {heading}
      <Field control={form.control} name="photoUrl">
        {({ value, onChange }) => (
          <AvatarPicker name={nickname} photo={value} onChange={onChange} />
        )}
      </Field>
      <TextField
        control={form.control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint')}
        characterLimit={MAX_NICKNAME_LENGTH}
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card variant="muted">
        <Row>
          <RowLabel label={account.email} description={t('profile.emailHint')} />
        </Row>
      </Card>
    </Form>
  );
}

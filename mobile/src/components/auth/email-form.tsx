import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SupportAddress } from '@/components/inquiries/support-address';
import { ConsentNotice } from '@/components/legal/consent-notice';
import { Form } from '@/components/ui/form';
import { LogoMark } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { emailFormSchema } from '@/lib/auth/sign-in-code';
import { submitForm } from '@/lib/forms/submit-form';

import { StepHeading } from './step-heading';

interface EmailFormProps {
  defaultEmail: string;
  hasSessionExpired: boolean;
  onSubmit: (values: { email: string }) => Promise<void>;
  footer: ReactNode;
}

export function EmailForm({ defaultEmail, hasSessionExpired, onSubmit, footer }: EmailFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });

  return (
    <Form form={form} submitLabel={t('email.submit')} onSubmit={onSubmit}>
      <StepHeading
        image={<LogoMark size={56} />}
        title={t('email.title')}
        message={t('email.message')}
      />
      {hasSessionExpired && <Notice message={t('email.sessionExpired')} />}
      <TextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm(form, onSubmit)}
      />
      <ConsentNotice />
      <SupportAddress />
      {footer}
    </Form>
  );
}

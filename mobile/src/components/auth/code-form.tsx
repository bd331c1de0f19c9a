import { zodResolver } from '@hookform/resolvers/zod';
import envelopeImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SupportAddress } from '@/components/inquiries/support-address';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { Illustration } from '@/components/ui/illustration';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Focusable } from '@/components/ui/text-input';
import { TextLink } from '@/components/ui/text-link';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { showRequestError } from '@/lib/api/errors';
import type { SignInResult } from '@/lib/api/generated/types.gen';
import {
  CODE_LENGTH,
  codeFormSchema,
  redeemCode,
  sendCode,
  type SentCode,
} from '@/lib/auth/sign-in-code';
import { showToast } from '@/lib/feedback/toast';
import { submitForm } from '@/lib/forms/submit-form';

import { CodeInput } from './code-input';
import { StepHeading } from './step-heading';

interface CodeFormProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
  onVerified: (result: SignInResult) => Promise<void>;
}

export function CodeForm({ sentCode, onResent, onChangeEmail, onVerified }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const { email } = sentCode;
  const inputRef = useRef<Focusable>(null);
  const secondsUntilExpiry = useSecondsUntil(sentCode.expiresAt);
  const secondsUntilResend = useSecondsUntil(sentCode.resendAllowedAt);
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onError: showRequestError,
    onSuccess: (newSentCode) => {
      onResent(newSentCode);
      form.reset();
      showToast(t('code.resent'));
    },
  });

  async function submitCode({ code }: { code: string }): Promise<void> {
    await onVerified(await redeemCode(email, code));
  }

  return (
    <Form form={form} submitLabel={t('continue')} onSubmit={submitCode}>
      <StepHeading
        image={<Illustration source={envelopeImage} size={56} />}
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <Field
        control={form.control}
        name="code"
        label={t('code.label')}
        inputRef={inputRef}
        note={
          secondsUntilExpiry > 0
            ? t('code.expiresIn', { time: formatCountdown(secondsUntilExpiry) })
            : t('code.expired')
        }
      >
        {({ value, onChange, isInvalid }) => (
          <CodeInput
            ref={inputRef}
            label={t('code.label')}
            value={value}
            isInvalid={isInvalid}
            onChange={(code) => {
              // An ignored key must not submit the same code again and spend an attempt.
              if (code === value) return;
              form.clearErrors();
              onChange(code);
              if (code.length === CODE_LENGTH) void submitForm(form, submitCode);
            }}
          />
        )}
      </Field>
      <Row wrap justify="space-between">
        {secondsUntilResend > 0 ? (
          <Text variant="hint" color="textTertiary">
            {t('code.resendIn', { time: formatCountdown(secondsUntilResend) })}
          </Text>
        ) : (
          <TextLink
            label={t('code.resend')}
            isDisabled={resend.isPending}
            onPress={resend.mutate}
          />
        )}
        <TextLink label={t('code.changeEmail')} onPress={onChangeEmail} />
      </Row>
      <SupportAddress />
    </Form>
  );
}

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

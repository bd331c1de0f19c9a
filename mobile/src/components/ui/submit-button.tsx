import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { submitForm } from '@/lib/forms/submit-form';

import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

export interface SubmitButtonProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** A rejection is shown at the field that the server names, or else above the button. */
  onSubmit: (values: Output) => Promise<unknown>;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** A `Button` with `fill` that shares the row, such as "Decline" beside "Approve". */
  alternativeAction?: ReactNode;
}

/** Validates and submits a form once per tap, and is disabled while offline. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  isDestructive,
  alternativeAction,
}: SubmitButtonProps<Values, Output>) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const errorMessage = errors.root?.message;

  return (
    <Column gap="sm">
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="hint" color="danger" align="center">
          {errorMessage}
        </Text>
      ) : null}
      {!isOnline && (
        <Text variant="hint" color="textSecondary" align="center">
          {t('offline.submit')}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        {alternativeAction}
        <Button
          fill
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          isDisabled={!isOnline || isSubmitDisabled}
          onPress={() => submitForm(form, onSubmit)}
        />
      </Row>
    </Column>
  );
}

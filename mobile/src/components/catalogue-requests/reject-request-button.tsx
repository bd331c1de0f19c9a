import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRejectCatalogueRequest } from '@/lib/catalogue-requests/request-mutations';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import type { ProductFormState } from '@/lib/product-form/product-form-schema';

interface RejectRequestButtonProps {
  requestId: string;
  /** Its `note` field is optional for an approval and required here. */
  form: ProductFormState;
  isDisabled: boolean;
  onRejected: () => void;
}

export function RejectRequestButton({
  requestId,
  form,
  isDisabled,
  onRejected,
}: RejectRequestButtonProps) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const isOnline = useIsOnline();
  const rejectRequest = useRejectCatalogueRequest(requestId);

  async function confirmRejection(): Promise<void> {
    const staffNote = form.getValues('note').trim();
    if (staffNote === '') {
      form.setError('note', { message: t('noteRequired') }, { shouldFocus: true });
      return;
    }
    if (!(await form.trigger('note', { shouldFocus: true }))) return;
    const isConfirmed = await requestConfirmation({
      title: t('rejectTitle'),
      message: t('rejectMessage'),
      confirmLabel: t('reject'),
      isDestructive: true,
    });
    if (isConfirmed) rejectRequest.mutate(staffNote, { onSuccess: onRejected });
  }

  return (
    <Button
      fill
      variant="secondary"
      label={t('reject')}
      isLoading={rejectRequest.isPending}
      isDisabled={isDisabled || !isOnline}
      onPress={confirmRejection}
    />
  );
}

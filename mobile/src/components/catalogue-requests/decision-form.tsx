import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditConflict } from '@/components/moderator/use-edit-conflict';
import { ProductForm } from '@/components/product-form/product-form';
import { Divider } from '@/components/ui/divider';
import { NotFoundState } from '@/components/ui/not-found-state';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { getErrorCode } from '@/lib/api/errors';
import type { CatalogueRequestDetail } from '@/lib/api/generated/types.gen';
import { useApproveCatalogueRequest } from '@/lib/catalogue-requests/request-mutations';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import {
  buildProductFormValues,
  MAX_NOTE_LENGTH,
  type ProductFormOutput,
} from '@/lib/product-form/product-form-schema';
import { useProductForm } from '@/lib/product-form/use-product-form';

import { AdoptedPhotosField } from './adopted-photos-field';
import { AmendmentFields } from './amendment-fields';
import { RejectRequestButton } from './reject-request-button';
import { RequestChanges } from './request-changes';
import { RequestOverview } from './request-overview';

/** `latestRequest` follows each refetch. If another moderator decides it, typed values stay. */
export function DecisionForm({ latestRequest }: { latestRequest: CatalogueRequestDetail }) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const navigation = useNavigation();
  const [isAmending, setIsAmending] = useState(false);
  // `onChange` clears the error that Decline sets on the note without a submission.
  const form = useProductForm(buildProductFormValues(latestRequest.proposedValues), 'onChange');
  const { editedRecord: request, conflictProps } = useEditConflict(
    form,
    { ...latestRequest, version: latestRequest.productVersion },
    buildReloadedValues,
  );
  const approveRequest = useApproveCatalogueRequest(request);
  const { isDirty, isSubmitting } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty);
  const { status } = latestRequest;
  // A live update about this form's own approval can precede the response.
  const isAlreadyDecided = status !== 'pending' && !isSubmitting;

  function closeForm(toastText: string): void {
    allowExit();
    navigation.goBack();
    showToast(toastText);
  }

  function buildReloadedValues({ proposedValues }: CatalogueRequestDetail) {
    const { photoUrls, note } = form.getValues();
    return { ...buildProductFormValues(proposedValues), photoUrls, note };
  }

  async function submitApproval(values: ProductFormOutput): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('approveTitle'),
      message: t('approveMessage'),
      confirmLabel: t('approve'),
    });
    if (!isConfirmed) return;
    await approveRequest.mutateAsync(values, {
      onError: (error) => {
        // This error appears at the barcode field, which only an amendment shows.
        if (getErrorCode(error) === 'BARCODE_TAKEN') setIsAmending(true);
      },
    });
    closeForm(t('approved'));
  }

  if (isAlreadyDecided && !isDirty) {
    return (
      <NotFoundState icon={CheckCheck} title={t('decidedTitle')} message={t(`decided.${status}`)} />
    );
  }

  const decidedProps = isAlreadyDecided && {
    isSubmitDisabled: true,
    secondaryAction: <Notice tone="caution" message={t(`decided.${status}`)} />,
  };

  return (
    <ProductForm
      form={form}
      submitLabel={t('approve')}
      onSubmit={submitApproval}
      alternativeAction={
        <RejectRequestButton
          requestId={request.id}
          form={form}
          isDisabled={isAlreadyDecided}
          onRejected={() => closeForm(t('rejected'))}
        />
      }
      {...(decidedProps || conflictProps)}
    >
      <RequestOverview request={request} />
      <Divider />
      <RequestChanges
        request={request}
        onAmend={isAmending ? undefined : () => setIsAmending(true)}
      />
      {isAmending && <AmendmentFields control={form.control} request={request} />}
      <Divider />
      {request.photoUrls.length > 0 && (
        <AdoptedPhotosField control={form.control} photoUrls={request.photoUrls} />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </ProductForm>
  );
}

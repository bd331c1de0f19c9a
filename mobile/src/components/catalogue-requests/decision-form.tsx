import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductForm } from '@/components/product-form/product-form';
import { Divider } from '@/components/ui/divider';
import { EditConflictNotice } from '@/components/ui/edit-conflict-notice';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { getErrorCode } from '@/lib/api/errors';
import type { CatalogueRequestDetail } from '@/lib/api/generated/types.gen';
import { useApproveCatalogueRequest } from '@/lib/catalogue-requests/request-mutations';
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

/** `latestRequest` follows each refetch, and so does its `productVersion`. */
export function DecisionForm({ latestRequest }: { latestRequest: CatalogueRequestDetail }) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const navigation = useNavigation();
  // What the moderator has reviewed, which a refetch must not replace.
  const [request, setRequest] = useState(latestRequest);
  const [isAmending, setIsAmending] = useState(false);
  const latestValues = buildProductFormValues(latestRequest.proposedValues);
  // `onChange` clears the error that Decline sets on the note without a submission.
  const form = useProductForm(latestValues, 'onChange');
  const approveRequest = useApproveCatalogueRequest(request);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const hasConflict = latestRequest.productVersion !== request.productVersion;

  function closeForm(toastText: string): void {
    allowExit();
    navigation.goBack();
    showToast(toastText);
  }

  function loadLatestRequest(): void {
    const { photoUrls, note } = form.getValues();
    setRequest(latestRequest);
    form.reset({ ...latestValues, photoUrls, note });
  }

  async function submitApproval(values: ProductFormOutput): Promise<void> {
    await approveRequest.mutateAsync(values, {
      onError: (error) => {
        // This error appears at the barcode field, which only an amendment shows.
        if (getErrorCode(error) === 'BARCODE_TAKEN') setIsAmending(true);
      },
    });
    closeForm(t('approved'));
  }

  return (
    <ProductForm
      form={form}
      submitLabel={t('approve')}
      onSubmit={submitApproval}
      isSubmitDisabled={hasConflict}
      secondaryAction={
        hasConflict ? (
          <EditConflictNotice onLoadLatest={loadLatestRequest} />
        ) : (
          <RejectRequestButton
            requestId={request.id}
            form={form}
            onRejected={() => closeForm(t('rejected'))}
          />
        )
      }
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

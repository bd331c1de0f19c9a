import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/media/photo-field';
import { IdentityFields } from '@/components/product-form/identity-fields';
import { IngredientFields } from '@/components/product-form/ingredient-fields';
import { ProductForm } from '@/components/product-form/product-form';
import { ProductRow } from '@/components/products/product-row';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { RestoredDraftNotice } from '@/components/ui/restored-draft-notice';
import { TextField } from '@/components/ui/text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { CatalogueRequestType, ProductDetail } from '@/lib/api/generated/types.gen';
import { zLabelValues } from '@/lib/api/generated/zod.gen';
import { useCreateCatalogueRequest } from '@/lib/catalogue-requests/request-mutations';
import { getDraft } from '@/lib/drafts/draft-store';
import { showToast } from '@/lib/feedback/toast';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { hasBarcodeFormat } from '@/lib/product-form/barcode-lookup';
import {
  buildProductFormSchema,
  buildProductFormValues,
  MAX_NOTE_LENGTH,
  type ProductFormOutput,
} from '@/lib/product-form/product-form-schema';

import { REQUEST_TYPE_ICONS } from './request-type-icons';

const MAX_PHOTO_COUNT = 5;

interface RequestFormProps {
  type: CatalogueRequestType;
  initialProduct?: ProductDetail;
  /** The search text that found no product. */
  query?: string;
}

export function RequestForm({ type, initialProduct, query }: RequestFormProps) {
  const { t } = useTranslation(['catalogue-requests', 'ui']);
  const navigation = useNavigation();
  const draftKey = `catalogue-request:${type}:${initialProduct?.id ?? 'new'}`;
  // Changes are measured against the values from which the draft started. Against newer ones, the
  // request would ask to revert the edits that were made since.
  const [product] = useState(
    () => initialProduct && { ...initialProduct, ...getDraft(draftKey)?.originalFields },
  );
  const { form, hasDraft, isRestored, discardDraft } = useDraftForm({
    draftKey,
    schema: buildProductFormSchema(),
    defaultValues: {
      ...buildProductFormValues(product),
      ...(query && (hasBarcodeFormat(query) ? { barcode: query } : { name: query })),
    },
    originalFields: product && zLabelValues.parse(product),
  });
  const createRequest = useCreateCatalogueRequest(type, product, draftKey);

  async function submitRequest(values: ProductFormOutput): Promise<void> {
    if (!hasDraft) {
      form.setError('root', { message: t('form.unchanged') });
      return;
    }
    await createRequest.mutateAsync(values);
    navigation.goBack();
    navigationRef.navigate('CatalogueRequests');
    showToast(t('form.sent'));
  }

  return (
    <ProductForm form={form} submitLabel={t('form.submit')} onSubmit={submitRequest}>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      {product && <ProductRow product={product} />}
      {!isRestored && (
        <Notice tone="primary" icon={REQUEST_TYPE_ICONS[type]} message={t(`types.${type}.intro`)} />
      )}
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('form.photos')}
        hint={t('form.photosHint')}
        maxCount={MAX_PHOTO_COUNT}
      />
      {type !== 'ingredient' && <IdentityFields control={form.control} productId={product?.id} />}
      <IngredientFields control={form.control} originalRawMaterials={product?.rawMaterials} />
      <Divider />
      <TextField
        control={form.control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        note={hasDraft ? t('ui:draft.saved') : undefined}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </ProductForm>
  );
}

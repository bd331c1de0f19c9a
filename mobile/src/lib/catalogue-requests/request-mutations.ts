import {
  approveCatalogueRequest,
  createCatalogueRequest,
  rejectCatalogueRequest,
} from '@/lib/api/generated/sdk.gen';
import type {
  CatalogueRequestDetail,
  CatalogueRequestType,
  ProductDetail,
} from '@/lib/api/generated/types.gen';
import { zLabelValues } from '@/lib/api/generated/zod.gen';
import { INVALIDATED_OPERATIONS } from '@/lib/live-updates/invalidated-operations';
import { uploadPhotos } from '@/lib/media/upload-photos';
import { resolveLabelFields } from '@/lib/product-form/label-split';
import type { ProductFormOutput } from '@/lib/product-form/product-form-schema';
import { PRODUCT_OPERATIONS } from '@/lib/product-form/use-save-product';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

const REQUEST_OPERATIONS = [
  ...INVALIDATED_OPERATIONS.catalogueRequestQueue,
  'listOwnCatalogueRequests',
] as const;

/** `product` holds the values that filled the form; the server stores only what differs. */
export function useCreateCatalogueRequest(
  type: CatalogueRequestType,
  product: ProductDetail | undefined,
  draftKey: string,
) {
  return useWriteMutation({
    sendRequest: async ({ photoUrls, note, ...values }: ProductFormOutput, headers) =>
      createCatalogueRequest({
        body: {
          ...(await resolveLabelFields(values, product?.rawMaterials)),
          type,
          productId: product?.id,
          originalFields: product && zLabelValues.parse(product),
          photoUrls: await uploadPhotos(photoUrls),
          memberNote: note,
        },
        headers,
      }),
    invalidates: REQUEST_OPERATIONS,
    draftKey,
  });
}

export function useApproveCatalogueRequest(request: CatalogueRequestDetail) {
  return useWriteMutation({
    sendRequest: async ({ photoUrls, note, ...values }: ProductFormOutput) =>
      approveCatalogueRequest({
        path: { id: request.id },
        body: {
          ...(await resolveLabelFields(values, request.proposedValues.rawMaterials)),
          productVersion: request.productVersion,
          adoptedPhotoUrls: photoUrls,
          staffNote: note,
        },
      }),
    invalidates: [...REQUEST_OPERATIONS, ...PRODUCT_OPERATIONS],
  });
}

export function useRejectCatalogueRequest(id: string) {
  return useWriteMutation({
    sendRequest: (staffNote: string) =>
      rejectCatalogueRequest({ path: { id }, body: { staffNote } }),
    invalidates: REQUEST_OPERATIONS,
  });
}

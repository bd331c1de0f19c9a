import { createProduct, updateProduct } from '@/lib/api/generated/sdk.gen';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { uploadPhotos } from '@/lib/media/upload-photos';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import { resolveLabelFields } from './label-split';
import type { ProductFormOutput } from './product-form-schema';

export const PRODUCT_OPERATIONS = [
  'getProduct',
  'getDailyPortion',
  'listProducts',
  'listSavedProducts',
] as const;

/** Updates the given version of `product`, or creates a product when it is undefined. */
export function useSaveProduct(product: ProductDetail | undefined) {
  return useWriteMutation({
    sendRequest: async ({ photoUrls, note, ...values }: ProductFormOutput, headers) => {
      const body = {
        ...(await resolveLabelFields(values, product?.rawMaterials)),
        imageUrls: await uploadPhotos(photoUrls),
      };
      return product
        ? updateProduct({ path: { id: product.id }, body: { ...body, version: product.version } })
        : createProduct({ body, headers });
    },
    invalidates: PRODUCT_OPERATIONS,
  });
}

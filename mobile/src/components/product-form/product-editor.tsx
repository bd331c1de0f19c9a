import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/media/photo-field';
import { useEditConflict } from '@/components/moderator/use-edit-conflict';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import {
  buildProductFormValues,
  type ProductFormOutput,
} from '@/lib/product-form/product-form-schema';
import { useProductForm } from '@/lib/product-form/use-product-form';
import { useSaveProduct } from '@/lib/product-form/use-save-product';

import { IdentityFields } from './identity-fields';
import { IngredientFields } from './ingredient-fields';
import { ProductForm } from './product-form';

const MAX_IMAGE_COUNT = 10;

function buildEditorValues(product: ProductDetail | undefined) {
  return buildProductFormValues(product, product?.imageUrls);
}

/** `latestProduct` follows each refetch. Without it, the editor creates a product. */
export function ProductEditor({ latestProduct }: { latestProduct?: ProductDetail }) {
  const { t } = useTranslation(['moderator', 'common']);
  const navigation = useNavigation();
  const form = useProductForm(buildEditorValues(latestProduct));
  const { editedRecord: product, conflictProps } = useEditConflict(
    form,
    latestProduct,
    buildEditorValues,
  );
  const saveProduct = useSaveProduct(product);
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function submitProduct(values: ProductFormOutput): Promise<void> {
    await saveProduct.mutateAsync(values);
    allowExit();
    navigation.goBack();
    showToast(t('products.saved'));
  }

  return (
    <ProductForm
      form={form}
      submitLabel={t('common:actions.save')}
      onSubmit={submitProduct}
      {...conflictProps}
    >
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('products.photos')}
        hint={t('products.photosHint')}
        maxCount={MAX_IMAGE_COUNT}
      />
      <IdentityFields control={form.control} productId={product?.id} />
      <IngredientFields control={form.control} originalRawMaterials={product?.rawMaterials} />
    </ProductForm>
  );
}

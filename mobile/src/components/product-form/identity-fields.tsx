import { useTranslation } from 'react-i18next';

import { CATEGORY_ILLUSTRATIONS } from '@/components/products/category-illustrations';
import { ChipField } from '@/components/ui/chip-field';
import { Divider } from '@/components/ui/divider';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { zLifeStage, zProductSpecies } from '@/lib/api/generated/zod.gen';
import { getLifeStageLabel, PRODUCT_CATEGORIES } from '@/lib/products/product-labels';

import { BarcodeField, type BarcodeFieldProps } from './barcode-field';

const TEXT_FIELD_NAMES = ['brand', 'name'] as const;

export function IdentityFields({ control, productId }: BarcodeFieldProps) {
  const { t } = useTranslation(['catalogue-requests', 'products']);
  return (
    <>
      <Divider />
      <SectionHeader title={t('productForm.identityTitle')} />
      <BarcodeField control={control} productId={productId} />
      {TEXT_FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`productForm.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
        />
      ))}
      <ChipField
        control={control}
        name="category"
        label={t('productForm.category')}
        options={PRODUCT_CATEGORIES.map((value) => ({
          value,
          label: t(`products:categories.${value}`),
          illustration: CATEGORY_ILLUSTRATIONS[value],
        }))}
      />
      <ChipField
        control={control}
        name="species"
        label={t('productForm.species')}
        options={zProductSpecies.options.map((value) => ({
          value,
          label: t(`products:species.${value}`),
        }))}
      />
      <ChipField
        control={control}
        name="lifeStage"
        label={t('productForm.lifeStage')}
        options={[
          ...zLifeStage.options.map((value) => ({ value, label: getLifeStageLabel(value) })),
          { value: null, label: t('productForm.noLifeStage') },
        ]}
      />
    </>
  );
}

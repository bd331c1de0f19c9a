import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProductPickerSheet } from '@/components/products/product-picker-sheet';
import { Field } from '@/components/ui/field';
import { SelectButton } from '@/components/ui/select-button';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { getProductFullName } from '@/lib/products/product-names';
import type { TrialEventOutput, TrialEventValues } from '@/lib/trials/trial-event-form-schema';

interface EventProductFieldProps {
  form: UseFormReturn<TrialEventValues, unknown, TrialEventOutput>;
}

/** Chooses the product, and suggests a title unless the moderator has typed one. */
export function EventProductField({ form }: EventProductFieldProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'editor' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function suggestTitle(product: ProductSummary | null): string {
    return product ? t('suggestedTitle', { name: getProductFullName(product) }) : '';
  }

  function selectProduct(product: ProductSummary): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (form.getValues('title') === suggestTitle(form.getValues('product'))) {
      form.setValue('title', suggestTitle(product), options);
    }
    form.setValue('product', product, options);
  }

  return (
    <>
      <Field control={form.control} name="product" label={t('product')}>
        {({ value, isInvalid }) => (
          <SelectButton
            icon={Search}
            label={t('product')}
            valueText={value ? getProductFullName(value) : undefined}
            placeholder={t('productPlaceholder')}
            isInvalid={isInvalid}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </Field>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={selectProduct}
      />
    </>
  );
}

import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/ui/form';
import { getErrorCode, getErrorFieldNames } from '@/lib/api/errors';
import type { ProductFormOutput, ProductFormValues } from '@/lib/product-form/product-form-schema';

/** The fields whose rules only the server checks, in form order. */
const SERVER_VALIDATED_FIELDS = ['barcode', 'brand', 'analysis'] as const;

type ProductFormProps = ComponentProps<typeof Form<ProductFormValues, ProductFormOutput>>;

/** A `Form` that shows a specific message for each label rule of the server. */
export function ProductForm({ onSubmit, ...formProps }: ProductFormProps) {
  const { t } = useTranslation('catalogue-requests');

  async function submitValues(values: ProductFormOutput): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const invalidNames = getErrorFieldNames(error);
      const fieldName = SERVER_VALIDATED_FIELDS.find((name) => invalidNames.includes(name));
      if (!fieldName || getErrorCode(error) !== 'VALIDATION_FAILED') throw error;
      formProps.form.setError(
        fieldName === 'analysis' ? 'root' : fieldName,
        { message: t(`productForm.errors.${fieldName}`) },
        { shouldFocus: true },
      );
    }
  }

  return <Form {...formProps} onSubmit={submitValues} />;
}

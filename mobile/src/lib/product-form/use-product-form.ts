import { zodResolver } from '@hookform/resolvers/zod';
import { type Mode, useForm } from 'react-hook-form';

import {
  buildProductFormSchema,
  type ProductFormOutput,
  type ProductFormState,
  type ProductFormValues,
} from './product-form-schema';

export function useProductForm(
  defaultValues: ProductFormValues,
  mode: Mode = 'onSubmit',
): ProductFormState {
  return useForm<ProductFormValues, unknown, ProductFormOutput>({
    resolver: zodResolver(buildProductFormSchema()),
    defaultValues,
    mode,
  });
}

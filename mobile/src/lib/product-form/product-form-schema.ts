import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { LabelValues } from '@/lib/api/generated/types.gen';
import { zLifeStage, zProductCategory, zProductSpecies } from '@/lib/api/generated/zod.gen';
import { buildDecimalSchema, buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';
import { formatBarcode } from '@/lib/products/format-barcode';

export const MAX_NOTE_LENGTH = 500;
const MAX_NAME_LENGTH = 200;
const MAX_BRAND_LENGTH = 100;
const MAX_LABEL_LENGTH = 10_000;
// "3,650" is 3650 kcal: read as a decimal, it would be below the minimum.
const THOUSANDS_PATTERN = /^(\d)[,. ](\d{3})$/;

/** The one schema of the request form, the moderator's decision form and the product editor. */
export function buildProductFormSchema() {
  const choiceMessage = i18n.t('catalogue-requests:productForm.errors.choice');
  const percent = buildDecimalSchema(0, 100);
  return z.object({
    barcode: z.string(),
    brand: buildTextSchema(0, MAX_BRAND_LENGTH),
    name: buildTextSchema(1, MAX_NAME_LENGTH),
    category: zProductCategory.nullable().pipe(z.enum(zProductCategory.options, choiceMessage)),
    species: zProductSpecies.nullable().pipe(z.enum(zProductSpecies.options, choiceMessage)),
    lifeStage: zLifeStage.nullable(),
    labelText: buildTextSchema(0, MAX_LABEL_LENGTH),
    analysis: z.object({
      protein: percent,
      fat: percent,
      fiber: percent,
      ash: percent,
      moisture: buildDecimalSchema(0, 99.99),
      calcium: percent,
      phosphorus: percent,
    }),
    kcalPerKg: z
      .string()
      .transform((text) => text.trim().replace(THOUSANDS_PATTERN, '$1$2'))
      .pipe(buildDecimalSchema(10, 9500)),
    photoUrls: z.array(z.string()),
    note: buildTextSchema(0, MAX_NOTE_LENGTH),
  });
}

type ProductFormSchema = ReturnType<typeof buildProductFormSchema>;
export type ProductFormValues = z.input<ProductFormSchema>;
export type ProductFormOutput = z.output<ProductFormSchema>;
export type ProductFormState = UseFormReturn<ProductFormValues, unknown, ProductFormOutput>;

export interface ProductFieldProps {
  control: Control<ProductFormValues, unknown, ProductFormOutput>;
}

export function joinRawMaterials(rawMaterials: string[]): string {
  return rawMaterials.join(', ');
}

export function buildProductFormValues(
  { analysis, ...label }: Partial<LabelValues> = {},
  photoUrls: string[] = [],
): ProductFormValues {
  return {
    barcode: formatBarcode(label.barcode ?? ''),
    brand: label.brand ?? '',
    name: label.name ?? '',
    category: label.category ?? null,
    species: label.species ?? null,
    lifeStage: label.lifeStage ?? null,
    labelText: joinRawMaterials(label.rawMaterials ?? []),
    analysis: {
      protein: String(analysis?.protein ?? ''),
      fat: String(analysis?.fat ?? ''),
      fiber: String(analysis?.fiber ?? ''),
      ash: String(analysis?.ash ?? ''),
      moisture: String(analysis?.moisture ?? ''),
      calcium: String(analysis?.calcium ?? ''),
      phosphorus: String(analysis?.phosphorus ?? ''),
    },
    kcalPerKg: String(label.kcalPerKg ?? ''),
    photoUrls,
    note: '',
  };
}

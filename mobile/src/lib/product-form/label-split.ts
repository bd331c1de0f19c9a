import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { splitLabel } from '@/lib/api/generated/sdk.gen';
import type { LabelFields } from '@/lib/api/generated/types.gen';

import { joinRawMaterials, type ProductFormOutput } from './product-form-schema';

async function fetchRawMaterials(text: string): Promise<string[]> {
  return text === '' ? [] : (await splitLabel({ body: { text } })).data.rawMaterials;
}

export function useLabelSplit(labelText: string) {
  return useQuery({
    queryKey: [{ _id: 'splitLabel', labelText }],
    queryFn: () => fetchRawMaterials(labelText),
    enabled: labelText !== '',
    placeholderData: labelText === '' ? undefined : keepPreviousData,
  });
}

export function isLabelEdited(labelText: string, originalRawMaterials: string[] = []): boolean {
  return labelText !== joinRawMaterials(originalRawMaterials);
}

/** An unedited label keeps `originalRawMaterials`, because a second split could differ. */
export async function resolveLabelFields(
  { labelText, ...fields }: Omit<ProductFormOutput, 'photoUrls' | 'note'>,
  originalRawMaterials: string[] = [],
): Promise<LabelFields> {
  const isEdited = isLabelEdited(labelText, originalRawMaterials);
  const rawMaterials = isEdited ? await fetchRawMaterials(labelText) : originalRawMaterials;
  return { ...fields, rawMaterials };
}

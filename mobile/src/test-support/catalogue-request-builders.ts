import type { CatalogueRequestDetail, LabelValues } from '@/lib/api/generated/types.gen';
import { zLabelValues } from '@/lib/api/generated/zod.gen';

import { buildProductDetail, buildProductSummary } from './product-builders';

export function buildLabelValues(overrides: Partial<LabelValues> = {}): LabelValues {
  return zLabelValues.parse(buildProductDetail(overrides));
}

/** By default a pending correction of the brand from Northpaw to Oakbarn. */
export function buildCatalogueRequest(
  overrides: Partial<CatalogueRequestDetail> = {},
): CatalogueRequestDetail {
  return {
    id: '7',
    type: 'correction',
    status: 'pending',
    user: { id: '2', nickname: 'Alex', photoUrl: null },
    product: buildProductSummary(),
    changedFieldNames: ['brand'],
    photoUrls: [],
    memberNote: null,
    staffNote: null,
    createdAt: '2025-01-06T09:00:00Z',
    productVersion: 1,
    currentValues: buildLabelValues(),
    proposedValues: buildLabelValues({ brand: 'Oakbarn' }),
    conflictingFieldNames: [],
    ...overrides,
  };
}

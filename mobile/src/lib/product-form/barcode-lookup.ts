import { useQuery } from '@tanstack/react-query';

import { listProductsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ProductSummary } from '@/lib/api/generated/types.gen';

/** Checks only the digit count. The server verifies the check digit. */
export function hasBarcodeFormat(text: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(text.replace(/[\s-]/g, ''));
}

export function useProductByBarcode(barcodeText: string): ProductSummary | undefined {
  const { data } = useQuery({
    ...listProductsOptions({ query: { query: barcodeText } }),
    enabled: hasBarcodeFormat(barcodeText),
  });
  return data?.items[0];
}

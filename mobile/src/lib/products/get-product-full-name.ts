import type { ProductSummary } from '@/lib/api/generated/types.gen';

/** The brand can be empty. */
export function getProductFullName({
  brand,
  name,
}: Pick<ProductSummary, 'brand' | 'name'>): string {
  return `${brand} ${name}`.trim();
}

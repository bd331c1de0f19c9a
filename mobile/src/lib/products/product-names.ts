import type { ProductSummary } from '@/lib/api/generated/types.gen';

type NamedProduct = Pick<ProductSummary, 'brand' | 'name'>;

const LEADING_SEPARATOR_PATTERN = /^[\s:|–—-]+/;

// Most names in retailers' files start with the brand.
function hasBrandPrefix({ brand, name }: NamedProduct): boolean {
  return name.toLowerCase().startsWith(`${brand.toLowerCase()} `);
}

/** The name without a leading brand, for display beside the brand or in a single line. */
export function getProductShortName(product: NamedProduct): string {
  if (!hasBrandPrefix(product)) return product.name;
  const shortName = product.name.slice(product.brand.length).replace(LEADING_SEPARATOR_PATTERN, '');
  return shortName || product.name;
}

/** The brand, which can be empty, followed by the name. The brand is not repeated. */
export function getProductFullName(product: NamedProduct): string {
  return hasBrandPrefix(product) ? product.name : `${product.brand} ${product.name}`.trim();
}

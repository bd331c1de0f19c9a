import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import type { ProductCategory } from '@/lib/api/generated/types.gen';
import { PRODUCT_CATEGORIES } from '@/lib/products/product-labels';

import { CATEGORY_ILLUSTRATIONS } from './category-illustrations';

interface CategoryChipsProps {
  value: ProductCategory | undefined;
  onChange: (category: ProductCategory | undefined) => void;
}

/** One chip per category. Pressing the selected chip clears the selection. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('products');
  return PRODUCT_CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={t(`categoryGroups.${category}`)}
      illustration={CATEGORY_ILLUSTRATIONS[category]}
      isSelected={category === value}
      onPress={() => onChange(category === value ? undefined : category)}
    />
  ));
}

import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductRating } from '@/components/products/product-rating';
import { Divider } from '@/components/ui/divider';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { type ComparisonBasis, getComparedNutrients } from '@/lib/products/comparison-values';

import {
  AllergenCell,
  EnergyCell,
  NutrientCell,
  PortionCell,
  ProfileCell,
  RawMaterialsCell,
} from './comparison-cells';
import { ComparisonRow } from './comparison-row';

interface ComparisonTableProps {
  products: ProductDetail[];
  basis: ComparisonBasis;
}

export function ComparisonTable({ products, basis }: ComparisonTableProps) {
  const { t } = useTranslation(['products', 'pets']);
  const pet = useSelectedPet();

  function renderRow(label: string, renderCell: (product: ProductDetail) => ReactNode) {
    return (
      <Fragment key={label}>
        <Divider />
        <ComparisonRow label={label} products={products} renderCell={renderCell} />
      </Fragment>
    );
  }

  return (
    <View>
      {getComparedNutrients(basis).map((nutrient) =>
        renderRow(t(`nutrients.${nutrient}`), (product) => (
          <NutrientCell product={product} nutrient={nutrient} basis={basis} />
        )),
      )}
      {basis === 'dryMatter' &&
        renderRow(t('compare.profile'), (product) => <ProfileCell product={product} />)}
      {renderRow(t('compare.energy'), (product) => (
        <EnergyCell product={product} />
      ))}
      {pet &&
        renderRow(t('compare.portion', { petName: pet.name }), (product) => (
          <PortionCell product={product} pet={pet} />
        ))}
      {pet?.avoidedAllergens.map((allergen) =>
        renderRow(t(`pets:allergens.${allergen}`), (product) => (
          <AllergenCell product={product} allergen={allergen} />
        )),
      )}
      {renderRow(t('compare.rawMaterials'), (product) => (
        <RawMaterialsCell product={product} />
      ))}
      {renderRow(t('compare.rating'), (product) => (
        <ProductRating product={product} />
      ))}
    </View>
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ALLERGEN_TONES } from '@/components/products/allergen-badge';
import { NUTRIENT_STATUS_STYLES } from '@/components/products/nutrient-status-styles';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type {
  Allergen,
  NutrientRow,
  PetDetail,
  ProductDetail,
} from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import {
  findClosestProfile,
  getNutrientStatus,
  getRelevantLimit,
} from '@/lib/products/aafco-profiles';
import {
  type ComparedNutrient,
  type ComparisonBasis,
  formatComparisonValue,
} from '@/lib/products/comparison-values';
import { getTargetLabel } from '@/lib/products/product-labels';
import { useDailyPortion } from '@/lib/products/use-daily-portion';
import { capitalizeFirstLetter } from '@/lib/text/capitalize-first-letter';
import { formatNumber } from '@/lib/text/format-number';

const LEADING_RAW_MATERIAL_COUNT = 3;

interface CellProps {
  product: ProductDetail;
}

export function NutrientCell({
  product,
  nutrient,
  basis,
}: CellProps & { nutrient: ComparedNutrient; basis: ComparisonBasis }) {
  const profile = findClosestProfile(product.aafcoProfiles, useSelectedPet());
  const row = profile?.nutrientRows.find((candidate) => candidate.nutrient === nutrient);
  const valueText = formatComparisonValue(product, nutrient, basis);
  if (valueText === null) return <MissingValue />;
  return (
    <Row gap="xs" wrap>
      <Text variant="label">{valueText}</Text>
      {row && basis === 'dryMatter' && <VerdictMark row={row} />}
    </Row>
  );
}

/** A check for the usual result, and a badge and the limit for one that needs attention. */
function VerdictMark({ row }: { row: NutrientRow }) {
  const { t } = useTranslation('products');
  const status = getNutrientStatus(row);
  const { tone, icon } = NUTRIENT_STATUS_STYLES[status];
  const label = t(`verdicts.${status}`);
  if (status !== 'meets') {
    return (
      <>
        <Badge tone={tone} icon={icon} label={label} />
        <Text variant="caption" color="textTertiary">
          {getRelevantLimit(row).label}
        </Text>
      </>
    );
  }
  return (
    <View accessible role="img" aria-label={label}>
      <Icon icon={CircleCheck} size={15} color="successFill" />
    </View>
  );
}

export function EnergyCell({ product }: CellProps) {
  const { t } = useTranslation('products');
  const energy = product.nutrition?.energy;
  if (!energy) return <MissingValue />;
  const kcal = formatNumber(energy.kcalPerKg);
  return <Text variant="label">{energy.isEstimated ? t('compare.estimate', { kcal }) : kcal}</Text>;
}

export function ProfileCell({ product }: CellProps) {
  const { t } = useTranslation('products');
  const profile = findClosestProfile(product.aafcoProfiles, useSelectedPet());
  if (!profile) return <MissingValue reason={t('nutrition.notFullDiet.title')} />;
  return <Text variant="hint">{getTargetLabel(profile)}</Text>;
}

export function PortionCell({ product, pet }: CellProps & { pet: PetDetail }) {
  const { t } = useTranslation('products');
  const { data: portion, isLoading } = useDailyPortion(product.id, pet);
  if (isLoading) return <Skeleton width="70%" />;
  if (portion?.reason) return <MissingValue reason={t(`portion.reasons.${portion.reason}`)} />;
  if (!portion?.gramsPerDay) return <MissingValue reason={t('compare.notLoaded')} />;
  return (
    <Text variant="label">
      {t('compare.gramsPerDay', { grams: formatNumber(portion.gramsPerDay) })}
    </Text>
  );
}

export function AllergenCell({ product, allergen }: CellProps & { allergen: Allergen }) {
  const { t } = useTranslation('products');
  const result = product.allergens.find((candidate) => candidate.allergen === allergen);
  const status = result?.status ?? 'unknown';
  return (
    <Column gap="xs">
      <Badge tone={ALLERGEN_TONES[status]} label={t(`allergenStatuses.${status}`)} />
      {result?.rawMaterial ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {result.rawMaterial}
        </Text>
      ) : null}
    </Column>
  );
}

export function RawMaterialsCell({ product }: CellProps) {
  if (product.rawMaterials.length === 0) return <MissingValue />;
  return (
    <Column gap="xs">
      {product.rawMaterials.slice(0, LEADING_RAW_MATERIAL_COUNT).map((rawMaterial, index) => (
        <Text key={index} variant="hint" numberOfLines={3}>
          {capitalizeFirstLetter(rawMaterial)}
        </Text>
      ))}
    </Column>
  );
}

function MissingValue({ reason }: { reason?: string }) {
  const { t } = useTranslation('products');
  return (
    <Text variant="hint" color="textTertiary">
      {reason ?? t('verdicts.noData')}
    </Text>
  );
}

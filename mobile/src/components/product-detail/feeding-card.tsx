import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';

import { CompositionBar } from './composition-bar';
import { DailyPortionRow } from './daily-portion-row';

/** Composition, energy and daily portion. Without an energy value, none of them is known. */
export function FeedingCard({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  if (!product.nutrition?.energy) return null;
  const { energy, composition } = product.nutrition;
  const energySource = energy.isEstimated ? 'estimated' : 'declared';
  return (
    <Card variant="muted">
      {composition && (
        <>
          <CompositionBar composition={composition} />
          <Divider />
        </>
      )}
      <Row gap="md">
        <IconCircle icon={Flame} />
        <RowLabel
          variant="label"
          label={t(`energy.${energySource}.title`, { kcal: formatNumber(energy.kcalPerKg) })}
          description={t(`energy.${energySource}.message`)}
        />
      </Row>
      {product.category === 'food' && <DailyPortionRow productId={product.id} />}
    </Card>
  );
}

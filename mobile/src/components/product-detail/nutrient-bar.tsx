import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestLink } from '@/components/catalogue-requests/request-link';
import { NUTRIENT_STATUS_STYLES } from '@/components/products/nutrient-status-styles';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { createStyles } from '@/hooks/create-styles';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Nutrient, NutrientRow, ProductDetail } from '@/lib/api/generated/types.gen';
import { getNutrientStatus, getRelevantLimit } from '@/lib/products/aafco-profiles';
import { formatDryMatterPercent } from '@/lib/products/product-labels';

/** The dry-matter percentage at the right end of a bar, unless the value needs a longer scale. */
const SCALE_PERCENTS: Partial<Record<Nutrient, number>> = {
  protein: 50,
  fat: 30,
  calcium: 2.5,
  phosphorus: 2,
};
const SCALE_HEADROOM = 1.1;

/** One nutrient's verdict and value, on a bar that marks the AAFCO limit. */
export function NutrientBar({ product, row }: { product: ProductDetail; row: NutrientRow }) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const status = getNutrientStatus(row);
  const { tone, icon, barColor } = NUTRIENT_STATUS_STYLES[status];
  const name = t(`nutrients.${row.nutrient}`);
  const labelPercent = product.analysis[row.nutrient];
  const percent = row.dryMatterPercent ?? 0;
  const scalePercent = Math.max(SCALE_PERCENTS[row.nutrient] ?? 100, percent * SCALE_HEADROOM);
  const limit = getRelevantLimit(row);

  return (
    <Column testID={`nutrient-${row.nutrient}`} gap="sm">
      <Row gap="sm" justify="space-between" wrap={hasLargeText}>
        <Row gap="sm" wrap style={styles.verdict}>
          <Text weight="semibold">{name}</Text>
          <Badge tone={tone} icon={icon} label={t(`verdicts.${status}`)} />
        </Row>
        {row.dryMatterPercent !== null && (
          <Text variant="section" style={styles.value}>
            {t('nutrition.dryMatterValue', {
              value: formatDryMatterPercent(percent, row.nutrient),
            })}
          </Text>
        )}
      </Row>
      <View aria-hidden>
        <ProgressBar label={name} progress={percent / scalePercent} color={barColor} />
        <View style={[styles.limitMarker, { left: `${(limit.percent / scalePercent) * 100}%` }]} />
      </View>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="caption" color="textTertiary">
          {limit.label}
        </Text>
        {labelPercent === null ? (
          <RequestLink type="ingredient" productId={product.id} />
        ) : (
          <Text variant="caption" color="textTertiary">
            {t('nutrition.labelValue', { percent: labelPercent })}
          </Text>
        )}
      </Row>
      {status === 'below' && (
        <Text variant="hint" color="textSecondary">
          {t('nutrition.belowNote')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  verdict: { flexShrink: 1 },
  value: { flexShrink: 0 },
  limitMarker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import { Text } from '@/components/ui/text';
import type { Nutrient, NutrientValues } from '@/lib/api/generated/types.gen';
import { formatDryMatterPercent, formatPercent, NUTRIENTS } from '@/lib/products/product-labels';

const NOT_APPLICABLE = '–';

interface AnalysisTableProps {
  analysis: NutrientValues;
  dryMatterPercents: NutrientValues;
}

export function AnalysisTable({ analysis, dryMatterPercents }: AnalysisTableProps) {
  const { t } = useTranslation('products');
  const hasDryMatterColumn = analysis.moisture !== null;
  if (NUTRIENTS.every((nutrient) => analysis[nutrient] === null)) {
    return (
      <Row>
        <RowLabel variant="label" label={t('analysis.title')} description={t('analysis.empty')} />
      </Row>
    );
  }
  return (
    <View>
      <Row gap="xs" paddingVertical="sm">
        <Text role="heading" variant="label" fill>
          {t('analysis.title')}
        </Text>
        <Text variant="caption" color="textTertiary" style={styles.cell}>
          {t('analysis.asFed')}
        </Text>
        {hasDryMatterColumn && (
          <Text variant="caption" color="textTertiary" style={styles.cell}>
            {t('analysis.dryMatter')}
          </Text>
        )}
      </Row>
      {NUTRIENTS.map((nutrient) => (
        <AnalysisRow
          key={nutrient}
          nutrient={nutrient}
          asFedPercent={analysis[nutrient]}
          dryMatterPercent={dryMatterPercents[nutrient]}
          hasDryMatterColumn={hasDryMatterColumn}
        />
      ))}
    </View>
  );
}

interface AnalysisRowProps {
  nutrient: Nutrient;
  asFedPercent: number | null;
  dryMatterPercent: number | null;
  hasDryMatterColumn: boolean;
}

function AnalysisRow({
  nutrient,
  asFedPercent,
  dryMatterPercent,
  hasDryMatterColumn,
}: AnalysisRowProps) {
  const { t } = useTranslation('products');
  const asFedText = asFedPercent === null ? null : formatPercent(asFedPercent);
  const dryMatterText =
    dryMatterPercent === null ? null : formatDryMatterPercent(dryMatterPercent, nutrient);
  return (
    <>
      <Divider />
      <Row accessible gap="xs" paddingVertical="sm">
        <Text variant="label" weight="regular" color="textSecondary" fill>
          {t(`nutrients.${nutrient}`)}
        </Text>
        <ValueCell text={asFedText} />
        {hasDryMatterColumn && (
          <ValueCell text={nutrient === 'moisture' ? NOT_APPLICABLE : dryMatterText} />
        )}
      </Row>
    </>
  );
}

function ValueCell({ text }: { text: string | null }) {
  const { t } = useTranslation('products');
  return (
    <Text
      variant="label"
      weight="regular"
      color={text === null ? 'textTertiary' : 'textPrimary'}
      style={styles.cell}
    >
      {text ?? t('verdicts.noData')}
    </Text>
  );
}

const styles = StyleSheet.create({ cell: { width: '24%', textAlign: 'right' } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Nutrient, NutrientValues } from '@/lib/api/generated/types.gen';
import { formatDryMatterPercent, formatPercent, NUTRIENTS } from '@/lib/products/product-labels';

const NOT_APPLICABLE = '–';

interface AnalysisTableProps {
  analysis: NutrientValues;
  dryMatterPercents: NutrientValues;
}

export function AnalysisTable({ analysis, dryMatterPercents }: AnalysisTableProps) {
  const { t } = useTranslation('products');
  const styles = useColumnStyles();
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
      <Row wrap gap="xs" paddingVertical="sm">
        <Text role="heading" variant="label" style={styles.label}>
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
  const styles = useColumnStyles();
  const asFedText = asFedPercent === null ? null : formatPercent(asFedPercent);
  const dryMatterText =
    dryMatterPercent === null ? null : formatDryMatterPercent(dryMatterPercent, nutrient);
  return (
    <>
      <Divider />
      <Row accessible wrap gap="xs" paddingVertical="sm">
        <Text variant="label" weight="regular" color="textSecondary" style={styles.label}>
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
  const styles = useColumnStyles();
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

/** With large text, a row's label takes a line of its own above the values. */
function useColumnStyles() {
  return useHasLargeText() ? stackedStyles : inlineStyles;
}

const inlineStyles = StyleSheet.create({
  label: { flex: 1 },
  cell: { width: '24%', textAlign: 'right' },
});

const stackedStyles = StyleSheet.create({
  label: { width: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});

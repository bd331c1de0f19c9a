import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Circle } from '@/components/ui/circle';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';
import type { Composition } from '@/lib/api/generated/types.gen';

const SEGMENTS = [
  { name: 'protein', color: 'chartProtein' },
  { name: 'fat', color: 'chartFat' },
  { name: 'carbohydrate', color: 'chartCarbohydrate' },
  { name: 'fiber', color: 'chartFiber' },
  { name: 'ash', color: 'chartAsh' },
] as const;

/** The dry matter as one stacked bar with a legend. */
export function CompositionBar({ composition }: { composition: Composition }) {
  const { t } = useTranslation('products');
  const { colors } = useTheme();
  return (
    <Column gap="md">
      <Text role="heading" variant="label" weight="bold">
        {t('composition.title')}
      </Text>
      <Row gap="xxs" align="stretch" style={styles.bar}>
        {SEGMENTS.filter(({ name }) => composition[name] > 0).map(({ name, color }) => (
          <View key={name} style={{ flex: composition[name], backgroundColor: colors[color] }} />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {SEGMENTS.map(({ name, color }) => (
          <Row key={name} gap="xs">
            <Circle size={8} color={color} />
            <Text variant="caption" color="textSecondary">
              {t(`composition.${name}`, { percent: Math.round(composition[name]) })}
            </Text>
          </Row>
        ))}
      </Row>
      {composition.isAshAssumed && (
        <Text variant="caption" color="textTertiary">
          {t('composition.ashAssumed')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, overflow: 'hidden', borderRadius: 6 },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TONES } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { useTheme } from '@/hooks/use-theme';
import type { FoodVerdict } from '@/lib/api/generated/types.gen';
import type { VerdictField } from '@/lib/dictionary/verdicts';

import { VERDICT_APPEARANCE } from './verdict-appearance';

export function VerdictCard({ field, verdict }: { field: VerdictField; verdict: FoodVerdict }) {
  const { t } = useTranslation('dictionary');
  const { colors } = useTheme();
  const { tone, icon } = VERDICT_APPEARANCE[verdict];
  const { foreground, background } = TONES[tone];
  const labels = { species: t(`species.${field}`), verdict: t(`verdicts.${verdict}`) };
  return (
    <Row
      accessible
      role="group"
      aria-label={t('verdictBadge', labels)}
      gap="sm"
      padding="md"
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <Illustration
        isPlain
        size={36}
        source={SPECIES_ILLUSTRATIONS[field === 'verdictDog' ? 'dog' : 'cat']}
      />
      <Column>
        <Text variant="caption" color={foreground}>
          {labels.species}
        </Text>
        <Row gap="xs">
          <Icon icon={icon} size={17} color={foreground} />
          <Text variant="row" weight="bold" color={foreground}>
            {labels.verdict}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two cards share a line equally, and stack on a narrow screen or with enlarged text.
  card: { flexGrow: 1, minWidth: 172, borderRadius: RADIUS.card },
});

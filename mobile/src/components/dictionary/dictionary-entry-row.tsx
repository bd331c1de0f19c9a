import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { isDangerous } from '@/lib/dictionary/verdicts';

import { FoodIllustration } from './food-illustration';
import { VerdictBadges } from './verdict-badges';

interface DictionaryEntryRowProps {
  entry: DictionaryEntryDetail;
  matchedAlias?: string;
  /** Hides verdicts other than dangerous, so that a suggestion cannot be read as "safe". */
  isSuggestion?: boolean;
  destination?: 'DictionaryEntry' | 'DictionaryEntryForm';
}

export const DictionaryEntryRow = memo(function DictionaryEntryRow({
  entry,
  matchedAlias,
  isSuggestion,
  destination = 'DictionaryEntry',
}: DictionaryEntryRowProps) {
  const { t } = useTranslation('dictionary');
  const navigation = useNavigation();
  return (
    <TouchableRow
      onPress={() => navigation.navigate(destination, { entryId: entry.id })}
      style={styles.row}
    >
      <FoodIllustration illustrationKey={entry.illustration} size={48} />
      <Column fill gap="xs">
        <View style={styles.title}>
          <Text variant="row" style={styles.titlePart}>
            {entry.name}
          </Text>
          <Text variant="hint" color="textTertiary" style={styles.titlePart}>
            {entry.summary}
          </Text>
        </View>
        {matchedAlias ? (
          <Text variant="hint" color="textSecondary">
            {t('search.includesAlias', { alias: matchedAlias })}
          </Text>
        ) : null}
        {(!isSuggestion || isDangerous(entry)) && <VerdictBadges verdicts={entry} />}
      </Column>
      <Icon icon={ChevronRight} size={18} color="textTertiary" />
    </TouchableRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingRight: SPACING.md, paddingVertical: SPACING.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  titlePart: { flexShrink: 1 },
});

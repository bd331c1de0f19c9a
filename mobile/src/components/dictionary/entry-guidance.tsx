import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { getSourceHost, splitList } from '@/lib/dictionary/entry-text';
import { getStrictestVerdict, isDangerous } from '@/lib/dictionary/verdicts';
import { showErrorToast } from '@/lib/feedback/toast';

/** The reason, amount, symptoms and source of an entry. */
export function EntryGuidance({ entry }: { entry: DictionaryEntryDetail }) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  const { sourceUrl } = entry;
  return (
    <Column gap="xl">
      <Column gap="xs">
        <SectionHeader title={t('entry.reason')} />
        <Text color="textSecondary">{entry.reason}</Text>
      </Column>
      <Column gap="xs">
        <SectionHeader title={t('entry.amount')} />
        <Text color="textSecondary">{entry.amountNote}</Text>
        {getStrictestVerdict(entry) === 'safe' && (
          <Text variant="hint" color="textTertiary">
            {t('entry.treatLimit')}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <SectionHeader title={t('entry.symptoms')} />
        <Row wrap gap="sm">
          {splitList(entry.symptoms).map((symptom) => (
            <View key={symptom} style={styles.symptom}>
              <Text variant="label" weight="regular" color="textSecondary">
                {symptom}
              </Text>
            </View>
          ))}
        </Row>
        {!isDangerous(entry) && (
          <Text variant="hint" color="textTertiary">
            {t('entry.symptomsAdvice')}
          </Text>
        )}
      </Column>
      <Column align="flex-start">
        <Text variant="caption" color="textTertiary">
          {t('disclaimer')}
        </Text>
        {sourceUrl ? (
          <TextLink
            variant="caption"
            trailingIcon={ExternalLink}
            label={t('entry.source', { host: getSourceHost(sourceUrl) })}
            onPress={() =>
              Linking.openURL(sourceUrl).catch(() => showErrorToast(t('entry.sourceFailed')))
            }
          />
        ) : null}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  symptom: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.section,
    backgroundColor: colors.backgroundInset,
  },
}));

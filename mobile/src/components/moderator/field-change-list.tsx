import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { FieldChange } from '@/lib/moderator/field-changes';

/** Longer values take the full width instead of sharing a row. */
const MAX_INLINE_TEXT_LENGTH = 40;
const ITEM_SEPARATOR = ', ';

interface FieldChangeListProps {
  changes: FieldChange[];
  emptyMessage: string;
}

export function FieldChangeList({ changes, emptyMessage }: FieldChangeListProps) {
  if (changes.length === 0) return <Text color="textSecondary">{emptyMessage}</Text>;
  return (
    <Column gap="md">
      {changes.map((change) => (
        <FieldChangeRow key={change.name} change={change} />
      ))}
    </Column>
  );
}

function FieldChangeRow({ change: { name, label, before, after } }: { change: FieldChange }) {
  if (before === null) {
    return (
      <Row
        accessible
        testID={`change-${name}`}
        wrap
        justify="space-between"
        style={{ columnGap: SPACING.lg }}
      >
        <Text variant="label" weight="regular" color="textSecondary">
          {label}
        </Text>
        <Text>{after.join(ITEM_SEPARATOR)}</Text>
      </Row>
    );
  }
  const isInline = [before, after].every(
    (texts) => texts.join(ITEM_SEPARATOR).length <= MAX_INLINE_TEXT_LENGTH,
  );
  const Layout = isInline ? Row : Column;
  return (
    <Column accessible testID={`change-${name}`} gap="xs">
      <Text variant="label">{label}</Text>
      <Layout gap="xs" align="stretch">
        <ValueBox side="before" texts={before} otherTexts={after} fill={isInline} />
        <ValueBox side="after" texts={after} otherTexts={before} fill={isInline} />
      </Layout>
    </Column>
  );
}

interface ValueBoxProps {
  side: 'before' | 'after';
  texts: string[];
  /** An item of `texts` that is missing here is emphasized. */
  otherTexts: string[];
  fill: boolean;
}

function ValueBox({ side, texts, otherTexts, fill }: ValueBoxProps) {
  const { t } = useTranslation('moderator');
  const styles = useStyles();
  return (
    <View style={[styles.box, styles[side], fill && styles.fill]}>
      <Text variant="caption" color="textSecondary">
        {t(`changes.${side}`)}
      </Text>
      <Text color="textSecondary">
        {texts.length === 0 && t('changes.none')}
        {texts.map((text, index) => (
          <Fragment key={index}>
            {index > 0 && ITEM_SEPARATOR}
            {otherTexts.includes(text) ? (
              text
            ) : (
              <Text weight="semibold" color={side === 'after' ? 'primary' : 'textPrimary'}>
                {text}
              </Text>
            )}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  before: { backgroundColor: colors.backgroundInset },
  after: { backgroundColor: colors.primaryTint },
  fill: { flex: 1 },
}));

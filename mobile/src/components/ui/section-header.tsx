import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Row } from './layout';
import { Text } from './text';
import { TextLink } from './text-link';

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'body';
  onSeeAll?: () => void;
  /** A control at the right end, such as a `TextLink`. */
  action?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'section',
  onSeeAll,
  action,
}: SectionHeaderProps) {
  const { t } = useTranslation('ui');
  return (
    <Row gap="sm">
      <Text role="heading" variant={variant} weight="bold" fill>
        {title}
      </Text>
      <View style={styles.action}>
        {onSeeAll ? (
          <TextLink
            variant="hint"
            label={t('seeAll')}
            trailingIcon={ChevronRight}
            onPress={onSeeAll}
          />
        ) : (
          action
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows, so that the header has the same height with and without it.
  action: { marginVertical: -SPACING.md },
});

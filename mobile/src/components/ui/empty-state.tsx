import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { IconCircle } from './icon-circle';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  action?: ReactNode;
  tone?: Tone;
  /** A smaller form that is not centered: for one section, or to stay above the keyboard. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, tone, isCompact }: EmptyStateProps) {
  const content = (
    <View style={[styles.container, isCompact ? styles.compact : styles.regular]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 52 : 72} />
      <Column gap="xs" style={styles.text}>
        <Text variant={isCompact ? 'row' : 'section'} align="center">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
  if (isCompact) return content;
  // Enlarged text can make the content taller than a small screen.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  regular: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.xxl },
  compact: { gap: SPACING.md, paddingVertical: SPACING.lg },
  action: { minWidth: 160, maxWidth: '100%' },
  text: { maxWidth: 300 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  /** A smaller form for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, tone, isCompact }: EmptyStateProps) {
  return (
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
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  regular: { flexGrow: 1, gap: SPACING.lg, paddingVertical: 2 * SPACING.xl },
  compact: { gap: SPACING.md, paddingVertical: SPACING.lg },
  text: { maxWidth: 300 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Card } from './card';
import { SectionHeader } from './section-header';

interface SectionCardProps {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A card of rows that have their own vertical padding, such as `MenuRow`. */
export function SectionCard({ title, action, children }: SectionCardProps) {
  return (
    <Card gap="xs" style={title ? styles.titled : styles.untitled}>
      {title ? <SectionHeader variant="body" title={title} action={action} /> : null}
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titled: { paddingBottom: SPACING.sm },
  untitled: { paddingVertical: SPACING.sm },
});

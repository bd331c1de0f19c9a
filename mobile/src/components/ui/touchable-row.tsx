import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_HEIGHT, SPACING } from '@/constants/spacing';

import { Touchable } from './touchable';

/** A full-width pressable row with vertically centered children. */
export function TouchableRow({ style, ...touchableProps }: ComponentProps<typeof Touchable>) {
  return <Touchable {...touchableProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHT.control,
    paddingVertical: SPACING.sm,
  },
});

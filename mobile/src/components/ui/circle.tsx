import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

interface CircleProps {
  size: number;
  color?: ColorName;
  children?: ReactNode;
}

/** A decorative disc that centers and clips its content. */
export function Circle({ size, color = 'primaryTint', children }: CircleProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
  },
});

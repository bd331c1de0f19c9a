import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING, type SpacingName } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `muted` is a bordered gray panel, `tint` is cream, and `inset` is a box inside a card. */
  variant?: 'outlined' | 'muted' | 'tint' | 'inset';
  gap?: SpacingName;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  variant = 'outlined',
  gap = 'md',
  onPress,
  style,
  testID,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], { gap: SPACING[gap] }, style];
  return onPress ? (
    <Touchable testID={testID} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View testID={testID} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => {
  const border = { borderWidth: BORDER_WIDTH, borderColor: colors.divider };
  return {
    card: { padding: SPACING.lg, borderRadius: RADIUS.section },
    outlined: { ...border, backgroundColor: colors.background },
    muted: { ...border, backgroundColor: colors.backgroundGrouped },
    tint: { backgroundColor: colors.primaryTint },
    inset: {
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.backgroundInset,
    },
  };
});

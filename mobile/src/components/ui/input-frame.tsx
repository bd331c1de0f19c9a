import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

interface InputFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The border that text inputs and pickers share. */
export function InputFrame({ children, isFocused, isInvalid }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

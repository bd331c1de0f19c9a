import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_HEIGHT } from '@/constants/spacing';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum touch target, pressed feedback and an accessibility role. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_HEIGHT.touchTarget, minWidth: MIN_HEIGHT.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

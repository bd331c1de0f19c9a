import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  color?: ColorName;
  variant?: 'label' | 'hint' | 'caption';
  isDisabled?: boolean;
}

/** A button drawn as colored text. */
export function TextLink({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'primary',
  variant = 'label',
  isDisabled,
}: TextLinkProps) {
  return (
    <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant={variant} weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});

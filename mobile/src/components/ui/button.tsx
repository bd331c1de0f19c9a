import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH, MIN_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'textOnPrimary',
  secondary: 'textPrimary',
  danger: 'textOnDark',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Takes the free width of a `Row`. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  fill,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], fill && styles.fill, isLoading && styles.loading]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={labelColor} />}
      <Text weight="semibold" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.background,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.chipBorder,
  },
  danger: { backgroundColor: colors.dangerFill },
  fill: { flex: 1 },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
}));

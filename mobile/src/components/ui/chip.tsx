import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, MIN_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { formatNumber } from '@/lib/text/format-number';

import { Icon } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChipContent {
  label: string;
  icon?: LucideIcon;
  illustration?: number;
  /** An element before the label, such as an avatar. */
  leading?: ReactNode;
  count?: number;
}

interface ChipProps extends ChipContent {
  onPress: () => void;
  /** Omit it for a chip that performs an action. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({
  label,
  icon,
  illustration,
  leading,
  count,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  isDisabled,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'textOnPrimary' : 'textSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${formatNumber(count)}`}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        {illustration !== undefined && <Illustration source={illustration} size={20} isPlain />}
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'regular'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color}>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: MIN_HEIGHT.chip,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.chipBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

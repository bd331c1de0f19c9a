import type { LucideIcon } from 'lucide-react-native';

import { GUTTER, MIN_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = MIN_HEIGHT.control + 2 * GUTTER;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A pill in the bottom right corner. Render it as the last child of `Screen`. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + GUTTER;
  return (
    <Touchable onPress={() => onPress()} style={[styles.pill, { bottom }]}>
      <Icon icon={icon} size={18} color="textOnPrimary" />
      <Text weight="semibold" color="textOnPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    position: 'absolute',
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));

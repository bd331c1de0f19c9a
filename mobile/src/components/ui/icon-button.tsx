import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label; it is not displayed. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color = 'textPrimary',
  isFilled,
  hasDot,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={size} color={color} fillColor={isFilled ? color : undefined} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 12,
    height: 12,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.dangerFill,
  },
}));

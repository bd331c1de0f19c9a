import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** A fraction; values outside 0 to 1 are clamped. */
  progress: number;
  /** The accessibility label; it is not displayed. */
  label: string;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  height = 8,
  color = 'primary',
  trackColor = 'backgroundInset',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const shape = { height, borderRadius: RADIUS.full };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[shape, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

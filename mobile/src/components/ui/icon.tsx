import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fillColor?: ColorName;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'textPrimary', fillColor }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fillColor ? colors[fillColor] : 'none'}
        strokeWidth={size < 16 ? 2.4 : 1.9}
      />
    </View>
  );
}

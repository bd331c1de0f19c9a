import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILY,
  type FontWeightName,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeightName;
  align?: 'center' | 'right';
  /** Takes the free width of a `Row`. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  fill,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      numberOfLines={getLineLimit(textProps)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILY[weight] },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Multiplies `numberOfLines` by the font scale, so that enlarged text is not truncated sooner. */
function getLineLimit(props: NativeTextProps): number | undefined {
  const { numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier } = props;
  if (!numberOfLines || adjustsFontSizeToFit || maxFontSizeMultiplier) return numberOfLines;
  return Math.round(numberOfLines * Math.max(PixelRatio.getFontScale(), 1));
}

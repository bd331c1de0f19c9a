import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/spacing';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingHorizontal?: SpacingName;
  paddingVertical?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  padding,
  paddingHorizontal = padding,
  paddingVertical = padding,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps) {
  const layoutStyle: FlexStyle = {
    gap: gap && SPACING[gap],
    paddingHorizontal: paddingHorizontal && SPACING[paddingHorizontal],
    paddingVertical: paddingVertical && SPACING[paddingVertical],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }) {
  const rowStyle: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...layoutProps} align={align} style={[rowStyle, style]} />;
}

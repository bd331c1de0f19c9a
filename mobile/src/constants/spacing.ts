export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof SPACING;

/** Horizontal padding between the screen edge and its content. */
export const GUTTER = SPACING.lg;

export const RADIUS = { control: 8, card: 12, section: 16, full: 999 } as const;

/** Apply as `minHeight`, never `height`, so that enlarged text fits. */
export const MIN_HEIGHT = {
  touchTarget: 44,
  header: 52,
  tabBar: 56,
  control: 48,
  chip: 34,
} as const;

export const BORDER_WIDTH = 1;

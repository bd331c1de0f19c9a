const LIGHT_COLORS = {
  background: '#FFFFFF',
  backgroundGrouped: '#F9FAFB',
  backgroundInset: '#F3F4F6',
  /** Behind the offline banner and toasts. */
  backgroundAlert: '#111827',
  backdrop: 'rgba(0, 0, 0, 0.55)',

  primary: '#825500',
  primaryTint: '#FAF3E6',
  accent: '#E2A958',

  textPrimary: '#111827',
  textSecondary: '#4B5563',
  /** Below 4.5:1 on tints and on `backgroundInset`; use `textSecondary` there. */
  textTertiary: '#6B7280',
  textOnPrimary: '#FFFFFF',

  divider: '#E5E7EB',
  chipBorder: '#D1D5DB',
  inputBorder: '#8B93A1',

  success: '#166534',
  successTint: '#DCFCE7',
  successFill: '#15803D',
  caution: '#825500',
  cautionTint: '#FFF5E0',
  danger: '#C91D1D',
  dangerTint: '#FEE2E2',
  dangerFill: '#C91D1D',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',

  star: '#FBBF24',
  starOutline: '#D97706',

  /** Text on surfaces that are dark in both schemes, such as `hero` and `backgroundAlert`. */
  textOnDark: '#FFFFFF',
  hero: '#633F00',
  heroTrack: '#806330',
  heroAccent: '#ECC88E',
  photoViewerBackground: '#000000',

  packDog: '#2F7F86',
  packCat: '#C8643C',
  packBoth: '#7A62A8',
  packLabel: '#FFF8EB',
  packMetal: '#C9CED6',
  packShade: 'rgba(0, 0, 0, 0.18)',

  chartProtein: '#825500',
  chartFat: '#E2A958',
  chartCarbohydrate: '#F4E3BF',
  chartFiber: '#6B9B5A',
  chartAsh: '#9CA3AF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,

  background: '#1A1714',
  backgroundGrouped: '#12100E',
  backgroundInset: '#28241F',
  backgroundAlert: '#4A443C',
  backdrop: 'rgba(0, 0, 0, 0.7)',

  primary: '#E2A958',
  primaryTint: '#33291A',

  textPrimary: '#F5F1EA',
  textSecondary: '#CFC8BD',
  textTertiary: '#A8A196',
  textOnPrimary: '#2A1A00',

  divider: '#35302A',
  chipBorder: '#4A443C',
  inputBorder: '#7C756B',

  success: '#86EFAC',
  successTint: '#14321F',
  successFill: '#4ADE80',
  caution: '#ECC88E',
  cautionTint: '#3A2C10',
  danger: '#FCA5A5',
  dangerTint: '#431A1A',
  info: '#93C5FD',
  infoTint: '#172742',

  chartProtein: '#A06B0A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Foreground and background pairs for badges, notices and icon circles. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'backgroundInset' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  solid: { foreground: 'textOnPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

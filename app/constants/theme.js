const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#F1F3F6',
  border: '#EEF1F4',
  strongBorder: '#E5E7EB',
  text: '#111827',
  secondaryText: '#5F6875',
  accent: '#02B97F',
  onAccent: '#04231A',
  accentText: '#047857',
  accentTint: '#E8F5F0',
  negative: '#B91C1C',
  negativeTint: '#FEF2F2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningFill: '#F5B93F',
  sample: '#3730A3',
  sampleTint: '#EEF2FF',
  mutedFill: '#D5DAE1',
  onWallpaper: '#FFFFFF',
  scrim: 'rgba(11, 15, 20, 0.45)',
};

const DARK_COLORS = {
  background: '#0B0F14',
  surface: '#151B23',
  raisedSurface: '#2C3643',
  fill: '#1E2630',
  border: '#202833',
  strongBorder: '#2C3643',
  text: '#F3F4F6',
  secondaryText: '#9AA5B1',
  accent: '#02B97F',
  onAccent: '#04231A',
  accentText: '#34D399',
  accentTint: '#10291F',
  negative: '#FCA5A5',
  negativeTint: '#321618',
  warning: '#FCD34D',
  warningTint: '#33270B',
  warningFill: '#F5B93F',
  sample: '#C7D2FE',
  sampleTint: '#1E1F45',
  mutedFill: '#3A4656',
  onWallpaper: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The names of the foreground and background colours of each tinted element. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  sample: { foreground: 'sample', background: 'sampleTint' },
  neutral: { foreground: 'secondaryText', background: 'fill' },
};

export const WHITE = '#FFFFFF';

export const AVATAR_COLORS = [
  '#0E7490',
  '#6D28D9',
  '#C2410C',
  '#1D4ED8',
  '#A16207',
  '#BE185D',
  '#047857',
  '#475569',
];

/** Gradient stops behind widget previews. */
export const WALLPAPERS = {
  light: ['#BFE8D6', '#CDD6F7'],
  dark: ['#1D4A43', '#2F3768'],
  lockScreen: ['#1F3A5F', '#3B2A5E'],
};

/** iOS draws Lock Screen widgets in monochrome, whatever their palette. */
export const LOCK_SCREEN_COLORS = {
  text: '#FFFFFF',
  secondaryText: 'rgba(255, 255, 255, 0.8)',
  background: 'rgba(255, 255, 255, 0.18)',
};

export const SHADOWS = {
  control: '0px 1px 3px rgba(11, 15, 20, 0.14)',
  floating: '0px 10px 24px rgba(11, 15, 20, 0.18)',
};

export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

/** `maxScale` limits Dynamic Type, as iOS also scales large styles less than body text. */
export const TEXT_STYLES = {
  headline: { size: 34, lineHeight: 44, weight: 'bold', maxScale: 1.5 },
  display: { size: 30, lineHeight: 38, weight: 'bold', maxScale: 1.4 },
  title: { size: 24, lineHeight: 32, weight: 'bold', maxScale: 1.6 },
  figure: { size: 22, lineHeight: 30, weight: 'bold', maxScale: 2 },
  section: { size: 16, lineHeight: 24, weight: 'semiBold', maxScale: 2 },
  lead: { size: 15, lineHeight: 23, weight: 'regular', maxScale: 2.2 },
  body: { size: 14, lineHeight: 21, weight: 'regular', maxScale: 2.4 },
  secondary: { size: 13, lineHeight: 19, weight: 'regular', maxScale: 2.4 },
  caption: { size: 12, lineHeight: 18, weight: 'regular', maxScale: 2.4 },
  axis: { size: 11, lineHeight: 16, weight: 'regular', maxScale: 1.2 },
};

export const SPACING = { gutter: 16, wideGutter: 32, gap: 12 };
export const RADII = { card: 16, field: 12, sheet: 24, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  button: 54,
  sidebar: 240,
  readableWidth: 620,
  /** Window width from which the tabs become a sidebar. */
  sidebarBreakpoint: 900,
  /** Content width from which screens use two columns. */
  wideBreakpoint: 700,
  /** Window width below which rows that hold two controls stack them. */
  narrowBreakpoint: 360,
};

/** Font scale from which side-by-side text stacks. */
export const LARGE_TEXT_SCALE = 1.3;

export const LIGHT_COLORS = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceAccent: '#FFF3E6',
  onSurface: '#333333',
  onSurfaceVariant: '#666666',
  outline: '#EBEBEB',
  accent: '#FF6B00',
  accentOutline: '#FF6B0059',
  accentIcon: '#E05A00',
  accentText: '#B84A00',
  onAccent: '#FFFFFF',
  danger: '#E01E5A',
  dangerOutline: '#E01E5A59',
  dangerFill: '#E01E5A',
  disabled: '#8A8F93',
  inactiveTrack: '#C6CACD',
  offlineBanner: '#ECB22E',
  onOfflineBanner: '#151718',
  notice: '#26292B',
  onNotice: '#FFFFFF',
  noticeAction: '#FF9A57',
  scrim: '#00000085',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#151718',
  surface: '#202425',
  surfaceAccent: '#33261C',
  onSurface: '#ECEDEE',
  onSurfaceVariant: '#9BA1A6',
  outline: '#33383A',
  accentIcon: '#FF8534',
  accentText: '#FF8534',
  danger: '#FF6F98',
  dangerOutline: '#FF6F9866',
  inactiveTrack: '#4A5053',
  notice: '#ECEDEE',
  onNotice: '#151718',
  noticeAction: '#A84300',
  scrim: '#000000A6',
};

export const BUTTON_GRADIENT = ['#F26100', '#E05A00'] as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.07)',
  button: '0 3px 10px rgba(242, 97, 0, 0.28)',
  notice: '0 6px 18px rgba(0, 0, 0, 0.22)',
  tabBar: '0 -2px 12px rgba(0, 0, 0, 0.07)',
};

export const RADII = { badge: 8, button: 16, card: 18, sheet: 28, tabBar: 30, round: 999 };
export const SPACING = { small: 8, gap: 12, screen: 16 };
export const MIN_TARGET_SIZE = 48;
export const LARGE_BUTTON_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;
export const ANIMATION_DURATION_MS = 200;

export const FONT_FAMILIES = {
  hi: { regular: 'Mukta_400Regular', semibold: 'Mukta_600SemiBold', bold: 'Mukta_700Bold' },
  gu: {
    regular: 'MuktaVaani_400Regular',
    semibold: 'MuktaVaani_600SemiBold',
    bold: 'MuktaVaani_700Bold',
  },
};

export type FontWeight = keyof typeof FONT_FAMILIES.hi;

/** Sizes that show Indic text have a line height of at least 1.6, which keeps vowel signs whole. */
export const TEXT_SIZES = {
  title: { fontSize: 28, lineHeight: 45 },
  output: { fontSize: 27, lineHeight: 44 },
  input: { fontSize: 22, lineHeight: 36 },
  heading: { fontSize: 20, lineHeight: 32 },
  button: { fontSize: 19, lineHeight: 31 },
  reading: { fontSize: 18, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 26 },
  caption: { fontSize: 14, lineHeight: 23 },
  small: { fontSize: 13, lineHeight: 21 },
};

export type TextSize = keyof typeof TEXT_SIZES;

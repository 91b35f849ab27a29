import type { TextStyle } from 'react-native';

export const colors = {
  deepest: '#0f1012',
  sunken: '#141518',
  background: '#1a1b1e',
  surface: '#25272b',
  raised: '#33363c',

  text: '#f3f4f6',
  textSecondary: '#c6c8cc',
  textMuted: '#a0a3aa',
  textOnAccent: '#ffffff',
  textOnLight: '#16171a',

  borderSoft: 'rgba(255, 255, 255, 0.06)',
  border: 'rgba(255, 255, 255, 0.12)',
  borderStrong: 'rgba(255, 255, 255, 0.36)',
  pressedOverlay: 'rgba(255, 255, 255, 0.07)',
  backdrop: 'rgba(0, 0, 0, 0.55)',

  /** A fill only: as text on a dark surface it stays under 4.5:1, so red text uses `danger`. */
  accent: '#d63b3b',
  accentPressed: '#b52a2a',
  danger: '#ff8585',
  success: '#52cf97',
  warning: '#f5b942',
  info: '#6cbcf7',
  gold: '#ffd05c',

  mapLand: '#212e41',
  userPosition: '#1da1f2',
} as const;

export type ColorName = keyof typeof colors;

/** Backgrounds are opaque, so that their contrast also holds over the map. */
export const toneColors = {
  neutral: { foreground: colors.textSecondary, background: colors.raised },
  info: { foreground: colors.info, background: '#213546' },
  success: { foreground: colors.success, background: '#1f3a31' },
  warning: { foreground: colors.warning, background: '#3e3421' },
  danger: { foreground: colors.danger, background: '#45272a' },
  gold: { foreground: colors.gold, background: '#3f3822' },
} as const;

export type Tone = keyof typeof toneColors;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { xs: 4, sm: 8, md: 10, lg: 14, full: 999 } as const;

export const shadows = {
  floating: '0 6px 16px rgba(0, 0, 0, 0.28)',
  dialog: '0 8px 28px rgba(0, 0, 0, 0.45)',
  accentGlow: '0 6px 16px rgba(214, 59, 59, 0.28)',
} as const;

export const durationsMs = { fast: 120, normal: 200, slow: 450, pulse: 2000 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.semibold, fontSize: 36, lineHeight: 44, letterSpacing: -0.6 },
  display: { fontFamily: fontFamilies.semibold, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  figure: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

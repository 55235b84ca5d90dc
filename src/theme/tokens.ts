import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EAF0F7',
  text: '#0F172A',
  textSecondary: '#475569',
  border: '#DFE6EF',
  primary: '#0F4C81',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4EEF8',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#047857',
  successTint: '#DFF7EC',
  info: '#1D4ED8',
  infoTint: '#E6EEFF',
  accent: '#0284C7',
  accentTint: 'rgba(2, 132, 199, 0.14)',
  favourite: '#F59E0B',
  scrim: 'rgba(4, 12, 24, 0.6)',
  // The header is navy in both themes, and so is anything drawn over the camera.
  headerStart: '#0A2540',
  headerEnd: '#0F4C81',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  headerTrack: 'rgba(255, 255, 255, 0.28)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CFE2F5',
  onHeaderDanger: '#FCA5A5',
  onHeaderWarning: '#FCD34D',
  onHeaderSuccess: '#6EE7B7',
  onHeaderInfo: '#93C5FD',
  // Signatures, logos and document pages are black on white in both themes.
  paper: '#FFFFFF',
  ink: '#000000',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0A1626',
  surface: '#12233A',
  surfaceMuted: '#1B304B',
  text: '#F1F5F9',
  textSecondary: '#A3B2C7',
  border: '#263D5A',
  primary: '#7CC4FA',
  onPrimary: '#0A1626',
  primaryTint: '#173553',
  danger: '#FCA5A5',
  dangerTint: '#45202A',
  warning: '#FCD34D',
  warningTint: '#3F3212',
  success: '#6EE7B7',
  successTint: '#0F3A31',
  info: '#93C5FD',
  infoTint: '#1A3259',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string; bar: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 6px 16px rgba(15, 23, 42, 0.05)',
    floating: '0 8px 20px rgba(15, 76, 129, 0.3)',
    bar: '0 -4px 16px rgba(15, 23, 42, 0.08)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 6px 16px rgba(0, 0, 0, 0.12)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.45)',
    bar: '0 -4px 16px rgba(0, 0, 0, 0.25)',
  },
};

export type Tone = 'neutral' | 'primary' | 'danger' | 'warning' | 'success' | 'info';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 10, control: 14, card: 20, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 48, primaryAction: 56 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  display: 'PlusJakartaSans_800ExtraBold',
} as const;

const { regular, semiBold, bold, display } = fontFamilies;

export const typography = {
  screenTitle: { fontFamily: display, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: display, fontSize: 19, lineHeight: 25 },
  cardTitle: { fontFamily: bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: bold, fontSize: 21, lineHeight: 27, fontVariant: ['tabular-nums'] },
  reading: { fontFamily: bold, fontSize: 30, lineHeight: 37, fontVariant: ['tabular-nums'] },
  readingLarge: { fontFamily: bold, fontSize: 38, lineHeight: 45, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

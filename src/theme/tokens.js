export const colors = {
  background: '#0A0F1E',
  backgroundGlow: '#0D2244',
  surface: '#111B30',
  surfaceRaised: '#18253F',
  surfaceSelected: '#14345A',
  track: '#24314F',
  border: 'rgba(0, 212, 255, 0.16)',
  borderNeutral: '#2B3852',
  scrim: 'rgba(3, 6, 14, 0.72)',
  textPrimary: '#F4F7FB',
  textSecondary: '#A3AFC4',
  textOnAccent: '#04101F',
  accent: '#00D4FF',
  accentEnd: '#4D8DFF',
  success: '#34E0A1',
  warning: '#FFC24B',
  danger: '#FF7A7A',
};

/** Opaque backgrounds that keep the color of the same name above a contrast of 4.5. */
export const tints = {
  accent: '#0E2F47',
  success: '#163840',
  warning: '#302D30',
  danger: '#33233A',
  textSecondary: '#232E46',
};

// Baize and ball colors appear only in diagrams, balls and the logo.
export const tableColors = {
  baize: '#15875A',
  baizeEdge: '#0A5A3C',
  cushion: '#08482F',
  rail: '#2E1D17',
  pocket: '#05070B',
  marking: 'rgba(255, 255, 255, 0.45)',
};

export const ballColors = {
  white: '#FAF8F0',
  red: '#DC2B33',
  yellow: '#FFD43B',
  green: '#22B25B',
  brown: '#96562B',
  blue: '#2D6FF0',
  pink: '#FF9EC7',
  black: '#14161B',
};

export const accentGradient = [colors.accent, colors.accentEnd];
export const accentGlow = '0px 4px 18px rgba(0, 212, 255, 0.28)';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, screen: 20 };
export const radii = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const durations = { short: 150, medium: 250, long: 350 };
export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  display: 'Rajdhani_700Bold',
  wordmark: 'Cinzel_700Bold',
};

const uppercase = { textTransform: 'uppercase', letterSpacing: 1 };

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38, ...uppercase },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30, ...uppercase },
  hero: { fontFamily: fonts.display, fontSize: 56, lineHeight: 68 },
  number: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38 },
  numberSmall: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, ...uppercase },
};

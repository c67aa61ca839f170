import type { TextStyle } from 'react-native';

export const colours = {
  background: '#121213',
  card: '#1a1a1b',
  border: '#3a3a3c',
  fill: '#2c2c2e',
  fillStrong: '#3a3a3c',
  backdrop: 'rgba(0, 0, 0, 0.7)',

  text: '#ffffff',
  /** For sentences on a success, warning or error surface. */
  textOnTint: '#dcdddd',
  /** For sentences, and for any text on `fill`, where `textMuted` lacks contrast. */
  textSecondary: '#a4a6a8',
  textMuted: '#818384',

  accent: '#6aaa64',
  accentBright: '#8bd184',
  accentSurface: '#182217',
  onAccent: '#121213',

  error: '#e74c3c',
  errorText: '#ff7b6e',
  errorSurface: '#2b1716',
  errorFill: '#c0392b',

  highlight: '#f1c40f',
  highlightSurface: '#2e2810',

  cubeBody: '#070707',
  emptySticker: '#3a3a3c',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;

export const radii = { small: 8, card: 12, dialog: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  tabletButton: 58,
  icon: 22,
  smallIcon: 18,
  /** Keeps the layout at phone proportions on a tablet. */
  maxContentWidth: 680,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.38 } as const;

export const typography = {
  brand: { fontSize: 18, fontWeight: '900', letterSpacing: 2.5 },
  display: { fontSize: 52, fontWeight: '900', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, fontWeight: '800' },
  counter: { fontSize: 22, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  caption: { fontSize: 14 },
  label: { fontSize: 13, fontWeight: '700', fontVariant: ['tabular-nums'] },
  overline: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type ThemeColour = keyof typeof colours;
export type TextVariant = keyof typeof typography;

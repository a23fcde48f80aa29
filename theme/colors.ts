export const LIGHT_COLORS = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBE1',
  /** Stands out from `surfaceMuted`, as the chosen segment of a control does. */
  surfaceRaised: '#FFFFFF',
  border: '#E6DED2',
  borderStrong: '#94877C',
  text: '#211915',
  textMuted: '#6B5F57',
  primary: '#AD4B21',
  primarySubtle: '#FBEADF',
  onPrimary: '#FFFFFF',
  success: '#466843',
  successSubtle: '#E8F0E4',
  warning: '#7F5C0B',
  warningSubtle: '#FBF1D6',
  danger: '#B02A2A',
  dangerSubtle: '#FBE6E4',
  info: '#30638A',
  infoSubtle: '#E4EFF6',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#171210',
  surface: '#241D19',
  surfaceMuted: '#2F2621',
  surfaceRaised: '#52443B',
  border: '#3B312B',
  borderStrong: '#807268',
  text: '#F5EEE6',
  textMuted: '#B5A79C',
  primary: '#EE9366',
  primarySubtle: '#40261A',
  onPrimary: '#241109',
  success: '#A0C398',
  successSubtle: '#243022',
  warning: '#E3BE62',
  warningSubtle: '#382D13',
  danger: '#F5928B',
  dangerSubtle: '#421F1D',
  info: '#8FBEE0',
  infoSubtle: '#1C2D39',
};

/** Dims the screen behind a sheet, in both themes. */
export const SCRIM_COLOR = 'rgba(16, 11, 9, 0.55)';

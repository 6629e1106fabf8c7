export const LIGHT_COLORS = {
  background: '#FCFAF7',
  surface: '#F2F0E8',
  /** Lies above `surface`, such as the selected segment. */
  surfaceRaised: '#FCFAF7',
  garmentTile: '#F2F0E8',
  /** For text and icons on `accent` and `garmentTile`, which are light in both themes. */
  textOnLight: '#1E1E1E',
  textPrimary: '#1E1E1E',
  textSecondary: '#625845',
  border: '#E6E1D6',
  borderStrong: '#8F8672',
  accent: '#F4C753',
  accentSubtle: '#FFE9B1',
  precipitation: '#2F6690',
  danger: '#B3261E',
  backdrop: 'rgba(22, 21, 19, 0.45)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#161513',
  surface: '#2A2824',
  surfaceRaised: '#48443D',
  // Light enough that black clothes stay visible.
  garmentTile: '#BDB7A9',
  textOnLight: '#1E1E1E',
  textPrimary: '#F5F1E8',
  textSecondary: '#B9B09D',
  border: '#35322D',
  borderStrong: '#7D7666',
  accent: '#F4C753',
  accentSubtle: '#43381B',
  precipitation: '#8DBBE0',
  danger: '#F2998F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

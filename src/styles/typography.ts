import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  'PlusJakartaSans-Regular': require('../../assets/fonts/PlusJakartaSans-Regular.ttf'),
  'PlusJakartaSans-SemiBold': require('../../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  'PlusJakartaSans-Bold': require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
};

const REGULAR = 'PlusJakartaSans-Regular';
const SEMI_BOLD = 'PlusJakartaSans-SemiBold';
const BOLD = 'PlusJakartaSans-Bold';

export const TEXT_STYLES = {
  temperature: { fontFamily: BOLD, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  subtitle: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

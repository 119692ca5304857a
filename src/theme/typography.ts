import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMI_BOLD = 'Inter_600SemiBold';
const EXTRA_BOLD = 'Inter_800ExtraBold';

const UPPERCASE = { fontFamily: EXTRA_BOLD, textTransform: 'uppercase' } as const;

export const TEXT_STYLES = {
  hero: { fontFamily: EXTRA_BOLD, fontSize: 36, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  screenTitle: { ...UPPERCASE, fontSize: 16, lineHeight: 22, letterSpacing: 0.4 },
  rowTitle: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  section: { ...UPPERCASE, fontSize: 12, lineHeight: 16, letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A line height would misplace the text of a single-line input on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = { fontFamily: REGULAR, fontSize: 15 };

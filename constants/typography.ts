import type { TextStyle } from 'react-native';

/** Android selects a weight by family name, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  pageTitle: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  block: { fontFamily: semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  caption: { fontFamily: regular, fontSize: 10.5, lineHeight: 14 },
  micro: { fontFamily: semiBold, fontSize: 8.5, lineHeight: 12 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const STRUCK_THROUGH: TextStyle = { textDecorationLine: 'line-through' };

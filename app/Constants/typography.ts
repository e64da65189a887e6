/** Android selects a custom font by family name only, so each weight is a family. */
export const FONT_FAMILIES = {
  light: 'HankenGrotesk_300Light',
  regular: 'HankenGrotesk_400Regular',
  medium: 'HankenGrotesk_500Medium',
  semibold: 'HankenGrotesk_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { light, regular, medium, semibold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  clock: { fontSize: 88, lineHeight: 96, letterSpacing: -3, fontFamily: light },
  timer: { fontSize: 72, lineHeight: 80, letterSpacing: -2.5, fontFamily: light },
  figure: { fontSize: 34, lineHeight: 42, letterSpacing: -0.5, fontFamily: medium },
  pinnedApp: { fontSize: 29, lineHeight: 38, fontFamily: regular },
  title: { fontSize: 28, lineHeight: 36, letterSpacing: -0.4, fontFamily: semibold },
  appRow: { fontSize: 21, lineHeight: 28, fontFamily: regular },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: regular },
  detail: { fontSize: 14, lineHeight: 19, fontFamily: regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: regular },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Display sizes are legible already, and would not fit the screen at the largest font scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1.15,
  timer: 1.15,
  figure: 1.3,
  title: 1.3,
};

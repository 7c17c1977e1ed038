export const fonts = {
  serif: "Alegreya_800ExtraBold",
  regular: "NunitoSans_500Medium",
  bold: "NunitoSans_700Bold",
  icons: "pocket-icons",
} as const;

/** Amounts are never set in the serif, whose figures are old-style. */
export const typeScale = {
  display: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  balance: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tiny: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof typeScale;

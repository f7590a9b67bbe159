// Android ignores fontWeight on a loaded font, so each weight has its own family name.
export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** Upper bound of the in-app text scale multiplied by the system font scale. */
export const MAX_TEXT_SCALE = 2;

export interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const TEXT_VARIANTS = {
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36 },
  reading: { fontFamily: FONT_FAMILY.semibold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 24 },
  control: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextMetrics(variant: TextVariant, textScale: number): TextMetrics {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    fontFamily,
    fontSize: fontSize * textScale,
    lineHeight: Math.round(lineHeight * textScale),
  };
}

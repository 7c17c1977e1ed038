export const colors = {
  page: "#f5ead8",
  surface: "#f9f4ed",
  field: "#fffdf9",
  track: "#eee7db",
  line: "#dcd3c4",
  /** The outline of a control, which must stand out more than a divider. */
  edge: "#8f8472",
  ink: "#201e1d",
  muted: "#645c50",
  white: "#ffffff",
  primary: "#8c491a",
  clay: "#c67139",
  olive: "#728157",
  gold: "#e3ac4a",
  income: "#56633f",
  danger: "#a5341f",
} as const;

export type Tone = "neutral" | "primary" | "positive" | "warning" | "danger" | "info";

export interface ToneColors {
  /** Bars, dots and ornaments. Never behind or in text. */
  mark: string;
  /** Text on the page, and a ground for white text. */
  strong: string;
  tint: string;
  onTint: string;
}

export const tones: Record<Tone, ToneColors> = {
  neutral: { mark: colors.edge, strong: colors.muted, tint: colors.track, onTint: "#4a443b" },
  primary: { mark: colors.clay, strong: colors.primary, tint: "#ffe1d0", onTint: "#643312" },
  positive: { mark: colors.olive, strong: colors.income, tint: "#e1eecc", onTint: "#3d472b" },
  warning: { mark: "#b8832a", strong: "#7d5514", tint: "#fae7b9", onTint: "#5c3f0d" },
  danger: { mark: "#c2492f", strong: colors.danger, tint: "#fbd9d2", onTint: "#7c2413" },
  info: { mark: "#5b8094", strong: "#3f5d6e", tint: "#d9e7ee", onTint: "#2a414e" },
};

/** The colours of text. */
export const inks = {
  ink: colors.ink,
  muted: colors.muted,
  white: colors.white,
  primary: tones.primary.strong,
  positive: tones.positive.strong,
  warning: tones.warning.strong,
  danger: tones.danger.strong,
  info: tones.info.strong,
} as const;

export type TextTone = keyof typeof inks;

/** Avatar colours by name. White initials are readable on each. */
export const memberPalette = {
  terracotta: "#b1561f",
  olive: "#5f7038",
  slate: "#3f5d6e",
  berry: "#b03a64",
  ochre: "#94661b",
  teal: "#17776f",
  violet: "#6d4fa8",
  red: "#b0302a",
  blue: "#2c66b0",
  forest: "#25603a",
  plum: "#7a3470",
  cocoa: "#5d4033",
} as const;

export type MemberColorName = keyof typeof memberPalette;

export const memberColors: readonly string[] = Object.values(memberPalette);

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
const BRIGHTEST_UNDER_WHITE = 0.183;

/** White or black, whichever can be read on `ground` (`#rrggbb`): the API accepts any member colour. */
export function textColorOn(ground: string): string {
  const luminance = LUMA_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(ground.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
  return luminance > BRIGHTEST_UNDER_WHITE ? "#000000" : colors.white;
}

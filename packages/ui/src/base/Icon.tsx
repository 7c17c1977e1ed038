// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- apps compile this source and need the declaration
/// <reference path="./assets.d.ts" />
import createIconSet from "@expo/vector-icons/createIconSet";
import { colors } from "@pocket/theme";
import { memo, type ReactElement } from "react";

import glyphs from "../../assets/glyphs.json";
import font from "../../assets/pocket-icons.ttf";

export type IconName = keyof typeof glyphs;

export const iconFont = { "pocket-icons": font };

const Glyph = createIconSet(glyphs, "pocket-icons", font);

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.ink }: IconProps): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
});

/** For a grid of hundreds, where a plain text in this font is lighter than an `Icon`. */
export const ICON_FONT_FAMILY = Glyph.getFontFamily();

export function iconCharacter(name: IconName): string {
  return String.fromCodePoint(glyphs[name]);
}

/** CSS that defines the font family "icons" in a printed page. It loads late, since few visits print. */
export async function loadIconFontFace(): Promise<string> {
  const { woff2 } = (await import("../../assets/printed-icons.json")).default;
  return `@font-face { font-family: icons; src: url(data:font/woff2;base64,${woff2}); }`;
}

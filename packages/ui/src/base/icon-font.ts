// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- apps compile this source and need the declaration
/// <reference path="./assets.d.ts" />
import glyphs from "../../assets/glyphs.json";
import type { IconName } from "./element-props.ts";

export { default as iconFont } from "../../assets/pocket-icons.ttf";

export function iconCharacter(name: IconName): string {
  return String.fromCodePoint(glyphs[name]);
}

/** CSS that defines the font family "icons" in a printed page. It loads late, since few visits print. */
export async function loadIconFontFace(): Promise<string> {
  const { woff2 } = (await import("../../assets/printed-icons.json")).default;
  return `@font-face { font-family: icons; src: url(data:font/woff2;base64,${woff2}); }`;
}

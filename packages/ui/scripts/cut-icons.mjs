// Cuts Material Community Icons (1.3 MB) down to the icons in src/base/icon-names.ts.
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import subsetFont from "subset-font";
import { ICON_SOURCES } from "../src/base/icon-names.ts";

const require = createRequire(import.meta.url);
const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const allGlyphs = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);

const glyphs = {};
for (const [name, source] of Object.entries(ICON_SOURCES)) {
  if (!(source in allGlyphs)) throw new Error(`Material Community Icons has no "${source}"`);
  glyphs[name] = allGlyphs[source];
}

const font = readFileSync(require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`));
const cut = (targetFormat) =>
  subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), { targetFormat });
const write = (name, content) => writeFileSync(new URL(`../assets/${name}`, import.meta.url), content);
const asJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

write("pocket-icons.ttf", await cut("sfnt"));
write("glyphs.json", asJson(glyphs));
// A printed page cannot reach a phone app's files, so it carries the font in itself.
write("printed-icons.json", asJson({ woff2: (await cut("woff2")).toString("base64") }));

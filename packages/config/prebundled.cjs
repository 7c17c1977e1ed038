// Metro drops no unused code, so a release build takes these modules as esbuild has prepared them.
const { writeFileSync } = require("node:fs");
const path = require("node:path");

const { buildSync } = require("esbuild");

/** Most of zod is unused. bcrypt is left to Metro, which gives it a file of its own. */
exports.shakenRules = function shakenRules(entry) {
  const outfile = path.join(entry, "../../dist/rules.js");
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: "esm",
    platform: "browser",
    external: ["bcryptjs"],
  });
  return outfile;
};

/** The source holds each area's languages side by side, and a browser needs only one of them. */
exports.splitLanguages = function splitLanguages(entry) {
  const built = (name) => path.join(entry, "../../dist", name);
  const source = path.join(entry, "../messages-in.ts");
  buildSync({
    stdin: {
      contents: 'export * from "./messages-in.ts"; export { LOCALES } from "@pocket/rules";',
      resolveDir: path.dirname(source),
    },
    outfile: built("all.cjs"),
    bundle: true,
    platform: "node",
  });
  const { LOCALES, messagesIn } = require(built("all.cjs"));
  for (const locale of LOCALES)
    writeFileSync(built(`${locale}.js`), `export default ${JSON.stringify(messagesIn(locale))};`);
  const imports = LOCALES.map((locale) => `${locale}: () => import("./${locale}.js")`);
  writeFileSync(
    built("messages-in.js"),
    `export const messagesIn = async (locale) => (await { ${imports} }[locale]()).default;`,
  );
  return built("messages-in.js");
};

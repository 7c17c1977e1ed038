import { chmodSync, cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { build } from "esbuild";
import { tsImport } from "tsx/esm/api";

rmSync("dist", { recursive: true, force: true });
await build({
  entryPoints: { cli: "src/cli.ts", "check-pages": "src/operator/check-pages.js" },
  outdir: "dist",
  bundle: true,
  splitting: true,
  minifyWhitespace: true,
  platform: "node",
  format: "esm",
  external: ["better-sqlite3", "@node-rs/argon2", "pg-native"],
  banner: {
    js: '#!/usr/bin/env node\nimport { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
  },
});

chmodSync("dist/cli.js", 0o755);
cpSync("../../apps/mobile/dist", "dist/web", { recursive: true });
const { openApiDocument } = await tsImport("./src/http/openapi.ts", import.meta.url);
writeFileSync("dist/web/openapi.json", JSON.stringify(await openApiDocument()));
for (const name of readdirSync("dist/web", { recursive: true }).filter((name) =>
  /\.(js|css|ttf|json)$/.test(name),
)) {
  const bytes = readFileSync(`dist/web/${name}`);
  writeFileSync(`dist/web/${name}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(
    `dist/web/${name}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

// Lets the web build open without a connection.
import { generateSW } from "workbox-build";

const { warnings } = await generateSW({
  globDirectory: "dist",
  // pnpm's folder starts with a dot, which a wildcard does not match.
  globPatterns: ["**/*.{html,js,css,ttf,ico}", "**/.pnpm/**/*.ttf"],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 5_000_000,
  ignoreURLParametersMatching: [/^page$/],
  dontCacheBustURLsMatching: /[0-9a-f]{32}\.\w+$/,
  swDest: "dist/sw.js",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

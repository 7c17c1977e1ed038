// Lets the web build open without a connection.
import { generateSW } from "workbox-build";

const { warnings } = await generateSW({
  globDirectory: "dist",
  // pnpm's folder starts with a dot, which a wildcard does not match.
  globPatterns: ["**/*.{html,js,css,ttf,ico}", "**/.pnpm/**/*.ttf"],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 5_000_000,
  // Every screen's address opens the app. All other addresses are the API's, or those of a proxy in front of it.
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/app(\/|\?|$)/],
  // An address that release 1.0.0 left in a tab or on a home screen.
  ignoreURLParametersMatching: [/^page$/],
  dontCacheBustURLsMatching: /[0-9a-f]{32}\.\w+$/,
  swDest: "dist/sw.js",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

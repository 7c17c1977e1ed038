const path = require("node:path");

const { buildSync } = require("esbuild");

// pnpm may install one version several times, once for each set of peers. These must run only once.
const SINGLE_COPY =
  /^(react|react-dom|react-native(-[\w-]+)?|nativewind|expo(-[\w-]+)?|@expo\/vector-icons|@(react-native[\w-]*|notifee|tanstack)\/[\w-]+)(?=\/|$)/;

/** Metro drops no unused exports, and most of zod is unused. So a release takes the rules as esbuild has shaken them. */
function shakenRules(projectRoot) {
  const source = require.resolve("@pocket/rules", { paths: [projectRoot] });
  const outfile = path.join(source, "../../dist/rules.js");
  buildSync({ entryPoints: [source], outfile, bundle: true, format: "esm", platform: "browser" });
  return { type: "sourceFile", filePath: outfile };
}

/** Makes every package use the app's own copy of React and of each native module. */
exports.withResolver = function withResolver(config) {
  const manifest = path.join(config.projectRoot, "package.json");
  const { dependencies } = require(manifest);
  const rules = shakenRules(config.projectRoot);
  config.resolver.resolveRequest = (context, name, platform) => {
    if (name === "@pocket/rules" && !context.dev) return rules;
    const shared = SINGLE_COPY.exec(name)?.[0] in dependencies;
    return context.resolveRequest(
      shared ? { ...context, originModulePath: manifest } : context,
      name,
      platform,
    );
  };
  return config;
};

const path = require("node:path");

const { shakenRules, splitLanguages } = require("./prebundled.cjs");

// pnpm may install one version several times, once for each set of peers. These must run only once.
const SINGLE_COPY =
  /^(react|react-dom|react-native(-[\w-]+)?|nativewind|expo(-[\w-]+)?|@expo\/vector-icons|@(react-native[\w-]*|notifee|tanstack)\/[\w-]+)(?=\/|$)/;

/** Makes every package use the app's own copy of React and of each native module. */
exports.withResolver = function withResolver(config) {
  const manifest = path.join(config.projectRoot, "package.json");
  const { dependencies } = require(manifest);
  const prebundled = (prepare, name) => ({
    type: "sourceFile",
    filePath: prepare(require.resolve(name, { paths: [config.projectRoot] })),
  });
  const rules = prebundled(shakenRules, "@pocket/rules");
  const messages = prebundled(splitLanguages, "@pocket/i18n");
  config.resolver.resolveRequest = (context, name, platform) => {
    if (name === "@pocket/rules" && !context.dev) return rules;
    if (name === "./messages-in.ts" && !context.dev && platform === "web") return messages;
    const shared = SINGLE_COPY.exec(name)?.[0] in dependencies;
    return context.resolveRequest(
      shared ? { ...context, originModulePath: manifest } : context,
      name,
      platform,
    );
  };
  return config;
};

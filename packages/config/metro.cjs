const path = require("node:path");

// pnpm may install one version several times, once for each set of peers. These must run only once.
const SINGLE_COPY =
  /^(react|react-dom|react-native(-[\w-]+)?|nativewind|expo(-[\w-]+)?|@expo\/vector-icons|@(react-native[\w-]*|notifee|tanstack)\/[\w-]+)(?=\/|$)/;

/** Makes every package use the app's own copy of React and of each native module. */
exports.withSingleCopies = function withSingleCopies(config) {
  const manifest = path.join(config.projectRoot, "package.json");
  const { dependencies } = require(manifest);
  config.resolver.resolveRequest = (context, name, platform) => {
    const shared = SINGLE_COPY.exec(name)?.[0] in dependencies;
    return context.resolveRequest(
      shared ? { ...context, originModulePath: manifest } : context,
      name,
      platform,
    );
  };
  return config;
};

const { cpSync, mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
} = require("expo/config-plugins");

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*?)\n\s*signingConfig signingConfigs\.debug/;

// A home server's certificate comes from a root that the family has installed, which Android trusts only if asked to.
const networkSecurity = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function addResources(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const resources = (variant, kind) => join(platformProjectRoot, "app/src", variant, "res", kind);
  for (const variant of ["main", "debug", "debugOptimized"]) {
    mkdirSync(resources(variant, "xml"), { recursive: true });
    writeFileSync(
      join(resources(variant, "xml"), "network_security.xml"),
      networkSecurity(variant !== "main"),
    );
  }
  cpSync(
    join(projectRoot, "assets/notification.png"),
    join(resources("main", "drawable-xxxhdpi"), "notification.png"),
  );
  return config;
}

function nameNetworkSecurity(config) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$["android:networkSecurityConfig"] =
    "@xml/network_security";
  return config;
}

/** The template's debug key is public, so anyone could sign an update with it. */
function dropDebugKey(config) {
  config.modResults.contents = config.modResults.contents.replace(DEBUG_KEY_IN_RELEASE, "$1");
  return config;
}

module.exports = (config) =>
  withAppBuildGradle(
    withAndroidManifest(withDangerousMod(config, ["android", addResources]), nameNetworkSecurity),
    dropDebugKey,
  );

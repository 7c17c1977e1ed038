// Bundles the app as Gradle and Xcode do, and reads the native projects that Expo generates.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

const require = createRequire(import.meta.url);
// Neither passes on the path by which pnpm's scripts find packages that nobody declared.
const { NODE_PATH: _hidden, ...inherited } = process.env;
const env = { ...inherited, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const run = (program, ...words) => execFileSync(program, words, { env, stdio: "inherit" });
const expo = (...words) => run(process.execPath, require.resolve("expo/bin/cli"), ...words);

const compiler = require.resolve("hermes-compiler/package.json", {
  paths: [require.resolve("react-native")],
});
const hermesc = {
  "darwin-arm64": "osx-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "linux-x64": "linux64-bin/hermesc",
  "win32-x64": "win64-bin/hermesc.exe",
}[`${process.platform}-${process.arch}`];

for (const platform of ["android", "ios"]) {
  const bundle = `.expo/native/${platform}.js`;
  expo(
    "export:embed",
    "--platform",
    platform,
    "--dev",
    "false",
    "--minify",
    "false",
    "--entry-file",
    "index.ts",
    "--bundle-output",
    bundle,
  );
  if (hermesc)
    run(
      join(dirname(compiler), "hermesc", hermesc),
      "-w",
      "-O",
      "-emit-binary",
      "-out",
      `${bundle}.hbc`,
      bundle,
    );
  else console.warn("Hermes ships no compiler for this machine, so the bundle was not compiled.");
}

expo("prebuild", "--no-install", "--clean");
const generated = (path) => readFileSync(path, "utf8");
assert.match(
  generated("android/app/src/main/AndroidManifest.xml"),
  /networkSecurityConfig="@xml\/network_security"/,
);
assert.match(
  generated("android/app/src/main/res/xml/network_security.xml"),
  /Permitted="false"[^]*src="user"/,
);
assert.ok(existsSync("android/app/src/main/res/drawable-xxxhdpi/notification.png"));
assert.doesNotMatch(generated("android/app/build.gradle").split("release {")[1], /signingConfigs\.debug/);
assert.match(generated("ios/PocketMoney/Info.plist"), /NSLocalNetworkUsageDescription/);
assert.doesNotMatch(generated("ios/PocketMoney/Info.plist"), /NSFaceIDUsageDescription/);

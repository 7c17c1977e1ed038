// npm builds a package from a git URL by running this. In a checkout, pnpm's own install has nothing to build.
import { execSync } from "node:child_process";

if (!process.env.npm_config_user_agent?.startsWith("pnpm")) {
  // Inherited, these would make the inner install a global one, or a part of npm's own.
  const inherited =
    /^npm_(lifecycle_|package_|command$|execpath$|config_(global|prefix|local_prefix|location|install_links|user_agent))/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)));
  execSync("npx -y pnpm@10 install --frozen-lockfile && npx -y pnpm@10 build", {
    env: { ...env, CI: "true" },
    stdio: ["ignore", 2, 2],
  });
}

import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CAPPED, freePort } from "./processes.ts";

const INSTALLED = "/usr/lib/postgresql";

export const hasPostgres = existsSync(INSTALLED);
export const ON_POSTGRES = { ...CAPPED, skip: !hasPostgres && "needs PostgreSQL" };

/** A cluster of Debian's PostgreSQL that belongs to one test, so that the test may stop it. */
export async function startPostgres(t) {
  const [folder, port] = [mkdtempSync(join(tmpdir(), "pocket-")), await freePort()];
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? { uid: Number(execFileSync("id", ["-u", "postgres"])) } : {};
  if (user.uid) execFileSync("chown", ["postgres", folder]);
  const run = (program, ...args) =>
    execFileSync(join(INSTALLED, readdirSync(INSTALLED).at(-1), "bin", program), ["-D", folder, ...args], {
      ...user,
      cwd: folder,
      stdio: "ignore",
    });
  const start = () => run("pg_ctl", "start", "-w", "-o", `-p ${port} -k ${folder}`);
  const stop = () => run("pg_ctl", "stop", "-m", "immediate");
  run("initdb", "-A", "trust", "-E", "UTF8", "-U", "postgres", "--no-sync");
  start();
  t.after(() => {
    if (existsSync(join(folder, "postmaster.pid"))) stop();
    rmSync(folder, { recursive: true });
  });
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}

import { spawnSync } from "node:child_process";

/** A test's `skip` option: the reason, when a program that it needs is not installed. */
export function unlessInstalled(...programs: string[]): { skip: string | false } {
  const missing = programs.filter((program) => spawnSync("which", [program]).status !== 0);
  return { skip: missing.length > 0 && `needs ${missing.join(" and ")}` };
}

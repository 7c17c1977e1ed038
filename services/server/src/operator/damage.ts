import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { type Database, isDamage } from "../db/database.ts";

const CHECKER = fileURLToPath(new URL("check-pages.js", import.meta.url));

export async function hasDamagedPages(file: string, signal: AbortSignal): Promise<boolean> {
  const checking = promisify(execFile)(process.execPath, [CHECKER, file], { signal });
  // SQLite folds its log into the file only if the server is the last to close it.
  const ended = new Promise((resolve) => checking.child.once("close", resolve));
  const { stdout } = await checking.finally(() => ended);
  return stdout.trim() !== "ok";
}

/** The same database, which tells when any work runs into damage. */
export function watchedForDamage(database: Database, onDamage: () => void): Database {
  const watched =
    (run: Database["read"]): Database["read"] =>
    (work) =>
      run(work).catch((error: unknown) => {
        if (isDamage(error)) onDamage();
        throw error;
      });
  return {
    ...database,
    write: watched(database.write),
    read: watched(database.read),
    peek: watched(database.peek),
  };
}

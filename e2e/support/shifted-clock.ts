import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { CLI, scratchFolder, startServer } from "./processes.ts";

const DAY_MS = 86_400_000;
const PRELOAD = new URL("shifted-clock.preload.mjs", import.meta.url);

/** A built server on a machine whose clock is `days` ahead, or behind if negative. `shift` sets it anew. */
export async function startShiftedServer(t, settings, days: number, bin = CLI) {
  const CLOCK_SHIFT = join(scratchFolder(t), "shift");
  const write = (by: number) => writeFileSync(CLOCK_SHIFT, String(by * DAY_MS));
  write(days);
  const NODE_OPTIONS = `--import=${PRELOAD} ${settings.NODE_OPTIONS ?? ""}`;
  const server = await startServer(t, { ...settings, CLOCK_SHIFT, NODE_OPTIONS }, [], bin);
  async function shift(by: number) {
    write(by);
    process.kill(server.pid, "SIGALRM");
    while (existsSync(CLOCK_SHIFT)) await sleep(1);
  }
  return { ...server, shift };
}

import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { expect } from "@playwright/test";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const CLI = join(ROOT, "services/server/dist/cli.js");

type Cleanup = { after(undo: () => unknown): void };

export function scratchFolder(t: Cleanup): string {
  const folder = mkdtempSync(join(tmpdir(), "pocket-"));
  t.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Runs one action of the built command line, with no settings but these. */
export function runCli(args: string[], settings: object = {}, bin = CLI) {
  return spawnSync(bin, args, {
    env: { PATH: process.env.PATH, ...settings },
    encoding: "utf8",
    timeout: 30_000,
  });
}

/** Starts the built server as its own process, on a free port unless one is set. */
export async function startServer(t: Cleanup, settings: object, args: string[] = [], bin = CLI) {
  const child = spawn(bin, args, {
    env: { PATH: process.env.PATH, HOST: "127.0.0.1", PORT: "0", ...settings },
  });
  const ended = once(child, "exit");
  const stop = (signal: NodeJS.Signals = "SIGTERM") => (child.kill(signal), ended);
  t.after(() => stop("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  await Promise.race([once(child.stdout, "data"), ended]);
  const url = /https?:\/\/[\d.]+:\d+/.exec(output)?.[0];
  assert.ok(url, output);
  return { url, stop, pid: child.pid as number, output: () => output };
}

/** Waits until a check no longer throws. */
export function soon(check: () => unknown): Promise<void> {
  return expect(check).toPass({ timeout: 30_000, intervals: [100] });
}

const MOST_MEMORY_MIB = 256;

/** The options of a test that starts a capped server. */
export const CAPPED = { timeout: 120_000, skip: process.platform !== "linux" && "reads /proc" };

/** The built server with a capped heap. `stop` fails if it ever took more memory than a small home server has. */
export async function startCappedServer(t: Cleanup, settings: { NODE_OPTIONS?: string }) {
  const NODE_OPTIONS = `--max-old-space-size=128 ${settings.NODE_OPTIONS ?? ""}`;
  const server = await startServer(t, { ...settings, NODE_OPTIONS });
  const stop = (): ReturnType<typeof server.stop> => {
    const peakKiB = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, "utf8"))?.[1]);
    assert.ok(peakKiB < MOST_MEMORY_MIB * 1024, `${peakKiB} KiB`);
    return server.stop();
  };
  return { ...server, stop };
}

export function deposit(childId: string, more?: object) {
  const date = new Date().toLocaleDateString("sv-SE", { timeZone: "Europe/Copenhagen" });
  return { id: randomUUID(), childId, type: "deposit", amountMinor: 100, date, ...more };
}

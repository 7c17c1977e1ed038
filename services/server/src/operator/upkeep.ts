import { DAY_MS } from "@pocket/rules";
import type { FastifyBaseLogger } from "fastify";

import type { Database } from "../db/database.ts";
import type { Services } from "../services.ts";
import { dailyBackups, LOOK_EVERY_MS } from "./daily-backups.ts";
import { hasDamagedPages, watchedForDamage } from "./damage.ts";
import { connectDatabase, damageAndWayOut, sqliteFile } from "./open-database.ts";
import type { Settings } from "./settings.ts";

export interface Upkeep extends Pick<Services, "database" | "backups"> {
  isDamaged(): boolean;
  start(log: FastifyBaseLogger): void;
  /** A backup that is under way is left unfinished, and made again at the next start. */
  stop(): Promise<void>;
}

/** Looks after stored data while the server runs: it watches for damage, and makes the daily backups. */
export function upkeepOf(settings: Settings, database: Database): Upkeep {
  const { backupDir, databaseUrl } = settings;
  const stopping = new AbortController();
  let log: FastifyBaseLogger;
  let isDamaged = false;
  let checking = Promise.resolve();

  function onDamage(): void {
    if (!isDamaged) log.error(damageAndWayOut(settings));
    isDamaged = true;
  }

  const backups = backupDir
    ? dailyBackups(backupDir, async () => watchedForDamage(await connectDatabase(settings), onDamage))
    : undefined;

  /** Timers count time that has passed, so they are right whatever the clock says. */
  function repeat(everyMs: number, name: string, job: () => Promise<void>): void {
    void job()
      .catch((error: Error) => stopping.signal.aborted || log.error(`${name} failed: ${error.message}`))
      .then(() => setTimeout(repeat, everyMs, everyMs, name, job).unref());
  }

  async function checkPages(): Promise<void> {
    if (await hasDamagedPages(sqliteFile(settings), stopping.signal)) onDamage();
  }

  return {
    database: watchedForDamage(database, onDamage),
    backups: backups?.status,
    isDamaged: () => isDamaged,
    start(logger) {
      log = logger;
      if (!databaseUrl) repeat(DAY_MS, "The check of the database", () => (checking = checkPages()));
      if (backups) repeat(LOOK_EVERY_MS, `The backup into ${backupDir}`, () => backups.look(new Date()));
    },
    async stop() {
      stopping.abort();
      await checking.catch(() => {});
    },
  };
}

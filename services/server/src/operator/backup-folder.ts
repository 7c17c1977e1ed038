import { existsSync, mkdirSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import { join } from "node:path";

import { DAY_MS } from "@pocket/rules";

import type { Database } from "../db/database.ts";
import { backUp, readBack, UNFINISHED } from "./backup.ts";

const KEPT_DAYS = 30;
// With an hour to spare, since the folder is not looked at all the time.
const KEPT_MS = KEPT_DAYS * DAY_MS - DAY_MS / 24;

const BEFORE_UPGRADE = "-before-upgrade";
const NAME = /^pocket-money-(\d+)-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z(-before-upgrade)?\.gz$/;

export interface KeptBackup {
  file: string;
  /** Counts upwards, so that the newest backup is known whatever the clock did. */
  number: number;
  madeAt: number;
  isBeforeUpgrade: boolean;
}

function namesIn(folder: string): string[] {
  return existsSync(folder) ? readdirSync(folder) : [];
}

/** The automatic backups, newest first. Other files in the folder are never touched. */
export function backupsIn(folder: string): KeptBackup[] {
  return namesIn(folder)
    .flatMap((name) => {
      const [, number, dayAndHour, minute, second, reason] = NAME.exec(name) ?? [];
      const madeAt = Date.parse(`${dayAndHour}:${minute}:${second}Z`);
      return madeAt >= 0
        ? [{ file: join(folder, name), number: Number(number), madeAt, isBeforeUpgrade: Boolean(reason) }]
        : [];
    })
    .sort((a, b) => b.number - a.number);
}

export async function addBackup(database: Database, folder: string, now: Date, reason = ""): Promise<void> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const name of namesIn(folder))
    if (name.endsWith(UNFINISHED) && NAME.test(name.slice(0, -UNFINISHED.length)))
      await rm(join(folder, name));
  const number = String((backupsIn(folder)[0]?.number ?? 0) + 1).padStart(5, "0");
  const time = now.toISOString().replace(/:|\.\d+/g, "");
  await backUp(database, join(folder, `pocket-money-${number}-${time}${reason}.gz`), now);
}

/** An upgrade that fails at every start keeps one backup, and does not fill the disk with them. */
export async function addBackupBeforeUpgrade(database: Database, folder: string, now: Date): Promise<void> {
  await addBackup(database, folder, now, BEFORE_UPGRADE);
  const [added, before] = backupsIn(folder) as [KeptBackup, KeptBackup?];
  if (!before?.isBeforeUpgrade) return;
  const [own, other] = await Promise.all([
    readBack(added.file),
    readBack(before.file).catch(() => undefined),
  ]);
  if (own.schema === other?.schema && own.rowCount === other.rowCount) await rm(before.file);
}

/**
 * Drops what has had its 30 days at `moment`, but never the newest backup, and nothing unless that one reads back. One
 * that a wrong clock dated in the future has had them when 30 more have been made.
 */
export async function dropOldBackups(folder: string, moment: number): Promise<void> {
  const [newest, ...older] = backupsIn(folder);
  if (!newest) return;
  const old = older.filter(({ madeAt, number }) =>
    madeAt > moment + DAY_MS ? newest.number - number >= KEPT_DAYS : moment - madeAt >= KEPT_MS,
  );
  if (old.length > 0) await readBack(newest.file);
  for (const { file } of old) await rm(file);
}

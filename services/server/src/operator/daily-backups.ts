import { type BackupStatus, DAY_MS } from "@pocket/rules";

import type { Database } from "../db/database.ts";
import { addBackup, backupsIn, dropOldBackups } from "./backup-folder.ts";
import { holdsAccounts } from "./restore.ts";

export const LOOK_EVERY_MS = 10 * 60 * 1000;

export interface DailyBackups {
  /** Makes a backup if one is due, and drops old ones. To be called at the start and every `LOOK_EVERY_MS`. */
  look(now: Date): Promise<void>;
  status(): BackupStatus;
}

/** `connect` gives a connection of the backup's own, so that its long read holds up no request. */
export function dailyBackups(folder: string, connect: () => Promise<Database>): DailyBackups {
  let lastAt: number | undefined;
  let lookedAt: number | undefined;
  let failing = false;

  async function backUpIfDue(now: Date): Promise<void> {
    if (lastAt !== undefined && lastAt <= Number(now) && Number(now) - lastAt < DAY_MS - LOOK_EVERY_MS)
      return;
    const database = await connect();
    try {
      // A new server has nothing to lose. Later, even an empty backup lets the older ones go.
      if (lastAt === undefined && !(await database.read(holdsAccounts))) return;
      await addBackup(database, folder, now);
      lastAt = Number(now);
    } finally {
      await database.close();
    }
  }

  return {
    async look(now) {
      try {
        const [newest, before] = backupsIn(folder);
        lastAt = newest?.madeAt;
        // Age counts only as far as two looks agree, so a clock that leaps ahead for a moment drops nothing.
        const agreed = Math.min(Number(now), lookedAt ?? before?.madeAt ?? 0);
        lookedAt = Number(now);
        await backUpIfDue(now).finally(() => dropOldBackups(folder, agreed));
        failing = false;
      } catch (error) {
        failing = true;
        throw error;
      }
    },
    status: () => ({
      automatic: true,
      lastAt: lastAt === undefined ? null : new Date(lastAt).toISOString(),
      failing,
    }),
  };
}

import { type Day, plusDays } from "@pocket/rules";

import type { KeyValueStorage } from "../device.ts";
import { keptPrefix, keysUnder, parseStored } from "../storage-keys.ts";
import { bytesOf } from "./batch.ts";
import type { QueuedCommand } from "./queued-command.ts";

const KEPT_DAYS = 30;
const COMMANDS_A_PAGE = 25;

/** A page's key says all that pruning needs, so pages are read only when a snapshot comes. */
interface Page {
  key: string;
  number: number;
  day: Day;
  bytes: number;
}

/** The commands that the server has acknowledged lately, oldest first, in case it loses them. */
export class Acknowledged {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, memberId: string) {
    this.storage = storage;
    this.prefix = `${keptPrefix(memberId)}page.`;
  }

  /** The values to store for further commands. */
  async pagesFor(commands: readonly QueuedCommand[], today: Day): Promise<Record<string, string>> {
    let number = (await this.pages()).at(-1)?.number ?? 0;
    const values: Record<string, string> = {};
    for (let at = 0; at < commands.length; at += COMMANDS_A_PAGE) {
      const page = commands.slice(at, at + COMMANDS_A_PAGE);
      values[`${this.prefix}${++number}.${today}.${bytesOf(page)}`] = JSON.stringify(page);
    }
    return values;
  }

  /** Drops what is too old, and then the oldest until the rest fits. */
  async prune(today: Day, budgetBytes: number): Promise<void> {
    let room = budgetBytes;
    const dropped = (await this.pages())
      .reverse()
      .filter(({ day, bytes }) => (room -= bytes) < 0 || day < plusDays(today, -KEPT_DAYS));
    await this.storage.remove(dropped.map(({ key }) => key));
  }

  async load(): Promise<QueuedCommand[]> {
    const values = await this.storage.read((await this.pages()).map(({ key }) => key));
    return values.flatMap((value) => parseStored<QueuedCommand[]>(value) ?? []);
  }

  /** Replaces each command by what `change` leaves of it, which is never more. */
  async rewrite(change: (command: QueuedCommand) => QueuedCommand | undefined): Promise<void> {
    for (const { key } of await this.pages()) {
      const before = parseStored<QueuedCommand[]>((await this.storage.read([key]))[0]) ?? [];
      const after = before.flatMap((command) => change(command) ?? []);
      if (after.length === 0) await this.storage.remove([key]);
      else if (before.some((command, at) => command !== after[at]))
        await this.storage.write({ [key]: JSON.stringify(after) }).catch(() => this.storage.remove([key]));
    }
  }

  private async pages(): Promise<Page[]> {
    const pages = (await keysUnder(this.storage, this.prefix)).map((key): Page => {
      const [number, day = "", bytes] = key.slice(this.prefix.length).split(".");
      return { key, number: Number(number), day, bytes: Number(bytes) };
    });
    return pages.sort((a, b) => a.number - b.number);
  }
}

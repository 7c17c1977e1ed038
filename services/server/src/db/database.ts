import type { EventEmitter } from "node:events";

import type { Tx } from "./tables.ts";

export type Work<T> = (tx: Tx) => Promise<T>;

/** Feature code gets only a transaction: on SQLite's one connection, anything else would wait for it forever. */
export interface Database {
  /** Resolves once the write is on disk. */
  write<T>(work: Work<T>): Promise<T>;
  /** One consistent read. */
  read<T>(work: Work<T>): Promise<T>;
  /** Emits what is announced, on every server, with a family's id as the event's name. */
  changes: EventEmitter;
  /** With `childIds`, nothing has changed for the other children. */
  announce(familyIds: string[], childIds?: string[]): Promise<void>;
  /** Leaves nothing of deleted rows in SQLite's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

// pg gives a lost connection a message but no code.
const OUTAGES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|57P0|53\d00|08|Connection terminated|Client has encountered|timeout exceeded)/;

export function isDatabaseDown(error: unknown): boolean {
  const { code, message } = error as NodeJS.ErrnoException;
  return OUTAGES.test(code ?? message);
}

import type { EventEmitter } from "node:events";

import type { Tx } from "./tables.ts";

export type Work<T> = (tx: Tx) => Promise<T>;

/** Feature code gets only a transaction: on SQLite's one connection, anything else would wait for it forever. */
export interface Database {
  /** Resolves once the write is on disk. */
  write<T>(work: Work<T>): Promise<T>;
  /** One consistent read. */
  read<T>(work: Work<T>): Promise<T>;
  /** A read whose statements need not agree with each other, which saves PostgreSQL two round trips. */
  peek<T>(work: Work<T>): Promise<T>;
  /** Emits what is announced, on every server, with a family's id as the event's name. */
  changes: EventEmitter;
  /** With `childIds`, nothing has changed for the other children. It does not wait for the other servers. */
  announce(familyIds: string[], childIds?: string[]): Promise<void>;
  /** Leaves nothing of deleted rows in SQLite's files: at once, or as soon as no other program is reading them. */
  scrub(): Promise<void>;
  /** Runs the migrations that are missing, by default all of them. */
  migrate(upTo?: string): Promise<void>;
  close(): Promise<void>;
}

/** Closes the database if that fails. */
export async function migrated(database: Database, upTo?: string): Promise<Database> {
  try {
    await database.migrate(upTo);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

// pg gives a lost connection a message but no code.
const OUTAGES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|57P0|53\d00|08|Connection terminated|Client has encountered|timeout exceeded)/;
// PostgreSQL's codes for the timeouts of a lock, a statement and an idle transaction, and for a deadlock.
const STALLS = /^(55P03|57014|25P03|40P01)$/;
const DAMAGE = /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/;

function isOneOf(codes: RegExp, error: unknown): boolean {
  const { code, message } = error as NodeJS.ErrnoException;
  return codes.test(code ?? message);
}

/** No other work would fare better now. */
export function isDatabaseDown(error: unknown): boolean {
  return isOneOf(OUTAGES, error);
}

export function isDamage(error: unknown): boolean {
  return isOneOf(DAMAGE, error);
}

/** The fault is the database's and not the request's, so the same request may succeed later. */
export function isDatabaseAtFault(error: unknown): boolean {
  return isDatabaseDown(error) || isOneOf(STALLS, error) || isDamage(error);
}

import type { Collection, Day, Instant } from "@pocket/rules";
import type { Generated, Kysely, Selectable } from "kysely";

export interface RecordRow {
  id: string;
  familyId: string;
  version: number;
  data: string;
  [queried: string]: string | number | null;
}

interface ClockColumns {
  familyId: string;
  version: number;
  /** Random, so that the same version of another history has another. */
  stamp: Generated<string>;
  /** The stamp of the version before. */
  parent: Generated<string>;
  /** The last version that release 1.0.0 wrote, whose cursors have no stamp. */
  unstampedUntil: Generated<number>;
  /** Cursors below it get a snapshot. */
  resetVersion: number;
  /** When the family is next brought up to date. */
  dueAt: Instant;
  /** The date in UTC of its last sync or write. */
  seenOn: Generated<Day>;
  /** The id of the member, or the family's own, whose records are still being erased. */
  erasing: string | null;
}

/** One recent version of a family. */
export interface JournalRow {
  familyId: string;
  /** The family's today after it. */
  date: Day;
  version: number;
  /** The stamp of the version before. */
  parent: string;
  /** The collections in which it stored records, with spaces between. */
  kinds: string;
  /** As JSON, by member, the ids of the records that they no longer see. */
  removed: string | null;
}

export type Clock = Selectable<ClockColumns>;

export interface Tables extends Record<Collection, RecordRow> {
  clocks: ClockColumns;
  journal: JournalRow;
  accounts: { id: string; email: string; displayName: string; passwordHash: string };
  pins: { memberId: string; pinHash: string };
  /** Without a member, the token belonged to someone who was deleted. */
  tokens: { hash: string; memberId: string | null };
  /** A short-lived secret that lets its holder do one thing as the member: `subject` says what. */
  tickets: { hash: string; memberId: string; subject: string; expiresAt: Instant };
  codes: { code: string; familyId: string; wrongPins: number };
  commandKeys: { memberId: string; key: string; requestHash: string; version: number };
  /** A store's purchase belongs to the first family that showed it. */
  purchases: { hash: string; familyId: string };
  tries: { subject: string; count: number; since: Instant };
}

export type Tx = Kysely<Tables>;

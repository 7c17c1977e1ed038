import type { Collection, Instant } from "@pocket/rules";
import type { Kysely } from "kysely";

export interface RecordRow {
  id: string;
  familyId: string;
  version: number;
  data: string;
  [queried: string]: string | number | null;
}

export interface Tables extends Record<Collection, RecordRow> {
  /** Cursors below `resetVersion` get a snapshot. The family is brought up to date at `dueAt`. */
  clocks: { familyId: string; version: number; resetVersion: number; dueAt: Instant };
  accounts: { id: string; email: string; displayName: string; passwordHash: string };
  pins: { memberId: string; pinHash: string };
  /** Without a member, the token belonged to someone who was deleted. */
  tokens: { hash: string; memberId: string | null };
  /** A short-lived secret that lets its holder do one thing as the member: `subject` says what. */
  tickets: { hash: string; memberId: string; subject: string; expiresAt: Instant };
  codes: { code: string; familyId: string; wrongPins: number };
  commandKeys: { memberId: string; key: string; requestHash: string; version: number };
  removals: { memberId: string; collection: Collection; id: string; version: number };
  tries: { subject: string; count: number; since: Instant };
}

export type Tx = Kysely<Tables>;

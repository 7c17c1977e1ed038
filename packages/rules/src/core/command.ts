import type * as z from "zod/mini";

import type { Family, Member, PaidPlan } from "../records/family.ts";
import type { Clearance } from "../records/roles.ts";
import type { Day, Instant } from "../time/days.ts";
import type { Draft } from "./draft.ts";
import { refuse } from "./refusal.ts";

/** All that a rule may know. Rules read no clock and do no I/O. */
export interface Scope {
  draft: Draft;
  family: Family;
  today: Day;
  now: Instant;
}

export interface CommandScope extends Scope {
  actor: Member;
  /** Unique to this command and actor: the seed of the ids that the rule derives. */
  commandId: string;
  /** What the device took for today when the command was made. */
  madeOn: Day;
  /** What the server's receipt check found. */
  paidPlan?: PaidPlan;
}

/** A "time zone" is looked up, a "receipt" is checked, and registering a "join code" counts as a try at it. */
export type Need = "time zone" | "receipt" | "join code";

export interface Command<Schema extends z.ZodMiniObject = z.ZodMiniObject> {
  summary: string;
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` is filled from the input's field of that name; the other fields are the body. */
  path: string;
  input: Schema;
  who: Clearance;
  /** What the server does with the input before the rule runs. */
  needs?: readonly Need[];
  /** It waits for the server's answer and is never queued. */
  needsConnection?: true;
  allowedWhenExpired?(scope: CommandScope, input: z.output<Schema>): boolean;
  rule(scope: CommandScope, input: z.output<Schema>): void;
}

export function command<Schema extends z.ZodMiniObject>(entry: Command<Schema>): Command<Schema> {
  return entry;
}

export const always = (): boolean => true;

/** Refuses a command whose sender saw other values than the current ones. Null stands for "none". */
export function requireSeen<Seen extends object>(
  seen: Seen | null | undefined,
  current: { [Field in keyof Seen]?: unknown },
  by?: string,
): void {
  for (const field in seen) {
    if (seen[field] !== undefined && seen[field] !== (current[field] ?? null)) refuse("stale", { by });
  }
}

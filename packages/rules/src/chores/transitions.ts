import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { type CommandScope, requireSeen } from "../core/command.ts";
import { day, id } from "../core/fields.ts";
import { type Refusal, refuse, Refused, refuseField } from "../core/refusal.ts";
import type { Member } from "../records/family.ts";
import { canSee } from "../records/visibility.ts";
import { type Day, plusDays } from "../time/days.ts";
import { openOrMissed } from "./occurrence.ts";
import {
  type Occurrence,
  OCCURRENCE_STATUSES,
  type OccurrenceAction,
  type OccurrenceEvent,
  type OccurrenceStatus,
} from "../records/chores.ts";
import { isParent } from "../records/roles.ts";

const EVENTS_KEPT = 40;

const UNFINISHED: OccurrenceStatus[] = ["open", "missed", "rejected"];

/** Who may take each action, and from which statuses. "anyone" is a parent or the occurrence's child. */
export const TRANSITIONS = {
  done: { who: "anyone", from: UNFINISHED },
  takeBack: { who: "anyone", from: ["done", "approved"] },
  approve: { who: "parent", from: ["done", ...UNFINISHED] },
  reject: { who: "parent", from: ["done"] },
  undoApproval: { who: "parent", from: ["approved"] },
  skip: { who: "parent", from: UNFINISHED },
  unskip: { who: "parent", from: ["skipped"] },
  move: { who: "parent", from: [...UNFINISHED, "skipped"] },
  handOver: { who: "parent", from: [...UNFINISHED, "skipped"] },
  claim: { who: "anyone", from: ["open", "missed"] },
  giveBack: { who: "anyone", from: ["open", "rejected"] },
  ask: { who: "child", from: UNFINISHED },
  withdrawAsk: { who: "anyone", from: UNFINISHED },
  declineAsk: { who: "parent", from: UNFINISHED },
} as const satisfies Record<OccurrenceAction, { who: string; from: readonly OccurrenceStatus[] }>;

/** Who did the last thing to an occurrence. */
function lastActor({ decidedBy, history }: Occurrence): string | undefined {
  return history?.at(-1)?.by ?? decidedBy;
}

function statusRefusal(occurrence: Occurrence): Refusal {
  const { status } = occurrence;
  const code = status === "approved" || status === "rejected" ? "already_decided" : "wrong_status";
  const isAutomatic = status === "missed" || occurrence.skippedForAbsence;
  return { code, details: { status, by: isAutomatic ? undefined : lastActor(occurrence) } };
}

/** What stands in the way of an action. `madeOn` is the day on which an offline device took it. */
function obstacle(
  action: OccurrenceAction,
  occurrence: Occurrence,
  today: Day,
  madeOn: Day,
): Refusal | undefined {
  const { status, date, childId, upForGrabs, handedOver, request, decidedBy, skippedForAbsence } = occurrence;
  const unless = (isAllowed: unknown): Refusal | undefined =>
    isAllowed ? undefined : statusRefusal(occurrence);
  const from: readonly OccurrenceStatus[] = TRANSITIONS[action].from;
  if (!from.includes(status)) return statusRefusal(occurrence);
  const isInTime = status !== "missed" || openOrMissed(date, madeOn) === "open";
  switch (action) {
    case "done":
    case "approve":
      if (date > today) return { code: "not_due_yet", details: { date } };
      return unless(action === "approve" || isInTime);
    case "takeBack":
      return unless(!decidedBy);
    case "move":
    case "handOver":
      return unless(status !== "skipped" || skippedForAbsence);
    case "unskip":
      return skippedForAbsence ? { code: "child_away" } : undefined;
    case "claim":
      if (childId) return { code: "already_claimed", details: { by: childId } };
      return date > plusDays(today, 1)
        ? { code: "claim_too_early", details: { date: plusDays(date, -1) } }
        : unless(isInTime);
    case "giveBack":
      return unless(upForGrabs && childId && !handedOver);
    case "ask":
      return unless(childId);
    case "withdrawAsk":
    case "declineAsk":
      return request ? undefined : { code: "no_request", details: { by: lastActor(occurrence) } };
    default:
      return undefined;
  }
}

/** The actions that this member can take today, for a screen to offer. */
export function availableActions(occurrence: Occurrence, member: Member, today: Day): OccurrenceAction[] {
  const excluded = isParent(member) ? "child" : "parent";
  return (Object.keys(TRANSITIONS) as OccurrenceAction[]).filter(
    (action) => TRANSITIONS[action].who !== excluded && !obstacle(action, occurrence, today, today),
  );
}

export const occurrenceTarget = z.object({
  id,
  expect: z.optional(
    z.object({
      status: z.optional(z.enum(OCCURRENCE_STATUSES)),
      childId: z.nullish(id),
      rewardMinor: z.optional(z.int()),
      date: z.optional(day),
      /** How often it had been rejected, which tells one attempt from the next. */
      rejections: z.optional(z.int()),
      hasRequest: z.optional(z.boolean()),
    }),
  ),
});

export type OccurrenceTarget = z.output<typeof occurrenceTarget>;

/** The input that makes a command act only on the occurrence as it was shown. */
export function asShown(occurrence: Occurrence): OccurrenceTarget {
  const { id, status, childId = null, rewardMinor, date, request } = occurrence;
  const rejections = rejectionsOf(occurrence).length;
  return { id, expect: { status, childId, rewardMinor, date, rejections, hasRequest: !!request } };
}

function rejectionsOf({ history = [] }: Occurrence): OccurrenceEvent[] {
  return history.filter(({ action }) => action === "reject");
}

/** The first decision wins, also where the child has tried again since, or the request was declined. */
function requireUndecided(
  action: OccurrenceAction,
  occurrence: Occurrence,
  { expect }: OccurrenceTarget,
): void {
  const [unseen] = rejectionsOf(occurrence).slice(expect?.rejections ?? Infinity);
  if (unseen && (action === "approve" || action === "reject"))
    refuse("already_decided", { status: "rejected", by: unseen.by });
  if (expect?.hasRequest && !occurrence.request && (action === "skip" || action === "move"))
    refuse("no_request", { by: lastActor(occurrence) });
}

export function requireOccurrence({ draft, actor }: CommandScope, occurrenceId: string): Occurrence {
  const occurrence = draft.require("occurrences", occurrenceId);
  if (canSee(actor, "occurrences", occurrence)) return occurrence;
  // A child to whom it was offered learns who was quicker, and nothing else.
  const lostTheRace =
    occurrence.upForGrabs && occurrence.childId && occurrence.candidates?.includes(actor.id);
  return lostTheRace ? refuse("already_claimed", { by: occurrence.childId }) : refuse("not_found");
}

/** The occurrence, once the action is known to be possible on it and on what the sender saw. */
export function beginAction(
  scope: CommandScope,
  action: OccurrenceAction,
  input: OccurrenceTarget,
): Occurrence {
  const occurrence = requireOccurrence(scope, input.id);
  const refusal = obstacle(action, occurrence, scope.today, scope.madeOn);
  if (refusal) throw new Refused(refusal);
  requireUndecided(action, occurrence, input);
  const { status: seenStatus, rejections, hasRequest, ...seen } = input.expect ?? {};
  // Done and the passing of time contradict nothing that the sender saw. Another person's decision does.
  const isNews = occurrence.status === "rejected" || (occurrence.status === "open" && seenStatus === "done");
  if (seenStatus && seenStatus !== occurrence.status && isNews) throw new Refused(statusRefusal(occurrence));
  requireSeen(seen, occurrence, lastActor(occurrence));
  return occurrence;
}

/** The child who does an occurrence. For one that is up for grabs, that is the acting child or the one named. */
export function doerOf(scope: CommandScope, occurrence: Occurrence, namedChildId?: string): string {
  if (occurrence.childId) return occurrence.childId;
  const childId =
    namedChildId ?? (isParent(scope.actor) ? refuseField("childId", "child_required") : scope.actor.id);
  return requireChild(scope, childId).id;
}

export function finishAction(
  { draft, actor, now }: CommandScope,
  occurrence: Occurrence,
  event: Omit<OccurrenceEvent, "by" | "at" | "childId">,
  fields: Partial<Occurrence>,
): void {
  const childId = event.action === "giveBack" ? occurrence.childId : (fields.childId ?? occurrence.childId);
  const history = [...(occurrence.history ?? []), { ...event, by: actor.id, at: now, childId }].slice(
    -EVENTS_KEPT,
  );
  draft.update("occurrences", occurrence, { ...fields, history });
}

/** Clears what belongs to an earlier attempt at an occurrence. */
export const FRESH_START = {
  doneAt: undefined,
  decidedBy: undefined,
  reason: undefined,
  request: undefined,
} as const;

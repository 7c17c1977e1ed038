import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import type { CommandScope } from "../core/command.ts";
import { day, id } from "../core/fields.ts";
import { alreadySo, type Refusal, refuse, Refused, refuseField } from "../core/refusal.ts";
import {
  type Occurrence,
  OCCURRENCE_STATUSES,
  type OccurrenceAction,
  type OccurrenceEvent,
} from "../records/chores.ts";
import { isParent } from "../records/roles.ts";
import { canSee } from "../records/visibility.ts";
import type { Day } from "../time/days.ts";
import { tellOfAction } from "./news.ts";
import { occurrenceId } from "./occurrence.ts";
import { lastActor, obstacle, statusRefusal } from "./transitions.ts";

const EVENTS_KEPT = 40;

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
      /** The day that the request asked for, or null for a request to skip. */
      wantedDate: z.nullish(day),
      approvalId: z.nullish(id),
    }),
  ),
});

export type OccurrenceTarget = z.output<typeof occurrenceTarget>;

/** A command's input, with what it would change where it says so. */
type Intent = OccurrenceTarget & { date?: Day | null; childId?: string; rewardMinor?: number };

function rejectionsOf({ history = [] }: Occurrence): OccurrenceEvent[] {
  return history.filter(({ action }) => action === "reject");
}

/** The input that makes a command act only on the occurrence as it was shown. */
export function asShown(occurrence: Occurrence): OccurrenceTarget {
  const { id, status, childId = null, rewardMinor, date, request, approvalId = null } = occurrence;
  const rejections = rejectionsOf(occurrence).length;
  const asked = { hasRequest: !!request, wantedDate: request && (request.date ?? null) };
  return { id, expect: { status, childId, rewardMinor, date, rejections, ...asked, approvalId } };
}

const ANSWERS_A_REQUEST: OccurrenceAction[] = ["skip", "move", "declineAsk"];

/** Whether the reward has changed in a way that matters to the action. Nobody minds having earned more. */
function mindsReward(action: OccurrenceAction, seenMinor: number, rewardMinor: number): boolean {
  if (action === "done" || action === "claim") return rewardMinor < seenMinor;
  return (action === "approve" || action === "undoApproval") && rewardMinor !== seenMinor;
}

/** What has happened since the sender saw the occurrence, and contradicts the action. The first decision wins. */
function overtaken(
  action: OccurrenceAction,
  occurrence: Occurrence,
  { expect = {} }: Intent,
): Refusal | undefined {
  const { status, request, rewardMinor } = occurrence;
  const by = lastActor(occurrence);
  const differs = <T>(seen: T | undefined, present: T | undefined): boolean =>
    seen !== undefined && seen !== (present ?? null);

  const [unseen] = rejectionsOf(occurrence).slice(expect.rejections ?? Infinity);
  if (unseen && (action === "approve" || action === "reject"))
    return { code: "already_decided", details: { status: "rejected", by: unseen.by } };
  if (action === "undoApproval" && differs(expect.approvalId, occurrence.approvalId))
    return statusRefusal(occurrence);
  if (expect.hasRequest && ANSWERS_A_REQUEST.includes(action)) {
    if (!request) return { code: "no_request", details: { by } };
    if (differs(expect.wantedDate, request.date)) return { code: "stale", details: { by } };
  }
  // Done and the passing of time contradict nothing that the sender saw. Another person's decision does.
  const isNews = status === "rejected" || (status === "open" && expect.status === "done");
  if (isNews && differs(expect.status, status)) return statusRefusal(occurrence);
  const isStale =
    differs(expect.childId, occurrence.childId) ||
    differs(expect.date, occurrence.date) ||
    mindsReward(action, expect.rewardMinor ?? rewardMinor, rewardMinor);
  return isStale ? { code: "stale", details: { by } } : undefined;
}

/** Whether the occurrence is already as the action would leave it, or someone was quicker to claim it. */
function holdsAlready(action: OccurrenceAction, occurrence: Occurrence, intent: Intent): boolean {
  const { status, childId, date, request, rewardMinor, upForGrabs } = occurrence;
  const isToDo = status === "open" || status === "missed";
  const isSameChild = (intent.childId ?? intent.expect?.childId ?? childId) === childId;
  const outcomes: Record<OccurrenceAction, boolean> = {
    done: status === "approved" && isSameChild,
    takeBack: isToDo,
    approve: status === "approved" && isSameChild && (intent.rewardMinor ?? rewardMinor) === rewardMinor,
    reject: status === "rejected",
    undoApproval: status !== "approved",
    skip: status === "skipped",
    unskip: isToDo,
    move: isToDo && intent.date === date,
    handOver: isToDo && intent.childId !== undefined && isSameChild,
    claim: childId !== undefined,
    giveBack: !!upForGrabs && !childId,
    ask: status === "skipped" ? !intent.date : intent.date === date,
    withdrawAsk: !request,
    declineAsk: !request && isToDo && (intent.expect?.date ?? date) === date,
  };
  return outcomes[action];
}

/** A one-off chore's occurrence also answers to the id that its present date would give it. */
function byDerivedId({ draft }: CommandScope, id: string): Occurrence {
  const chores = draft.find("chores", { state: "active" });
  const chore = chores.find((each) => each.onlyId && occurrenceId(each.id, each.dueDate) === id);
  return draft.require("occurrences", chore?.onlyId ?? id);
}

export function requireOccurrence(scope: CommandScope, id: string): Occurrence {
  const { draft, actor } = scope;
  const occurrence = draft.get("occurrences", id) ?? byDerivedId(scope, id);
  if (canSee(actor, "occurrences", occurrence)) return occurrence;
  const { upForGrabs, candidates, childId, status } = occurrence;
  if (!upForGrabs || !candidates?.includes(actor.id)) refuse("not_found");
  // A child to whom it was offered learns who was quicker, and nothing else.
  if (childId) alreadySo("already_claimed", { by: childId });
  // The offer may have lapsed while their claim was waiting to be sent.
  return status === "missed" ? occurrence : refuse("not_found");
}

/** The occurrence, once the action is known to be possible on it and on what the sender saw. */
export function beginAction(scope: CommandScope, action: OccurrenceAction, intent: Intent): Occurrence {
  const occurrence = requireOccurrence(scope, intent.id);
  const refusal = obstacle(action, occurrence, scope) ?? overtaken(action, occurrence, intent);
  if (!refusal) return occurrence;
  if (holdsAlready(action, occurrence, intent)) alreadySo(refusal.code, refusal.details);
  throw new Refused(refusal);
}

/** The child who does an occurrence. For one that is up for grabs, that is the acting child or the one named. */
export function doerOf(scope: CommandScope, occurrence: Occurrence, namedChildId?: string): string {
  if (occurrence.childId) return occurrence.childId;
  const childId =
    namedChildId ?? (isParent(scope.actor) ? refuseField("childId", "child_required") : scope.actor.id);
  return requireChild(scope, childId).id;
}

export type ActionEvent = Omit<OccurrenceEvent, "by" | "at" | "childId">;

/** Stores the changed occurrence with the action in its history, and tells those whom it concerns. */
export function finishAction(
  scope: CommandScope,
  occurrence: Occurrence,
  event: ActionEvent,
  fields: Partial<Occurrence>,
): void {
  const { draft, actor, now } = scope;
  const childId = event.action === "giveBack" ? occurrence.childId : (fields.childId ?? occurrence.childId);
  const history = [...(occurrence.history ?? []), { ...event, by: actor.id, at: now, childId }];
  const after = draft.update("occurrences", occurrence, { ...fields, history: history.slice(-EVENTS_KEPT) });
  tellOfAction(scope, occurrence, after, event);
}

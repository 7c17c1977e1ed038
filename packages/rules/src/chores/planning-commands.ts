import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { isSameValue } from "../core/edit.ts";
import { day, id, note } from "../core/fields.ts";
import { refuseField } from "../core/refusal.ts";
import type { Occurrence } from "../records/chores.ts";
import { isParent } from "../records/roles.ts";
import { type Day, latest } from "../time/days.ts";
import {
  type ActionEvent,
  beginAction,
  doerOf,
  finishAction,
  occurrenceTarget,
  requireOccurrence,
} from "./actions.ts";
import { isAway } from "./away.ts";
import { FRESH_START, offeredTo, onlyIdOf, openOrMissed, ownedBy, ownerOf } from "./occurrence.ts";
import { agreeingWith } from "./one-off.ts";
import { circumstancesOf, reseat } from "./planner.ts";
import { TRANSITIONS } from "./transitions.ts";

const withReason = z.extend(occurrenceTarget, { reason: note });

/** Opens the occurrence again with these fields, around whoever is away. A one-off chore goes along. */
function reopen(
  scope: CommandScope,
  before: Occurrence,
  event: ActionEvent,
  fields: Partial<Occurrence> = {},
): void {
  const { draft, actor } = scope;
  const after: Occurrence = { ...before, ...FRESH_START, status: "open", ...fields };
  let chore = draft.get("chores", before.choreId);
  if (chore?.active && isParent(actor) && onlyIdOf(chore) === before.id) {
    const agreed = agreeingWith(chore, after);
    if (!isSameValue({ ...agreed, onlyId: chore.onlyId }, chore))
      chore = draft.update("chores", chore, { ...agreed, editedBy: actor.id, revision: chore.revision + 1 });
  }
  // Seating reads the history, to which this action is not added yet.
  const history = event.action === "giveBack" ? undefined : before.history;
  reseat(scope, chore, circumstancesOf(scope, after.date), [{ before, after: { ...after, history } }]);
  finishAction(scope, before, event, draft.require("occurrences", before.id));
}

/** One that was up for grabs remembers to whom, so that it can be offered again. */
function handedTo({ upForGrabs }: Occurrence, childId: string): Partial<Occurrence> {
  return { ...(upForGrabs ? { childId, offeredTo: undefined } : ownedBy(childId)), handedOver: true };
}

function handOver(scope: CommandScope, occurrence: Occurrence, childId: string, field: string): void {
  requireAtHome(scope, childId, occurrence.date, field);
  const event = { action: "handOver", formerChildId: occurrence.childId } as const;
  reopen(scope, occurrence, event, handedTo(occurrence, childId));
}

/** A day that was still to come on an offline device may have passed when its command arrives. */
function requireComingDay({ today, madeOn }: CommandScope, date: Day): Day {
  return date < today && date < madeOn ? refuseField("date", "past_date") : date;
}

function requireAtHome(scope: CommandScope, childId: string | undefined, date: Day, field: string): void {
  if (childId && isAway(circumstancesOf(scope, date).absences, childId, date))
    refuseField(field, "child_away");
}

export const skipOccurrence = command({
  summary: "Skip one occurrence. This also answers a request",
  method: "POST",
  path: "/occurrences/:id/skip",
  who: TRANSITIONS.skip.who,
  input: withReason,
  rule(scope, input) {
    const occurrence = beginAction(scope, "skip", input);
    // The words of a request stay the child's.
    const reason = (input.reason !== occurrence.request?.reason && input.reason) || undefined;
    const skipped = { ...FRESH_START, status: "skipped", decidedBy: scope.actor.id, reason } as const;
    finishAction(scope, occurrence, { action: "skip", reason }, skipped);
  },
});

export const unskipOccurrence = command({
  summary: "Put a skipped occurrence back on the plan",
  method: "POST",
  path: "/occurrences/:id/unskip",
  who: TRANSITIONS.unskip.who,
  input: occurrenceTarget,
  rule(scope, input) {
    reopen(scope, beginAction(scope, "unskip", input), { action: "unskip" });
  },
});

export const moveOccurrence = command({
  summary: "Move one occurrence to another day. This also answers a request",
  method: "POST",
  path: "/occurrences/:id/move",
  who: TRANSITIONS.move.who,
  input: z.extend(occurrenceTarget, { date: day }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "move", input);
    const date = requireComingDay(scope, input.date);
    requireAtHome(scope, occurrence.childId, date, "date");
    // A child who stands in for one who is away keeps it, although the other may be back by then.
    const { childId } = occurrence;
    const holder = childId && childId !== ownerOf(occurrence) ? handedTo(occurrence, childId) : {};
    reopen(scope, occurrence, { action: "move", date, formerDate: occurrence.date }, { date, ...holder });
  },
});

export const handOverOccurrence = command({
  summary: "Give one occurrence to another child",
  method: "POST",
  path: "/occurrences/:id/hand-over",
  who: TRANSITIONS.handOver.who,
  input: z.extend(occurrenceTarget, { childId: id }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "handOver", input);
    handOver(scope, occurrence, requireChild(scope, input.childId).id, "childId");
  },
});

export const swapOccurrences = command({
  summary: "Swap the children of two occurrences",
  method: "POST",
  path: "/occurrences/:id/swap",
  who: TRANSITIONS.handOver.who,
  input: z.extend(occurrenceTarget, { other: occurrenceTarget }),
  rule(scope, input) {
    const first = beginAction(scope, "handOver", input);
    const second = beginAction(scope, "handOver", input.other);
    if (!first.childId || !second.childId || first.childId === second.childId)
      refuseField("other", "swap_needs_two");
    handOver(scope, first, second.childId, "other");
    handOver(scope, second, first.childId, "other");
  },
});

export const claimOccurrence = command({
  summary: "Claim an occurrence that is up for grabs",
  method: "POST",
  path: "/occurrences/:id/claim",
  who: TRANSITIONS.claim.who,
  input: z.extend(occurrenceTarget, { childId: z.optional(id) }),
  rule(scope, input) {
    if (requireOccurrence(scope, input.id).childId === scope.actor.id) return;
    const occurrence = beginAction(scope, "claim", input);
    const childId = doerOf(scope, occurrence, input.childId);
    requireAtHome(scope, childId, occurrence.date, "childId");
    const { offeredTo: mayClaim = occurrence.candidates, date } = occurrence;
    if (!mayClaim?.includes(childId)) refuseField("childId", "not_found");
    const status = openOrMissed(date, scope.today);
    finishAction(scope, occurrence, { action: "claim" }, { childId, status, offeredTo: undefined });
  },
});

export const giveBackOccurrence = command({
  summary: "Put an occurrence that was claimed or given to a child up for grabs again",
  method: "POST",
  path: "/occurrences/:id/give-back",
  who: TRANSITIONS.giveBack.who,
  input: occurrenceTarget,
  rule(scope, input) {
    const occurrence = beginAction(scope, "giveBack", input);
    const chore = scope.draft.get("chores", occurrence.choreId);
    const { candidates } = occurrence;
    const childIds = chore?.active && chore.assignment === "grabs" ? chore.childIds : candidates;
    // A child's device knows of no other candidates, and leaves them to the server.
    const offer = { ...offeredTo(childIds ?? [scope.actor.id]), ...(!candidates && { candidates }) };
    reopen(scope, occurrence, { action: "giveBack" }, offer);
  },
});

export const askToChange = command({
  summary: "Ask the parents to move an occurrence to a date, or without one to skip it",
  method: "POST",
  path: "/occurrences/:id/request",
  who: TRANSITIONS.ask.who,
  input: z.extend(withReason, { date: z.nullish(day) }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "ask", input);
    const date = input.date ? latest(requireComingDay(scope, input.date), scope.today) : undefined;
    const request = { date, reason: input.reason || undefined };
    finishAction(scope, occurrence, { action: "ask", ...request }, { request });
  },
});

export const withdrawRequest = command({
  summary: "Withdraw a request to skip or move",
  method: "DELETE",
  path: "/occurrences/:id/request",
  who: TRANSITIONS.withdrawAsk.who,
  input: occurrenceTarget,
  rule(scope, input) {
    finishAction(
      scope,
      beginAction(scope, "withdrawAsk", input),
      { action: "withdrawAsk" },
      { request: undefined },
    );
  },
});

export const declineRequest = command({
  summary: "Decline a request to skip or move",
  method: "POST",
  path: "/occurrences/:id/request/decline",
  who: TRANSITIONS.declineAsk.who,
  input: withReason,
  rule(scope, input) {
    const event = { action: "declineAsk", reason: input.reason || undefined } as const;
    finishAction(scope, beginAction(scope, "declineAsk", input), event, { request: undefined });
  },
});

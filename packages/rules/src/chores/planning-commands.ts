import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { day, id, note } from "../core/fields.ts";
import { refuseField } from "../core/refusal.ts";
import { type Day, latest } from "../time/days.ts";
import { isAway } from "./away.ts";
import { absencesFrom, aroundAbsences, openOrMissed } from "./occurrence.ts";
import type { Occurrence } from "../records/chores.ts";
import { followChore } from "./replan.ts";
import {
  beginAction,
  doerOf,
  finishAction,
  FRESH_START,
  occurrenceTarget,
  requireOccurrence,
  TRANSITIONS,
} from "./transitions.ts";

const withReason = z.extend(occurrenceTarget, { reason: note });

/** The occurrence as open again with these fields, around whoever is away. */
function reopened(scope: CommandScope, occurrence: Occurrence, fields: Partial<Occurrence> = {}): Occurrence {
  const next = { ...occurrence, ...FRESH_START, ...fields };
  const status = openOrMissed(next.date, scope.today);
  return aroundAbsences({ ...next, status }, absencesFrom(scope, next.date), scope.today);
}

function handedTo(childId: string): Partial<Occurrence> {
  return { childId, candidates: [childId], handedOver: true, offeredTo: undefined };
}

/** A day that was still to come on an offline device may have passed when its command arrives. */
function requireComingDay({ today, madeOn }: CommandScope, date: Day): Day {
  return date < today && date < madeOn ? refuseField("date", "past_date") : date;
}

function requireAtHome(scope: CommandScope, childId: string | undefined, date: Day, field: string): void {
  if (childId && isAway(absencesFrom(scope, date), childId, date)) refuseField(field, "child_away");
}

export const skipOccurrence = command({
  summary: "Skip one occurrence, which also grants a request to",
  method: "POST",
  path: "/occurrences/:id/skip",
  who: TRANSITIONS.skip.who,
  input: withReason,
  rule(scope, input) {
    const occurrence = beginAction(scope, "skip", input);
    const reason = input.reason || undefined;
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
    const occurrence = beginAction(scope, "unskip", input);
    // Edits pass a skipped occurrence by, so a coming one catches up with them.
    const chore = occurrence.date > scope.today ? scope.draft.get("chores", occurrence.choreId) : undefined;
    const current = chore ? followChore(occurrence, chore) : occurrence;
    finishAction(scope, occurrence, { action: "unskip" }, reopened(scope, current));
  },
});

export const moveOccurrence = command({
  summary: "Move one occurrence to another day, which also grants a request to",
  method: "POST",
  path: "/occurrences/:id/move",
  who: TRANSITIONS.move.who,
  input: z.extend(occurrenceTarget, { date: day }),
  rule(scope, input) {
    const occurrence = beginAction(scope, "move", input);
    const date = requireComingDay(scope, input.date);
    requireAtHome(scope, occurrence.childId, date, "date");
    // A child who stands in for one who is away keeps it, although the other may be back by then.
    const { childId, candidates = [childId], upForGrabs } = occurrence;
    const holder = childId && !upForGrabs && childId !== candidates[0] ? handedTo(childId) : {};
    finishAction(
      scope,
      occurrence,
      { action: "move", date },
      reopened(scope, occurrence, { date, ...holder }),
    );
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
    const { id: childId } = requireChild(scope, input.childId);
    requireAtHome(scope, childId, occurrence.date, "childId");
    finishAction(scope, occurrence, { action: "handOver" }, reopened(scope, occurrence, handedTo(childId)));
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
      refuseField("other", "invalid");
    for (const [occurrence, childId] of [
      [first, second.childId],
      [second, first.childId],
    ] as const) {
      requireAtHome(scope, childId, occurrence.date, "other");
      finishAction(scope, occurrence, { action: "handOver" }, reopened(scope, occurrence, handedTo(childId)));
    }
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
    if (!occurrence.offeredTo?.includes(childId)) refuseField("childId", "not_found");
    finishAction(scope, occurrence, { action: "claim" }, { childId, offeredTo: undefined });
  },
});

export const giveBackOccurrence = command({
  summary: "Put a claimed occurrence up for grabs again",
  method: "POST",
  path: "/occurrences/:id/give-back",
  who: TRANSITIONS.giveBack.who,
  input: occurrenceTarget,
  rule(scope, input) {
    const occurrence = beginAction(scope, "giveBack", input);
    const offered = { childId: undefined, offeredTo: occurrence.candidates ?? [scope.actor.id] };
    finishAction(scope, occurrence, { action: "giveBack" }, reopened(scope, occurrence, offered));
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

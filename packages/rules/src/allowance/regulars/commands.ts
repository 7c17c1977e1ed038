import * as z from "zod/mini";

import { earliestAllowanceStart } from "../edit.ts";
import { rhythmFields, rhythmOf } from "../rhythm.ts";
import { requireChild } from "../../core/access.ts";
import { always, command, type CommandScope } from "../../core/command.ts";
import { expected, requireUnchanged } from "../../core/edit.ts";
import { day, edited, failsWith, id, note, positiveAmount, signedAmount } from "../../core/fields.ts";
import { LIMITS } from "../../core/limits.ts";
import { alreadySo, refuse, refuseField } from "../../core/refusal.ts";
import { requireWithinLimit } from "../../money/currency.ts";
import { byItself, tell } from "../../news/tell.ts";
import type { Regular } from "../../records/allowance.ts";
import { CATEGORIES } from "../../records/ledger.ts";
import { earliest, latest } from "../../time/days.ts";
import { isInterest, regularWords, runRegular, WHOLE_IN_BASIS_POINTS } from "./run.ts";

const MOST_TIMES = 999;

const changeable = {
  amountMinor: z.nullish(signedAmount),
  basisPoints: z.nullish(
    z.int().check(z.gte(1, failsWith("bad_rate")), z.lte(WHOLE_IN_BASIS_POINTS, failsWith("bad_rate"))),
  ),
  mostMinor: z.nullish(positiveAmount),
  category: z.nullish(z.enum(CATEGORIES)),
  note,
  times: z.nullish(
    z.int().check(z.gte(1, failsWith("bad_times")), z.lte(MOST_TIMES, failsWith("bad_times"))),
  ),
  advance: z.nullish(z.boolean()),
};

type Changes = z.output<z.ZodMiniObject<typeof changeable>>;

function withChanges(regular: Regular, changes: Changes): Regular {
  const isSpend = regular.type === "spend";
  return {
    ...regular,
    amountMinor: edited(changes.amountMinor, regular.amountMinor),
    basisPoints: edited(changes.basisPoints, regular.basisPoints),
    mostMinor: edited(changes.mostMinor, regular.mostMinor),
    category: isSpend ? (edited(changes.category, regular.category) ?? "other") : undefined,
    note: edited(changes.note, regular.note),
    times: edited(changes.times, regular.times),
    advance: isSpend ? (edited(changes.advance, regular.advance) ?? false) : undefined,
  };
}

function requireSoundRegular({ family }: CommandScope, regular: Regular): void {
  const { type, frequency, amountMinor, mostMinor, times, paidCount } = regular;
  if (times !== undefined && times < paidCount) refuseField("times", "times_too_few", { paid: paidCount });
  if (isInterest(regular)) {
    if (type !== "deposit" || frequency !== "monthly" || amountMinor !== undefined)
      refuseField("basisPoints", "interest_is_monthly");
    return requireWithinLimit(mostMinor ?? 0, family.currency, "mostMinor");
  }
  if (amountMinor === undefined) refuseField("amountMinor", "required");
  if (amountMinor < 0 !== (type === "spend")) refuseField("amountMinor", "amount_sign");
  requireWithinLimit(amountMinor, family.currency);
  if (mostMinor !== undefined) refuseField("mostMinor", "interest_is_monthly");
  if (!regular.note) refuseField("note", "required");
}

function tellOfRegular(scope: CommandScope, regular: Regular, changed?: true): void {
  const { childId, times, state } = regular;
  const words = { ...regularWords(regular), childId };
  if (state === "ended") tell(scope, "child", { kind: "regularEnded", ...words });
  else tell(scope, "child", { kind: "regularSet", ...words, ...rhythmOf(regular), times, changed });
}

export const addRegular = command({
  summary: "Set a regular deposit, spend or interest, and run it if it is due today",
  method: "POST",
  path: "/regulars",
  who: "parent",
  input: z.object({
    id,
    childId: id,
    type: z.enum(["deposit", "spend"]),
    ...rhythmFields,
    startDate: day,
    ...changeable,
  }),
  rule(scope, input) {
    const { draft, actor, today, madeOn } = scope;
    const { childId, type, startDate } = input;
    requireChild(scope, childId);
    draft.requireUnused("regulars", input.id);
    if (draft.find("regulars", { state: "active", childId }).length >= LIMITS.regulars)
      refuse("limit_regulars", { limit: LIMITS.regulars });
    // What was "today" on an offline device still counts.
    if (startDate < latest(earliest(today, madeOn), earliestAllowanceStart(today)))
      refuseField("startDate", "start_in_past");
    const schedule = { id: input.id, childId, type, ...rhythmOf(input), startDate };
    const regular = withChanges(
      { ...schedule, paidCount: 0, state: "active", createdBy: actor.id, editedBy: actor.id },
      input,
    );
    requireSoundRegular(scope, regular);
    tellOfRegular(scope, regular);
    runRegular(byItself(scope), draft.add("regulars", regular));
  },
});

export const editRegular = command({
  summary: "Change a regular entry from its next time on",
  method: "PATCH",
  path: "/regulars/:id",
  who: "parent",
  input: z.object({ id, ...changeable, expect: expected }),
  rule(scope, input) {
    const current = scope.draft.require("regulars", input.id);
    if (current.state === "ended") refuse("regular_ended");
    requireUnchanged(input, current, current.editedBy);
    const next = withChanges(current, input);
    requireSoundRegular(scope, next);
    const state = next.times === next.paidCount ? "ended" : "active";
    const fields = { ...next, state, editedBy: scope.actor.id } as const;
    tellOfRegular(scope, scope.draft.update("regulars", current, fields), true);
  },
});

export const endRegular = command({
  summary: "End a regular entry. What it has written stays",
  method: "DELETE",
  path: "/regulars/:id",
  who: "parent",
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule(scope, input) {
    const current = scope.draft.require("regulars", input.id);
    if (current.state === "ended") alreadySo("regular_ended");
    tellOfRegular(
      scope,
      scope.draft.update("regulars", current, { state: "ended", editedBy: scope.actor.id }),
    );
  },
});

import * as z from "zod/mini";

import { requireChild, requireParent } from "../core/access.ts";
import { command, type CommandScope, requireSeen } from "../core/command.ts";
import { amountOrZero, day, id, note, signedAmount } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import type { Day } from "../time/days.ts";
import { totalMinor } from "./fold.ts";
import { type NewRow, post, spendableMinor, withoutOverdraft } from "./post.ts";
import { CATEGORIES } from "../records/ledger.ts";

export const entryFields = {
  amountMinor: signedAmount,
  category: z.nullish(z.enum(CATEGORIES)),
  note,
  /** On a parent's spend: what the balance cannot cover becomes an advance. */
  advance: z.optional(z.boolean()),
};

/** A device that runs ahead still means today when it says "today". */
export function entryDate({ today, madeOn }: CommandScope, date: Day): Day {
  if (date <= today) return date;
  return date === madeOn ? today : refuseField("date", "future_date");
}

function requireSoundEntry({ family }: CommandScope, { type, kind, amountMinor, note }: NewRow): void {
  requireWithinLimit(amountMinor, family.currency);
  const takesMoneyOut = type === "spend" || kind === "cash" || kind === "advance";
  const hasEitherSign = type === "adjustment" && !takesMoneyOut;
  if (!hasEitherSign && takesMoneyOut !== amountMinor < 0) refuseField("amountMinor", "amount_sign");
  if (type === "adjustment" && !kind && !note) refuseField("note", "note_required");
}

function postWithAdvance(scope: CommandScope, spend: NewRow, coveredMinor: number): void {
  const advance = { ...spend, type: "adjustment", kind: "advance" } as const;
  if (coveredMinor === 0) return void post(scope, advance);
  const advanceId = derivedId(spend.id, "advance");
  post(scope, { ...spend, amountMinor: -coveredMinor, linkedId: advanceId });
  post(scope, {
    ...advance,
    id: advanceId,
    amountMinor: spend.amountMinor + coveredMinor,
    linkedId: spend.id,
  });
}

/** Writes what a person entered. The caller guards against an overdraft. */
export function postEntry(scope: CommandScope, entry: NewRow, advance = false): void {
  scope.draft.requireUnused("transactions", entry.id);
  requireSoundEntry(scope, entry);
  const isSpend = entry.type === "spend";
  const row = {
    ...entry,
    category: isSpend ? (entry.category ?? "other") : undefined,
    createdBy: scope.actor.id,
  };
  const coveredMinor = spendableMinor(scope.draft, entry.childId);
  if (isSpend && advance && coveredMinor < -row.amountMinor) postWithAdvance(scope, row, coveredMinor);
  else post(scope, row);
}

export const recordEntry = command({
  summary: "Record a deposit, spending or an adjustment",
  method: "POST",
  path: "/transactions",
  who: "anyone",
  input: z.object({
    id,
    childId: id,
    type: z.enum(["deposit", "spend", "adjustment"]),
    kind: z.nullish(z.enum(["opening", "cash"])),
    date: day,
    ...entryFields,
  }),
  rule(scope, { advance, ...input }) {
    const mayOverdraw = input.type === "adjustment" || advance;
    if (input.type !== "spend" || advance) requireParent(scope);
    requireChild(scope, input.childId);
    if (input.kind && input.type !== "adjustment") refuseField("kind", "invalid");
    const entry = {
      ...input,
      date: entryDate(scope, input.date),
      kind: input.kind ?? undefined,
      category: input.category ?? undefined,
      note: input.note || undefined,
    };
    if (mayOverdraw) postEntry(scope, entry, advance);
    else
      withoutOverdraft(scope, input.childId, { wantedMinor: -entry.amountMinor }, () =>
        postEntry(scope, entry),
      );
  },
});

export const recordCount = command({
  summary: "Say what a child's total should be, and record the difference",
  method: "POST",
  path: "/children/:childId/count",
  who: "parent",
  input: z.object({
    id,
    childId: id,
    totalMinor: amountOrZero,
    note,
    expect: z.optional(z.object({ totalMinor: z.int() })),
  }),
  rule(scope, input) {
    const { id: childId } = requireChild(scope, input.childId);
    const recordedMinor = totalMinor(scope.draft.require("balances", childId));
    requireSeen(input.expect, { totalMinor: recordedMinor });
    const amountMinor = input.totalMinor - recordedMinor;
    if (amountMinor === 0) refuseField("totalMinor", "count_matches");
    requireWithinLimit(amountMinor, scope.family.currency, "totalMinor");
    postEntry(scope, {
      id: input.id,
      childId,
      amountMinor,
      note: input.note || undefined,
      type: "adjustment",
      kind: "count",
      date: scope.today,
    });
  },
});

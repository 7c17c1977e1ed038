import * as z from "zod/mini";

import { requireChild, requireParent, requireVisible } from "../core/access.ts";
import { command, type CommandScope, requireSeen } from "../core/command.ts";
import { amountOrZero, day, id, note, positiveAmount, signedAmount } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { alreadySo, refuse, refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { tell } from "../news/tell.ts";
import { isLiveGoal } from "../records/goals.ts";
import { CATEGORIES, lineOf } from "../records/ledger.ts";
import { type Day, earliest } from "../time/days.ts";
import { absorbingRow, type Answers, isAbsorbed, questionAbout, setQuestion, writeEntry } from "./counts.ts";
import { totalMinor } from "./fold.ts";
import { LINES } from "./lines.ts";
import { tellOf, told } from "./news.ts";
import { type NewRow, spendableMinor } from "./post.ts";
import { requireEntry } from "./require-entry.ts";
import { shortfallMinor, type Split, spendRows } from "./spend.ts";
import { writeRows } from "./write.ts";

export const category = z.nullish(z.enum(CATEGORIES));

/** A parent's answers: the child may owe afterwards, and it had already happened at the count. */
export const answers = { advance: z.optional(z.boolean()), counted: z.optional(z.boolean()) };

/** Only a parent lends, or says what a count held. */
export function answersOf(scope: CommandScope, { advance, counted }: Answers): Answers {
  if (advance || counted !== undefined) requireParent(scope);
  return { advance, counted };
}

/** A device that runs ahead still means today when it says "today". */
export function entryDate({ today, madeOn }: CommandScope, date: Day): Day {
  if (date <= today) return date;
  return date === madeOn ? today : refuseField("date", "future_date");
}

export function requireSound({ draft, family }: CommandScope, row: NewRow, field = "amountMinor"): void {
  draft.requireUnused("transactions", row.id);
  requireWithinLimit(row.amountMinor, family.currency, field);
  const line = lineOf(row);
  const { sign } = LINES[line];
  if (sign !== "either" && (sign === "out") !== row.amountMinor < 0) refuseField(field, "amount_sign");
  if (line === "adjustment" && !row.note) refuseField("note", "note_required");
}

/** The rows of what a person entered anew. `changeMinor` is what the same write does to the balance before them. */
export function freshRows(
  scope: CommandScope,
  row: NewRow,
  { advance, counted }: Answers,
  changeMinor = 0,
): NewRow[] {
  requireSound(scope, row);
  if (row.type !== "spend") return [{ ...row, category: undefined }];
  const balance = scope.draft.require("balances", row.childId);
  const lends = advance && !isAbsorbed(balance, row, counted);
  const advanceMinor = lends ? shortfallMinor(-row.amountMinor, balance.availableMinor + changeMinor) : 0;
  return spendRows(row, { advanceMinor });
}

function paidFromGoal(scope: CommandScope, spend: NewRow, goalId: string): NewRow[] {
  requireSound(scope, spend);
  const goal = requireVisible(scope, "goals", goalId);
  if (goal.childId !== spend.childId) refuse("not_found");
  if (!isLiveGoal(goal)) refuseField("goalId", "goal_closed");
  const amountMinor = -spend.amountMinor;
  if (amountMinor > goal.savedMinor)
    refuseField("amountMinor", "goal_short", { savedMinor: goal.savedMinor });
  const split: Split = { advanceMinor: 0, goal: { id: goal.id, name: goal.name, amountMinor } };
  return spendRows({ ...spend, leavesGoalOpen: true }, split);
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
    amountMinor: signedAmount,
    category,
    note,
    ...answers,
    goalId: z.nullish(id),
  }),
  rule(scope, input) {
    const { type, goalId } = input;
    if (type !== "spend") requireParent(scope);
    const given = answersOf(scope, input);
    if (input.kind && type !== "adjustment") refuseField("kind", "invalid");
    if (goalId && type !== "spend") refuseField("goalId", "invalid");
    const row: NewRow = {
      id: input.id,
      childId: requireChild(scope, input.childId).id,
      type,
      amountMinor: input.amountMinor,
      date: entryDate(scope, input.date),
      kind: input.kind ?? undefined,
      category: input.category ?? undefined,
      note: input.note || undefined,
      createdBy: scope.actor.id,
    };
    // What is recorded after a count of the same day lies before it only if a parent says so.
    const latestCount = scope.draft.require("balances", row.childId).counts?.at(-1);
    if (given.counted && latestCount?.date === row.date) row.counted = true;
    const rows = goalId ? paidFromGoal(scope, row, goalId) : freshRows(scope, row, given);
    tellOf(scope, writeEntry(scope, { ...given, rows, advance: given.advance || type === "adjustment" }));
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
    if (input.totalMinor === recordedMinor) refuseField("totalMinor", "count_matches");
    const row: NewRow = {
      id: input.id,
      childId,
      type: "adjustment",
      kind: "count",
      amountMinor: input.totalMinor - recordedMinor,
      countedMinor: input.totalMinor,
      note: input.note || undefined,
      // The total is still what its sender saw, so a count that waited in a queue keeps its day.
      date: input.expect ? earliest(scope.today, scope.madeOn) : scope.today,
      createdBy: scope.actor.id,
    };
    requireSound(scope, row, "totalMinor");
    tellOf(scope, writeEntry(scope, { rows: [row], advance: true }));
  },
});

export const answerCountQuestion = command({
  summary: "Say whether an entry that was recorded late had already happened at the count",
  method: "POST",
  path: "/transactions/:id/counted",
  who: "parent",
  input: z.object({ id, counted: z.boolean() }),
  rule(scope, input) {
    const entry = requireEntry(scope, input.id);
    const { childId } = entry.lead;
    const { count, amountMinor } =
      questionAbout(scope.draft.require("balances", childId), entry) ?? alreadySo("already_answered");
    setQuestion(scope, entry);
    if (!input.counted) return;
    writeRows(scope, [absorbingRow(scope, childId, count, amountMinor)], true);
    tell(scope, "child", { kind: "foundInCount", childId, entry: told(entry), amountMinor: -amountMinor });
  },
});

export const transferMoney = command({
  summary: "Move available money from one child to another",
  method: "POST",
  path: "/transfers",
  who: "parent",
  input: z.object({ id, fromChildId: id, toChildId: id, amountMinor: positiveAmount, note }),
  rule(scope, { id, fromChildId, toChildId, amountMinor, note }) {
    const [giver, taker] = [requireChild(scope, fromChildId), requireChild(scope, toChildId)];
    if (giver.id === taker.id) refuseField("toChildId", "same_child");
    const takenId = derivedId(id, "received");
    const shared = {
      type: "adjustment",
      kind: "transfer",
      date: scope.today,
      note: note || undefined,
      createdBy: scope.actor.id,
    } as const;
    const given = {
      id,
      childId: giver.id,
      siblingId: taker.id,
      linkedId: takenId,
      amountMinor: -amountMinor,
    };
    const taken = { id: takenId, childId: taker.id, siblingId: giver.id, linkedId: id, amountMinor };
    requireSound(scope, { ...shared, ...given });
    const availableMinor = spendableMinor(scope.draft, giver.id);
    if (amountMinor > availableMinor) refuseField("amountMinor", "insufficient_balance", { availableMinor });
    for (const side of [given, taken]) tellOf(scope, writeEntry(scope, { rows: [{ ...shared, ...side }] }));
  },
});

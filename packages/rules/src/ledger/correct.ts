import * as z from "zod/mini";

import { requireChild, requireParent } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { expected, requireUnchanged } from "../core/edit.ts";
import { amountOrZero, day, edited, id, note, signedAmount } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { isLiveGoal } from "../records/goals.ts";
import { placeOf } from "../records/ledger.ts";
import { type Answers, isAbsorbed, writeEntry } from "./counts.ts";
import { answers, answersOf, category, entryDate, freshRows, requireSound } from "./entries.ts";
import { type Entry, goalPartsOf, latestOf, valuesOf } from "./entry.ts";
import { sumMinor } from "./fold.ts";
import { LINES } from "./lines.ts";
import { tellOf } from "./news.ts";
import { correctedPayoutRows } from "./payout.ts";
import { type NewRow, reversalOf, spendableMinor } from "./post.ts";
import { requireEntry } from "./require-entry.ts";
import { shortfallMinor, spendRows } from "./spend.ts";
import { goalBoughtBy, requireUndoable, undoingRows } from "./undo.ts";

const correction = z.object({
  id,
  newId: id,
  date: z.optional(day),
  amountMinor: z.optional(signedAmount),
  category,
  note,
  ...answers,
  childId: z.optional(id),
  type: z.optional(z.enum(["deposit", "spend"])),
  totalMinor: z.optional(amountOrZero),
  expect: expected,
});
type Correction = z.output<typeof correction>;

/** The entry as the correction wants it, as one row. */
function wantedRow(scope: CommandScope, entry: Entry, input: Correction): NewRow {
  const { lead, line } = entry;
  const { type: formerType, corrects } = LINES[line];
  const type = input.type ?? formerType;
  if (input.totalMinor !== undefined && line !== "count") refuseField("totalMinor", "invalid");
  const recountedMinor = (input.totalMinor ?? 0) - (lead.countedMinor ?? 0) + entry.amountMinor;
  const keptMinor = type === formerType ? entry.amountMinor : -entry.amountMinor;
  return {
    id: input.newId,
    childId: input.childId ?? lead.childId,
    type,
    kind: type === "adjustment" ? lead.kind : undefined,
    amountMinor: input.totalMinor === undefined ? (input.amountMinor ?? keptMinor) : recountedMinor,
    date: corrects === "amount and note" ? lead.date : entryDate(scope, input.date ?? lead.date),
    category: type === "spend" ? edited(input.category, lead.category) : undefined,
    note: edited(input.note, lead.note),
    createdBy: scope.actor.id,
  };
}

/** The split stays. A lower price shrinks the advance first, and a higher one is paid like a new purchase. */
function correctedSpendRows(scope: CommandScope, entry: Entry, spend: NewRow, given: Answers): NewRow[] {
  const { draft } = scope;
  const [part] = goalPartsOf(entry);
  const { goalId, leavesGoalOpen } = entry.lead;
  const priceMinor = -spend.amountMinor;
  const riseMinor = priceMinor + entry.amountMinor;

  const formerGoalMinor = part?.amountMinor ?? 0;
  const pot = goalId && leavesGoalOpen ? draft.get("goals", goalId) : undefined;
  const inPotMinor = pot && isLiveGoal(pot) ? Math.min(pot.savedMinor, Math.max(0, riseMinor)) : 0;
  const goalMinor = leavesGoalOpen ? Math.min(priceMinor, formerGoalMinor + inPotMinor) : formerGoalMinor;

  const lends = given.advance && !isAbsorbed(draft.require("balances", spend.childId), spend, given.counted);
  const lentMinor = lends ? shortfallMinor(riseMinor - inPotMinor, spendableMinor(draft, spend.childId)) : 0;
  const advanceMinor = Math.max(0, entry.advanceMinor + Math.min(0, riseMinor)) + lentMinor;

  const bought = goalBoughtBy(scope, entry);
  if (bought) draft.update("goals", bought, { purchase: { id: spend.id, date: spend.date, priceMinor } });
  const goal = goalId ? { id: goalId, name: part?.note, amountMinor: goalMinor } : undefined;
  return spendRows({ ...spend, leavesGoalOpen }, { advanceMinor, goal });
}

/** No row is zero, so a count that turns out to have matched stands as two that cancel. */
function correctedCountRows({ lead: former, amountMinor }: Entry, count: NewRow): NewRow[] {
  const lead = { ...count, countedMinor: (former.countedMinor ?? 0) + count.amountMinor - amountMinor };
  if (count.amountMinor !== 0) return [lead];
  const { id, childId, type, kind, date, createdBy } = count;
  const part = { id: derivedId(id, "counted"), childId, type, kind, date, createdBy, linkedId: id };
  return [
    { ...lead, amountMinor: former.amountMinor },
    { ...part, amountMinor: -former.amountMinor },
  ];
}

function replace(scope: CommandScope, former: Entry, wanted: NewRow, given: Answers): void {
  const { lead, line } = former;
  const { periodFrom, coversUntil, regularId, instalment, basisPoints } = lead;
  const row: NewRow = {
    ...{ periodFrom, coversUntil, regularId, instalment, basisPoints },
    ...wanted,
    place: placeOf(lead),
    counted: wanted.date === lead.date ? lead.counted : undefined,
    correctsId: lead.id,
    before: valuesOf(former),
  };
  requireSound(scope, row, line === "count" ? "totalMinor" : "amountMinor");
  let fresh = [row];
  if (row.type === "spend") fresh = correctedSpendRows(scope, former, row, given);
  if (line === "allowance") fresh = correctedPayoutRows(scope, former, row);
  if (line === "count") fresh = correctedCountRows(former, row);
  const reversals = former.rows.map((each) => reversalOf(each, scope.actor.id, row.id));
  const advance = given.advance || row.type === "adjustment";
  tellOf(scope, writeEntry(scope, { ...given, advance, former, rows: [...reversals, ...fresh] }));
}

/** Another child or the other direction is another thing that happened: an undo, and a fresh entry. */
function enterAnew(scope: CommandScope, former: Entry, row: NewRow, given: Answers): void {
  requireParent(scope);
  requireChild(scope, row.childId);
  const { corrects, type } = LINES[former.line];
  const isSameChild = row.childId === former.lead.childId;
  if (corrects !== "anything") refuseField(isSameChild ? "type" : "childId", "invalid");
  if (type === "adjustment" && row.type !== type) refuseField("type", "invalid");

  const undoing = undoingRows(scope, former);
  if (isSameChild) {
    const rows = [...undoing, ...freshRows(scope, row, given, sumMinor(undoing))];
    writeEntry(scope, { ...given, former, rows });
  } else {
    writeEntry(scope, { ...given, former, rows: undoing });
    const advance = given.advance || type === "adjustment";
    writeEntry(scope, { ...given, advance, rows: freshRows(scope, row, given) });
  }
  for (const each of [former.lead, row]) tellOf(scope, requireEntry(scope, each.id));
}

export const correctEntry = command({
  summary: "Undo an entry and record its replacement, in one write",
  method: "POST",
  path: "/transactions/:id/correct",
  who: "anyone",
  input: correction,
  rule(scope, input) {
    const given = answersOf(scope, input);
    const named = requireEntry(scope, input.id);
    // An edit that says what its sender saw can follow someone else's correction of other fields.
    const entry = input.expect ? latestOf(scope.draft, named) : named;
    const { lead, line, reversal } = entry;
    requireUndoable(scope, entry);
    if (reversal) refuse("already_undone", { by: reversal.createdBy });
    const { type, corrects } = LINES[line];
    if (corrects === "nothing") refuse("not_undoable");
    requireUnchanged(input, { ...valuesOf(entry), childId: lead.childId, type }, lead.createdBy);
    const row = wantedRow(scope, entry, input);
    (row.childId === lead.childId && row.type === type ? replace : enterAnew)(scope, entry, row, given);
  },
});

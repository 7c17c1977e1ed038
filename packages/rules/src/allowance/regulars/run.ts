import { paydayDates } from "../rhythm.ts";
import type { Scope } from "../../core/command.ts";
import { derivedId } from "../../core/ids.ts";
import { totalMinor } from "../../ledger/fold.ts";
import { post, spendableMinor } from "../../ledger/post.ts";
import { postSpend } from "../../ledger/spend.ts";
import { largestEntryMinor } from "../../money/currency.ts";
import { tell } from "../../news/tell.ts";
import type { Regular, RegularWords } from "../../records/allowance.ts";
import { type Day, latest, plusDays } from "../../time/days.ts";

export const WHOLE_IN_BASIS_POINTS = 10_000;

export const isInterest = ({ basisPoints }: Pick<Regular, "basisPoints">): boolean =>
  basisPoints !== undefined;

export function regularWords({ type, amountMinor, basisPoints, note }: Regular): RegularWords {
  return { type, amountMinor, basisPoints, note };
}

/** Rounded down, and nothing on a total of zero or less. */
export function interestMinor(
  { basisPoints = 0, mostMinor }: Pick<Regular, "basisPoints" | "mostMinor">,
  heldMinor: number,
  currency: string,
): number {
  const earnedMinor = Math.floor((Math.max(0, heldMinor) * basisPoints) / WHOLE_IN_BASIS_POINTS);
  return Math.min(earnedMinor, mostMinor ?? largestEntryMinor(currency));
}

/** The days on which it has not run yet, without end: one that is skipped uses no instalment. */
function unrunDays(regular: Regular): Generator<Day> {
  return paydayDates(regular, regular.lastRunFor && plusDays(regular.lastRunFor, 1));
}

export function nextRunOf(regular: Regular): Day {
  return unrunDays(regular).next().value as Day;
}

/** The days of a range on which it will run, if none is skipped. */
export function runsIn(regular: Regular, range: { from?: Day; until: Day }): Day[] {
  const days: Day[] = [];
  let left = (regular.times ?? Infinity) - regular.paidCount;
  for (const date of unrunDays(regular)) {
    if (date > range.until || left-- <= 0) break;
    if (date === latest(date, range.from)) days.push(date);
  }
  return days;
}

/** Writes the entry of one day, and says whether there was one. */
function postRegular(scope: Scope, regular: Regular, date: Day): boolean {
  const { draft, family } = scope;
  const { id: regularId, childId, type, category, note, basisPoints, times } = regular;
  const amountMinor =
    regular.amountMinor ??
    interestMinor(regular, totalMinor(draft.require("balances", childId)), family.currency);
  if (amountMinor === 0) return false;
  const words = { ...regularWords(regular), amountMinor, childId };
  const availableMinor = spendableMinor(draft, childId);
  const isShort = availableMinor < -amountMinor;
  if (isShort && !regular.advance) {
    const paydayHeld = draft.find("heldPaydays").some((held) => held.childId === childId) || undefined;
    tell(scope, "child and parents", { kind: "regularSkipped", ...words, date, availableMinor, paydayHeld });
    return false;
  }
  const refId = regularId + date;
  const instalment = times === undefined ? undefined : { number: regular.paidCount + 1, of: times };
  const row = {
    id: derivedId(refId),
    childId,
    date,
    amountMinor,
    category,
    note,
    refId,
    regularId,
    instalment,
  };
  if (type === "deposit") post(scope, { ...row, type, basisPoints });
  else postSpend(scope, { ...row, createdBy: isShort ? regular.createdBy : undefined });
  tell(scope, "child", { kind: "regularPaid", ...words, entryId: row.id, instalment });
  return true;
}

/** Runs a regular entry on each of its days up to today. */
export function runRegular(scope: Scope, stored: Regular): void {
  const { draft, today } = scope;
  let regular = stored;
  for (const date of unrunDays(stored)) {
    if (date > today || regular.state === "ended") break;
    const paidCount = regular.paidCount + Number(postRegular(scope, regular, date));
    const state = paidCount === regular.times ? "ended" : "active";
    regular = draft.update("regulars", regular, { paidCount, state, lastRunFor: date });
  }
}

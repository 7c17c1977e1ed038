import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { postPayout } from "../ledger/payout.ts";
import { tell } from "../news/tell.ts";
import { type Allowance, type HeldPayday, type Payday, savingsOf } from "../records/allowance.ts";
import type { Occurrence } from "../records/chores.ts";
import type { Family } from "../records/family.ts";
import type { Transaction } from "../records/ledger.ts";
import { type Day, type DayRange, earliest, type Instant } from "../time/days.ts";
import { allowanceId } from "./edit.ts";
import { allowanceAsOf, paydaysIn } from "./paydays.ts";
import { termsOn } from "./raise.ts";
import { scoredChores, scoredDays, scoreOf } from "./score.ts";

type Payout = Omit<HeldPayday, "scored" | "owed">;

/** A catch-up may come long after the subscription's end, so the day is worked out from that moment. */
function expiredSince(family: Family, now: Instant): Day | undefined {
  const { subscriptionStatus, paidUntil, trialEndsAt, timeZone } = family;
  if (subscriptionStatus !== "expired") return undefined;
  // Swedish dates are written YYYY-MM-DD.
  return new Date(earliest(paidUntil ?? trialEndsAt, now)).toLocaleDateString("sv-SE", { timeZone });
}

/** The days whose chores can hold a payday. Nobody can tick a chore while the subscription is expired. */
export function holdingDays(allowance: Allowance, payday: Payday): DayRange | undefined {
  if (!allowance.tiedToChores || payday.isBridge) return undefined;
  const days = scoredDays(payday, allowance.tiedSince);
  return days.from <= days.until && (allowance.expiredOn ?? "") < days.from ? days : undefined;
}

export function choresFor({ draft }: Scope, childId: string, days: DayRange): Occurrence[] {
  // Asked for by date alone, so that one query serves every family at a payday.
  return scoredChores(draft.find("occurrences", { date: days }), childId, days);
}

/** Writes a payday's one row, with its automatic saving, and gives what was saved. */
export function writePayout(
  scope: Scope,
  { id, childId, date, amountMinor, periodFrom, coversUntil, savings }: Payout,
  decision: Pick<Transaction, "createdBy" | "note"> = {},
): number {
  const refId = allowanceId(childId) + date;
  const row = { id, childId, date, amountMinor, periodFrom, coversUntil, refId, ...decision };
  return postPayout(scope, row, savings);
}

export function payInFull(scope: Scope, payout: Payout): void {
  const { id: entryId, childId, date, amountMinor } = payout;
  const savedMinor = writePayout(scope, payout);
  tell(scope, "child", { kind: "payday", childId, entryId, date, amountMinor, savedMinor });
}

function payOrHold(scope: Scope, allowance: Allowance, payday: Payday): void {
  const { draft, family, now } = scope;
  const { childId } = allowance;
  const { date, amountMinor } = payday;
  const payout = { ...payday, id: derivedId(allowance.id + date), childId, savings: savingsOf(allowance) };
  const scored = holdingDays(allowance, payday);
  if (!scored || (expiredSince(family, now) ?? date) < date) return payInFull(scope, payout);
  const { done, count, left } = scoreOf(choresFor(scope, childId, scored));
  if (done === count) return payInFull(scope, payout);
  draft.add("heldPaydays", { ...payout, scored, owed: left.map(({ id }) => id) });
  tell(scope, "child and parents", { kind: "paydayHeld", childId, date, amountMinor, done, count });
}

function withExpiredDay({ family, today, now }: Scope, allowance: Allowance): Allowance {
  const since = allowance.tiedToChores && allowance.expiredOn !== today && expiredSince(family, now);
  return since && since <= today ? { ...allowance, expiredOn: today } : allowance;
}

/** Pays or holds every payday up to today, each on its own date and at the amount that held then. */
export function payWhatIsDue(scope: Scope, allowance: Allowance): void {
  const { draft, family, today } = scope;
  const settled = withExpiredDay(scope, allowanceAsOf(allowance, today, family.currency));
  if (settled === allowance) return;
  const { childId, raisedOn } = draft.update("allowances", allowance, settled);
  if (raisedOn !== allowance.raisedOn)
    tell(scope, "child", {
      kind: "allowanceRaised",
      childId,
      amountMinor: termsOn(settled, today).amountMinor,
    });
  for (const payday of paydaysIn(allowance, family.currency, { until: today }))
    payOrHold(scope, allowance, payday);
}

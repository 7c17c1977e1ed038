import { type Allowance, pausesOf, type Payday, type Terms } from "../records/allowance.ts";
import { type Day, daysBetween, earliest, isWithin, latest, plusDays } from "../time/days.ts";
import { amountOn, termsOn, withRaises } from "./raise.ts";
import { paydayFrom, periodEarlier } from "./rhythm.ts";

const bridgeDay = ({ bridges, runsFrom }: Terms): Day | undefined => bridges && runsFrom;

/** The terms' first payday on or after `from`, a bridge included. */
function dueFrom(terms: Terms, from: Day): Day {
  const bridge = bridgeDay(terms);
  return bridge && from <= bridge ? bridge : paydayFrom(terms, from);
}

/** The payday before one of the terms' own, be it a bridge or one of the rhythm before. */
export function paydayBefore(terms: Terms, payday: Day): Day {
  const bridge = bridgeDay(terms);
  if (payday > paydayFrom(terms)) return periodEarlier(terms, payday);
  return bridge && bridge < payday ? bridge : (terms.formerPayday ?? periodEarlier(terms, payday));
}

function paydayOn(allowance: Allowance, date: Day, currency: string): Payday {
  const terms = termsOn(allowance, date);
  const next = paydayFrom(terms, plusDays(date, 1));
  const payday = {
    date,
    amountMinor: amountOn(terms, allowance, date, currency),
    periodFrom: plusDays(latest(paydayBefore(terms, date), allowance.lastPaidFor), 1),
    coversUntil: plusDays(next, -1),
  };
  if (date !== bridgeDay(terms)) return payday;
  const [days, wholeDays] = [daysBetween(date, next), daysBetween(periodEarlier(terms, next), next)];
  return { ...payday, amountMinor: Math.floor((payday.amountMinor * days) / wholeDays), isBridge: true };
}

/** The first payday on or after a day, whether paused or not. */
export function scheduledFrom(allowance: Allowance, from: Day): Day {
  const { pending } = allowance;
  if (!pending) return dueFrom(allowance, from);
  const former = dueFrom(pending.former, from);
  return former < pending.from ? former : dueFrom(allowance, latest(from, pending.from));
}

/**
 * Every payday that is still to be paid, in order and without end.
 * Paying, the editor's preview, the countdown and the calendar all read this one sequence.
 */
export function* unpaidPaydays(allowance: Allowance, currency: string, from?: Day): Generator<Payday> {
  const { paused, pastPauses = [], lastPaidFor, payableFrom, startDate } = allowance;
  if (paused) return;
  const pauses = [...pastPauses, ...pausesOf(allowance)];
  let cursor = latest(lastPaidFor ? plusDays(lastPaidFor, 1) : startDate, from, payableFrom);
  for (;;) {
    const date = scheduledFrom(allowance, cursor);
    const pause = pauses.find((range) => isWithin(date, range));
    const payday = !pause && paydayOn(allowance, date, currency);
    if (payday && payday.amountMinor > 0) yield payday;
    cursor = plusDays(pause?.until ?? date, 1);
  }
}

/** Unpaid paydays up to `until`, and from `from` if that is given. */
export function paydaysIn(
  allowance: Allowance,
  currency: string,
  range: { from?: Day; until: Day },
): Payday[] {
  const paydays: Payday[] = [];
  for (const payday of unpaidPaydays(allowance, currency, range.from)) {
    if (payday.date > range.until) break;
    paydays.push(payday);
  }
  return paydays;
}

/** The next unpaid paydays on or after `from`; none while the pause toggle is on. */
export function nextPaydays(allowance: Allowance, currency: string, count: number, from?: Day): Payday[] {
  const paydays: Payday[] = [];
  for (const payday of unpaidPaydays(allowance, currency, from)) {
    if (paydays.push(payday) >= count) break;
  }
  return paydays;
}

/** A change is pending until the first payday that it alters, adds or leaves out. */
function withChangeover(allowance: Allowance, today: Day): Allowance {
  const { pending, payableFrom } = allowance;
  if (!pending) return allowance;
  const { former, from } = pending;
  if (today < earliest(dueFrom(former, from), dueFrom(allowance, from))) return allowance;
  return { ...allowance, pending: undefined, payableFrom: latest(from, payableFrom) };
}

/**
 * The allowance once its paydays up to today are paid, its raises have run and its changeover has passed.
 * Only the server pays, but an offline device knows from this what the server holds.
 */
export function allowanceAsOf(allowance: Allowance, today: Day, currency: string): Allowance {
  const lastPaidFor = paydaysIn(allowance, currency, { until: today }).at(-1)?.date;
  // Days between the last payday and today may have been paused, and `pastPauses` no longer says so.
  const payableFrom = allowance.pastPauses ? today : allowance.payableFrom;
  const paid = lastPaidFor ? { ...allowance, lastPaidFor, payableFrom, pastPauses: undefined } : allowance;
  return withChangeover(withRaises(paid, today, currency), today);
}

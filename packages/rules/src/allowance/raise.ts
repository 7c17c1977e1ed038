import { largestEntryMinor } from "../money/currency.ts";
import type { Allowance, Terms, YearlyRaise } from "../records/allowance.ts";
import { type Day, dayInYear, latest, plusDays } from "../time/days.ts";

const DAYS_BETWEEN_RAISES = 183;

type Raising = Pick<Allowance, "raise" | "raisedOn">;

/** The year of the raise's last anniversary on or before a day. */
function yearOfRaise({ month, day }: YearlyRaise, through: Day): number {
  const year = Number(through.slice(0, 4));
  return dayInYear(year, month, day) <= through ? year : year - 1;
}

const anniversary = (raise: YearlyRaise, year: number): Day => dayInYear(year, raise.month, raise.day);

function raisesAfter(day: Day, { raisedOn }: Raising): Day {
  return latest(day, raisedOn ? plusDays(raisedOn, DAYS_BETWEEN_RAISES - 1) : undefined);
}

/** What the terms pay on a day, with the yearly raises up to it. */
export function amountOn(terms: Terms, raising: Raising, day: Day, currency: string): number {
  const { raise } = raising;
  if (!raise) return terms.amountMinor;
  const count = yearOfRaise(raise, day) - yearOfRaise(raise, raisesAfter(terms.amountAsOf, raising));
  return Math.min(terms.amountMinor + raise.amountMinor * Math.max(0, count), largestEntryMinor(currency));
}

export function termsOn(allowance: Allowance, day: Day): Terms {
  const { pending } = allowance;
  return pending && day < pending.from ? pending.former : allowance;
}

/** The first raise after today that changes what is paid, and the amount that it leads to. */
export function nextRaise(
  allowance: Allowance,
  today: Day,
  currency: string,
): { date: Day; amountMinor: number } | undefined {
  const { raise } = allowance;
  if (!raise) return undefined;
  for (let year = yearOfRaise(raise, raisesAfter(today, allowance)) + 1; ; year++) {
    const date = anniversary(raise, year);
    const terms = termsOn(allowance, date);
    if (date > terms.amountAsOf) return { date, amountMinor: amountOn(terms, allowance, date, currency) };
  }
}

/** Release 1.0.0 did not record its raises, so one is taken to have run if its day has come since the start. */
export function lastRaiseOf({ raise, raisedOn, amountAsOf, startDate }: Allowance): Day | null {
  if (raisedOn !== undefined || !raise) return raisedOn ?? null;
  const date = anniversary(raise, yearOfRaise(raise, amountAsOf));
  return date > startDate ? date : null;
}

/** Takes the raises up to today into the stored amounts. */
export function withRaises(allowance: Allowance, today: Day, currency: string): Allowance {
  const { raise, pending, amountMinor, revision } = allowance;
  if (!raise) return allowance;
  const raised = <Raised extends Terms>(terms: Raised): Raised => {
    const amountMinor = amountOn(terms, allowance, today, currency);
    return amountMinor === terms.amountMinor ? terms : { ...terms, amountMinor, amountAsOf: today };
  };
  const [newest, former] = [raised(allowance), pending && raised(pending.former)];
  if (newest === allowance && former === pending?.former) return allowance;
  return {
    ...newest,
    pending: pending && former && { ...pending, former },
    raisedOn: anniversary(raise, yearOfRaise(raise, today)),
    beforeRaise: { amountMinor, revision },
    revision: revision + 1,
  };
}

import type { Allowance, Changeover, PendingChange, Rhythm, Terms } from "../records/allowance.ts";
import { type Day, latest, plusDays } from "../time/days.ts";
import { paydayBefore } from "./paydays.ts";
import { isSameRhythm, paydayFrom } from "./rhythm.ts";

export interface WantedTerms {
  amountMinor: number;
  rhythm: Rhythm;
  startDate: Day;
  changeover?: Changeover;
  dropsPickedStart: boolean;
}

export type Plan = Terms & { pending?: PendingChange };

/** Every field is named, so that these terms replace others when they are spread over them. */
export function termsOf(terms: Terms): Terms {
  const { amountMinor, amountAsOf, frequency, weekday, monthDay, startDate } = terms;
  const { runsFrom, bridges, formerPayday } = terms;
  return {
    amountMinor,
    amountAsOf,
    frequency,
    weekday,
    monthDay,
    startDate,
    runsFrom,
    bridges,
    formerPayday,
  };
}

export function withoutChange({ pending, ...allowance }: Allowance): Plan {
  return { ...termsOf(pending?.former ?? allowance), pending: undefined };
}

/** Whether an edit replaces the rule: before the first payout, or before a later start that release 1.0.0 stored. */
export function isReplaceable({ lastPaidFor, pending, startDate }: Allowance, today: Day): boolean {
  return !lastPaidFor || (!pending && startDate > today);
}

/** The editor shows today's amount, raises included. Only at a fresh start is it the amount on the start date. */
function dayOfAmount(current: Allowance | undefined, startDate: Day, today: Day): Day {
  if (current?.lastPaidFor) return today;
  const startsAfresh =
    !current || (current.startDate !== startDate && current.amountAsOf === current.startDate);
  return startsAfresh ? startDate : latest(today, startDate);
}

/** The later start that a parent picked for the pending change. */
export function pickedStartOf({ pending, startDate }: Allowance): Day | undefined {
  return pending && startDate !== pending.former.startDate ? startDate : undefined;
}

function changeTerms(current: Allowance, wanted: WantedTerms, today: Day): Plan {
  const { pending } = current;
  const { amountMinor, rhythm } = wanted;
  const picks = wanted.startDate !== current.startDate && wanted.startDate > today;
  const isUntouched = amountMinor === current.amountMinor && isSameRhythm(rhythm, current);
  if (isUntouched && !picks && !wanted.changeover && !wanted.dropsPickedStart) return current;

  const former = pending?.former ?? termsOf(current);
  const keepsRhythm = isSameRhythm(rhythm, former);
  const rhythmWentBack = keepsRhythm && !isSameRhythm(rhythm, current);
  const changeover = wanted.changeover ?? (pending && !rhythmWentBack ? pending.changeover : "bridge");
  const restarts = changeover === "restart";
  const isNewRhythm = !keepsRhythm || (restarts && rhythm.frequency === "biweekly");
  if (!isNewRhythm && amountMinor === former.amountMinor) return withoutChange(current);

  const keptStart = wanted.dropsPickedStart ? undefined : pickedStartOf(current);
  const picked = picks ? wanted.startDate : keptStart;
  const from = restarts ? latest(today, picked) : paydayFrom(former, latest(plusDays(today, 1), picked));
  const terms: Terms = {
    ...former,
    startDate: picked ?? former.startDate,
    runsFrom: former.runsFrom ?? former.startDate,
    ...(amountMinor !== former.amountMinor && { amountMinor, amountAsOf: from }),
  };
  if (isNewRhythm) {
    const needsBridge = changeover === "bridge" && paydayFrom({ ...rhythm, startDate: from }) !== from;
    Object.assign(terms, rhythm, {
      runsFrom: from,
      bridges: needsBridge || undefined,
      formerPayday: paydayBefore(former, paydayFrom(former, from)),
    });
  }
  return { ...termsOf(terms), pending: { former, from, changeover } };
}

/** The amounts hold today, so a raise that is set today adds nothing for the years before. */
export function withAmountsOfToday(allowance: Allowance, today: Day): Allowance {
  const { pending } = allowance;
  const dated = <Dated extends Terms>(terms: Dated): Dated => ({
    ...terms,
    amountAsOf: latest(terms.amountAsOf, today),
  });
  return { ...dated(allowance), pending: pending && { ...pending, former: dated(pending.former) } };
}

/** What an allowance pays after an edit, so that no day is covered twice and none is left out. */
export function planTerms(current: Allowance | undefined, wanted: WantedTerms, today: Day): Plan {
  if (current && !isReplaceable(current, today))
    return changeTerms(withAmountsOfToday(current, today), wanted, today);
  const { amountMinor, rhythm, startDate } = wanted;
  return termsOf({ ...rhythm, amountMinor, startDate, amountAsOf: dayOfAmount(current, startDate, today) });
}

import { savedShares } from "../ledger/payout.ts";
import {
  type Allowance,
  pausesOf,
  type Payday,
  type PendingChange,
  savingsOf,
} from "../records/allowance.ts";
import { type Goal, isLiveGoal, stillNeededMinor } from "../records/goals.ts";
import { type Day, type DayRange, daysBetween, plusDays, plusMonths } from "../time/days.ts";
import { comingPauses, pausedThrough } from "./pauses.ts";
import { nextPaydays, scheduledFrom, unpaidPaydays } from "./paydays.ts";
import { paydayFrom } from "./rhythm.ts";

const YEARS_FORESEEN = 20;

export interface PaydayOutlook {
  /** Absent while the pause toggle is on. */
  next?: Payday;
  /** The last day of a planned pause that has begun, or that puts the next payday off. */
  pausedUntil?: Day;
  /** The first planned pause after that. */
  comingPause?: DayRange;
}

export function paydayOutlook(allowance: Allowance, currency: string, today: Day): PaydayOutlook {
  const [next] = nextPaydays(allowance, currency, 1);
  if (!next) return {};
  const pauses = pausesOf(allowance);
  const pausedUntil =
    pausedThrough(pauses, scheduledFrom(allowance, plusDays(today, 1))) ?? pausedThrough(pauses, today);
  const comingPause = comingPauses(allowance, today).find(({ from }) => from > (pausedUntil ?? today));
  return { next, pausedUntil, comingPause };
}

/** How a pending change goes: the last day that the former terms cover, a bridge, and the first full payday. */
export function changeOutlook(
  allowance: Allowance,
  { former, from }: PendingChange,
  currency: string,
): { formerUntil: Day; daysBetween: number; bridge?: Payday; first: Payday } {
  const uncoveredFrom = paydayFrom(former, from);
  const paydays = nextPaydays({ ...allowance, paused: false }, currency, 2, from);
  return {
    formerUntil: plusDays(uncoveredFrom, -1),
    // Negative when a restart pays some days a second time.
    daysBetween: daysBetween(uncoveredFrom, paydayFrom(allowance, from)),
    bridge: paydays.find(({ isBridge }) => isBridge),
    first: paydays.find(({ isBridge }) => !isBridge) as Payday,
  };
}

/** The payday on which automatic saving fills a goal, if nothing changes. */
export function goalFullOn(
  goalId: string,
  allowance: Allowance,
  { goals, availableMinor }: { goals: readonly Goal[]; availableMinor: number },
  today: Day,
  currency: string,
): Day | undefined {
  const savings = savingsOf(allowance);
  const filling = goals.filter(isLiveGoal).map((goal) => ({ ...goal }));
  const goal = filling.find(({ id }) => id === goalId);
  if (!goal || stillNeededMinor(goal) === 0 || !savings.some((each) => each.goalId === goalId))
    return undefined;
  const horizon = plusMonths(today, 12 * YEARS_FORESEEN);
  let debtMinor = Math.max(0, -availableMinor);
  for (const { date, amountMinor } of unpaidPaydays(allowance, currency)) {
    if (date > horizon) break;
    const shares = savedShares(savings, filling, amountMinor, -debtMinor);
    for (const each of filling)
      each.savedMinor += shares.find((share) => share.goalId === each.id)?.amountMinor ?? 0;
    debtMinor = Math.max(0, debtMinor - amountMinor);
    if (stillNeededMinor(goal) === 0) return date;
  }
  return undefined;
}

import { sumMinor } from "../ledger/fold.ts";
import { type SavedShare, savedShares } from "../ledger/payout.ts";
import {
  type Allowance,
  type AutoSaving,
  type HeldPayday,
  pausesOf,
  type Payday,
  type PendingChange,
  savingsOf,
} from "../records/allowance.ts";
import { type Goal, stillNeededMinor } from "../records/goals.ts";
import { type Day, type DayRange, daysBetween, plusDays, plusMonths } from "../time/days.ts";
import { heldUntil } from "./held.ts";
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

/** What a child has, and the paydays that are held for them. */
export interface Holdings {
  goals: readonly Goal[];
  availableMinor: number;
  held: readonly HeldPayday[];
}

type Savings = Omit<Holdings, "held">;

function afterPayout(
  { goals, availableMinor }: Savings,
  { savings, amountMinor }: Pick<HeldPayday, "savings" | "amountMinor">,
): Savings {
  const shares = savedShares(savings, goals, amountMinor, availableMinor);
  const shareOf = ({ id }: Goal): number => shares.find(({ goalId }) => goalId === id)?.amountMinor ?? 0;
  return {
    goals: goals.map((goal) => ({ ...goal, savedMinor: goal.savedMinor + shareOf(goal) })),
    availableMinor: availableMinor + amountMinor - sumMinor(shares),
  };
}

/** What the next payout will save. Held paydays are taken to be paid in full before it. */
export function nextShares(savings: AutoSaving[], payoutMinor: number, holdings: Holdings): SavedShare[] {
  const { goals, availableMinor } = holdings.held.reduce<Savings>(afterPayout, holdings);
  return savedShares(savings, goals, payoutMinor, availableMinor);
}

/** The day on which automatic saving fills a goal, if nothing changes. */
export function goalFullOn(
  goalId: string,
  allowance: Allowance,
  holdings: Holdings,
  today: Day,
  currency: string,
): Day | undefined {
  let saved: Savings = holdings;
  const isFull = (): boolean => !saved.goals.some((goal) => goal.id === goalId && stillNeededMinor(goal) > 0);
  if (isFull()) return undefined;
  for (const held of holdings.held) {
    saved = afterPayout(saved, held);
    if (isFull()) return heldUntil(held);
  }
  const savings = savingsOf(allowance);
  if (!savings.some((each) => each.goalId === goalId)) return undefined;
  const horizon = plusMonths(today, 12 * YEARS_FORESEEN);
  for (const { date, amountMinor } of unpaidPaydays(allowance, currency)) {
    if (date > horizon) break;
    saved = afterPayout(saved, { savings, amountMinor });
    if (isFull()) return date;
  }
  return undefined;
}

import {
  type Allowance,
  allowanceAsOf,
  type ChoreScore,
  type Day,
  type DayRange,
  type Goal,
  goalFullOn,
  type HeldPayday,
  type Holdings,
  isWithin,
  type LedgerFilter,
  lineOf,
  listEntries,
  type Month,
  monthOf,
  nextRunOf,
  paydaysIn,
  type Regular,
  runsIn,
  scoredChores,
  scoredDays,
  scoreOf,
  type Transaction,
} from "@pocket/rules";
import { useMemo } from "react";

import { DONE } from "../outcome.ts";
import { ledgerFloorOf } from "../session/history.ts";
import { useOccurrencesByDay } from "./chores.ts";
import { useFetching } from "./fetching.ts";
import { useSession, useSessionState } from "./providers.tsx";
import { useAllowance, useBalance, useGoals, useOwnFamily, useRecords, useToday } from "./records.ts";

export interface ChildPayday {
  childId: string;
  date: Day;
  amountMinor: number;
  /** It waits for chores or a parent. */
  isHeld?: true;
}

const paidIn = (month: Month): LedgerFilter => ({ type: "allowance", month });

/** The paydays of a range of at most two months: what was paid or held up to today, and what will be. */
export function usePaydays({ from, until }: DayRange): ChildPayday[] {
  const { history } = useSession();
  const { currency } = useOwnFamily();
  const allowances = useRecords("allowances");
  const held = useHeldPaydays();
  const rows = useRecords("transactions");
  const coverage = useSessionState(({ cache }) => cache?.coverage);
  const missing = [...allowances.values()]
    .flatMap(({ childId }) => [from, until].map((day) => ({ childId, filter: paidIn(monthOf(day)) })))
    .find(({ childId, filter }) => coverage && ledgerFloorOf(coverage, childId, filter) !== null);
  useFetching(["paydays", missing], !!missing, async () =>
    missing ? history.fetchLedgerPage(missing.childId, missing.filter) : DONE,
  );

  return useMemo(() => {
    const isShown = ({ date }: { date: Day }): boolean => isWithin(date, { from, until });
    const payouts = [...rows.values()].filter((row) => lineOf(row) === "allowance" && isShown(row));
    return [
      ...listEntries(payouts).flatMap(({ lead, reversal }) => (reversal ? [] : lead)),
      ...held.filter(isShown).map((payday) => ({ ...payday, isHeld: true as const })),
      ...[...allowances.values()].flatMap((allowance) =>
        paydaysIn(allowance, currency, { from, until }).map((payday) => ({
          ...payday,
          childId: allowance.childId,
        })),
      ),
    ];
  }, [rows, held, allowances, currency, from, until]);
}

/** The allowance as the server holds it today, also on a device that has been offline over a payday or a raise. */
export function useAllowanceAsOfToday(childId: string): Allowance | undefined {
  const allowance = useAllowance(childId);
  const today = useToday();
  const { currency } = useOwnFamily();
  return useMemo(() => allowance && allowanceAsOf(allowance, today, currency), [allowance, today, currency]);
}

/** One child's, or everyone's, oldest first. */
export function useHeldPaydays(childId?: string): HeldPayday[] {
  const held = useRecords("heldPaydays");
  return useMemo(
    () =>
      [...held.values()]
        .filter((each) => !childId || each.childId === childId)
        .sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1)),
    [held, childId],
  );
}

/** One child's running regular entries, or everyone's, the next first. */
export function useRegulars(childId?: string): Regular[] {
  const regulars = useRecords("regulars");
  return useMemo(
    () =>
      [...regulars.values()]
        .filter((each) => each.state === "active" && (!childId || each.childId === childId))
        .sort((a, b) => (nextRunOf(a) + a.id < nextRunOf(b) + b.id ? -1 : 1)),
    [regulars, childId],
  );
}

export interface RegularDay {
  childId: string;
  date: Day;
  regular: Regular;
}

/** The days of a range on which a running regular entry is still to come, or came last. */
export function useRegularDays({ from, until }: DayRange): RegularDay[] {
  const regulars = useRegulars();
  return useMemo(
    () =>
      regulars.flatMap((regular) => {
        const { childId, lastRunFor } = regular;
        const last = lastRunFor && isWithin(lastRunFor, { from, until }) ? [lastRunFor] : [];
        return [...last, ...runsIn(regular, { from, until })].map((date) => ({ childId, date, regular }));
      }),
    [regulars, from, until],
  );
}

const NO_DAYS = { from: "2000-01-02", until: "2000-01-01" };

/** How a child's unpaid chores of some days stand. Nothing while there are none, or they are being fetched. */
export function useChoreScore(childId: string, days: DayRange | undefined): ChoreScore | undefined {
  const { from, until } = days ?? NO_DAYS;
  const { byDay, isLoading, refusal } = useOccurrencesByDay({ from, until });
  const score = useMemo(
    () => scoreOf(scoredChores([...byDay.values()].flat(), childId, { from, until })),
    [byDay, childId, from, until],
  );
  return score.count > 0 && !isLoading && !refusal ? score : undefined;
}

export function usePayoutScore({
  childId,
  date,
  periodFrom,
}: Pick<Transaction, "childId" | "date" | "periodFrom">): ChoreScore | undefined {
  return useChoreScore(childId, periodFrom ? scoredDays({ date, periodFrom }) : undefined);
}

export function useHoldings(childId: string): Holdings {
  const { live: goals } = useGoals(childId);
  const { availableMinor } = useBalance(childId);
  const held = useHeldPaydays(childId);
  return useMemo(() => ({ goals, availableMinor, held }), [goals, availableMinor, held]);
}

/** The payday on which the present automatic saving fills a goal. */
export function useGoalFullOn({ id, childId }: Pick<Goal, "id" | "childId">): Day | undefined {
  const allowance = useAllowance(childId);
  const holdings = useHoldings(childId);
  const { currency } = useOwnFamily();
  const today = useToday();
  return useMemo(
    () => allowance && goalFullOn(id, allowance, holdings, today, currency),
    [id, allowance, holdings, today, currency],
  );
}

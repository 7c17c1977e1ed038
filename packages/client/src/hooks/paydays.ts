import {
  type DayRange,
  isWithin,
  type LedgerFilter,
  listEntries,
  type Month,
  monthOf,
  type Payday,
  paydaysIn,
} from "@pocket/rules";
import { useMemo } from "react";

import { DONE } from "../outcome.ts";
import { ledgerFloorOf } from "../session/history.ts";
import { useFetching } from "./fetching.ts";
import { useSession, useSessionState } from "./providers.tsx";
import { useOwnFamily, useRecords } from "./records.ts";

export type ChildPayday = Payday & { childId: string };

const paidIn = (month: Month): LedgerFilter => ({ type: "allowance", month });

/** The paydays of a range of at most two months: what was paid up to today, and what will be. */
export function usePaydays({ from, until }: DayRange): ChildPayday[] {
  const { history } = useSession();
  const { currency } = useOwnFamily();
  const allowances = useRecords("allowances");
  const rows = useRecords("transactions");
  const coverage = useSessionState(({ cache }) => cache?.coverage);
  const missing = [...allowances.values()]
    .flatMap(({ childId }) => [from, until].map((day) => ({ childId, filter: paidIn(monthOf(day)) })))
    .find(({ childId, filter }) => coverage && ledgerFloorOf(coverage, childId, filter) !== null);
  useFetching(["paydays", missing], !!missing, async () =>
    missing ? history.fetchLedgerPage(missing.childId, missing.filter) : DONE,
  );

  return useMemo(() => {
    const payouts = [...rows.values()].filter(
      (row) => row.type === "allowance" && isWithin(row.date, { from, until }),
    );
    return [
      ...listEntries(payouts).flatMap(({ row, reversal }) => (reversal ? [] : row)),
      ...[...allowances.values()].flatMap((allowance) =>
        paydaysIn(allowance, currency, { from, until }).map((payday) => ({
          ...payday,
          childId: allowance.childId,
        })),
      ),
    ];
  }, [rows, allowances, currency, from, until]);
}

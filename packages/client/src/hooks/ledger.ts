import {
  LEDGER_PAGE_ROWS,
  type LedgerFilter,
  ledgerMatcher,
  type ListedEntry,
  listEntries,
  type Month,
  type Statement,
  statementOf,
} from "@pocket/rules";
import { useMemo, useState } from "react";

import { isAtOrAfter } from "../cache/chunks.ts";
import type { Outcome } from "../outcome.ts";
import { ledgerFloorOf } from "../session/history.ts";
import { type Fetching, useFetching } from "./fetching.ts";
import { useClient, useSession, useSessionState } from "./providers.tsx";
import { useBalance, useRecords } from "./records.ts";

export interface Ledger extends Fetching {
  /** Newest first. Only an unfiltered list has the balance after each entry. */
  entries: ListedEntry[];
  hasMore: boolean;
  showMore: () => void;
}

/** A child's entries, 50 more at a time: from the cache as far as it reaches, and then from the server. */
export function useLedger(childId: string, { search, type, category, month }: LedgerFilter = {}): Ledger {
  const { history } = useSession();
  const filter = useMemo(
    () => ({ search: search?.trim() || undefined, type, category, month }),
    [search, type, category, month],
  );
  const rows = useRecords("transactions");
  const { availableMinor } = useBalance(childId);
  const floor = useSessionState(({ cache }) =>
    cache ? ledgerFloorOf(cache.coverage, childId, filter) : null,
  );
  const [shown, setShown] = useState({ filter, count: LEDGER_PAGE_ROWS });
  const count = shown.filter === filter ? shown.count : LEDGER_PAGE_ROWS;

  const held = useMemo(() => {
    const matches = ledgerMatcher(filter);
    const own = [...rows.values()].filter(
      (row) => row.childId === childId && isAtOrAfter(row, floor) && matches(row),
    );
    return listEntries(own, Object.values(filter).some(Boolean) ? undefined : availableMinor);
  }, [rows, childId, filter, floor, availableMinor]);

  const isShort = floor !== null && held.length < count;
  return {
    ...useFetching(["ledger", childId, filter, floor], isShort, () =>
      history.fetchLedgerPage(childId, filter),
    ),
    entries: useMemo(() => held.slice(0, count), [held, count]),
    hasMore: floor !== null || held.length > count,
    showMore: () => held.length >= count && setShown({ filter, count: count + LEDGER_PAGE_ROWS }),
  };
}

/** The statement is absent while its month's totals are being fetched. */
export function useStatement(childId: string, month: Month): Fetching & { statement?: Statement } {
  const { history } = useSession();
  const totals = useRecords("totals");
  const balance = useBalance(childId);
  const isHeld = useSessionState(({ cache }) => !cache || cache.coverage.totalsFrom <= month);
  const from = `${month.slice(0, 4)}-01`;
  return {
    ...useFetching(["totals", from], !isHeld, () => history.fetchTotals(from)),
    statement: useMemo(
      () => (isHeld ? statementOf(balance, [...totals.values()], month) : undefined),
      [isHeld, balance, totals, month],
    ),
  };
}

/** Gives a short-lived address from which a browser downloads the child's whole ledger. */
export function useExportLink(childId: string): () => Promise<Outcome<string>> {
  const session = useSession();
  const { serverUrl } = useClient();
  return async () => {
    const link = await session.request<{ path: string }>("path", {
      method: "POST",
      url: `/children/${childId}/export`,
    });
    return link.ok ? { ok: true, value: serverUrl + link.value.path } : link;
  };
}

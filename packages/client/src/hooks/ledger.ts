import {
  type Entry,
  entryOf,
  latestOf,
  LEDGER_PAGE_ROWS,
  type LedgerFilter,
  type ListedEntry,
  listEntries,
  type Month,
  type MoneyRequest,
  sourceOf,
  type Statement,
  statementOf,
} from "@pocket/rules";
import { useMemo, useState } from "react";

import { isAtOrAfter } from "../cache/chunks.ts";
import type { Outcome } from "../outcome.ts";
import { ledgerFloorOf } from "../session/history.ts";
import { type Fetching, useFetching, useOlderRecord } from "./fetching.ts";
import { useClient, useSession, useSessionState } from "./providers.tsx";
import { useBalance, useRecords } from "./records.ts";

export interface Ledger extends Fetching {
  /** Newest first. Only an unfiltered list has the balance after each entry. */
  entries: ListedEntry[];
  hasMore: boolean;
  showMore: () => void;
}

/** A child's entries, 50 more at a time: from the cache as far as it reaches, and then from the server. */
export function useLedger(
  childId: string,
  { search, type, category, line, month }: LedgerFilter = {},
  { isFound, pageSize = LEDGER_PAGE_ROWS }: { isFound?: (entry: Entry) => boolean; pageSize?: number } = {},
): Ledger {
  const { history } = useSession();
  const filter = useMemo(
    () => ({ search: search?.trim() || undefined, type, category, line, month }),
    [search, type, category, line, month],
  );
  const rows = useRecords("transactions");
  const { availableMinor } = useBalance(childId);
  const floor = useSessionState(({ cache }) =>
    cache ? ledgerFloorOf(cache.coverage, childId, filter) : null,
  );
  const [shown, setShown] = useState({ filter, count: pageSize });
  const count = shown.filter === filter ? shown.count : pageSize;

  const held = useMemo(() => {
    const own = [...rows.values()].filter((row) => row.childId === childId && isAtOrAfter(row, floor));
    return listEntries(
      own,
      Object.values(filter).some(Boolean) ? { ...filter, isFound } : { availableMinor },
    );
  }, [rows, childId, filter, isFound, floor, availableMinor]);

  const isShort = floor !== null && held.length < count;
  return {
    ...useFetching(["ledger", childId, filter, floor], isShort, () =>
      history.fetchLedgerPage(childId, filter),
    ),
    entries: useMemo(() => held.slice(0, count), [held, count]),
    hasMore: floor !== null || held.length > count,
    showMore: () => held.length >= count && setShown({ filter, count: count + pageSize }),
  };
}

/** The entry that a row belongs to, as its corrections have left it. What is older than the cache is fetched. */
export function useEntry(rowId: string | undefined): Fetching & { entry?: Entry } {
  const records = useSessionState((state) => state.records);
  const { record, ...fetching } = useOlderRecord("transactions", rowId);
  const entry = useMemo(() => {
    const source = sourceOf(records);
    const named = record && entryOf(source, record);
    return named && latestOf(source, named);
  }, [records, record]);
  const replacement = useOlderRecord("transactions", entry?.reversal?.replacedBy);
  if (entry?.reversal?.replacedBy) return replacement;
  return record && !entry ? { ...fetching, refusal: { code: "not_found" } } : { ...fetching, entry };
}

/** The requests that wait for a parent, oldest first: one child's, or all that the member sees. */
export function useWaitingMoneyRequests(childId?: string): MoneyRequest[] {
  const requests = useRecords("moneyRequests");
  return useMemo(
    () =>
      [...requests.values()]
        .filter((each) => each.status === "waiting" && each.childId === (childId ?? each.childId))
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    [requests, childId],
  );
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

import {
  applyChanges,
  cursorPosition,
  type LedgerFilter,
  type LedgerPage,
  type Month,
  monthRange,
  type MonthTotals,
  newestFirst,
  type Occurrence,
  type RecordLists,
  type Transaction,
  type UndecidedPage,
} from "@pocket/rules";

import { type Cache, changesOf, type Coverage } from "../cache/cache.ts";
import { DONE, type Outcome } from "../outcome.ts";
import type { SessionContext } from "./state.ts";

function ledgerKey(childId: string, { search, type, category, line, month }: LedgerFilter): string {
  const conditions = [search, type, category, line, month];
  return conditions.some(Boolean) ? JSON.stringify([childId, ...conditions]) : childId;
}

/** The cursor down to which the cache holds every row that meets the filter, or null when it holds them all. */
export function ledgerFloorOf({ ledger }: Coverage, childId: string, filter: LedgerFilter): string | null {
  const unfiltered = ledger[childId] ?? null;
  const filtered = ledger[ledgerKey(childId, filter)];
  if (!unfiltered || filtered === null) return null;
  const floor =
    filtered && newestFirst(cursorPosition(filtered), cursorPosition(unfiltered)) > 0 ? filtered : unfiltered;
  return filter.month && floor < filter.month ? null : floor;
}

/** A row that the balance does not hold yet comes with the next sync. */
function rowsHeldBy({ records }: Cache, rows: Transaction[]): Partial<RecordLists> {
  return {
    transactions: rows.filter(({ childId, seq }) => seq <= (records.balances.get(childId)?.rowCount ?? 0)),
  };
}

export function holdsMonth({ occurrences, fetchedMonths }: Coverage, month: Month): boolean {
  const { from, until } = monthRange(month);
  return fetchedMonths.includes(month) || (occurrences.from <= from && until <= occurrences.until);
}

/** Fetches what lies outside a snapshot into the same record store. Sync keeps it current from then on. */
export class History {
  private readonly context: SessionContext;

  constructor(context: SessionContext) {
    this.context = context;
  }

  fetchLedgerPage(childId: string, filter: LedgerFilter): Promise<Outcome> {
    const params = ({ coverage }: Cache): object => ({
      ...filter,
      before: ledgerFloorOf(coverage, childId, filter),
    });
    return this.fetch<LedgerPage>(
      "items",
      `/children/${childId}/transactions`,
      params,
      ({ items, next }, cache) => ({
        lists: rowsHeldBy(cache, items),
        coverage: { ledger: { ...cache.coverage.ledger, [ledgerKey(childId, filter)]: next } },
      }),
    );
  }

  /** An entry is fetched with all its rows, so that the cache never holds half of one. */
  private fetchEntry(rowId: string): Promise<Outcome> {
    return this.fetch<{ items: Transaction[] }>(
      "items",
      `/transactions/${rowId}/rows`,
      () => ({}),
      ({ items }, cache) => ({ lists: rowsHeldBy(cache, items) }),
    );
  }

  /** For every child at once, since the cache records one starting month. */
  async fetchTotals(from: Month): Promise<Outcome> {
    const childIds = [...(this.context.state.cache?.records.balances.keys() ?? [])];
    for (const childId of childIds) {
      const outcome = await this.fetch<{ items: MonthTotals[] }>(
        "items",
        `/children/${childId}/totals`,
        () => ({ from }),
        ({ items }, { coverage }) => ({
          lists: { totals: items },
          coverage: childId === childIds.at(-1) && from < coverage.totalsFrom ? { totalsFrom: from } : {},
        }),
      );
      if (!outcome.ok) return outcome;
    }
    return DONE;
  }

  fetchMonth(month: Month): Promise<Outcome> {
    return this.fetch<{ items: Occurrence[] }>(
      "items",
      "/occurrences",
      () => monthRange(month),
      ({ items }, { coverage }) => ({
        lists: { occurrences: items },
        coverage: { fetchedMonths: [...coverage.fetchedMonths, month] },
      }),
    );
  }

  /** The next page of occurrences that await a decision and are older than a snapshot reaches. */
  fetchOlderUndecided(): Promise<Outcome> {
    return this.fetch<UndecidedPage>(
      "items",
      "/sync/undecided",
      ({ coverage }) => ({ before: coverage.olderUndecided?.before }),
      ({ items, older }) => ({ lists: { occurrences: items }, coverage: { olderUndecided: older } }),
    );
  }

  fetchRecord(collection: "occurrences" | "transactions", id: string): Promise<Outcome> {
    if (collection === "transactions") return this.fetchEntry(id);
    return this.fetch<Occurrence>(
      "id",
      `/occurrences/${id}`,
      () => ({}),
      (record) => ({ lists: { occurrences: [record] } }),
    );
  }

  private async fetch<T>(
    expectedField: keyof T,
    url: string,
    params: (cache: Cache) => object,
    take: (reply: T, cache: Cache) => { lists: Partial<RecordLists>; coverage?: Partial<Coverage> },
  ): Promise<Outcome> {
    const { context } = this;
    const before = context.state.cache;
    if (!before) return DONE;
    const answer = await context.api.request<T>(expectedField, { url, params: params(before) });
    context.noteAnswer(answer);
    if (!answer.ok) return answer;
    const cache = context.state.cache ?? before;
    if (cache.removals !== before.removals) return this.fetch(expectedField, url, params, take);

    const { lists, coverage } = take(answer.value, cache);
    const unknown = changesOf(lists).filter(({ collection, id }) => !cache.records[collection].has(id));
    const records = applyChanges(cache.records, unknown);
    context.show({ cache: { ...cache, records, coverage: { ...cache.coverage, ...coverage } } });
    return DONE;
  }
}

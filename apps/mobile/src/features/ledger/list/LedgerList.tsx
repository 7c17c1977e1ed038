import { useLedger, useToday } from "@pocket/client";
import { entryFinder, useFormat } from "@pocket/i18n";
import { type Day, entriesByDay, type LedgerFilter, type ListedEntry } from "@pocket/rules";
import { EmptyState, PageList, Section, View } from "@pocket/ui";
import { memo, type ReactElement, useDeferredValue, useMemo } from "react";

import { FetchState } from "../../../frame/FetchState.tsx";
import { useEntryWording } from "../use-entry-wording.ts";
import { EntryRow } from "./EntryRow.tsx";
import { LedgerFilters } from "./LedgerFilters.tsx";

// Days' headings and entries that a phone has room for under a child's summary.
const ITEMS_UNDER_SUMMARY = 5;

type Item = { id: string } & (
  { date: Day; totalMinor?: number } | { entry: ListedEntry; first: boolean; last: boolean }
);

function drawItem(item: Item): ReactElement {
  if ("date" in item) return <DayHeading date={item.date} totalMinor={item.totalMinor} />;
  return <EntryRow entry={item.entry} first={item.first} last={item.last} />;
}

export function LedgerList({
  childId,
  filter,
  onFilter,
  summary,
}: {
  childId: string;
  filter: LedgerFilter;
  onFilter: (filter: LedgerFilter) => void;
  /** Scrolls with the entries, above the filters. */
  summary?: ReactElement;
}): ReactElement {
  const wording = useEntryWording();
  const { t } = wording;
  const applied = useDeferredValue(filter);
  const { search } = applied;
  const isFound = useMemo(() => (search ? entryFinder(search, wording) : undefined), [search, wording]);
  const { entries, showMore, hasMore, ...fetching } = useLedger(childId, applied, { isFound });
  const items = useMemo(
    () =>
      entriesByDay(entries).flatMap(({ date, totalMinor, entries: own }, at, days): Item[] => [
        // The last day may go on in the next page.
        { id: date, date, totalMinor: hasMore && at === days.length - 1 ? undefined : totalMinor },
        ...own.map((entry, index) => ({
          id: entry.lead.id,
          entry,
          first: index === 0,
          last: index === own.length - 1,
        })),
      ]),
    [entries, hasMore],
  );
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <PageList
      items={items}
      row={drawItem}
      atFirst={summary ? ITEMS_UNDER_SUMMARY : undefined}
      onEndReached={hasMore ? showMore : undefined}
      header={
        <View className="gap-4">
          {summary}
          <LedgerFilters filter={filter} onChange={onFilter} />
        </View>
      }
      empty={
        hasMore ? undefined : (
          <EmptyState
            icon={isFiltered ? "search" : "wallet"}
            title={t(isFiltered ? "ledger.noMatch" : "ledger.empty")}
            message={t(isFiltered ? "ledger.noMatchBody" : "ledger.emptyBody")}
          />
        )
      }
      footer={
        <View className="pt-4">
          <FetchState {...fetching} />
        </View>
      }
    />
  );
}

const DayHeading = memo(function DayHeading({ date, totalMinor }: { date: Day; totalMinor?: number }) {
  const format = useFormat();
  return (
    <View className="pb-2 pt-section">
      <Section
        title={format.relativeDay(date, useToday())}
        trailing={totalMinor ? format.signedMoney(totalMinor) : undefined}
      />
    </View>
  );
});

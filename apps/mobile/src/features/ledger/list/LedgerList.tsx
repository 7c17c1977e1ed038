import { useLedger, useToday } from "@pocket/client";
import { entryFinder, useFormat } from "@pocket/i18n";
import { type Day, entriesByDay, type LedgerFilter, type ListedEntry } from "@pocket/rules";
import { EmptyState, pageListStyle, Section } from "@pocket/ui";
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { FlatList, View } from "react-native";

import { FetchState } from "../../../frame/FetchState.tsx";
import { useEntryWording } from "../use-entry-wording.ts";
import { EntryRow } from "./EntryRow.tsx";

// What fills a phone's screen. Smaller batches cost a commit and a measurement each.
const ITEMS_AT_ONCE = 8;

type Item = { key: string } & (
  { date: Day; totalMinor?: number } | { entry: ListedEntry; first: boolean; last: boolean }
);

function renderItem({ item }: { item: Item }): ReactElement {
  if ("date" in item) return <DayHeading date={item.date} totalMinor={item.totalMinor} />;
  return <EntryRow entry={item.entry} first={item.first} last={item.last} />;
}

export function LedgerList({
  childId,
  filter,
  header,
}: {
  childId: string;
  filter: LedgerFilter;
  header: ReactElement;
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
        { key: date, date, totalMinor: hasMore && at === days.length - 1 ? undefined : totalMinor },
        ...own.map((entry, index) => ({
          key: entry.lead.id,
          entry,
          first: index === 0,
          last: index === own.length - 1,
        })),
      ]),
    [entries, hasMore],
  );
  // Rows beyond the screen are mounted only for someone who scrolls.
  const [hasScrolled, setScrolled] = useState(false);
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={ITEMS_AT_ONCE}
      maxToRenderPerBatch={ITEMS_AT_ONCE}
      updateCellsBatchingPeriod={16}
      windowSize={hasScrolled ? 5 : 1}
      onScroll={hasScrolled ? undefined : () => setScrolled(true)}
      contentContainerStyle={pageListStyle}
      keyboardShouldPersistTaps="handled"
      onEndReached={hasMore ? showMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasMore ? null : (
          <EmptyState
            icon={isFiltered ? "search" : "wallet"}
            title={t(isFiltered ? "ledger.noMatch" : "ledger.empty")}
            message={t(isFiltered ? "ledger.noMatchBody" : "ledger.emptyBody")}
          />
        )
      }
      ListFooterComponent={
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

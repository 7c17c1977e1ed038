import { useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Entry, recentEntries } from "@pocket/rules";
import { Chip } from "@pocket/ui";
import { type ReactElement, useMemo } from "react";
import { ScrollView } from "react-native";

import { LINE_ICONS } from "../looks.ts";

interface RecentChipsProps {
  childId: string;
  type: "spend" | "deposit";
  onPick: (entry: Entry) => void;
}

/** One tap fills the form as it was for a recent entry. */
export function RecentChips({ childId, type, onPick }: RecentChipsProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const rows = useRecords("transactions");
  const recent = useMemo(
    () =>
      recentEntries(
        [...rows.values()].filter((row) => row.childId === childId),
        type,
      ),
    [rows, childId, type],
  );
  if (recent.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("ledger.recent")}
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-2 px-gutter"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {recent.map((entry) => (
        <Chip
          key={entry.lead.id}
          icon={LINE_ICONS[entry.line]}
          label={`${entry.lead.note ?? t(`terms.lines.${entry.line}`)} ${format.money(Math.abs(entry.amountMinor))}`}
          onPress={() => onPick(entry)}
        />
      ))}
    </ScrollView>
  );
}

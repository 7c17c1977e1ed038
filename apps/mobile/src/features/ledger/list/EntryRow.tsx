import { useIsPending } from "@pocket/client";
import { entryWords } from "@pocket/i18n";
import type { ListedEntry } from "@pocket/rules";
import { ListRow, ListSlice } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { LINE_ICONS, toneOf } from "../looks.ts";
import { useEntryWording } from "../use-entry-wording.ts";

interface EntryRowProps {
  entry: ListedEntry;
  first: boolean;
  last: boolean;
}

/** Entries are folded anew after every write, but rows never change. */
function looksTheSame(a: EntryRowProps, b: EntryRowProps): boolean {
  const compared = ["lead", "reversal", "amountMinor", "shownMinor", "balanceAfterMinor"] as const;
  return (
    a.first === b.first && a.last === b.last && compared.every((name) => a.entry[name] === b.entry[name])
  );
}

export const EntryRow = memo(function EntryRow({ entry, first, last }: EntryRowProps) {
  const { lead, line, reversal, shownMinor, balanceAfterMinor } = entry;
  const wording = useEntryWording();
  const { format } = wording;
  const navigation = useNavigation();
  const { title, details } = entryWords(entry, wording);
  const tone = toneOf(line, shownMinor);
  return (
    <ListSlice first={first} last={last}>
      <ListRow
        testID="entry"
        icon={LINE_ICONS[line]}
        tone={tone}
        title={title}
        titleLines={lead.note ? 2 : undefined}
        subtitle={details.join(" · ")}
        value={format.signedMoney(shownMinor)}
        valueTone={tone === "positive" ? tone : "ink"}
        valueNote={balanceAfterMinor === undefined ? undefined : format.money(balanceAfterMinor)}
        struck={!!reversal}
        pending={useIsPending("transactions", (reversal ?? lead).id)}
        onPress={() => navigation.navigate("EntryDetail", { id: lead.id })}
      />
    </ListSlice>
  );
}, looksTheSame);

import type { Occurrence } from "@pocket/rules";
import { List, ListRow, type ListRowProps, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { OccurrenceList } from "../occurrence/OccurrenceList.tsx";

interface FoldedChoresProps extends Pick<ListRowProps, "icon" | "tone" | "title" | "subtitle" | "status"> {
  occurrences: Occurrence[];
  order: (a: Occurrence, b: Occurrence) => number;
}

/** One row that stands for many chores, and unfolds to list them. */
export function FoldedChores({ occurrences, order, ...row }: FoldedChoresProps): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (occurrences.length === 0) return null;
  return (
    <View className="gap-2">
      <List>
        <ListRow {...row} onPress={() => setOpen(!isOpen)} chevron={!isOpen} />
      </List>
      {isOpen && <OccurrenceList showsDay occurrences={occurrences} order={order} />}
    </View>
  );
}

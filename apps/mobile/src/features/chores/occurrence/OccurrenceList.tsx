import { inPlanOrder } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";
import { Button, List } from "@pocket/ui";
import { type ReactElement, type ReactNode, useState } from "react";

import { OccurrenceRow } from "./OccurrenceRow.tsx";

const SHOWN_AT_FIRST = 6;

/** The first few occurrences in order, and a button for the rest. A hundred rows would make a screen slow to appear. */
export function useFirstFew(
  occurrences: readonly Occurrence[],
  count: number,
  order = inPlanOrder,
): [shown: Occurrence[], more: ReactNode] {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  const rest = occurrences.length - count;
  const isCut = !showsAll && rest > 1;
  return [
    [...occurrences].sort(order).slice(0, isCut ? count : undefined),
    isCut && (
      <Button
        variant="quiet"
        size="small"
        label={t("chores.more", { rest })}
        onPress={() => setShowsAll(true)}
      />
    ),
  ];
}

export function OccurrenceList({
  occurrences,
  order,
  ...row
}: {
  occurrences: readonly Occurrence[];
  showsDay?: boolean;
  ofOneChild?: boolean;
  order?: typeof inPlanOrder;
}): ReactElement {
  const [shown, more] = useFirstFew(occurrences, SHOWN_AT_FIRST, order);
  return (
    <List>
      {shown.map((each) => (
        <OccurrenceRow key={each.id} occurrence={each} {...row} />
      ))}
      {more}
    </List>
  );
}

import { inPlanOrder, useCommand, useMe, useOccurrencesByDay, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, type DayRange, isAway, type Occurrence } from "@pocket/rules";
import { List, ListRow } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { personOf } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";

interface SwapChoiceProps {
  occurrence: Occurrence;
  week: DayRange;
  onDone: () => void;
}

/** Swaps a day with a sibling's turn at the same chore, or with what a sibling has on the same day. */
export function SwapChoice({ occurrence, week, onDone }: SwapChoiceProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const swap = useCommand("swapOccurrences");
  const me = useMe();
  const today = useToday();
  const members = useRecords("members");
  const absences = [...useRecords("absences").values()];
  const all = [...useOccurrencesByDay(week).byDay.values()].flat();
  const [isOpen, setOpen] = useState(false);

  const canGo = (one: Occurrence, to: Occurrence): boolean =>
    !!to.childId &&
    availableActions(one, me, today).includes("handOver") &&
    !isAway(absences, to.childId, one.date) &&
    // Nobody should get a chore twice on one day.
    !all.some(
      ({ childId, title, date }) => childId === to.childId && title === one.title && date === one.date,
    );
  const isSameChore = ({ choreId }: Occurrence): boolean => choreId === occurrence.choreId;
  const partners = all
    .filter((other) => (isSameChore(other) ? other.date >= today : other.date === occurrence.date))
    .filter((other) => canGo(occurrence, other) && canGo(other, occurrence))
    .sort((a, b) => Number(isSameChore(b)) - Number(isSameChore(a)) || inPlanOrder(a, b));
  if (partners.length === 0) return null;

  const name = members.get(occurrence.childId ?? "")?.displayName;
  const swapWith = async (other: Occurrence, otherName?: string): Promise<void> => {
    const swapped = t("board.swapped", { name, other: otherName });
    if (await report(swap({ ...asShown(occurrence), other: asShown(other) }), swapped)) onDone();
  };
  return (
    <List>
      <ListRow
        icon="swap"
        title={t("board.swap")}
        subtitle={isOpen ? t("board.swapHint", { name }) : undefined}
        onPress={() => setOpen(!isOpen)}
      />
      {(isOpen ? partners : []).map((other) => {
        const holder = members.get(other.childId ?? "");
        return (
          <ListRow
            key={other.id}
            testID="swap"
            avatar={holder && personOf(holder)}
            title={[holder?.displayName, format.relativeDay(other.date, today)].join(" · ")}
            subtitle={other.title}
            value={other.rewardMinor > 0 ? format.money(other.rewardMinor) : undefined}
            valueTone="positive"
            onPress={() => void swapWith(other, holder?.displayName)}
          />
        );
      })}
    </List>
  );
}

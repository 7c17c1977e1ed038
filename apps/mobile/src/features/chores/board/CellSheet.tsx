import { useIsPending, useRecord, useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { awaitsDecision, type DayRange, isFinished, type Occurrence } from "@pocket/rules";
import { Button, ChipChoice, List, ListRow, Sheet } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { personOf } from "../../../frame/people.ts";
import { statusTag } from "../looks.ts";
import { OccurrenceActions } from "../occurrence/OccurrenceActions.tsx";
import { RequestCard } from "../occurrence/RequestCard.tsx";
import { SwapChoice } from "./SwapChoice.tsx";

interface CellSheetProps {
  /** A cell holds one occurrence for each child who has the chore that day. */
  ids: string[];
  week: DayRange;
  onClose: () => void;
}

/** What can be done to a chore on one day, without leaving the board. */
export function CellSheet({ ids, week, onClose }: CellSheetProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const records = useRecords("occurrences");
  const members = useRecords("members");
  const occurrences = ids.flatMap((id) => records.get(id) ?? []);
  const [chosenId, setChosenId] = useState(
    () => (occurrences.find(awaitsDecision) ?? occurrences.find((each) => !isFinished(each)))?.id,
  );
  const occurrence = occurrences.find(({ id }) => id === chosenId) ?? occurrences[0];
  // Someone else may remove it, or hand it to a sibling, while the sheet is open.
  const isGone = !occurrence;
  useEffect(() => void (isGone && onClose()), [isGone, onClose]);
  if (!occurrence) return null;

  const openDetails = (): void => {
    onClose();
    navigation.navigate("Occurrence", { id: occurrence.id });
  };
  const options = occurrences.map((each) => {
    const holder = members.get(each.childId ?? "");
    const { icon, label: status } = statusTag(each, t);
    const label = holder?.displayName ?? t("chores.grabs");
    return {
      value: each.id,
      label,
      spokenLabel: `${label}, ${status}`,
      icon,
      avatar: holder && personOf(holder),
    };
  });
  return (
    <Sheet visible title={occurrence.title} onClose={onClose}>
      {options.length > 1 && (
        <ChipChoice
          hideLabel
          label={t("chores.who")}
          options={options}
          value={occurrence.id}
          onChange={setChosenId}
        />
      )}
      <Standing occurrence={occurrence} day={format.longDay(occurrence.date)} />
      {occurrence.request && <RequestCard occurrence={occurrence} />}
      <OccurrenceActions key={occurrence.id} occurrence={occurrence} onDone={onClose} />
      <SwapChoice occurrence={occurrence} week={week} onDone={onClose} />
      <Button variant="quiet" size="small" label={t("board.details")} onPress={openDetails} />
    </Sheet>
  );
}

function Standing({ occurrence, day }: { occurrence: Occurrence; day: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { id, childId, rewardMinor, reason } = occurrence;
  const holder = useRecord("members", childId);
  return (
    <List>
      <ListRow
        icon="grab"
        avatar={holder && personOf(holder)}
        title={holder?.displayName ?? t("chores.grabs")}
        subtitle={reason ? `${day}\n${t("common.quoted", { text: reason })}` : day}
        value={rewardMinor > 0 ? format.money(rewardMinor) : undefined}
        valueTone="positive"
        status={statusTag(occurrence, t)}
        pending={useIsPending("occurrences", id)}
      />
    </List>
  );
}

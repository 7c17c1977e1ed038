import { useCommand, useIsParent, useIsPending, useMe, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, isParent, type Occurrence } from "@pocket/rules";
import { type Action, Button, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { personOf } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { chorePicture } from "../chore-picture.ts";
import { STATUS_LOOKS } from "../looks.ts";
import { useApprove } from "./use-approve.ts";
import { useFinish } from "./use-finish.ts";

const ROOM_FOR_A_PICTURE = 375;

/** An occurrence with the one thing that the member would most likely do to it. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  showsDay,
}: {
  occurrence: Occurrence;
  showsDay?: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const isParent = useIsParent();
  const { id, childId, title, status, rewardMinor, reason, note, date, request } = occurrence;
  const holder = useRecord("members", childId);
  const facts = [
    isParent && (holder?.displayName ?? t("chores.grabs")),
    !isParent && !holder && !showsDay && t("chores.grabs"),
    showsDay && date !== today && format.relativeDay(date, today),
    rewardMinor > 0 && format.money(rewardMinor),
    request && t("chores.events.ask"),
    occurrence.skippedForAbsence && t("away.title"),
  ];
  const lines = [facts.filter(Boolean).join(" · "), reason ? t("common.quoted", { text: reason }) : note];
  const action = useMainAction(occurrence);
  const { width, fontScale } = useWindowDimensions();
  const hasPicture = width >= ROOM_FOR_A_PICTURE * fontScale;
  // A child's big Done says by itself that the chore is open.
  const isPlainlyOpen = !isParent && status === "open" && action;
  return (
    <ListRow
      testID="occurrence"
      title={title}
      subtitle={lines.filter(Boolean).join("\n")}
      avatar={hasPicture && isParent && holder ? personOf(holder) : undefined}
      icon={hasPicture ? chorePicture(title) : undefined}
      status={isPlainlyOpen ? undefined : { ...STATUS_LOOKS[status], label: t(`terms.statuses.${status}`) }}
      pending={useIsPending("occurrences", id)}
      onPress={() => navigation.navigate("Occurrence", { id })}
      trailing={
        action && (
          <Button
            size={isPlainlyOpen && childId ? "large" : "small"}
            variant={(isParent ? status === "done" : childId) ? "positive" : "outline"}
            spokenLabel={`${action.label}: ${title}`}
            {...action}
          />
        )
      }
    />
  );
});

function useMainAction(occurrence: Occurrence): Action | undefined {
  const t = useText();
  const report = useReport();
  const approve = useApprove();
  const finish = useFinish();
  const claim = useCommand("claimOccurrence");
  const me = useMe();
  const available = availableActions(occurrence, me, useToday());
  const { childId, status } = occurrence;
  if (isParent(me))
    return childId && available.includes("approve")
      ? { label: t("approvals.approve"), onPress: () => approve([occurrence]) }
      : undefined;
  if (available.includes("claim"))
    return { label: t("chores.actions.claim"), onPress: () => report(claim(asShown(occurrence))) };
  if (available.includes("done"))
    return {
      label: t(status === "rejected" ? "chores.tryAgain" : "chores.actions.done"),
      onPress: () => finish(occurrence),
    };
  return undefined;
}

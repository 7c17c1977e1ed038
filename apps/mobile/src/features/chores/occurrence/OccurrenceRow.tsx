import { useCommand, useIsParent, useIsPending, useMe, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, isMoved, isParent, type Occurrence } from "@pocket/rules";
import { type Action, Button, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { personOf } from "../../../frame/people.ts";
import { pictureOf } from "../../../frame/pictures/pictures.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { statusTag } from "../looks.ts";
import { useApprove } from "./use-approve.ts";
import { useFinish } from "./use-finish.ts";

const ROOM_FOR_A_PICTURE = 375;
const BEGINNING = /^.{0,60}(?=\s|$)|^.{60}/u;

/** A list shows how a long text begins, and the day's own page all of it. */
function beginningOf(text: string): string {
  const [beginning = text] = BEGINNING.exec(text) ?? [];
  return beginning === text ? text : `${beginning}…`;
}

/** An occurrence with the one thing that the member would most likely do to it. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  showsDay,
  ofOneChild,
}: {
  occurrence: Occurrence;
  showsDay?: boolean;
  /** The list already says whose it is. */
  ofOneChild?: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const isParent = useIsParent();
  const { id, childId, title, status, rewardMinor, reason, date, request } = occurrence;
  const { note, picture } = useRecord("chores", occurrence.choreId) ?? occurrence;
  const { icon, tone } = pictureOf("chore", title, picture);
  const holder = useRecord("members", childId);
  const namesHolder = isParent && !(ofOneChild && holder);
  const facts = [
    namesHolder && (holder?.displayName ?? t("chores.grabs")),
    !isParent && !holder && !showsDay && t("chores.grabs"),
    showsDay && date !== today && format.relativeDay(date, today),
    rewardMinor > 0 && format.money(rewardMinor),
    isMoved(occurrence) && t("chores.events.move"),
    request && t("chores.events.ask"),
    occurrence.skippedForAbsence && t("away.title"),
  ];
  const lines = [
    facts.filter(Boolean).join(" · "),
    reason ? t("common.quoted", { text: beginningOf(reason) }) : note && beginningOf(note),
  ];
  const action = useMainAction(occurrence);
  const { width, fontScale } = useWindowDimensions();
  const hasPicture = width >= ROOM_FOR_A_PICTURE * fontScale;
  // Its button says by itself that the chore is still to do.
  const isPlainlyOpen = status === "open" && action;
  return (
    <ListRow
      testID="occurrence"
      title={title}
      subtitle={lines.filter(Boolean).join("\n")}
      avatar={hasPicture && namesHolder && holder ? personOf(holder) : undefined}
      icon={hasPicture ? icon : undefined}
      tone={tone}
      status={isPlainlyOpen ? undefined : statusTag(occurrence, t)}
      pending={useIsPending("occurrences", id)}
      onPress={() => navigation.navigate("Occurrence", { id })}
      trailing={
        action && (
          <Button
            size={isPlainlyOpen && !isParent && childId ? "large" : "small"}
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
      ? {
          label: t(status === "done" ? "approvals.approve" : "chores.markDone"),
          onPress: () => approve([occurrence]),
        }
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

import { useIsParent, useMe, useRecord, useRecords, useSession, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import {
  asShown,
  availableActions,
  isAway,
  isFinished,
  type Occurrence,
  type OccurrenceAction,
  onlyIdOf,
} from "@pocket/rules";
import { Button, Chip, FieldFrame, hideToast, type IconName, List, ListRow, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { useChildOptions } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { useOwingQuestion } from "../../ledger/index.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { DecisionSheet } from "./DecisionSheet.tsx";
import { AskSheet, MoveSheet } from "./plan-sheets.tsx";
import { useApprove } from "./use-approve.ts";
import { useFinish } from "./use-finish.ts";

const ONE_TAP = {
  takeBack: ["takeBackDone", "undo"],
  giveBack: ["giveBackOccurrence", "grab"],
  skip: ["skipOccurrence", "skip"],
  unskip: ["unskipOccurrence", "retry"],
} as const;

interface OccurrenceActionsProps {
  occurrence: Occurrence;
  /** Called once an action has been taken. */
  onDone?: () => void;
}

export function OccurrenceActions({ occurrence, onDone }: OccurrenceActionsProps): ReactElement {
  const t = useText();
  const report = useReport();
  const session = useSession();
  const navigation = useNavigation();
  const approve = useApprove();
  const finish = useFinish();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const { id, choreId, childId, status, request, candidates } = occurrence;
  const chore = useRecord("chores", choreId);
  const others = useChildOptions().filter(({ value }) => value !== childId);
  const available = availableActions(occurrence, useMe(), useToday());
  const can = (action: OccurrenceAction): boolean => available.includes(action);
  const [sheet, setSheet] = useState<"decide" | "move" | "ask">();
  const open = (name: typeof sheet): (() => void) => whenSubscribed(() => setSheet(name));
  const inSheet = { occurrence, onClose: () => setSheet(undefined), onDone };
  const owing = useOwingQuestion();
  const undo = (): Promise<boolean> =>
    owing.attempt((advance) => session.submit("undoApproval", { ...asShown(occurrence), advance }));

  const taking = (action: () => Promise<boolean>) => async (): Promise<void> => {
    // An approval's toast would go on offering its undo.
    hideToast();
    if (await action()) onDone?.();
  };
  const row = (icon: IconName, title: string, onPress: () => unknown): ReactElement => (
    <ListRow key={title} icon={icon} title={title} onPress={onPress} />
  );
  const canApprove = can("approve") && !!childId;
  const possibleDoers =
    can("approve") && !childId ? others.filter(({ value }) => candidates?.includes(value)) : [];
  const isSettledOneOff = occurrence.isFixed || (chore && onlyIdOf(chore) === id && isFinished(occurrence));
  const planAgain = whenSubscribed(() => {
    onDone?.();
    navigation.navigate("ChoreEditor", { like: id });
  });

  const rows = [
    canApprove &&
      row("edit", t(can("reject") ? "approvals.rejectOrChange" : "approvals.changeReward"), open("decide")),
    isParent &&
      childId &&
      can("done") &&
      row(
        "check",
        t("chores.onlyDone"),
        taking(() => finish(occurrence)),
      ),
    can("move") && row("move", t("chores.move"), open("move")),
    can("ask") && !request && row("move", t("chores.ask"), open("ask")),
    can("undoApproval") && row("undo", t("chores.actions.undoApproval"), taking(undo)),
    ...(Object.keys(ONE_TAP) as (keyof typeof ONE_TAP)[]).filter(can).map((action) => {
      const [name, icon] = ONE_TAP[action];
      const title = t(isParent && action === "giveBack" ? "chores.offerAgain" : `chores.actions.${action}`);
      return row(
        icon,
        title,
        taking(() => report(session.submit(name, asShown(occurrence)))),
      );
    }),
    isParent && isSettledOneOff && row("retry", t("chores.planAgain"), planAgain),
  ].filter(Boolean);

  return (
    <>
      {canApprove && (
        <Button
          variant={status === "done" ? "positive" : "outline"}
          icon="check"
          label={t(status === "done" ? "approvals.approve" : "chores.markDone")}
          onPress={taking(() => approve([occurrence]))}
        />
      )}
      {possibleDoers.map(({ value, label: name }) => (
        <Button
          key={value}
          variant="outline"
          icon="check"
          label={t("chores.markDoneFor", { name })}
          onPress={taking(() => approve([occurrence], value))}
        />
      ))}
      {!isParent && can("claim") && (
        <Button
          icon="grab"
          label={t("chores.actions.claim")}
          onPress={taking(() => report(session.submit("claimOccurrence", asShown(occurrence))))}
        />
      )}
      {!isParent && childId && can("done") && (
        <Button
          variant="positive"
          icon="check"
          label={t(status === "rejected" ? "chores.tryAgain" : "chores.actions.done")}
          onPress={taking(() => finish(occurrence))}
        />
      )}
      {can("handOver") && others.length > 0 && (
        <HandOver
          occurrence={occurrence}
          onPick={(to) =>
            taking(() =>
              report(session.submit("handOverOccurrence", { ...asShown(occurrence), childId: to })),
            )()
          }
        />
      )}
      {owing.dialog}
      {rows.length > 0 && <List>{rows}</List>}
      {sheet === "decide" && <DecisionSheet {...inSheet} />}
      {sheet === "move" && <MoveSheet {...inSheet} />}
      {sheet === "ask" && <AskSheet {...inSheet} />}
    </>
  );
}

/** One tap on a child gives them the day. */
function HandOver({
  occurrence,
  onPick,
}: {
  occurrence: Occurrence;
  onPick: (childId: string) => unknown;
}): ReactElement {
  const t = useText();
  const absences = [...useRecords("absences").values()];
  const others = useChildOptions().filter(({ value }) => value !== occurrence.childId);
  const label = t(occurrence.childId ? "chores.handOver" : "chores.giveTo");
  return (
    <FieldFrame label={label}>
      <View className="flex-row flex-wrap gap-2">
        {others.map(({ value, label: name }) => {
          const isOut = isAway(absences, value, occurrence.date);
          const shown = isOut ? t("away.isAway", { name }) : name;
          return (
            <Chip
              key={value}
              icon="swap"
              label={shown}
              spokenLabel={`${label}: ${shown}`}
              disabled={isOut}
              onPress={() => onPick(value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

import { useIsParent, useMe, useSession, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { asShown, availableActions, type Occurrence, type OccurrenceAction } from "@pocket/rules";
import { Button, ConfirmDialog, hideToast, List, ListRow } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { useChildOptions } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { useAdjustmentOffer } from "../../ledger/index.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { DecisionSheet } from "./DecisionSheet.tsx";
import { AskSheet, HandOverSheet, MoveSheet } from "./plan-sheets.tsx";
import { useApprove } from "./use-approve.ts";
import { useFinish } from "./use-finish.ts";

const ONE_TAP = {
  takeBack: ["takeBackDone", "undo"],
  undoApproval: ["undoApproval", "undo"],
  giveBack: ["giveBackOccurrence", "grab"],
  skip: ["skipOccurrence", "skip"],
  unskip: ["unskipOccurrence", "retry"],
} as const;

export function OccurrenceActions({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const report = useReport();
  const session = useSession();
  const approve = useApprove();
  const finish = useFinish();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const others = useChildOptions().filter(({ value }) => value !== occurrence.childId);
  const available = availableActions(occurrence, useMe(), useToday());
  const can = (action: OccurrenceAction): boolean => available.includes(action);
  const [sheet, setSheet] = useState<"decide" | "move" | "handOver" | "ask">();
  const open = (name: typeof sheet): (() => void) => whenSubscribed(() => setSheet(name));
  const inSheet = { occurrence, onClose: () => setSheet(undefined) };
  const { childId, status, request, offeredTo } = occurrence;
  const offer = useAdjustmentOffer({ ...occurrence, line: "reward", takeOffMinor: occurrence.rewardMinor });
  const act = (action: keyof typeof ONE_TAP): void => {
    // An approval's toast would go on offering its undo.
    hideToast();
    void offer.attempt(session.submit(ONE_TAP[action][0], asShown(occurrence)));
  };
  const canApprove = can("approve") && !!childId;

  const possibleDoers = can("approve") ? others.filter(({ value }) => offeredTo?.includes(value)) : [];

  const rows = [
    canApprove && (
      <ListRow
        key="decide"
        icon="edit"
        title={t(can("reject") ? "approvals.rejectOrChange" : "approvals.changeReward")}
        onPress={open("decide")}
      />
    ),
    isParent && childId && can("done") && (
      <ListRow key="done" icon="check" title={t("chores.onlyDone")} onPress={() => finish(occurrence)} />
    ),
    can("move") && <ListRow key="move" icon="move" title={t("chores.move")} onPress={open("move")} />,
    can("handOver") && others.length > 0 && (
      <ListRow
        key="handOver"
        icon="swap"
        title={t(childId ? "chores.handOver" : "chores.giveTo")}
        onPress={open("handOver")}
      />
    ),
    can("ask") && !request && <ListRow key="ask" icon="move" title={t("chores.ask")} onPress={open("ask")} />,
    ...(Object.keys(ONE_TAP) as (keyof typeof ONE_TAP)[])
      .filter(can)
      .map((action) => (
        <ListRow
          key={action}
          icon={ONE_TAP[action][1]}
          title={t(`chores.actions.${action}`)}
          onPress={() => act(action)}
        />
      )),
  ].filter(Boolean);

  return (
    <>
      {canApprove && (
        <Button
          variant="positive"
          icon="check"
          label={t("approvals.approve")}
          onPress={() => approve([occurrence])}
        />
      )}
      {possibleDoers.map(({ value, label: name }) => (
        <Button
          key={value}
          variant="positive"
          icon="check"
          label={t("approvals.approveFor", { name })}
          onPress={() => approve([occurrence], value)}
        />
      ))}
      {!isParent && can("claim") && (
        <Button
          icon="grab"
          label={t("chores.actions.claim")}
          onPress={() => report(session.submit("claimOccurrence", asShown(occurrence)))}
        />
      )}
      {!isParent && childId && can("done") && (
        <Button
          variant="positive"
          icon="check"
          label={t(status === "rejected" ? "chores.tryAgain" : "chores.actions.done")}
          onPress={() => finish(occurrence)}
        />
      )}
      {rows.length > 0 && <List>{rows}</List>}
      {offer.dialog && <ConfirmDialog visible onClose={offer.dismiss} {...offer.dialog} />}
      {sheet === "decide" && <DecisionSheet {...inSheet} />}
      {sheet === "handOver" && <HandOverSheet {...inSheet} options={others} />}
      {sheet === "move" && <MoveSheet {...inSheet} />}
      {sheet === "ask" && <AskSheet {...inSheet} />}
    </>
  );
}

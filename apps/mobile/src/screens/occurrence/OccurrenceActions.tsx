import { useSession, useChildren, useIsParent, useMe, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, type Occurrence } from "@pocket/rules";
import { Button, ChipChoice, DateField } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useReport } from "../../shell/refusals.tsx";

const ONE_TAP = {
  claim: "claimOccurrence",
  done: "markDone",
  approve: "approveOccurrence",
  takeBack: "takeBackDone",
  giveBack: "giveBackOccurrence",
  undoApproval: "undoApproval",
  skip: "skipOccurrence",
  unskip: "unskipOccurrence",
} as const;
const NEED_A_CHILD = ["claim", "done", "approve"];

export function OccurrenceActions({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const session = useSession();
  const children = useChildren();
  const available = availableActions(occurrence, useMe(), today);
  const lacksChild = useIsParent() && !occurrence.childId;
  const shown = asShown(occurrence);
  const taps = (Object.keys(ONE_TAP) as (keyof typeof ONE_TAP)[]).filter(
    (action) => available.includes(action) && !(lacksChild && NEED_A_CHILD.includes(action)),
  );
  const others = children
    .filter(({ id }) => id !== occurrence.childId)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <>
      <View className="gap-2">
        {taps.map((action) => (
          <Button
            key={action}
            variant={NEED_A_CHILD.includes(action) ? "positive" : "outline"}
            label={t(`chores.actions.${action}`)}
            onPress={() => report(session.submit(ONE_TAP[action], shown))}
          />
        ))}
      </View>
      {available.includes("move") && (
        <DateField
          label={t("chores.move")}
          min={today}
          value={occurrence.date}
          text={format.relativeDay(occurrence.date, today)}
          onChange={(date) => report(session.submit("moveOccurrence", { ...shown, date }))}
        />
      )}
      {available.includes("handOver") && others.length > 0 && (
        <ChipChoice
          label={t("chores.handOver")}
          options={others}
          value={undefined}
          onChange={(childId) => report(session.submit("handOverOccurrence", { ...shown, childId }))}
        />
      )}
    </>
  );
}

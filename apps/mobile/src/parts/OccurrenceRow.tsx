import { useCommand, useIsParent, useIsPending, useMe, useNameOf, useToday } from "@pocket/client";
import { feelSuccess } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, type Occurrence } from "@pocket/rules";
import { Button, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { STATUS_LOOKS } from "./looks.ts";
import { useReport } from "../shell/refusals.tsx";

export function OccurrenceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const navigation = useNavigation();
  const today = useToday();
  const markDone = useCommand("markDone");
  const { id, childId, title, status, rewardMinor, reason, note, date } = occurrence;
  const isParent = useIsParent();
  const holder = useNameOf()(childId) ?? t("chores.grabs");
  const canFinish = availableActions(occurrence, useMe(), today).includes("done") && (!!childId || !isParent);
  const finish = async (): Promise<unknown> => (await report(markDone(asShown(occurrence)))) && feelSuccess();
  const facts = [
    (isParent || !childId) && holder,
    date !== today && format.relativeDay(date, today),
    rewardMinor > 0 && format.money(rewardMinor),
    reason ?? note,
  ];
  return (
    <ListRow
      title={title}
      subtitle={facts.filter(Boolean).join(" · ")}
      status={{ ...STATUS_LOOKS[status], label: t(`terms.statuses.${status}`) }}
      pending={useIsPending("occurrences", id)}
      onPress={() => navigation.navigate("Occurrence", { id })}
      trailing={
        canFinish && (
          <Button
            size="small"
            variant="positive"
            icon="check"
            label={t("chores.done")}
            spokenLabel={`${t("chores.done")}: ${title}`}
            onPress={finish}
          />
        )
      }
    />
  );
}

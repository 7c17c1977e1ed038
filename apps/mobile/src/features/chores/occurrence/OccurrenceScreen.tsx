import { useIsParent, useIsPending, useNameOf, useOlderRecord, useRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";
import { type IconActionProps, List, ListRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Gone } from "../../../frame/Gone.tsx";
import { personOf } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { STATUS_LOOKS } from "../looks.ts";
import { OccurrenceActions } from "./OccurrenceActions.tsx";
import { RequestCard } from "./RequestCard.tsx";

export function OccurrenceScreen({ route }: ScreenProps<"Occurrence">): ReactElement {
  const { record, ...fetching } = useOlderRecord("occurrences", route.params.id);
  return record ? <OccurrenceDetail occurrence={record} /> : <Gone fetching={fetching} />;
}

function OccurrenceDetail({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const {
    id,
    title,
    date,
    status,
    childId,
    choreId,
    rewardMinor,
    note,
    request,
    skippedForAbsence,
    history = [],
  } = occurrence;
  const chore = useRecord("chores", choreId);
  const holder = useRecord("members", childId);
  const edit: IconActionProps = {
    icon: "edit",
    label: t("chores.edit"),
    onPress: useWhenSubscribed()(() => navigation.navigate("ChoreEditor", { id: choreId })),
  };
  const quoted = (text?: string): string | undefined => text && t("common.quoted", { text });
  return (
    <Screen
      title={title}
      subtitle={format.longDay(date)}
      actions={useIsParent() && chore?.active ? [edit] : []}
    >
      <List>
        <ListRow
          icon="grab"
          avatar={holder && personOf(holder)}
          title={holder?.displayName ?? t("chores.grabs")}
          subtitle={skippedForAbsence ? t("away.title") : quoted(occurrence.reason)}
          value={rewardMinor > 0 ? format.money(rewardMinor) : t("chores.unpaid")}
          valueTone={rewardMinor > 0 ? "positive" : "muted"}
          status={{ ...STATUS_LOOKS[status], label: t(`terms.statuses.${status}`) }}
          pending={useIsPending("occurrences", id)}
        />
        {!!note && <ListRow icon="note" tone="neutral" title={note} />}
      </List>
      {request && <RequestCard occurrence={occurrence} />}
      <OccurrenceActions occurrence={occurrence} />
      {history.length > 0 && (
        <Section title={t("chores.history")}>
          <List>
            {history.map(({ action, by, at, reason, date, formerRewardMinor }, index) => (
              <ListRow
                key={index}
                title={[t(`chores.events.${action}`), date && format.shortDay(date)]
                  .filter(Boolean)
                  .join(": ")}
                subtitle={[
                  nameOf(by) ?? t("common.formerMember"),
                  format.moment(at),
                  formerRewardMinor !== undefined &&
                    t("ledger.formerly", { amount: format.money(formerRewardMinor) }),
                  quoted(reason),
                ]
                  .filter(Boolean)
                  .join(" · ")}
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}

import { useIsParent, useIsPending, useNameOf, useOlderRecord, useRecord, useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isMoved, type Occurrence, ownerOf } from "@pocket/rules";
import { EmptyState, type IconActionProps, List, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Gone } from "../../../frame/Gone.tsx";
import { personOf } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { statusTag } from "../looks.ts";
import { OccurrenceActions } from "./OccurrenceActions.tsx";
import { OccurrenceHistory } from "./OccurrenceHistory.tsx";
import { RequestCard } from "./RequestCard.tsx";

export function OccurrenceScreen({ route }: ScreenProps<"Occurrence">): ReactElement {
  const t = useText();
  const { id } = route.params;
  const { record, ...fetching } = useOlderRecord("occurrences", id);
  // A child loses sight of a day that goes to a sibling, and only their news says so.
  const heard = [...useRecords("news").values()].filter(
    ({ about }) => "occurrenceId" in about && about.occurrenceId === id,
  );
  const loss = heard.find(
    ({ about: { kind }, at }) =>
      (kind === "offerTaken" || kind === "choreTakenAway") && heard.every((other) => other.at <= at),
  );
  if (record) return <OccurrenceDetail occurrence={record} />;
  if (!loss) return <Gone fetching={fetching} />;
  const what = loss.about.kind === "offerTaken" ? "taken" : "passedOn";
  return (
    <Screen>
      <EmptyState icon="grab" title={t(`chores.${what}Title`)} message={t(`chores.${what}Body`)} />
    </Screen>
  );
}

function OccurrenceDetail({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const { id, title, date, childId, choreId, rewardMinor, reason, request, history = [] } = occurrence;
  const chore = useRecord("chores", choreId);
  const { note } = chore ?? occurrence;
  const owner = ownerOf(occurrence);
  const holder = useRecord("members", childId);
  const edit: IconActionProps = {
    icon: "edit",
    label: t("chores.edit"),
    onPress: useWhenSubscribed()(() => navigation.navigate("ChoreEditor", { id: choreId })),
  };
  const facts = [
    occurrence.skippedForAbsence && t("away.title"),
    owner !== childId && t("chores.inPlaceOf", { name: nameOf(owner) }),
    isMoved(occurrence) && t("chores.movedFrom", { day: format.shortDay(occurrence.originalDate) }),
    reason && t("common.quoted", { text: reason }),
  ];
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
          subtitle={facts.filter(Boolean).join("\n")}
          value={rewardMinor > 0 ? format.money(rewardMinor) : t("chores.unpaid")}
          valueTone={rewardMinor > 0 ? "positive" : "muted"}
          status={statusTag(occurrence, t)}
          pending={useIsPending("occurrences", id)}
        />
        {!!note && <ListRow icon="note" tone="neutral" title={note} />}
      </List>
      {request && <RequestCard occurrence={occurrence} />}
      <OccurrenceActions occurrence={occurrence} />
      {history.length > 0 && <OccurrenceHistory history={history} />}
    </Screen>
  );
}

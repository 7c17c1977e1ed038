import { useOccurrence, useIsParent, useNameOf, useRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { List, ListRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routes.ts";
import { STATUS_LOOKS } from "../../parts/looks.ts";
import { OccurrenceActions } from "./OccurrenceActions.tsx";
import { FetchState } from "../../shell/FetchState.tsx";
import { Gone } from "../../shell/Gone.tsx";
import { Screen } from "../../shell/Screen.tsx";

export function OccurrenceScreen({ route }: ScreenProps<"Occurrence">): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const isParent = useIsParent();
  const { occurrence, ...fetching } = useOccurrence(route.params.id);
  const chore = useRecord("chores", occurrence?.choreId);
  if (!occurrence)
    return fetching.refusal?.code === "not_found" ? (
      <Gone />
    ) : (
      <Screen>
        <FetchState {...fetching} />
      </Screen>
    );
  const { title, date, status, childId, rewardMinor, note, history = [] } = occurrence;
  const edit = {
    icon: "edit",
    label: t("chores.edit"),
    onPress: () => navigation.navigate("ChoreEditor", { id: chore?.id }),
  } as const;
  return (
    <Screen title={title} subtitle={format.longDay(date)} actions={isParent && chore ? [edit] : []}>
      <List>
        <ListRow
          icon="chore"
          title={nameOf(childId) ?? t("chores.grabs")}
          subtitle={note}
          value={rewardMinor > 0 ? format.money(rewardMinor) : undefined}
          status={{ ...STATUS_LOOKS[status], label: t(`terms.statuses.${status}`) }}
        />
      </List>
      <OccurrenceActions occurrence={occurrence} />
      {history.length > 0 && (
        <Section title={t("chores.history")}>
          <List>
            {history.map(({ action, by, at, reason }, index) => (
              <ListRow
                key={index}
                title={t(`chores.events.${action}`)}
                subtitle={[nameOf(by) ?? t("common.formerMember"), format.moment(at), reason]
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

import { useIsParent, useRecords } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, List, ListRow, ListSlice, PageList, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";

import { Screen } from "../../frame/Screen.tsx";
import { useWhenSubscribed } from "../subscription/index.ts";
import { ChoreRow } from "./ChoreRow.tsx";

export function ChoresScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const whenSubscribed = useWhenSubscribed();
  const all = useRecords("chores");
  const chores = useMemo(
    () =>
      [...all.values()]
        .filter(({ state }) => state === "active" || (!isParent && state !== "ended"))
        .sort((a, b) => a.title.localeCompare(b.title)),
    [all, isParent],
  );
  const add = {
    label: t(isParent ? "chores.add" : "chores.propose"),
    onPress: whenSubscribed(() => navigation.navigate("ChoreEditor", {})),
  };
  return (
    <Screen title={t("chores.all")} scroll={false} add={add}>
      <PageList
        items={chores}
        header={
          isParent ? (
            <View className="pb-section">
              <List>
                <ListRow
                  chevron
                  icon="idea"
                  title={t("starters.title")}
                  onPress={whenSubscribed(() => navigation.navigate("Starters"))}
                />
                {chores.length > 1 && (
                  <ListRow
                    chevron
                    icon="clock"
                    title={t("board.routines")}
                    onPress={whenSubscribed(() => navigation.navigate("Routines"))}
                  />
                )}
              </List>
            </View>
          ) : undefined
        }
        row={(item, index) => (
          <ListSlice first={index === 0} last={index === chores.length - 1}>
            <ChoreRow chore={item} />
          </ListSlice>
        )}
        empty={<EmptyState icon="chore" title={t("chores.none")} message={t("chores.noneBody")} />}
      />
    </Screen>
  );
}

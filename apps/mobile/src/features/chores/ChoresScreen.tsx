import { useIsParent, useRecords } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, ListSlice, pageListStyle } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { FlatList } from "react-native";

import { Screen } from "../../frame/Screen.tsx";
import { useWhenSubscribed } from "../subscription/index.ts";
import { ChoreRow } from "./ChoreRow.tsx";

export function ChoresScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const isParent = useIsParent();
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
    onPress: useWhenSubscribed()(() => navigation.navigate("ChoreEditor", {})),
  };
  return (
    <Screen title={t("chores.all")} scroll={false} add={add}>
      <FlatList
        data={chores}
        initialNumToRender={8}
        contentContainerStyle={{ ...pageListStyle, paddingTop: 8 }}
        renderItem={({ item, index }) => (
          <ListSlice first={index === 0} last={index === chores.length - 1}>
            <ChoreRow chore={item} />
          </ListSlice>
        )}
        ListEmptyComponent={
          <EmptyState icon="chore" title={t("chores.none")} message={t("chores.noneBody")} />
        }
      />
    </Screen>
  );
}

import { useIsParent, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Day } from "@pocket/rules";
import { ChipChoice, type IconActionProps, Segments } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useChildOptions } from "../../parts/people.ts";
import { Screen } from "../../shell/Screen.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { MonthView } from "./MonthView.tsx";
import type { PlanViewProps } from "./use-plan.ts";
import { WeekView } from "./WeekView.tsx";

const VIEWS = ["month", "week"] as const;
const EVERYONE = "";

export function CalendarScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const today = useToday();
  const children = useChildOptions();
  const [view, setView] = useState<(typeof VIEWS)[number]>("month");
  const [chosenDay, setChosenDay] = useState<Day>();
  const [chosenChild, setChosenChild] = useState(EVERYONE);
  const childId = children.find(({ value }) => value === chosenChild)?.value;
  const day = chosenDay ?? today;
  const plan: PlanViewProps = {
    day,
    childId,
    onChoose: (chosen) => setChosenDay(chosen === today ? undefined : chosen),
    onAdd: (date) =>
      whenSubscribed(() =>
        children.length > 0
          ? navigation.navigate("ChoreEditor", { date, childId })
          : navigation.navigate("ChildEditor"),
      )(),
  };
  const actions: (IconActionProps | false)[] = [
    day !== today && { icon: "today", label: t("calendar.toToday"), onPress: () => setChosenDay(undefined) },
    isParent &&
      children.length > 0 && {
        icon: "away",
        label: t("away.title"),
        onPress: () => navigation.navigate("Away"),
      },
    { icon: "list", label: t("chores.all"), onPress: () => navigation.navigate("Chores") },
  ];
  return (
    <Screen title={t("common.tabs.calendar")} actions={actions.filter((action) => action !== false)}>
      <View className="gap-2">
        <Segments
          label={t("calendar.view")}
          options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {children.length > 1 && (
          <ChipChoice
            hideLabel
            label={t("chores.who")}
            options={[{ value: EVERYONE, label: t("common.all") }, ...children]}
            value={childId ?? EVERYONE}
            onChange={setChosenChild}
          />
        )}
      </View>
      {view === "month" ? <MonthView {...plan} /> : <WeekView {...plan} />}
    </Screen>
  );
}

import { useIsParent, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, monthOf, plusDays, weekOf } from "@pocket/rules";
import { ChipChoice, type IconActionProps, PeriodStepper, Segments } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { MonthStepper } from "../../../frame/MonthStepper.tsx";
import { useChildOptions } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { MonthView } from "./MonthView.tsx";
import { WeekView } from "./WeekView.tsx";

const VIEWS = ["month", "week"] as const;
const EVERYONE = "";

export function CalendarScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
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
  const onChoose = useCallback((chosen: Day) => setChosenDay(chosen === today ? undefined : chosen), [today]);
  const hasChildren = children.length > 0;
  const onAdd = useCallback(
    (date: Day) =>
      whenSubscribed(() =>
        hasChildren
          ? navigation.navigate("ChoreEditor", { date, childId })
          : navigation.navigate("ChildEditor"),
      )(),
    [whenSubscribed, hasChildren, navigation, childId],
  );
  // The controls answer a tap at once, and the plan follows.
  const plan = useDeferredValue(
    useMemo(() => {
      const PlanView = view === "month" ? MonthView : WeekView;
      return <PlanView day={day} childId={childId} onChoose={onChoose} onAdd={onAdd} />;
    }, [view, day, childId, onChoose, onAdd]),
  );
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
        <View className="pt-2">
          {view === "month" ? (
            <MonthStepper
              month={monthOf(day)}
              onChange={(next) => onChoose(next === monthOf(today) ? today : `${next}-01`)}
            />
          ) : (
            <PeriodStepper
              title={format.range(weekOf(day, format.firstWeekday))}
              previous={{ label: t("calendar.previousWeek"), onPress: () => onChoose(plusDays(day, -7)) }}
              next={{ label: t("calendar.nextWeek"), onPress: () => onChoose(plusDays(day, 7)) }}
            />
          )}
        </View>
      </View>
      {plan}
    </Screen>
  );
}

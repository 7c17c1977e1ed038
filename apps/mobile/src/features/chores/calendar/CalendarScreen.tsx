import { useChildren, useIsParent, useMe, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, monthOf, monthRange, weekOf } from "@pocket/rules";
import { Columns, type IconActionProps, Segments, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { useRemembered } from "../../../frame/use-remembered.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { WeekBoard } from "../board/WeekBoard.tsx";
import { MonthView } from "./MonthView.tsx";
import { PeriodChoice } from "./PeriodChoice.tsx";
import { Shares } from "./Shares.tsx";

const VIEWS = ["month", "week"] as const;

export function CalendarScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const me = useMe();
  const today = useToday();
  const children = useChildren();
  const [lastView, setView] = useRemembered("calendar");
  const view = lastView === "week" ? "week" : "month";
  const isViewKnown = lastView !== undefined;
  const [chosenDay, setChosenDay] = useState<Day>();
  const [chosenChild, setChosenChild] = useState<string>();
  const childId = isParent ? children.find(({ id }) => id === chosenChild)?.id : me.id;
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
  const PlanView = view === "month" ? MonthView : WeekBoard;
  const actions: (IconActionProps | false)[] = [
    day !== today && { icon: "today", label: t("calendar.toToday"), onPress: () => setChosenDay(undefined) },
    isParent &&
      hasChildren && { icon: "away", label: t("away.title"), onPress: () => navigation.navigate("Away") },
    { icon: "list", label: t("chores.all"), onPress: () => navigation.navigate("Chores") },
  ];
  return (
    <Screen wide title={t("common.tabs.calendar")} actions={actions.filter((action) => action !== false)}>
      <View className="-mt-1 gap-2.5">
        <Columns close>
          <View className="grow flex-row flex-wrap content-center items-center gap-1.5">
            <View className="min-w-31 max-w-full grow">
              <Segments
                label={t("calendar.view")}
                options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </View>
            <PeriodChoice view={view} day={day} onChoose={onChoose} />
          </View>
          {hasChildren && (
            <Shares
              range={view === "month" ? monthRange(monthOf(day)) : weekOf(day, format.firstWeekday)}
              childId={childId}
              onChoose={setChosenChild}
            />
          )}
        </Columns>
        {isViewKnown && <PlanView day={day} childId={childId} onChoose={onChoose} onAdd={onAdd} />}
      </View>
    </Screen>
  );
}

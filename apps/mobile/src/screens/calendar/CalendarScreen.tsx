import { useIsParent, useOccurrencesByDay, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { monthOf, monthRange } from "@pocket/rules";
import { AddRow, List, Section, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { OccurrenceRow } from "../../parts/OccurrenceRow.tsx";
import { MonthGrid } from "./MonthGrid.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { FetchState } from "../../shell/FetchState.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { MonthStepper } from "../../parts/MonthStepper.tsx";

export function CalendarScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const [day, setDay] = useState(useToday());
  const month = monthOf(day);
  const { byDay, ...fetching } = useOccurrencesByDay(monthRange(month));
  const chores = byDay.get(day) ?? [];
  const add = useWhenSubscribed()(() => navigation.navigate("ChoreEditor", { date: day }));
  return (
    <Screen title={t("common.tabs.calendar")}>
      <View className="gap-2">
        <MonthStepper month={month} onChange={(next) => setDay(`${next}-01`)} />
        <MonthGrid month={month} byDay={byDay} chosen={day} onChoose={setDay} />
      </View>
      <FetchState {...fetching} />
      <Section title={format.longDay(day)}>
        {chores.length > 0 ? (
          <List>
            {chores.map((each) => (
              <OccurrenceRow key={each.id} occurrence={each} />
            ))}
          </List>
        ) : (
          <Text tone="muted">{t("calendar.nothing")}</Text>
        )}
        <AddRow label={t(useIsParent() ? "chores.add" : "chores.propose")} onPress={add} />
      </Section>
    </Screen>
  );
}

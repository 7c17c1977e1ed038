import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  dayOfMonth,
  daysOf,
  monthRange,
  weekStart,
  type Day,
  type Occurrence,
  type Month,
} from "@pocket/rules";
import { tones } from "@pocket/theme";
import { Text, Touchable } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { STATUS_LOOKS } from "../../parts/looks.ts";
import { useWeekdayOptions } from "../../parts/weekdays.ts";

interface MonthGridProps {
  month: Month;
  byDay: Map<Day, Occurrence[]>;
  chosen: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ month, byDay, chosen, onChoose }: MonthGridProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { from, until } = monthRange(month);
  return (
    <View className="flex-row flex-wrap">
      {useWeekdayOptions().map(({ value, label }) => (
        <Text key={value} variant="tiny" tone="muted" center className="w-[14.28%] pb-1">
          {label}
        </Text>
      ))}
      {daysOf({ from: weekStart(from, format.firstWeekday), until }).map((day) => {
        if (day < from) return <View key={day} className="w-[14.28%]" />;
        const statuses = [...new Set(byDay.get(day)?.map(({ status }) => status))];
        const label = [format.longDay(day), ...statuses.map((status) => t(`terms.statuses.${status}`))].join(
          ", ",
        );
        return (
          <Touchable
            key={day}
            label={label}
            onPress={() => onChoose(day)}
            className={`w-[14.28%] items-center justify-center gap-0.5 rounded-field ${day === chosen ? "bg-primary-tint" : ""}`}
          >
            <Text variant={day === today ? "strong" : "body"} tone={day === today ? "primary" : "ink"}>
              {dayOfMonth(day)}
            </Text>
            <View className="h-1.5 flex-row gap-0.5">
              {statuses.map((status) => (
                <View
                  key={status}
                  className="h-1.5 w-1.5 rounded-full"
                  style={{ backgroundColor: tones[STATUS_LOOKS[status].tone].mark }}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

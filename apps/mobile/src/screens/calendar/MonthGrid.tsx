import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, daysBetween, type OccurrenceStatus, weekStart } from "@pocket/rules";
import { colors, tones } from "@pocket/theme";
import { Icon, Text, Touchable } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { STATUS_LOOKS } from "../../parts/looks.ts";
import { useWeekdayOptions } from "../../parts/weekdays.ts";
import type { DayPlan } from "./use-plan.ts";

// What needs a look comes first, since a day has room for three marks.
const MARK_ORDER: OccurrenceStatus[] = ["done", "rejected", "open", "missed", "approved", "skipped"];
const MOST_MARKS = 3;

export function MonthGrid({
  days,
  chosen,
  onChoose,
}: {
  days: DayPlan[];
  chosen: Day;
  onChoose: (day: Day) => void;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const first = days[0]?.day ?? chosen;
  const blanks = daysBetween(weekStart(first, format.firstWeekday), first);
  const words = t("terms.statuses", { returnObjects: true });
  const paydayWord = t("allowance.payday");
  return (
    <View className="-mx-4 flex-row flex-wrap">
      {useWeekdayOptions().map(({ value, label }) => (
        <Text key={value} variant="tiny" tone="muted" center className="w-[14.28%] pb-1">
          {label}
        </Text>
      ))}
      <View style={{ width: `${blanks * 14.28}%` }} />
      {days.map(({ day, occurrences, paydays }, at) => {
        const statuses = MARK_ORDER.filter((status) => occurrences.some((each) => each.status === status));
        const isPayday = paydays.length > 0;
        const label = [
          format.longDay(day),
          isPayday && paydayWord,
          ...statuses.map((status) => words[status]),
        ]
          .filter(Boolean)
          .join(", ");
        return (
          <Touchable
            key={at}
            label={label}
            onPress={() => onChoose(day)}
            className={`h-13 w-[14.28%] items-center rounded-field border-[1.5px] pt-1 ${day === chosen ? "border-primary bg-field" : "border-transparent"}`}
          >
            <Text
              variant={day === today ? "strong" : "body"}
              tone={day === today ? "primary" : "ink"}
              maxFontSizeMultiplier={1.3}
            >
              {at + 1}
            </Text>
            <View className="flex-row">
              {isPayday && <Icon name="cash" size={14} color={colors.income} />}
              {statuses.slice(0, MOST_MARKS - Number(isPayday)).map((status) => (
                <Icon
                  key={status}
                  name={STATUS_LOOKS[status].icon}
                  size={13}
                  color={tones[STATUS_LOOKS[status].tone].strong}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

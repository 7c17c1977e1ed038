import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, daysBetween, type OccurrenceStatus, weekStart } from "@pocket/rules";
import { type Tone, tones } from "@pocket/theme";
import { Icon, type IconName, Text, Touchable } from "@pocket/ui";
import { memo, type ReactElement, useMemo } from "react";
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
  const words = useMemo(
    () => ({ ...t("terms.statuses", { returnObjects: true }), payday: t("allowance.payday") }),
    [t],
  );
  return (
    <View className="-mx-4 -mt-2 flex-row flex-wrap">
      {useWeekdayOptions().map(({ value, label }) => (
        <Text key={value} variant="tiny" tone="muted" center className="w-[14.28%] pb-1">
          {label}
        </Text>
      ))}
      <View style={{ width: `${blanks * 14.28}%` }} />
      {days.map(({ day, occurrences, paydays }, at) => {
        const marks: Mark[] = MARK_ORDER.filter((status) =>
          occurrences.some((each) => each.status === status),
        );
        if (paydays.length > 0) marks.unshift("payday");
        const label = [format.longDay(day), ...marks.map((mark) => words[mark])].join(", ");
        return (
          <Touchable
            key={at}
            label={label}
            onPress={() => onChoose(day)}
            className={`h-13 w-[14.28%] items-center rounded-field border-[1.5px] pt-1 ${day === chosen ? "border-primary bg-field" : "border-transparent"}`}
          >
            <DayFace number={at + 1} isToday={day === today} marks={marks.slice(0, MOST_MARKS).join()} />
          </Touchable>
        );
      })}
    </View>
  );
}

type Mark = OccurrenceStatus | "payday";
const MARK_LOOKS: Record<Mark, { icon: IconName; tone: Tone }> = {
  ...STATUS_LOOKS,
  payday: { icon: "cash", tone: "positive" },
};

/** Its marks come as one string, so that most faces need no new render when the month changes. */
const DayFace = memo(function DayFace({
  number,
  isToday,
  marks,
}: {
  number: number;
  isToday: boolean;
  marks: string;
}) {
  return (
    <>
      <Text
        variant={isToday ? "strong" : "body"}
        tone={isToday ? "primary" : "ink"}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </Text>
      {marks !== "" && (
        <View className="flex-row">
          {(marks.split(",") as Mark[]).map((mark) => (
            <Icon
              key={mark}
              name={MARK_LOOKS[mark].icon}
              size={13}
              color={tones[MARK_LOOKS[mark].tone].strong}
            />
          ))}
        </View>
      )}
    </>
  );
});

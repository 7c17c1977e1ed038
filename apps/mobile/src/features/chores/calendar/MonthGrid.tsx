import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, daysBetween, type OccurrenceStatus, weekStart } from "@pocket/rules";
import { type Tone, tones } from "@pocket/theme";
import { Icon, type IconName, Text, Touchable } from "@pocket/ui";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useWeekdayOptions } from "../../../frame/weekdays.ts";
import { STATUS_LOOKS } from "../looks.ts";
import type { DayPlan } from "./use-plan.ts";

type Mark = OccurrenceStatus | "payday";

// What needs a look comes first, since a day has room for three marks.
const MARK_ORDER: Mark[] = ["payday", "done", "rejected", "open", "missed", "approved", "skipped"];
const MOST_MARKS = 3;
const MARK_LOOKS: Record<Mark, { icon: IconName; tone: Tone }> = {
  ...STATUS_LOOKS,
  payday: { icon: "cash", tone: "positive" },
};

function marksOf({ occurrences, paydays }: DayPlan): Mark[] {
  const applies = (mark: Mark): boolean =>
    mark === "payday" ? paydays.length > 0 : occurrences.some(({ status }) => status === mark);
  return MARK_ORDER.filter(applies).slice(0, MOST_MARKS);
}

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
  const weekdays = useWeekdayOptions();
  const first = days[0]?.day ?? chosen;
  const blanks = daysBetween(weekStart(first, format.firstWeekday), first);
  const words = { ...t("terms.statuses", { returnObjects: true }), payday: t("allowance.payday") };
  const marked = days.map((plan) => ({ day: plan.day, marks: marksOf(plan) }));
  const legend = MARK_ORDER.filter((mark) => marked.some(({ marks }) => marks.includes(mark)));
  return (
    // Seven thumb-sized targets reach into the gutter of a narrow phone.
    <View className="-mt-2 w-[314px] min-w-full self-center rounded-card border border-line bg-surface px-0.5 py-2.5">
      <View className="flex-row flex-wrap">
        {weekdays.map(({ value, label }) => (
          <Text key={value} variant="tiny" tone="muted" center className="w-[14.28%] pb-1">
            {label}
          </Text>
        ))}
        <View style={{ width: `${blanks * 14.28}%` }} />
        {marked.map(({ day, marks }, at) => (
          <Touchable
            key={at}
            label={[format.longDay(day), ...marks.map((mark) => words[mark])].join(", ")}
            onPress={() => onChoose(day)}
            className={`w-[14.28%] rounded-field border-2 ${day === chosen ? "border-primary" : "border-transparent"}`}
          >
            <DayFace number={at + 1} isToday={day === today} marks={marks.join()} />
          </Touchable>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 px-2">
        {legend.map((mark) => (
          <View key={mark} className="flex-row items-center gap-1 pt-1.5">
            <MarkIcon mark={mark} />
            <Text variant="tiny" tone="muted">
              {words[mark]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function MarkIcon({ mark }: { mark: Mark }): ReactElement {
  const { icon, tone } = MARK_LOOKS[mark];
  return <Icon name={icon} size={13} color={tones[tone].strong} />;
}

/** Its marks come as one string, so that most faces need no new render when the month changes. */
const DayFace = memo(function DayFace(face: { number: number; isToday: boolean; marks: string }) {
  const { number, isToday } = face;
  const marks = face.marks.split(",").filter(Boolean) as Mark[];
  // A day takes the colour of how its chores went. One that is merely planned stays plain.
  const status = marks.find((mark) => mark !== "payday") ?? "open";
  const tint = status === "open" ? undefined : { backgroundColor: tones[MARK_LOOKS[status].tone].tint };
  return (
    <View className="min-h-11 items-center rounded-lg pt-1" style={tint}>
      <Text
        variant={isToday ? "strong" : "body"}
        tone={isToday ? "primary" : "ink"}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </Text>
      {marks.length > 0 && (
        <View className="flex-row">
          {marks.map((mark) => (
            <MarkIcon key={mark} mark={mark} />
          ))}
        </View>
      )}
    </View>
  );
});

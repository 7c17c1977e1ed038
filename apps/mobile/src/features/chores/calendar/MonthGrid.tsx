import { useToday } from "@pocket/client";
import { type Translate, useFormat, useText } from "@pocket/i18n";
import { type Day, daysBetween, isFinished, type OccurrenceStatus, weekStart } from "@pocket/rules";
import { type Tone, tones } from "@pocket/theme";
import { Icon, type StatusTagProps, Text, Touchable, useIsWide, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { useWeekdayOptions } from "../../../frame/weekdays.ts";
import { statusTag } from "../looks.ts";
import { Legend } from "./Legend.tsx";
import type { DayPlan } from "./use-plan.ts";

// A day has room for three icons, so all of these always show. The first that applies colours the day.
const NEEDING_A_LOOK: OccurrenceStatus[] = ["missed", "done", "rejected"];

interface DaySummary {
  finished: number;
  count: number;
  tags: StatusTagProps[];
  tone?: Tone;
}

function summaryOf({ day, occurrences }: DayPlan, today: Day, t: Translate): DaySummary {
  // An offer that nobody took is no one's to miss.
  const due = occurrences.filter(
    ({ status, childId }) => status !== "skipped" && (childId || status !== "missed"),
  );
  const finished = due.filter(isFinished).length;
  const first = (wanted: OccurrenceStatus[]): StatusTagProps[] =>
    wanted.flatMap((one) => due.find(({ status }) => status === one) ?? []).map((each) => statusTag(each, t));
  const telling = first(NEEDING_A_LOOK);
  const isComplete = finished === due.length;
  const tags = telling.length > 0 ? telling : first(isComplete ? ["approved"] : day < today ? ["open"] : []);
  return { finished, count: due.length, tags, tone: tags[0]?.tone };
}

interface MonthGridProps {
  days: DayPlan[];
  chosen: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ days, chosen, onChoose }: MonthGridProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const weekdays = useWeekdayOptions();
  const height = useIsWide() ? "min-h-19" : "min-h-[54px]";
  const first = days[0]?.day ?? chosen;
  const blanks = daysBetween(weekStart(first, format.firstWeekday), first);
  const payday: StatusTagProps = { icon: "cash", tone: "positive", label: t("board.payday") };
  const regular: StatusTagProps = { icon: "repeat", tone: "info", label: t("allowance.regular.title") };
  const summaries = days.map((plan) => {
    const summary = summaryOf(plan, today, t);
    const money = [
      ...(plan.paydays.length > 0 ? [payday] : []),
      ...(plan.regulars.length > 0 ? [regular] : []),
    ];
    return {
      ...summary,
      day: plan.day,
      sign: money[0],
      allTags: [...money, ...summary.tags],
    };
  });
  return (
    // Seven thumb-sized targets reach into the gutter of a narrow phone.
    <View className="w-[314px] min-w-full self-center rounded-card border border-line bg-surface px-0.5 py-2.5">
      <View className="flex-row flex-wrap">
        {weekdays.map(({ value, label }) => (
          <Text key={value} variant="tiny" tone="muted" center className="w-[14.28%] pb-1">
            {label}
          </Text>
        ))}
        <View style={{ width: `${blanks * 14.28}%` }} />
        {summaries.map(({ day, sign, allTags, tags, tone, finished, count }, at) => (
          <View key={at} className="relative w-[14.28%] p-0.5">
            <View
              aria-hidden
              className={`grow items-center rounded-lg py-px ${height}`}
              style={tone && { backgroundColor: tones[tone].tint }}
            >
              <View className="flex-row items-center">
                <Text
                  variant={day === today ? "strong" : "body"}
                  tone={day === today ? "primary" : "ink"}
                  maxFontSizeMultiplier={1.2}
                >
                  {at + 1}
                </Text>
                {sign && <Icon name={sign.icon} size={13} color={tones[sign.tone].strong} />}
              </View>
              {count > 0 && (
                <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.1}>{`${finished}/${count}`}</Text>
              )}
              {tags.length > 0 && (
                <View className="flex-row items-center">
                  {tags.map(({ icon, tone: own }) => (
                    <Icon key={icon} name={icon} size={13} color={tones[own].strong} />
                  ))}
                </View>
              )}
            </View>
            {/* It lies over the figures, since its name says them in other words. */}
            <Touchable
              label={[
                format.longDay(day),
                ...allTags.map(({ label }) => label),
                ...(count > 0 ? [t("board.finishedSpoken", { finished, count })] : []),
              ].join(", ")}
              onPress={() => onChoose(day)}
              className={`absolute bottom-0 left-0 right-0 top-0 rounded-field active:bg-edge border-2 ${day === chosen ? "border-primary" : "border-transparent"}`}
            />
          </View>
        ))}
      </View>
      <Legend tags={summaries.flatMap(({ allTags }) => allTags)} />
    </View>
  );
}

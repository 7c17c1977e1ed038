import { useChildren, useOccurrencesByDay } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type DayRange, tallyChores, weekOf } from "@pocket/rules";
import { Avatar, Card, ProgressBar, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FetchState } from "../../../frame/FetchState.tsx";
import { personOf } from "../../../frame/people.ts";
import { type PlanViewProps, usePlan } from "./use-plan.ts";
import { WeekDay } from "./WeekDay.tsx";

export function WeekView({ day, childId, onAdd }: PlanViewProps): ReactElement {
  const format = useFormat();
  const week = weekOf(day, format.firstWeekday);
  const { days, ...fetching } = usePlan(week, childId);
  return (
    <>
      <FetchState {...fetching} />
      <Shares week={week} />
      <View className="gap-4">
        {days.map((plan) => (
          <WeekDay key={plan.day} plan={plan} onAdd={() => onAdd(plan.day)} />
        ))}
      </View>
    </>
  );
}

/** Each child's count and possible earnings side by side, so that an unfair split shows. */
function Shares({ week }: { week: DayRange }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const occurrences = [...useOccurrencesByDay(week).byDay.values()].flat();
  const shares = useChildren().map((child) => ({ child, ...tallyChores(occurrences, child.id, week) }));
  const most = Math.max(0, ...shares.map(({ count }) => count));
  if (most === 0) return null;
  return (
    <Card>
      {shares.map(({ child, count, rewardMinor }) => (
        <View key={child.id} testID="share" className="flex-row items-center gap-3">
          <Avatar {...personOf(child)} size={32} />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="label" className="shrink">
                {child.displayName}
              </Text>
              <Text variant="caption" tone="muted" className="shrink">
                {[
                  t("chores.count", { count }),
                  rewardMinor > 0 && t("calendar.upTo", { amount: format.money(rewardMinor) }),
                ]
                  .filter(Boolean)
                  .join(" · ")}
              </Text>
            </View>
            <ProgressBar label={child.displayName} value={count} max={most} tone="primary" />
          </View>
        </View>
      ))}
    </Card>
  );
}

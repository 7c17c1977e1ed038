import { useGoalFullOn } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Goal } from "@pocket/rules";
import { ProgressBar, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

export function GoalProgress({ goal }: { goal: Goal }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { name, savedMinor, targetMinor } = goal;
  return (
    <View className="gap-1.5">
      <ProgressBar label={name} value={savedMinor} max={targetMinor} />
      <Text variant="caption" tone="muted">
        {t("goals.progress", { saved: format.money(savedMinor), target: format.money(targetMinor) })}
      </Text>
    </View>
  );
}

/** The payday on which automatic saving fills the goal. */
export function GoalForecast({ goal }: { goal: Goal }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const fullOn = useGoalFullOn(goal);
  if (!fullOn || goal.status !== "active") return null;
  return (
    <Text variant="caption" tone="muted">
      {t("allowance.goalFullOn", { day: format.day(fullOn) })}
    </Text>
  );
}

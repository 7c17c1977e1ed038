import { useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { StatusTag } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DayPlan } from "./use-plan.ts";

/** A day's paydays, and who is away. */
export function DayNotes({ plan: { paydays, away } }: { plan: DayPlan }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  if (paydays.length + away.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {paydays.map(({ childId, amountMinor }) => (
        <StatusTag
          key={childId}
          icon="cash"
          tone="positive"
          label={t("calendar.payday", { name: nameOf(childId), amount: format.money(amountMinor) })}
        />
      ))}
      {away.map((childId) => (
        <StatusTag
          key={`away ${childId}`}
          icon="away"
          tone="neutral"
          label={t("away.isAway", { name: nameOf(childId) })}
        />
      ))}
    </View>
  );
}

import { useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { StatusTag, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { regularAmount, regularName } from "../../allowance/index.ts";
import type { DayPlan } from "./use-plan.ts";

/** A day's paydays and regular entries, and who is away. */
export function DayNotes({ plan: { paydays, regulars, away } }: { plan: DayPlan }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  if (paydays.length + regulars.length + away.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {paydays.map(({ childId, amountMinor, isHeld }, at) => (
        <StatusTag
          key={at}
          icon={isHeld ? "waiting" : "cash"}
          tone={isHeld ? "warning" : "positive"}
          label={t(isHeld ? "calendar.heldPayday" : "calendar.payday", {
            name: nameOf(childId),
            amount: format.money(amountMinor),
          })}
        />
      ))}
      {regulars.map(({ childId, regular }) => (
        <StatusTag
          key={regular.id}
          icon="repeat"
          tone="info"
          label={`${regularName(regular, t)}: ${nameOf(childId)}, ${regularAmount(regular, t, format)}`}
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

import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, monthOf, plusDays, shiftMonth, weekOf } from "@pocket/rules";
import { IconAction, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

interface PeriodChoiceProps {
  view: "month" | "week";
  day: Day;
  onChoose: (day: Day) => void;
}

/** Steps through weeks or months, in the room beside the choice of view. */
export function PeriodChoice({ view, day, onChoose }: PeriodChoiceProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const isWeek = view === "week";
  const step = (count: number): void => {
    const month = shiftMonth(monthOf(day), count);
    onChoose(isWeek ? plusDays(day, 7 * count) : month === monthOf(today) ? today : `${month}-01`);
  };
  return (
    <View className="grow basis-52 flex-row items-center rounded-group border border-line bg-surface py-px">
      <IconAction
        bare
        icon="back"
        label={t(isWeek ? "calendar.previousWeek" : "calendar.previous")}
        onPress={() => step(-1)}
      />
      <Text
        variant="label"
        aria-live="polite"
        center
        className="-mx-2 flex-1"
        style={{ pointerEvents: "none" }}
      >
        {isWeek ? format.range(weekOf(day, format.firstWeekday)) : format.month(monthOf(day))}
      </Text>
      <IconAction
        bare
        icon="next"
        label={t(isWeek ? "calendar.nextWeek" : "calendar.next")}
        onPress={() => step(1)}
      />
    </View>
  );
}

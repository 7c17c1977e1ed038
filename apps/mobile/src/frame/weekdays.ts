import { useFormat } from "@pocket/i18n";
import type { ChipOption } from "@pocket/ui";

export function useWeekdayOptions(): ChipOption<number>[] {
  const format = useFormat();
  return [0, 1, 2, 3, 4, 5, 6]
    .map((offset) => ((format.firstWeekday - 1 + offset) % 7) + 1)
    .map((value) => ({
      value,
      label: format.weekday(value, "short"),
      spokenLabel: format.weekday(value, "long"),
    }));
}

import { useFormat, useText } from "@pocket/i18n";
import { type Month, shiftMonth } from "@pocket/rules";
import { PeriodStepper } from "@pocket/ui";
import type { ReactElement } from "react";

export function MonthStepper({
  month,
  last,
  onChange,
}: {
  month: Month;
  last: Month;
  onChange: (month: Month) => void;
}): ReactElement {
  const t = useText();
  const step = (count: number, label: string) => ({
    label,
    onPress: () => onChange(shiftMonth(month, count)),
  });
  return (
    <PeriodStepper
      title={useFormat().month(month)}
      previous={step(-1, t("calendar.previous"))}
      next={{ ...step(1, t("calendar.next")), disabled: month === last }}
    />
  );
}

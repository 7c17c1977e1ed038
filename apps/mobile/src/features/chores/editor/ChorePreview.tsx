import { useNameOf, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Chore, previewChore } from "@pocket/rules";
import { List, ListRow, Section } from "@pocket/ui";
import type { ReactElement } from "react";

import { choresOf, type ChoreValues } from "./chore-values.ts";

const DAYS_SHOWN = 4;

/** The next days that saving would plan, and whose they are. */
export function ChorePreview({ values, chore }: { values: ChoreValues; chore?: Chore }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const nameOf = useNameOf();
  const plans = choresOf(values, () => 0).map((fields) =>
    previewChore(fields, today, DAYS_SHOWN, chore && { current: chore, includeCurrent: false }),
  );
  const [days = []] = plans;
  if (days.length === 0 || values.repeat === "none") return null;
  return (
    <Section title={t("chores.preview")}>
      <List>
        {days.map(({ date }, at) => (
          <ListRow
            key={date}
            testID="preview"
            title={format.relativeDay(date, today)}
            value={plans.map((plan) => nameOf(plan[at]?.childId) ?? t("chores.grabs")).join(", ")}
            valueTone="muted"
          />
        ))}
      </List>
    </Section>
  );
}

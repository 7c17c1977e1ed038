import { useOccurrencesByDay, useToday, useUndecided } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Occurrence, plusDays } from "@pocket/rules";
import { List, ListRow, Section } from "@pocket/ui";
import type { ReactElement, ReactNode } from "react";

import { OccurrenceList } from "../../chores/index.ts";

// A parent may reject a chore long after its day, and the child must still see why.
const DAYS_LOOKED_BACK = 28;

/** What is a child's to do, to take, and to wait for. */
export function ChildsDay(): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { done } = useUndecided();
  const { byDay } = useOccurrencesByDay({
    from: plusDays(today, -DAYS_LOOKED_BACK),
    until: plusDays(today, 1),
  });
  const near = [...byDay.values()].flat();
  const own = near.filter(({ childId, date }) => childId && date <= today);
  const todays = own.filter(({ date, status }) => date === today && status !== "done");
  const overdue = own.filter(
    ({ date, status }) => date < today && (status === "open" || status === "rejected"),
  );
  const offered = near.filter(({ childId, status }) => !childId && status === "open");
  const worthMinor = done.reduce((sum, { rewardMinor }) => sum + rewardMinor, 0);
  const section = (title: string, occurrences: Occurrence[], trailing?: string): ReactNode =>
    occurrences.length > 0 && (
      <Section title={title} trailing={trailing}>
        <OccurrenceList showsDay occurrences={occurrences} />
      </Section>
    );
  return (
    <>
      {section(t("chores.today"), todays)}
      {todays.length + overdue.length === 0 && (
        <Section title={t("chores.today")}>
          <List>
            <ListRow
              icon="celebrate"
              tone="positive"
              title={t(own.some(({ date }) => date === today) ? "chores.allDone" : "chores.noneToday")}
            />
          </List>
        </Section>
      )}
      {section(t("chores.overdue"), overdue)}
      {section(t("chores.grabs"), offered)}
      {section(t("chores.awaiting"), done, worthMinor > 0 ? format.money(worthMinor) : undefined)}
    </>
  );
}

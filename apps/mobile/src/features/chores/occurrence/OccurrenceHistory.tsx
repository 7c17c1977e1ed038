import { useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { OccurrenceEvent } from "@pocket/rules";
import { List, ListRow, Section } from "@pocket/ui";
import type { ReactElement } from "react";

/** Who did and decided what, when and why. */
export function OccurrenceHistory({ history }: { history: OccurrenceEvent[] }): ReactElement {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();

  function changeOf({
    action,
    by,
    date,
    formerDate,
    childId,
    formerChildId,
  }: OccurrenceEvent): string | undefined {
    const namesChild = action === "handOver" || (action === "claim" && by !== childId);
    const [from, to] = namesChild
      ? [nameOf(formerChildId), nameOf(childId)]
      : [formerDate && format.shortDay(formerDate), date && format.shortDay(date)];
    return from && to ? t("chores.fromTo", { from, to }) : to;
  }

  return (
    <Section title={t("chores.history")}>
      <List>
        {history.map((event, index) => {
          const { action, by, at, reason, formerRewardMinor } = event;
          const facts = [
            nameOf(by) ?? t("common.formerMember"),
            format.moment(at),
            formerRewardMinor !== undefined &&
              t("chores.formerly", { amount: format.money(formerRewardMinor) }),
            reason && t("common.quoted", { text: reason }),
          ];
          return (
            <ListRow
              key={index}
              title={[t(`chores.events.${action}`), changeOf(event)].filter(Boolean).join(": ")}
              subtitle={facts.filter(Boolean).join(" · ")}
            />
          );
        })}
      </List>
    </Section>
  );
}

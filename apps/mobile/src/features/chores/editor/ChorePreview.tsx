import { useNameOf, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  type Chore,
  type Day,
  isMoved,
  nextScheduledDays,
  type Occurrence,
  ownerOf,
  turnlessChild,
} from "@pocket/rules";
import { Button, List, ListRow, Notice, Section } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { daysWords } from "../day-words.ts";
import { statusTag } from "../looks.ts";
import type { ChoreWrites } from "./chore-writes.ts";
import { type Planned, usePlanned } from "./use-planned.ts";

const DAYS_SHOWN = 4;
const DAYS_SHOWN_ON_REQUEST = 16;

interface ChorePreviewProps {
  writes: ChoreWrites;
  chore?: Chore;
  /** The first day that saving can change. */
  firstDay: Day;
  onOtherOrder: (firstChildId: string) => void;
}

/** The coming days as saving would leave them, and what an edit keeps and removes. */
export function ChorePreview({
  writes,
  chore,
  firstDay,
  onOtherOrder,
}: ChorePreviewProps): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const today = useToday();
  const absences = useRecords("absences");
  const [count, setCount] = useState(DAYS_SHOWN);
  const plans = usePlanned(writes, chore);
  const [plan] = plans;
  const isPlainOneOff = ({ chore, coming, removed }: Planned): boolean =>
    chore.repeat === "none" && removed.length === 0 && !coming.some((each) => each.skippedForAbsence);
  if (!plan || plans.every(isPlainOneOff)) return null;

  // A proposal has no occurrences yet, and nor has a chore that starts beyond the planned days.
  const unplanned = plan.coming.length === 0 ? nextScheduledDays(plan.chore, firstDay, DAYS_SHOWN) : [];
  const rest = Math.min(plan.coming.length, DAYS_SHOWN_ON_REQUEST) - count;
  const turnless = turnlessChild(plan.chore, [...absences.values()], firstDay);
  const otherOrder = turnless?.otherOrder;
  const isEdit = chore?.active && plan.changedIds.size > 0;
  return (
    <Section title={t("chores.preview")}>
      {turnless && (
        <Notice
          tone="warning"
          message={t("away.turnless", { name: nameOf(turnless.childId), title: plan.chore.title })}
          action={
            otherOrder && { label: t("away.otherOrder"), onPress: () => onOtherOrder(otherOrder.childId) }
          }
        />
      )}
      {plan.coming.length + unplanned.length > 0 && (
        <List>
          {plan.coming.slice(0, count).map(({ id, date }, at) => (
            <DayRow
              key={id}
              occurrences={plans.flatMap(({ coming }) => coming[at] ?? [])}
              staysAsItIs={!!isEdit && date < firstDay && !plan.changedIds.has(id)}
            />
          ))}
          {unplanned.map((date) => (
            <ListRow key={date} testID="preview" title={format.relativeDay(date, today)} />
          ))}
          {rest > 0 && (
            <Button
              variant="quiet"
              size="small"
              label={t("chores.more", { rest })}
              onPress={() => setCount(DAYS_SHOWN_ON_REQUEST)}
            />
          )}
        </List>
      )}
      {isEdit && <EditSummary plan={plan} before={chore} />}
    </Section>
  );
}

function isChosen(occurrence: Occurrence): boolean {
  const { handedOver, status, skippedForAbsence } = occurrence;
  return isMoved(occurrence) || !!handedOver || (status === "skipped" && !skippedForAbsence);
}

function EditSummary({ plan, before }: { plan: Planned; before: Chore }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { chore, coming, removed } = plan;
  const isNewlyLeftOut = (day: Day): boolean =>
    !before.leftOutDates?.includes(day) &&
    ![...coming, ...removed].some(({ originalDate, date }) => originalDate === day || date === day);
  const chosen = chore.repeat === "none" ? [] : coming.filter(isChosen);
  const lines = [
    { name: "removes", icon: "close", days: removed.map(({ date }) => date) },
    { name: "keeps", icon: "check", days: chosen.map(({ date }) => date) },
    { name: "leftOut", icon: "skip", days: chore.leftOutDates?.filter(isNewlyLeftOut) ?? [] },
  ] as const;
  const rows = lines.flatMap(({ name, icon, days }) =>
    days.length > 0 ? (
      <ListRow
        key={name}
        testID="edit-summary"
        icon={icon}
        tone="neutral"
        title={t(`chores.${name}`)}
        subtitle={daysWords(days, t, format)}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <List>{rows}</List> : null;
}

/** One day, with an occurrence for each child who gets their own chore. */
function DayRow({
  occurrences,
  staysAsItIs,
}: {
  occurrences: Occurrence[];
  staysAsItIs: boolean;
}): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const today = useToday();
  const [first] = occurrences;
  if (!first) return null;
  const atHome = occurrences.filter((each) => !each.skippedForAbsence);
  const away = occurrences.flatMap((each) => (each.skippedForAbsence && nameOf(each.childId)) || []);
  const owner = ownerOf(first);
  const facts = [
    staysAsItIs && t("chores.staysAsItIs"),
    isMoved(first) && t("chores.movedFrom", { day: format.shortDay(first.originalDate) }),
    first.handedOver && t("chores.events.handOver"),
    owner !== first.childId && t("chores.inPlaceOf", { name: nameOf(owner) }),
    ...away.map((name) => t("away.isAway", { name })),
  ];
  const isPlain = first.status === "open" || (first.skippedForAbsence && atHome.length > 0);
  return (
    <ListRow
      testID="preview"
      title={format.relativeDay(first.date, today)}
      subtitle={facts.filter(Boolean).join(" · ")}
      status={isPlain ? undefined : statusTag(first, t)}
      value={atHome.map(({ childId }) => nameOf(childId) ?? t("chores.grabs")).join(", ")}
      valueTone="muted"
    />
  );
}

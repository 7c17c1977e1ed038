import { useAccount, useNameOf, usePreview, useRecords, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  type Absence,
  type Chore,
  comingStretch,
  type CommandInput,
  type Day,
  derivedId,
  latest,
  plusDays,
  plusMonths,
  type TurnlessChild,
  turnlessChild,
} from "@pocket/rules";
import {
  Button,
  ChipChoice,
  ChipMultiChoice,
  DateField,
  List,
  Notice,
  showToast,
  SwitchRow,
} from "@pocket/ui";
import { Fragment, type ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useChildOptions, useOnlyChild, useWithoutDeleted } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";

const EVERY_WEEKS = [0, 1, 2] as const;
const PREVIEW_ID = derivedId("preview");

interface AwayValues {
  childIds: string[];
  from: Day;
  until: Day;
  everyWeeks: (typeof EVERY_WEEKS)[number];
  ends: boolean;
  endDate: Day;
  /** The chores whose turns are to go in the other order. */
  reordered: string[];
}

function awayValues(trip: Absence[], onlyChildIds: string[], today: Day): AwayValues {
  const [first] = trip;
  const days = first ? comingStretch(first, today) : { from: today, until: today };
  return {
    ...days,
    childIds: first ? [...new Set(trip.map(({ childId }) => childId))] : onlyChildIds,
    everyWeeks: first?.everyWeeks ?? 0,
    ends: !!first?.endDate,
    endDate: first?.endDate ?? plusMonths(days.until, 6),
    reordered: [],
  };
}

function absenceInput(values: AwayValues, id: string, replaced: Absence[]): CommandInput<"addAbsence"> {
  const { childIds, from, until, everyWeeks, ends, endDate } = values;
  const repeats = everyWeeks ? { everyWeeks, endDate: ends ? endDate : undefined } : {};
  return { id, childIds, from, until, ...repeats, replaces: replaced.map((absence) => absence.id) };
}

/** Adds days away, in place of the `opened` absences, which share their days. */
export function AwaySheet({ opened, onClose }: { opened: Absence[]; onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const nameOf = useNameOf();
  const account = useAccount();
  const children = useChildOptions();
  const session = useSession();
  const absences = useRecords("absences");
  const trip = opened
    .flatMap(({ id }) => absences.get(id) ?? [])
    .filter(({ endDate = today }) => endDate >= today);
  const isNew = opened.length === 0;
  const initial = awayValues(trip, useOnlyChild(), today);

  const form = useCommandForm({
    initial,
    closed: !isNew && trip.length === 0 && t("shell.gone"),
    async save(values) {
      if (!isNew && !form.isDirty) return { ok: true, value: undefined };
      const added = await session.submit("addAbsence", absenceInput(values, account.newId(), trip));
      const turns = turnless.flatMap(({ id, otherOrder: turn }) =>
        turn && values.reordered.includes(id) ? { id, turn } : [],
      );
      return added.ok && turns.length > 0 ? session.queueAll("editChore", turns) : added;
    },
    onSaved: onClose,
  });
  const { childIds, from, until, everyWeeks, endDate, reordered } = form.values;
  useWithoutDeleted(childIds, form.field("childIds").onChange);
  const turnless = useTurnless(everyWeeks ? absenceInput(form.values, PREVIEW_ID, trip) : undefined);

  async function remove(): Promise<void> {
    if (!(await report(session.queueAll("deleteAbsence", trip)))) return;
    onClose();
    const undo = (): unknown =>
      report(session.submit("addAbsence", absenceInput(initial, account.newId(), [])));
    showToast({ message: t("away.removed"), action: { label: t("common.undo"), onPress: undo } });
  }

  return (
    <FormSheet
      title={t(isNew ? "away.add" : "away.title")}
      footer={
        trip.length > 0 && (
          <Button
            variant="quietDanger"
            label={t(initial.everyWeeks ? "away.end" : "common.delete")}
            onPress={remove}
          />
        )
      }
      form={form}
      submit={{ label: t("common.save") }}
      onClose={onClose}
    >
      <ChipMultiChoice
        label={t("chores.who")}
        options={children}
        values={childIds}
        {...form.field("childIds")}
      />
      <DateField
        label={t("away.from")}
        text={format.longDay(from)}
        {...form.field("from")}
        onChange={(from) => form.set({ from, until: latest(from, until) })}
      />
      <DateField label={t("away.until")} min={from} text={format.longDay(until)} {...form.field("until")} />
      <ChipChoice
        label={t("chores.repeat")}
        options={EVERY_WEEKS.map((value) => ({
          value,
          label: t(value ? `away.repeats.every${value}` : "away.repeats.once"),
        }))}
        {...form.field("everyWeeks")}
      />
      {turnless.map(({ id, title, childId, otherOrder }) => (
        <Fragment key={id}>
          {!reordered.includes(id) && (
            <Notice tone="warning" message={t("away.turnless", { name: nameOf(childId), title })} />
          )}
          {otherOrder && (
            <List>
              <SwitchRow
                label={`${t("away.otherOrder")}: ${title}`}
                value={reordered.includes(id)}
                onChange={(isOn) =>
                  form.set({ reordered: isOn ? [...reordered, id] : reordered.filter((each) => each !== id) })
                }
              />
            </List>
          )}
        </Fragment>
      ))}
      {everyWeeks > 0 && (
        <List>
          <SwitchRow label={t("chores.ends")} {...form.field("ends")}>
            <DateField
              label={t("away.lastDay")}
              min={from}
              text={format.day(endDate)}
              {...form.field("endDate")}
            />
          </SwitchRow>
        </List>
      )}
    </FormSheet>
  );
}

/** The chores at which these days away would leave one of their children with no turn. */
function useTurnless(
  input: CommandInput<"addAbsence"> | undefined,
): (TurnlessChild & Pick<Chore, "id" | "title">)[] {
  const tomorrow = plusDays(useToday(), 1);
  const preview = usePreview("addAbsence", input);
  if (!preview?.ok) return [];
  const { chores, absences } = preview.value.records;
  return [...chores.values()].flatMap((chore) => {
    const found = chore.active && turnlessChild(chore, [...absences.values()], tomorrow);
    return found && input?.childIds.includes(found.childId)
      ? { ...found, id: chore.id, title: chore.title }
      : [];
  });
}

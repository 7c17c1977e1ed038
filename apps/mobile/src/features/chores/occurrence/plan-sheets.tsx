import { useCommand, useMe, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  asShown,
  type Day,
  latest,
  obstacle,
  type Occurrence,
  type OccurrenceAction,
  plusDays,
} from "@pocket/rules";
import { DateField, Segments, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useExplain } from "../../../frame/refusals.tsx";

export interface DaySheetProps {
  occurrence: Occurrence;
  onClose: () => void;
  /** Called after a save, once the sheet is closed. */
  onDone?: () => void;
}

/** Why the action can no longer be taken, when that has changed under an open sheet. */
export function useClosed(occurrence: Occurrence, action: OccurrenceAction): string | false {
  const explain = useExplain();
  const today = useToday();
  const refusal = obstacle(action, occurrence, { actor: useMe(), today, madeOn: today });
  return !!refusal && explain(refusal);
}

function useDayAfter({ date }: Occurrence): Day {
  return latest(plusDays(date, 1), useToday());
}

function NewDayField(field: { value: Day; onChange: (day: Day) => void; error?: string }): ReactElement {
  return (
    <DateField
      label={useText()("chores.newDay")}
      min={useToday()}
      text={useFormat().longDay(field.value)}
      {...field}
    />
  );
}

export function MoveSheet({ occurrence, onClose, onDone }: DaySheetProps): ReactElement {
  const t = useText();
  const move = useCommand("moveOccurrence");
  const form = useCommandForm({
    initial: { date: useDayAfter(occurrence) },
    closed: useClosed(occurrence, "move"),
    save: ({ date }) => move({ ...asShown(occurrence), date }),
    onSaved() {
      onClose();
      onDone?.();
    },
  });
  return (
    <FormSheet title={t("chores.move")} form={form} submit={{ label: t("common.save") }} onClose={onClose}>
      <NewDayField {...form.field("date")} />
    </FormSheet>
  );
}

export function AskSheet({ occurrence, onClose, onDone }: DaySheetProps): ReactElement {
  const t = useText();
  const ask = useCommand("askToChange");
  const form = useCommandForm({
    initial: { wish: "move", date: useDayAfter(occurrence), reason: "" },
    closed: useClosed(occurrence, "ask"),
    save: ({ wish, date, reason }) =>
      ask({ ...asShown(occurrence), reason, date: wish === "move" ? date : null }),
    onSaved() {
      onClose();
      onDone?.();
    },
  });
  const wishes = [
    { value: "move", label: t("chores.anotherDay") },
    { value: "skip", label: t("chores.actions.skip") },
  ];
  return (
    <FormSheet title={t("chores.ask")} form={form} submit={{ label: t("chores.send") }} onClose={onClose}>
      <Segments label={t("chores.ask")} options={wishes} {...form.field("wish")} />
      {form.values.wish === "move" && <NewDayField {...form.field("date")} />}
      <TextField label={t("approvals.reason")} {...form.field("reason")} />
    </FormSheet>
  );
}

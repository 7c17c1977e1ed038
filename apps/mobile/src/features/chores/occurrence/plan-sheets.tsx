import { useCommand, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, type Day, latest, type Occurrence, plusDays } from "@pocket/rules";
import { ChipChoice, type ChipOption, DateField, Segments, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";

interface PlanSheetProps {
  occurrence: Occurrence;
  onClose: () => void;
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

export function MoveSheet({ occurrence, onClose }: PlanSheetProps): ReactElement {
  const t = useText();
  const move = useCommand("moveOccurrence");
  const form = useCommandForm({
    initial: { date: useDayAfter(occurrence) },
    save: ({ date }) => move({ ...asShown(occurrence), date }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t("chores.move")} form={form} submit={{ label: t("common.save") }} onClose={onClose}>
      <NewDayField {...form.field("date")} />
    </FormSheet>
  );
}

export function HandOverSheet({
  occurrence,
  options,
  onClose,
}: PlanSheetProps & { options: ChipOption<string>[] }): ReactElement {
  const t = useText();
  const handOver = useCommand("handOverOccurrence");
  const form = useCommandForm({
    initial: { childId: options[0]?.value ?? "" },
    save: ({ childId }) => handOver({ ...asShown(occurrence), childId }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(occurrence.childId ? "chores.handOver" : "chores.giveTo")}
      form={form}
      submit={{ label: t("common.save") }}
      onClose={onClose}
    >
      <ChipChoice label={t("chores.whoThisTime")} options={options} {...form.field("childId")} />
    </FormSheet>
  );
}

export function AskSheet({ occurrence, onClose }: PlanSheetProps): ReactElement {
  const t = useText();
  const ask = useCommand("askToChange");
  const form = useCommandForm({
    initial: { wish: "move", date: useDayAfter(occurrence), reason: "" },
    save: ({ wish, date, reason }) =>
      ask({ ...asShown(occurrence), reason, date: wish === "move" ? date : null }),
    onSaved: onClose,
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

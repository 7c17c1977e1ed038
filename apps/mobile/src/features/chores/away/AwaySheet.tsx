import { type Outcome, useAccount, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Absence, latest } from "@pocket/rules";
import { Button, ChipMultiChoice, DateField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useChildOptions } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";

/** Adds days away, in place of the absences in `trip`, which share their days. */
export function AwaySheet({ trip, onClose }: { trip: Absence[]; onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const today = useToday();
  const account = useAccount();
  const children = useChildOptions();
  const session = useSession();
  const [days = { from: today, until: today }] = trip;

  const removeTrip = (): Promise<Outcome> => session.queueAll("deleteAbsence", trip);
  const form = useCommandForm({
    initial: {
      childIds:
        children.length === 1 ? children.map(({ value }) => value) : trip.map(({ childId }) => childId),
      from: days.from,
      until: days.until,
    },
    async save(values) {
      const added = await session.submit("addAbsence", { ...values, id: account.newId() });
      return added.ok ? removeTrip() : added;
    },
    onSaved: onClose,
  });
  const remove = async (): Promise<unknown> => (await report(removeTrip())) && onClose();
  const { childIds, from, until } = form.values;
  return (
    <FormSheet
      title={t(trip.length > 0 ? "away.title" : "away.add")}
      footer={trip.length > 0 && <Button variant="quietDanger" label={t("common.delete")} onPress={remove} />}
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
        label={t("allowance.from")}
        text={format.longDay(from)}
        {...form.field("from")}
        onChange={(from) => form.set({ from, until: latest(from, until) })}
      />
      <DateField
        label={t("allowance.until")}
        min={from}
        text={format.longDay(until)}
        {...form.field("until")}
      />
    </FormSheet>
  );
}

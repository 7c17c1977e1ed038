import { useNameOf } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { swapsWeekly } from "@pocket/rules";
import { ChipChoice, ChipMultiChoice, Segments } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { useChildOptions, useWithoutDeleted } from "../../../frame/people.ts";
import { useWeekdayOptions } from "../../../frame/weekdays.ts";
import { type ChoreValues, type Editing, sharingsOf, weekStartOf } from "./chore-values.ts";

const TURNS_BY = ["occurrence", "week"] as const;

export function WhoFields({
  form,
  editing,
}: {
  form: CommandForm<ChoreValues>;
  editing: Editing;
}): ReactElement {
  const t = useText();
  const nameOf = useNameOf();
  const { childIds, repeat } = form.values;
  useWithoutDeleted(childIds, form.field("childIds").onChange);
  const { offered, chosen: sharing } = sharingsOf(form.values, editing);
  const weekdays = useWeekdayOptions();
  const isShared = childIds.length > 1;
  const sharings = offered.map((value) => ({ value, label: t(`chores.${value}`) }));
  return (
    <>
      <ChipMultiChoice
        label={t("chores.who")}
        options={useChildOptions()}
        values={childIds}
        {...form.field("childIds")}
      />
      {isShared && (
        <ChipChoice
          label={t("chores.sharing")}
          hint={t(`chores.sharingHints.${sharing}`, { order: childIds.map(nameOf).join(", ") })}
          options={sharings}
          {...form.field("sharing")}
          value={sharing}
        />
      )}
      {isShared && sharing === "turns" && (repeat === "daily" || repeat === "weekly") && (
        <Segments
          label={t("chores.turns")}
          options={TURNS_BY.map((value) => ({ value, label: t(`chores.turnBy.${value}`) }))}
          {...form.field("turnBy")}
        />
      )}
      {isShared && sharing === "turns" && swapsWeekly(form.values) && (
        <ChipChoice
          inSevens
          label={t("chores.swapsOn")}
          options={weekdays}
          {...form.field("weekStartsOn")}
          value={weekStartOf(form.values, editing) ?? 1}
        />
      )}
    </>
  );
}

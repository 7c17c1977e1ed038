import { useNameOf } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { ChipChoice, ChipMultiChoice, Segments } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../forms/use-command-form.ts";
import { useChildOptions } from "../../parts/people.ts";
import type { ChoreValues } from "./chore-values.ts";

const SHARINGS = ["turns", "each", "grabs"] as const;
const TURNS_BY = ["occurrence", "week"] as const;

export function WhoFields({ form, isNew }: { form: CommandForm<ChoreValues>; isNew: boolean }): ReactElement {
  const t = useText();
  const nameOf = useNameOf();
  const { childIds, sharing, repeat } = form.values;
  const isShared = childIds.length > 1;
  const sharings = SHARINGS.filter((value) => isNew || value !== "each").map((value) => ({
    value,
    label: t(`chores.${value}`),
  }));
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
        />
      )}
      {isShared && sharing === "turns" && (repeat === "daily" || repeat === "weekly") && (
        <Segments
          label={t("chores.turns")}
          options={TURNS_BY.map((value) => ({ value, label: t(`chores.turnBy.${value}`) }))}
          {...form.field("turnBy")}
        />
      )}
    </>
  );
}

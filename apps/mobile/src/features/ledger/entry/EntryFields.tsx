import { useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Category, type Day, type EntryType } from "@pocket/rules";
import { AmountField, List, SwitchRow, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { CategoryPicker } from "../CategoryPicker.tsx";
import { EntryDayChoice } from "../EntryDayChoice.tsx";

export interface EntryValues {
  type: EntryType;
  amountMinor: string;
  category: Category;
  note: string;
  date: Day;
  advance: boolean;
}

export function EntryFields({ form, hint }: { form: CommandForm<EntryValues>; hint: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { type, advance, amountMinor } = form.values;
  const offersAdvance =
    useIsParent() && type === "spend" && (advance || form.refusal?.code === "insufficient_balance");

  return (
    <>
      <AmountField
        big
        autoFocus
        label={t("ledger.amount")}
        hint={hint}
        currency={format.currencySign}
        onSubmitEditing={form.submit}
        {...form.field("amountMinor")}
      />
      {offersAdvance && (
        <List>
          <SwitchRow
            label={t("ledger.advance")}
            hint={t("ledger.advanceHint")}
            value={advance}
            onChange={(advance) => form.set({ advance, amountMinor })}
          />
        </List>
      )}
      {type === "spend" && <CategoryPicker {...form.field("category")} />}
      <TextField label={t("ledger.note")} {...form.field("note")} />
      {type !== "allowance" && <EntryDayChoice {...form.field("date")} />}
    </>
  );
}

import { useIsParent, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Category, type Day, type EntryType, plusDays, weekdayOf } from "@pocket/rules";
import { AmountField, ChipChoice, DateChip, List, SwitchRow, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../forms/use-command-form.ts";
import { CategoryPicker } from "../../parts/CategoryPicker.tsx";

export interface EntryValues {
  type: EntryType;
  amountMinor: string;
  category: Category;
  note: string;
  date: Day;
  advance: boolean;
}

const DAYS_BACK = [0, 1, 2];

export function EntryFields({ form, hint }: { form: CommandForm<EntryValues>; hint: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { type, advance, amountMinor, date } = form.values;
  const offersAdvance =
    useIsParent() && type === "spend" && (advance || form.refusal?.code === "insufficient_balance");

  const days = DAYS_BACK.map((back) => plusDays(today, -back)).map((value, back) => ({
    value,
    label: back < 2 ? format.relativeDay(value, today) : format.weekday(weekdayOf(value), "short"),
  }));
  const isEarlier = !days.some(({ value }) => value === date);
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
      {type !== "allowance" && (
        <ChipChoice label={t("ledger.date")} options={days} {...form.field("date")}>
          <DateChip
            label={t("ledger.otherDay")}
            text={isEarlier ? format.day(date) : t("ledger.earlier")}
            selected={isEarlier}
            max={today}
            value={date}
            onChange={(date) => form.set({ date })}
          />
        </ChipChoice>
      )}
    </>
  );
}

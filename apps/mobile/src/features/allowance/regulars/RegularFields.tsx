import { AmountField, DateField, List, Section, Segments, SwitchRow, Text, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { CategoryPicker } from "../../ledger/index.ts";
import { usePaydayWording } from "../payday-words.ts";
import { RhythmFields } from "../RhythmFields.tsx";
import { REGULAR_KINDS, type RegularValues } from "./regular-values.ts";

/** The kind and the schedule can be chosen only for a new one. */
export function RegularFields({
  form,
  isNew,
}: {
  form: CommandForm<RegularValues>;
  isNew: boolean;
}): ReactElement {
  const { t, format, today } = usePaydayWording();
  const { values, field } = form;
  const { kind } = values;
  return (
    <>
      {isNew && (
        <Segments
          label={t("allowance.regular.title")}
          options={REGULAR_KINDS.map((value) => ({ value, label: t(`allowance.regular.kinds.${value}`) }))}
          {...field("kind")}
        />
      )}
      {kind === "interest" ? (
        <>
          <AmountField
            big
            label={t("allowance.regular.rate")}
            hint={t("allowance.regular.rateHint")}
            currency="%"
            {...field("basisPoints")}
          />
          <AmountField
            label={t("allowance.regular.most")}
            currency={format.currencySign}
            placeholder=""
            {...field("mostMinor")}
          />
        </>
      ) : (
        <>
          <AmountField
            big
            autoFocus={isNew}
            label={t("allowance.amount")}
            currency={format.currencySign}
            {...field("amountMinor")}
          />
          <TextField
            label={t("allowance.regular.note")}
            placeholder={t(`allowance.regular.examples.${kind}`)}
            {...field("note")}
          />
        </>
      )}
      {kind === "spend" && <CategoryPicker {...field("category")} />}
      {isNew ? (
        <>
          <RhythmFields
            onlyMonthly={kind === "interest"}
            dayLabel={t("allowance.day")}
            value={values}
            onChange={form.set}
          />
          <DateField
            label={t("allowance.start")}
            min={today}
            text={format.day(values.startDate)}
            {...field("startDate")}
          />
        </>
      ) : (
        <Text variant="caption" tone="muted">
          {t("allowance.regular.fixedSchedule")}
        </Text>
      )}
      <Section title={t("allowance.options")}>
        <List>
          <SwitchRow
            label={t("allowance.regular.limited")}
            hint={t("allowance.regular.limitedHint")}
            {...field("hasTimes")}
          >
            <TextField label={t("allowance.regular.times")} inputMode="numeric" {...field("times")} />
          </SwitchRow>
          {kind === "spend" && (
            <SwitchRow
              label={t("allowance.regular.advance")}
              hint={t("allowance.regular.advanceHint")}
              {...field("advance")}
            />
          )}
        </List>
      </Section>
    </>
  );
}

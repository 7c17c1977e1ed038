import { useLiveGoals } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AmountField, ChipChoice, DateField, Segments, SwitchRow } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../forms/use-command-form.ts";
import type { AllowanceValues } from "./allowance-values.ts";

export function AllowanceExtras({
  form,
  childId,
}: {
  form: CommandForm<AllowanceValues>;
  childId: string;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const { values, field } = form;
  const goals = useLiveGoals(childId).map(({ id, name }) => ({ value: id, label: name }));
  const kinds = (["percent", "fixed"] as const).map((value) => ({ value, label: t(`allowance.${value}`) }));
  return (
    <>
      <SwitchRow
        label={t("allowance.plannedPause")}
        value={values.hasPause}
        onChange={(hasPause) => form.set({ hasPause })}
      />
      {values.hasPause && (
        <>
          <DateField
            label={t("allowance.from")}
            text={format.day(values.pauseFrom)}
            {...field("pauseFrom")}
          />
          <DateField
            label={t("allowance.until")}
            min={values.pauseFrom}
            text={format.day(values.pauseUntil)}
            {...field("pauseUntil")}
          />
        </>
      )}
      <AmountField label={t("allowance.raise")} currency={format.currencySign} {...field("raise")} />
      {values.raise !== "" && (
        <DateField
          label={t("allowance.raiseOn")}
          text={format.dayAndMonth(values.raiseOn)}
          {...field("raiseOn")}
        />
      )}
      {goals.length > 0 && (
        <ChipChoice
          label={t("allowance.saving")}
          options={[{ value: "", label: t("allowance.noSaving") }, ...goals]}
          {...field("goalId")}
        />
      )}
      {values.goalId !== "" && (
        <>
          <Segments label={t("allowance.saving")} options={kinds} {...field("savingKind")} />
          <AmountField
            label={t(`allowance.${values.savingKind}`)}
            currency={values.savingKind === "fixed" ? format.currencySign : "%"}
            {...field("saving")}
          />
        </>
      )}
    </>
  );
}

import { useGoals } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { latest } from "@pocket/rules";
import { AmountField, Chip, ChipChoice, DateField, List, Section, Segments, SwitchRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { CommandForm } from "../../frame/forms/use-command-form.ts";
import type { AllowanceValues } from "./allowance-values.ts";

const SAVING_KINDS = ["percent", "fixed"] as const;

export function AllowanceExtras({
  form,
  childId,
}: {
  form: CommandForm<AllowanceValues>;
  childId: string;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { values, field } = form;
  const goals = useGoals(childId).live.map(({ id, name }) => ({ value: id, label: name }));
  const toggleSaving = (saves: boolean): void =>
    form.set({ saves, goalId: values.goalId || (goals[0]?.value ?? "") });
  return (
    <Section title={t("allowance.options")}>
      <List>
        <SwitchRow label={t("allowance.paused")} hint={t("allowance.pausedHint")} {...field("paused")} />
        <SwitchRow label={t("allowance.plannedPause")} {...field("hasPause")}>
          <DateField
            label={t("allowance.from")}
            text={format.day(values.pauseFrom)}
            {...field("pauseFrom")}
            onChange={(pauseFrom) =>
              form.set({ pauseFrom, pauseUntil: latest(pauseFrom, values.pauseUntil) })
            }
          />
          <DateField
            label={t("allowance.until")}
            min={values.pauseFrom}
            text={format.day(values.pauseUntil)}
            {...field("pauseUntil")}
          />
        </SwitchRow>
        <SwitchRow label={t("allowance.raise")} hint={t("allowance.raiseHint")} {...field("hasRaise")}>
          <AmountField label={t("allowance.raiseBy")} currency={format.currencySign} {...field("raise")} />
          <DateField
            label={t("allowance.raiseOn")}
            text={format.dayAndMonth(values.raiseOn)}
            {...field("raiseOn")}
          />
        </SwitchRow>
        <SwitchRow
          label={t("allowance.saving")}
          hint={t("allowance.savingHint")}
          value={values.saves}
          onChange={toggleSaving}
        >
          <ChipChoice label={t("allowance.savingFor")} options={goals} {...field("goalId")}>
            <Chip
              icon="add"
              label={t("goals.add")}
              onPress={() => navigation.navigate("GoalEditor", { childId })}
            />
          </ChipChoice>
          <Segments
            label={t("allowance.saving")}
            options={SAVING_KINDS.map((value) => ({ value, label: t(`allowance.${value}`) }))}
            {...field("savingKind")}
          />
          <AmountField
            label={t("allowance.savingShare")}
            currency={values.savingKind === "fixed" ? format.currencySign : "%"}
            {...field("saving")}
          />
        </SwitchRow>
      </List>
    </Section>
  );
}

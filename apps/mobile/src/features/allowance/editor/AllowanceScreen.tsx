import { useAllowanceAsOfToday, useRecord, useSession } from "@pocket/client";
import { earliest, earliestAllowanceStart, isChild, nextPaydays, savingsOf } from "@pocket/rules";
import { AmountField, DateField, List, ListRow, Section, SwitchRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { Gone } from "../../../frame/Gone.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { usePaydayWording } from "../payday-words.ts";
import { RhythmFields } from "../RhythmFields.tsx";
import { useSplit } from "../use-split.ts";
import { allowanceValues, runningTerms } from "./allowance-values.ts";
import { ChangeFields } from "./ChangeFields.tsx";
import { Outcome } from "./Outcome.tsx";
import { PausedRow, PlannedPausesRow } from "./pause-rows.tsx";
import { RaiseRow } from "./RaiseRow.tsx";
import { SavingsRow } from "./SavingsRow.tsx";
import { allowanceWrite, type Foreseen, useForeseen } from "./use-foreseen.ts";

export function AllowanceScreen({ route }: ScreenProps<"Allowance">): ReactElement {
  const { childId } = route.params;
  const { t, format, today } = usePaydayWording();
  const navigation = useNavigation();
  const session = useSession();
  const child = useRecord("members", childId);
  const [wasThere] = useState(!!child && isChild(child));
  const current = useAllowanceAsOfToday(childId);
  const edited = { current, today, format };
  const form = useCommandForm({
    initial: allowanceValues(edited),
    closed: !child && t("allowance.childGone"),
    save(values, _amount, seen) {
      const { name, input } = allowanceWrite(childId, { values, seen }, edited);
      return session.submit(name, input);
    },
    onSaved: () => navigation.goBack(),
  });
  const foreseen = useForeseen(childId, form, edited);
  const { values } = form;
  if (!wasThere) return <Gone />;

  return (
    <FormScreen
      form={form}
      title={t("allowance.title")}
      subtitle={child?.displayName}
      submitLabel={t("common.save")}
      footer={foreseen && <Outcome {...foreseen} />}
    >
      <AmountField
        big
        autoFocus={!current}
        label={t("allowance.amount")}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      <RhythmFields dayLabel={t("allowance.payday")} value={values} onChange={form.set} />
      {runningTerms(edited) ? (
        <ChangeFields childId={childId} form={form} edited={edited} />
      ) : (
        <DateField
          label={t("allowance.start")}
          min={earliest(earliestAllowanceStart(today), current?.startDate)}
          text={format.day(values.startDate)}
          {...form.field("startDate")}
        />
      )}
      <Section title={t("allowance.options")}>
        <List>
          <PausedRow form={form} />
          {(!values.paused || !!values.pausedUntil || values.plannedPauses.length > 0) && (
            <PlannedPausesRow form={form} />
          )}
          <RaiseRow form={form} foreseen={foreseen?.allowance} />
          <SavingsRow form={form} childId={childId} />
          <SwitchRow
            label={t("allowance.tied")}
            hint={t("allowance.tiedHint")}
            {...form.field("tiedToChores")}
          />
        </List>
      </Section>
      {foreseen && <Upcoming {...foreseen} />}
    </FormScreen>
  );
}

function Upcoming({ allowance }: Foreseen): ReactElement | false {
  const { t, format, longDay, days } = usePaydayWording();
  const split = useSplit(allowance.childId);
  const paydays = nextPaydays(allowance, format.currency, 3);
  return (
    paydays.length > 0 && (
      <Section title={t("allowance.upcoming")}>
        <List>
          {paydays.map(({ date, amountMinor, coversUntil, isBridge }, at) => (
            <ListRow
              key={date}
              testID="upcoming"
              title={longDay(date)}
              subtitle={[
                isBridge && t("allowance.forDays", { days: days({ from: date, until: coversUntil }) }),
                at === 0 && split(savingsOf(allowance), amountMinor),
              ]
                .filter(Boolean)
                .join("\n")}
              value={format.money(amountMinor)}
              valueTone="positive"
            />
          ))}
        </List>
      </Section>
    )
  );
}

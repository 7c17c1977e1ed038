import { type DayRange, latest, LIMITS, pausesBeyond, plusDays } from "@pocket/rules";
import { Button, ChipChoice, DateChip, DateField, IconAction, SwitchRow, View } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { usePaydayWording } from "../payday-words.ts";
import type { AllowanceValues } from "./allowance-values.ts";

const USUAL_PAUSE_DAYS = 14;

type Props = { form: CommandForm<AllowanceValues> };

export function PausedRow({ form }: Props): ReactElement {
  const { t, today, day } = usePaydayWording();
  const { values, seen } = form;
  // Someone who plans a pause and also switches this on wants it to end with that pause.
  const justPlanned = pausesBeyond(values.plannedPauses, seen.plannedPauses).map(({ until }) => until);
  return (
    <SwitchRow
      label={t("allowance.paused")}
      hint={t("allowance.pausedHint")}
      value={values.paused}
      onChange={(paused) =>
        form.set({ paused, pausedUntil: latest(seen.pausedUntil, ...(paused ? justPlanned : [])) })
      }
    >
      <ChipChoice
        label={t("allowance.untilWhen")}
        options={[{ value: "", label: t("allowance.untilResumed") }]}
        {...form.field("pausedUntil")}
      >
        <DateChip
          label={t("allowance.untilDay")}
          min={today}
          selected={!!values.pausedUntil}
          text={values.pausedUntil ? day(values.pausedUntil) : t("allowance.untilDay")}
          value={values.pausedUntil}
          onChange={(pausedUntil) => form.set({ pausedUntil })}
        />
      </ChipChoice>
    </SwitchRow>
  );
}

export function PlannedPausesRow({ form }: Props): ReactElement {
  const { t, format, today, days } = usePaydayWording();
  const { plannedPauses: pauses, pausedUntil } = form.values;
  const setPauses = (plannedPauses: DayRange[]): void => form.set({ plannedPauses });
  const change = (at: number, pause: DayRange): void =>
    setPauses(pauses.map((each, place) => (place === at ? pause : each)));
  const add = (): void => {
    const after = latest(today, pausedUntil, ...pauses.map(({ until }) => until));
    setPauses([...pauses, { from: plusDays(after, 1), until: plusDays(after, USUAL_PAUSE_DAYS) }]);
  };
  return (
    <SwitchRow
      label={t("allowance.plannedPause")}
      hint={t("allowance.plannedPauseHint")}
      error={form.field("plannedPauses").error}
      value={pauses.length > 0}
      onChange={(isOn) => (isOn ? add() : setPauses([]))}
    >
      {pauses.map((pause, at) => (
        <View
          key={at}
          testID="planned-pause"
          className={`flex-row items-center gap-1 ${at > 0 ? "border-t border-line pt-3" : ""}`}
        >
          <View className="flex-1 gap-2">
            <DateField
              label={t("allowance.from")}
              text={format.day(pause.from)}
              value={pause.from}
              onChange={(from) => change(at, { from, until: latest(from, pause.until) })}
            />
            <DateField
              label={t("allowance.until")}
              min={pause.from}
              text={format.day(pause.until)}
              value={pause.until}
              onChange={(until) => change(at, { ...pause, until })}
            />
          </View>
          {pauses.length > 1 && (
            <IconAction
              bare
              icon="delete"
              label={t("allowance.removePause", { days: days(pause) })}
              onPress={() => setPauses(pauses.filter((_, place) => place !== at))}
            />
          )}
        </View>
      ))}
      {pauses.length < LIMITS.plannedPauses && (
        <Button size="small" variant="quiet" icon="add" label={t("allowance.anotherPause")} onPress={add} />
      )}
    </SwitchRow>
  );
}

import type { Formats } from "@pocket/i18n";
import {
  A_LEAP_YEAR,
  type Allowance,
  type AllowanceInput,
  type Day,
  dayInYear,
  dayOfMonth,
  plusDays,
} from "@pocket/rules";

/** The editor's fields. Amounts are held as typed. */
export interface AllowanceValues extends Pick<Allowance, "frequency" | "startDate" | "paused"> {
  amountMinor: string;
  weekday: number;
  monthDay: number;
  hasPause: boolean;
  pauseFrom: Day;
  pauseUntil: Day;
  hasRaise: boolean;
  raise: string;
  raiseOn: Day;
  saves: boolean;
  goalId: string;
  savingKind: "percent" | "fixed";
  saving: string;
}

export function allowanceValues(
  current: Allowance | undefined,
  today: Day,
  format: Formats,
): AllowanceValues {
  const { raise, saving } = current ?? {};
  const plannedPause =
    current?.plannedPause && current.plannedPause.until >= today ? current.plannedPause : undefined;
  const isFixed = saving !== undefined && "amountMinor" in saving;
  return {
    amountMinor: current ? format.editableAmount(current.amountMinor) : "",
    frequency: current?.frequency ?? "weekly",
    weekday: current?.weekday ?? 6,
    monthDay: current?.monthDay ?? 1,
    startDate: current?.startDate ?? today,
    paused: current?.paused ?? false,
    hasPause: !!plannedPause,
    pauseFrom: plannedPause?.from ?? plusDays(today, 1),
    pauseUntil: plannedPause?.until ?? plusDays(today, 14),
    raise: raise ? format.editableAmount(raise.amountMinor) : "",
    hasRaise: !!raise,
    raiseOn: raise
      ? dayInYear(raise.day === 29 ? A_LEAP_YEAR : Number(today.slice(0, 4)), raise.month, raise.day)
      : today,
    saves: !!saving,
    goalId: saving?.goalId ?? "",
    savingKind: isFixed ? "fixed" : "percent",
    saving: isFixed ? format.editableAmount(saving.amountMinor) : String(saving?.percent ?? 10),
  };
}

export function allowanceInput(
  childId: string,
  values: AllowanceValues,
  amount: (name: "amountMinor" | "raise" | "saving") => number,
): AllowanceInput {
  const { frequency, weekday, monthDay, startDate, paused, goalId, raiseOn } = values;
  const saving = (): AllowanceInput["saving"] =>
    values.savingKind === "fixed"
      ? { goalId, amountMinor: amount("saving") }
      : { goalId, percent: /^\s*\d+\s*%?\s*$/.test(values.saving) ? parseInt(values.saving) : 0 };
  return {
    childId,
    frequency,
    weekday,
    monthDay,
    startDate,
    paused,
    amountMinor: amount("amountMinor"),
    plannedPause: values.hasPause ? { from: values.pauseFrom, until: values.pauseUntil } : null,
    raise: values.hasRaise
      ? { amountMinor: amount("raise"), month: Number(raiseOn.slice(5, 7)), day: dayOfMonth(raiseOn) }
      : null,
    saving: values.saves ? saving() : null,
  };
}

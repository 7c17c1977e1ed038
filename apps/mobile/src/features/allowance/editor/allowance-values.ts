import type { Formats } from "@pocket/i18n";
import {
  type Allowance,
  type AutoSaving,
  type Changeover,
  comingPauses,
  type Day,
  type DayRange,
  earliest,
  isReplaceable,
  isSameRhythm,
  latest,
  monthOf,
  pausesBeyond,
  pickedStartOf,
  type Rhythm,
  rhythmOf,
  savingsOf,
  shiftMonth,
  type YearlyRaise,
} from "@pocket/rules";

import { readAmount } from "../../../frame/forms/typed-amounts.ts";
import { readNumber } from "../typed-numbers.ts";

export interface TypedShare {
  goalId: string;
  kind: "percent" | "fixed";
  typed: string;
}

/** The editor's fields. Amounts are held as typed, and an empty day stands for none. */
export interface AllowanceValues extends Required<Rhythm> {
  amountMinor: string;
  /** Before the first payout. */
  startDate: Day;
  /** After it: when a change begins, if not on the next payday. */
  laterStart: Day;
  changeover: Changeover;
  /** Whether today is paused, be it by the toggle or by a planned pause. */
  paused: boolean;
  pausedUntil: Day;
  /** Those that have not begun. */
  plannedPauses: DayRange[];
  hasRaise: boolean;
  raise: string;
  raiseOn: Omit<YearlyRaise, "amountMinor">;
  savings: TypedShare[];
  tiedToChores: boolean;
}

/** What the editor can change, under the command's names. */
export interface AllowanceFields extends Rhythm {
  amountMinor: number;
  startDate?: Day;
  changeover?: Changeover;
  paused: boolean;
  plannedPauses: DayRange[];
  raise?: YearlyRaise;
  savings: AutoSaving[];
  tiedToChores: boolean;
}

export interface Edited {
  /** As of today. */
  current?: Allowance;
  today: Day;
  format: Formats;
}

/** The rhythm that is being paid, if an edit is a change to it and does not simply replace it. */
export function runningTerms({ current, today }: Edited): (Rhythm & { amountMinor: number }) | undefined {
  return current && !isReplaceable(current, today) ? (current.pending?.former ?? current) : undefined;
}

function pausesNow({ current, today }: Edited): { begun: DayRange[]; later: DayRange[]; until: Day } {
  const pauses = current ? comingPauses(current, today) : [];
  const begun = pauses.filter(({ from }) => from <= today);
  const until = current?.paused ? "" : latest("", ...begun.map((pause) => pause.until));
  return { begun, later: pausesBeyond(pauses, begun), until };
}

export function allowanceValues(edited: Edited): AllowanceValues {
  const { current, today, format } = edited;
  const { raise } = current ?? {};
  const { later, until } = pausesNow(edited);
  const nextMonth = Number(shiftMonth(monthOf(today), 1).slice(5));
  return {
    amountMinor: current ? format.editableAmount(current.amountMinor) : "",
    frequency: current?.frequency ?? "weekly",
    weekday: current?.weekday ?? 6,
    monthDay: current?.monthDay ?? 1,
    startDate: current?.startDate ?? today,
    laterStart: (current && pickedStartOf(current)) ?? "",
    changeover: current?.pending?.changeover ?? "bridge",
    paused: !!current?.paused || !!until,
    pausedUntil: until,
    plannedPauses: later,
    hasRaise: !!raise,
    raise: raise ? format.editableAmount(raise.amountMinor) : "",
    raiseOn: { month: raise?.month ?? nextMonth, day: raise?.day ?? 1 },
    savings: (current ? savingsOf(current) : []).map((saving) =>
      "percent" in saving
        ? { goalId: saving.goalId, kind: "percent", typed: String(saving.percent) }
        : { goalId: saving.goalId, kind: "fixed", typed: format.editableAmount(saving.amountMinor) },
    ),
    tiedToChores: !!current?.tiedToChores,
  };
}

/** A pause with a last day is a planned one, so it ends by itself. */
function plannedPausesOf(
  { paused, pausedUntil, plannedPauses }: AllowanceValues,
  edited: Edited,
): DayRange[] {
  if (!paused) return plannedPauses;
  const { begun, until } = pausesNow(edited);
  const from = earliest(edited.today, pausedUntil || undefined, ...begun.map((pause) => pause.from));
  const present = pausedUntil === until ? begun : pausedUntil ? [{ from, until: pausedUntil }] : [];
  return [...present, ...pausesBeyond(plannedPauses, present)];
}

function savingOf({ goalId, kind, typed }: TypedShare, at: number, format: Formats): AutoSaving {
  return kind === "fixed"
    ? { goalId, amountMinor: readAmount(typed, format, `savings.${at}.amountMinor`) }
    : {
        goalId,
        percent: readNumber(typed, "whole", format, { code: "bad_percent", field: `savings.${at}.percent` }),
      };
}

/** It refuses what cannot be read. */
export function allowanceFields(values: AllowanceValues, edited: Edited): AllowanceFields {
  const { current, format } = edited;
  const running = runningTerms(edited);
  const storedChangeover = current?.pending?.changeover ?? "bridge";
  return {
    amountMinor: readAmount(values.amountMinor, format, "amountMinor"),
    ...rhythmOf(values),
    startDate: running ? values.laterStart || undefined : values.startDate,
    changeover: running && (isSameRhythm(values, running) ? storedChangeover : values.changeover),
    paused: values.paused && !values.pausedUntil,
    plannedPauses: plannedPausesOf(values, edited),
    raise: values.hasRaise
      ? { amountMinor: readAmount(values.raise, format, "raise"), ...values.raiseOn }
      : undefined,
    savings: values.savings.map((share, at) => savingOf(share, at, format)),
    tiedToChores: values.tiedToChores,
  };
}

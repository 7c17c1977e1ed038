import type { Formats } from "@pocket/i18n";
import { type Category, type Day, isInterest, type Regular, type Rhythm } from "@pocket/rules";

import { readAmount } from "../../../frame/forms/typed-amounts.ts";
import { editableRate, readNumber } from "../typed-numbers.ts";

export const REGULAR_KINDS = ["deposit", "spend", "interest"] as const;

/** The editor's fields. Numbers are held as typed. */
export interface RegularValues extends Required<Rhythm> {
  kind: (typeof REGULAR_KINDS)[number];
  amountMinor: string;
  basisPoints: string;
  mostMinor: string;
  category: Category;
  note: string;
  startDate: Day;
  hasTimes: boolean;
  times: string;
  advance: boolean;
}

/** What can be changed later too. */
type RegularFields = Pick<
  Regular,
  "amountMinor" | "basisPoints" | "mostMinor" | "category" | "note" | "times" | "advance"
>;

export function regularValues(regular: Regular | undefined, today: Day, format: Formats): RegularValues {
  const { amountMinor, basisPoints, mostMinor, times } = regular ?? {};
  return {
    kind: regular && isInterest(regular) ? "interest" : (regular?.type ?? "deposit"),
    amountMinor: amountMinor ? format.editableAmount(Math.abs(amountMinor)) : "",
    basisPoints: basisPoints ? editableRate(basisPoints, format) : "",
    mostMinor: mostMinor ? format.editableAmount(mostMinor) : "",
    category: regular?.category ?? "other",
    note: regular?.note ?? "",
    frequency: regular?.frequency ?? "monthly",
    weekday: regular?.weekday ?? 6,
    monthDay: regular?.monthDay ?? 1,
    startDate: regular?.startDate ?? today,
    hasTimes: !!times,
    times: times ? String(times) : "",
    advance: regular?.advance ?? false,
  };
}

/** It refuses what cannot be read. */
export function regularFields(values: RegularValues, format: Formats): RegularFields {
  const { kind, category, advance } = values;
  const note = values.note.trim() || undefined;
  const times = (): number | undefined =>
    values.hasTimes
      ? readNumber(values.times, "whole", format, { code: "bad_times", field: "times" })
      : undefined;
  if (kind === "interest") {
    const basisPoints = readNumber(values.basisPoints, "hundredths", format, {
      code: "bad_rate",
      field: "basisPoints",
    });
    const mostMinor = values.mostMinor.trim() ? readAmount(values.mostMinor, format, "mostMinor") : undefined;
    return { basisPoints, mostMinor, note, times: times() };
  }
  const amountMinor = readAmount(values.amountMinor, format, "amountMinor");
  return kind === "spend"
    ? { amountMinor: -amountMinor, category, advance, note, times: times() }
    : { amountMinor, note, times: times() };
}

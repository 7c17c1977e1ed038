import type { MoneyWrite } from "@pocket/client";
import type { Formats } from "@pocket/i18n";
import { type Category, type Day, editBetween, type Entry, LINES } from "@pocket/rules";

import type { MoneyValues } from "../use-money-form.ts";

export const DIRECTIONS = ["spend", "deposit"] as const;
export const ADJUSTMENTS = ["cash", "count", "opening", "plus", "minus"] as const;
export type FormKind = (typeof DIRECTIONS)[number] | (typeof ADJUSTMENTS)[number] | "allowance";

/** What the form holds, for a new entry and for a correction. */
export interface EntryFormValues extends MoneyValues {
  kind: FormKind;
  childIds: string[];
  category: Category;
  /** Empty when the available money pays. */
  goalId: string;
  note: string;
  date: Day;
}

export function isAdjustment(kind: FormKind): kind is (typeof ADJUSTMENTS)[number] {
  return ADJUSTMENTS.some((each) => each === kind);
}

export function newValues(kind: FormKind, childId: string, date: Day): EntryFormValues {
  return { kind, childIds: [childId], amountMinor: "", category: "other", goalId: "", note: "", date };
}

function kindOf({ line, amountMinor }: Entry): FormKind {
  if (LINES[line].type === "spend") return "spend";
  if (line === "adjustment") return amountMinor < 0 ? "minus" : "plus";
  return line as FormKind;
}

export function valuesOfEntry(entry: Entry, format: Formats): EntryFormValues {
  const { childId, date, countedMinor, category = "other", note = "" } = entry.lead;
  const amountMinor = format.editableAmount(Math.abs(countedMinor ?? entry.amountMinor));
  return { ...newValues(kindOf(entry), childId, date), amountMinor, category, note };
}

function signed(kind: FormKind, sizeMinor: number): number {
  return kind === "spend" || kind === "cash" || kind === "minus" ? -sizeMinor : sizeMinor;
}

/** A deposit is recorded for each chosen child. `recordedMinor` is the total that the parent saw when counting. */
export function recordingWrites(
  { kind, childIds, category, goalId, note, date }: EntryFormValues,
  sizeMinor: number,
  recordedMinor: number,
  newId: () => string,
): MoneyWrite[] {
  return childIds.map((childId) => {
    const entry = { id: newId(), childId, note };
    if (kind === "count")
      return {
        name: "recordCount",
        input: { ...entry, totalMinor: sizeMinor, expect: { totalMinor: recordedMinor } },
      };
    const input = { ...entry, date, amountMinor: signed(kind, sizeMinor) };
    if (kind === "spend")
      return { name: "recordEntry", input: { ...input, type: kind, category, goalId: goalId || null } };
    if (kind === "deposit") return { name: "recordEntry", input: { ...input, type: kind } };
    const named = kind === "opening" || kind === "cash" ? kind : null;
    return { name: "recordEntry", input: { ...input, type: "adjustment", kind: named } };
  });
}

function correctionFields({ kind, childIds, category, note, date }: EntryFormValues, sizeMinor: number) {
  return {
    childId: childIds[0] ?? "",
    note: note.trim() || undefined,
    date,
    category: kind === "spend" ? category : undefined,
    ...(kind === "count" ? { totalMinor: sizeMinor } : { amountMinor: signed(kind, sizeMinor) }),
    ...((kind === "spend" || kind === "deposit") && { type: kind }),
  };
}

/** Only what the person changed, and nothing if that is nothing. */
export function correctingWrites(
  ids: { id: string; newId: string },
  wanted: [EntryFormValues, number],
  seen: [EntryFormValues, number],
): MoneyWrite[] {
  const edit = editBetween(correctionFields(...seen), correctionFields(...wanted));
  if (Object.keys(edit.expect).length === 0) return [];
  return [{ name: "correctEntry", input: { ...ids, ...edit } } as MoneyWrite];
}

import type { Formats } from "@pocket/i18n";
import {
  type Chore,
  type ChoreTerms,
  choreTerms,
  type Day,
  latest,
  nextScheduledDays,
  type PartOfDay,
  plusMonths,
  swapsWeekly,
  weekdayOf,
} from "@pocket/rules";

/** How several children share a chore. "each" makes one chore a child. */
const SHARINGS = ["turns", "each", "grabs"] as const;
type Sharing = (typeof SHARINGS)[number];

/** The editor's fields. The reward is held as typed. */
export interface ChoreValues extends Pick<
  Chore,
  "title" | "childIds" | "turnBy" | "repeat" | "everyWeeks" | "dueDate" | "needsApproval"
> {
  isPaid: boolean;
  rewardMinor: string;
  sharing: Sharing;
  /** Until they are picked, they follow the date. */
  weekdays: number[] | undefined;
  weekStartsOn: number | undefined;
  ends: boolean;
  endDate: Day;
  note: string;
  partOfDay: PartOfDay | "anyTime";
  picture: string;
  includeCurrent: boolean;
  /** Who has the next turn, in place of whoever was next. */
  firstChildId: string;
}

/** What the editor's values are read against. */
export interface Editing {
  /** Absent for a new chore. */
  chore?: Chore;
  today: Day;
  firstWeekday: number;
}

export type ChoreStart = Partial<ChoreTerms> & Pick<ChoreTerms, "dueDate" | "childIds">;

export function choreValues(terms: ChoreStart, format: Formats): ChoreValues {
  const { dueDate, childIds, rewardMinor } = terms;
  return {
    title: terms.title ?? "",
    isPaid: !!rewardMinor,
    rewardMinor: rewardMinor ? format.editableAmount(rewardMinor) : "",
    needsApproval: terms.needsApproval ?? true,
    childIds,
    sharing: terms.assignment === "grabs" ? "grabs" : "turns",
    turnBy: terms.turnBy ?? "occurrence",
    repeat: terms.repeat ?? "none",
    weekdays: terms.weekdays?.length ? terms.weekdays : undefined,
    everyWeeks: terms.everyWeeks ?? 1,
    weekStartsOn: terms.weekStartsOn,
    dueDate,
    ends: !!terms.endDate,
    endDate: terms.endDate ?? plusMonths(dueDate, 1),
    note: terms.note ?? "",
    partOfDay: terms.partOfDay ?? "anyTime",
    picture: terms.picture ?? "",
    includeCurrent: false,
    firstChildId: "",
  };
}

/** What happens once has no turns, and a chore that exists cannot become several. */
export function sharingsOf(
  { sharing, repeat }: ChoreValues,
  { chore }: Editing,
): { offered: Sharing[]; chosen: Sharing } {
  const offered = SHARINGS.filter(
    (each) => (each !== "turns" || repeat !== "none") && (each !== "each" || !chore),
  );
  return { offered, chosen: offered.includes(sharing) ? sharing : (offered[0] ?? "grabs") };
}

export function weekdaysOf({ weekdays, dueDate }: ChoreValues, { today }: Editing): number[] {
  return weekdays ?? [weekdayOf(latest(dueDate, today))];
}

function countsWeeks(rhythm: Pick<Chore, "repeat" | "turnBy">): boolean {
  return rhythm.repeat === "weekly" || swapsWeekly(rhythm);
}

/** The device's first day of the week, unless the chore already counts its weeks from another. */
export function weekStartOf(values: ChoreValues, { chore, firstWeekday }: Editing): number | undefined {
  const isFree = !chore || (countsWeeks(values) && !countsWeeks(chore));
  return values.weekStartsOn ?? (isFree ? firstWeekday : undefined);
}

/** A fortnight that is newly set begins on the first chosen weekday that comes, not in a week that is over. */
function firstDayOf(terms: ChoreTerms, { chore, today }: Editing): Day {
  const isKept = chore?.everyWeeks === 2 && chore.dueDate === terms.dueDate;
  if (terms.everyWeeks === 1 || terms.weekdays.length === 0 || isKept) return terms.dueDate;
  return nextScheduledDays({ ...terms, everyWeeks: 1, endDate: undefined }, today, 1)[0] ?? terms.dueDate;
}

/** The chores that the values describe: one, unless each child gets their own. */
export function choresOf(values: ChoreValues, rewardMinor: () => number, editing: Editing): ChoreTerms[] {
  const { childIds, isPaid, ends, partOfDay } = values;
  const sharing = sharingsOf(values, editing).chosen;
  const fields = {
    ...values,
    rewardMinor: isPaid ? rewardMinor() : 0,
    needsApproval: isPaid || values.needsApproval,
    weekdays: weekdaysOf(values, editing),
    weekStartsOn: weekStartOf(values, editing),
    endDate: ends ? values.endDate : null,
    partOfDay: partOfDay === "anyTime" ? null : partOfDay,
  };
  const isShared = childIds.length > 1 && sharing !== "each";
  const chores =
    isShared || childIds.length === 0
      ? [choreTerms({ ...fields, assignment: sharing === "grabs" ? "grabs" : "turns" })]
      : childIds.map((childId) => choreTerms({ ...fields, assignment: "one", childId }));
  return chores.map((terms) => ({ ...terms, dueDate: firstDayOf(terms, editing) }));
}

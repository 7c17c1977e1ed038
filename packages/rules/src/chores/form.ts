import * as z from "zod/mini";

import { amountOrZero, day, edited, id, note, requiredText, weekday } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import type { Refusal } from "../core/refusal.ts";
import { type Day, plusDays } from "../time/days.ts";
import { ASSIGNMENTS, type Chore, PARTS_OF_DAY, REPEATS } from "../records/chores.ts";
import { candidatesOn, nextScheduledDays, type Rota, turnCarriedOver } from "./schedule.ts";

export const choreFields = z.object({
  title: requiredText(LIMITS.titleLength),
  rewardMinor: amountOrZero,
  repeat: z.enum(REPEATS),
  weekdays: z.nullish(z.array(weekday).check(z.maxLength(7))),
  everyWeeks: z.optional(z.literal([1, 2])),
  dueDate: day,
  endDate: z.nullish(day),
  note,
  needsApproval: z.optional(z.boolean()),
  /** "one" takes `childId`; "turns" and "grabs" take `childIds`. */
  assignment: z.optional(z.enum(ASSIGNMENTS)),
  childId: z.nullish(id),
  childIds: z.optional(z.array(id).check(z.maxLength(LIMITS.children))),
  turnBy: z.optional(z.enum(["occurrence", "week"])),
  partOfDay: z.nullish(z.enum(PARTS_OF_DAY)),
  position: z.nullish(z.int()),
  picture: z.nullish(z.string().check(z.regex(/^[\w-]{1,40}$/))),
});

export type ChoreFields = z.output<typeof choreFields>;
export type ChoreTerms = Rota &
  Pick<
    Chore,
    "title" | "rewardMinor" | "note" | "needsApproval" | "childId" | "partOfDay" | "position" | "picture"
  >;

/** The terms that fields give a new chore, or a current one in an edit. The first turn is on or after `from`. */
function termsFrom(fields: ChoreFields, from: Day, current?: Chore): ChoreTerms {
  const { title, rewardMinor, repeat, dueDate } = fields;
  const assignment = fields.assignment ?? (fields.childId ? "one" : (current?.assignment ?? "one"));
  const childId = assignment === "one" ? (fields.childId ?? current?.childId) : undefined;
  const several = [...new Set(fields.childIds ?? current?.childIds)];
  const isWeekly = repeat === "weekly";
  const rota = {
    repeat,
    dueDate,
    weekdays: isWeekly ? [...new Set(fields.weekdays ?? current?.weekdays)].sort() : [],
    everyWeeks: isWeekly ? (fields.everyWeeks ?? current?.everyWeeks ?? 1) : 1,
    assignment,
    childIds: assignment === "one" ? [childId ?? []].flat() : several,
    turnBy: fields.turnBy ?? current?.turnBy ?? "occurrence",
  };
  const endDate = repeat === "none" ? undefined : edited(fields.endDate, current?.endDate);
  const keepsTurns =
    current &&
    (Object.keys(rota) as (keyof typeof rota)[]).every((key) => String(rota[key]) === String(current[key]));
  const canStart = !isWeekly || rota.weekdays.length > 0;
  const [firstDay = from] = canStart ? nextScheduledDays(rota, from, 1) : [];
  return {
    ...rota,
    title,
    rewardMinor,
    childId,
    endDate,
    note: edited(fields.note, current?.note),
    partOfDay: edited(fields.partOfDay, current?.partOfDay),
    position: edited(fields.position, current?.position),
    picture: edited(fields.picture, current?.picture),
    needsApproval: fields.needsApproval ?? (rewardMinor > 0 || (current?.needsApproval ?? true)),
    turnsFrom: keepsTurns ? current.turnsFrom : firstDay,
    firstTurn: keepsTurns ? current.firstTurn : current && turnCarriedOver(current, rota.childIds, from),
  };
}

export interface ChoreEdit {
  current: Chore;
  includeCurrent: boolean;
}

function firstPlannedDay(today: Day, edit?: ChoreEdit): Day {
  return edit?.current.active && !edit.includeCurrent ? plusDays(today, 1) : today;
}

export function choreTerms(fields: ChoreFields, today: Day, edit?: ChoreEdit): ChoreTerms {
  return termsFrom(fields, firstPlannedDay(today, edit), edit?.current);
}

/** What is wrong with terms whose fields are each valid. */
export function termsFault(terms: ChoreTerms): Refusal | undefined {
  const { assignment, childIds, repeat, weekdays, dueDate, endDate, rewardMinor, needsApproval } = terms;
  if (childIds.length === 0)
    return { code: "child_required", field: assignment === "one" ? "childId" : "childIds" };
  if (assignment === "turns" && childIds.length < 2) return { code: "turns_need_two", field: "childIds" };
  if (repeat === "weekly" && weekdays.length === 0) return { code: "weekdays_required", field: "weekdays" };
  if (endDate && endDate < dueDate) return { code: "end_before_start", field: "endDate" };
  if (rewardMinor > 0 && !needsApproval) return { code: "paid_needs_approval", field: "needsApproval" };
  return undefined;
}

/** The next days that saving would plan, and whose turn each is. Nobody's, when it is up for grabs. */
export function previewChore(
  fields: ChoreFields,
  today: Day,
  count: number,
  edit?: ChoreEdit,
): { date: Day; childId?: string }[] {
  const terms = choreTerms(fields, today, edit);
  if (termsFault(terms)) return [];
  return nextScheduledDays(terms, firstPlannedDay(today, edit), count).map((date) => ({
    date,
    childId: terms.assignment === "grabs" ? undefined : candidatesOn(terms, date)[0],
  }));
}

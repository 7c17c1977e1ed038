import * as z from "zod/mini";

import { amountOrZero, day, edited, id, note, requiredText, weekday } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import type { Refusal } from "../core/refusal.ts";
import { ASSIGNMENTS, type Chore, type ChoreDetails, PARTS_OF_DAY, REPEATS } from "../records/chores.ts";
import type { Schedule } from "../records/chores.ts";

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
  weekStartsOn: z.nullish(weekday),
  partOfDay: z.nullish(z.enum(PARTS_OF_DAY)),
  position: z.nullish(z.int()),
  picture: z.nullish(z.string().check(z.regex(/^[\w-]{1,40}$/))),
});

export type ChoreFields = z.output<typeof choreFields>;

/** All that a person says about a chore. */
export type ChoreTerms = Schedule &
  ChoreDetails &
  Pick<Chore, "title" | "rewardMinor" | "needsApproval" | "assignment" | "childId" | "childIds" | "turnBy">;

/** The terms that fields give a new chore, or the `current` one in an edit. */
export function choreTerms(fields: ChoreFields, current?: ChoreTerms): ChoreTerms {
  const { title, rewardMinor, repeat, dueDate } = fields;
  const assignment = fields.assignment ?? (fields.childId ? "one" : (current?.assignment ?? "one"));
  const childId = assignment === "one" ? (fields.childId ?? current?.childId) : undefined;
  const isWeekly = repeat === "weekly";
  return {
    title,
    rewardMinor,
    needsApproval: fields.needsApproval ?? (rewardMinor > 0 || (current?.needsApproval ?? true)),
    repeat,
    dueDate,
    endDate: repeat === "none" ? undefined : edited(fields.endDate, current?.endDate),
    weekdays: isWeekly ? [...new Set(fields.weekdays ?? current?.weekdays)].sort() : [],
    everyWeeks: isWeekly ? (fields.everyWeeks ?? current?.everyWeeks ?? 1) : 1,
    weekStartsOn: edited(fields.weekStartsOn, current?.weekStartsOn),
    assignment,
    childId,
    childIds:
      assignment === "one" ? [childId ?? []].flat() : [...new Set(fields.childIds ?? current?.childIds)],
    turnBy: fields.turnBy ?? current?.turnBy ?? "occurrence",
    note: edited(fields.note, current?.note),
    partOfDay: edited(fields.partOfDay, current?.partOfDay),
    position: edited(fields.position, current?.position),
    picture: edited(fields.picture, current?.picture),
  };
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

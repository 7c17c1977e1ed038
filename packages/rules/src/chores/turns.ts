import type { Chore, Schedule } from "../records/chores.ts";
import { type Day, daysBetween, monthsBetween, weekdayOf } from "../time/days.ts";
import { weeksBetween } from "./schedule.ts";

export type Rota = Schedule & Pick<Chore, "assignment" | "childIds" | "turnBy" | "turnsFrom" | "firstTurn">;

/** One child's turn, from which all the others follow. */
export interface Turn {
  date: Day;
  childId: string;
}

export function swapsWeekly({ turnBy, repeat }: Pick<Rota, "turnBy" | "repeat">): boolean {
  return turnBy === "week" && (repeat === "daily" || repeat === "weekly");
}

/** How many turns lie between two of the schedule's days. It depends on dates alone, not on who did what. */
function turnsBetween(rota: Rota, first: Day, day: Day): number {
  const { repeat, weekdays, everyWeeks, weekStartsOn = 1 } = rota;
  if (repeat === "none") return 0;
  if (repeat === "monthly") return monthsBetween(first, day);
  const rounds = Math.floor(weeksBetween(rota, first, day) / everyWeeks);
  if (swapsWeekly(rota)) return rounds;
  if (repeat === "daily") return daysBetween(first, day);
  const intoWeek = (weekday: number): number => (weekday - weekStartsOn + 7) % 7;
  const place = (each: Day): number =>
    weekdays.filter((weekday) => intoWeek(weekday) < intoWeek(weekdayOf(each))).length;
  return rounds * weekdays.length + place(day) - place(first);
}

/** The order of turns, beginning with this child, or at its start for a child who is not in it. */
export function orderFrom(childIds: readonly string[], childId: string | undefined): string[] {
  const start = Math.max(0, childIds.indexOf(childId ?? ""));
  return [...childIds.slice(start), ...childIds.slice(0, start)];
}

/** Whose the chore is on one of its days, when nobody is away. */
export function childOn(rota: Rota, day: Day): string | undefined {
  const { childIds, firstTurn = 0, turnsFrom } = rota;
  return childIds.at((firstTurn + turnsBetween(rota, turnsFrom, day)) % childIds.length);
}

export function withTurn<R extends Rota>(rota: R, { date, childId }: Turn): R {
  return { ...rota, turnsFrom: date, firstTurn: Math.max(0, rota.childIds.indexOf(childId)) };
}

export function haveSameChildren(a: Rota, b: Rota): boolean {
  return a.assignment === b.assignment && String(a.childIds) === String(b.childIds);
}

/** Whether the weeks of weekly turns are the same under both, whichever days in them have the chore. */
export function haveSameWeeks(a: Rota, b: Rota): boolean {
  return (
    swapsWeekly(a) &&
    swapsWeekly(b) &&
    (a.weekStartsOn ?? 1) === (b.weekStartsOn ?? 1) &&
    a.everyWeeks === b.everyWeeks &&
    weeksBetween(a, a.dueDate, b.dueDate) % a.everyWeeks === 0
  );
}

/** Who goes on after an edit: whoever was next and still takes part, unless the parent has set a new order. */
export function nextAfterEdit(before: Rota, childIds: string[], wasNext?: string): string | undefined {
  const staying = (ids: string[], among: string[]): string[] => ids.filter((id) => among.includes(id));
  const keepsOrder =
    before.assignment === "turns" &&
    String(staying(before.childIds, childIds)) === String(staying(childIds, before.childIds));
  const [next = childIds[0]] = keepsOrder ? staying(orderFrom(before.childIds, wasNext), childIds) : [];
  return next;
}

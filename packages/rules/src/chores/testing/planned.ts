import type { CommandName } from "../../commands.ts";
import type { Chore, Occurrence } from "../../records/chores.ts";
import { AVA, BEN, CARL, Household, MIA } from "../../testing/household.ts";
import type { Day } from "../../time/days.ts";
import { occurrenceId } from "../occurrence.ts";

const INITIALS = { [AVA]: "A", [BEN]: "B", [CARL]: "C" };

export const TURNS = { assignment: "turns", childId: undefined, childIds: [AVA, BEN] };

export interface Planned {
  home: Household;
  id: string;
  chore(): Chore | undefined;
  /** By original date. */
  plan(): Occurrence[];
  /** A letter for each of the first occurrences: a child's initial, "-" for skipped and "?" for nobody. */
  holders(count: number): string;
  /** The first occurrences by date, as "01-16 A". */
  days(count: number): string[];
  on(day: Day): { id: string };
  edit(fields: object): void;
  /** An action on the occurrence that was made for a day. */
  act(name: CommandName, day: Day, input?: object, by?: string): void;
  /** What a member has been told, oldest first. */
  news(readerId: string): object[];
}

function initialOf({ childId, status }: Occurrence): string {
  return status === "skipped" ? "-" : (INITIALS[childId ?? ""] ?? "?");
}

/** A household with one chore, which is Ava's daily dishes unless `fields` say otherwise. */
export function planned(fields: object, today = "2026-10-05", by = MIA): Planned {
  const home = new Household(today);
  const dishes = { title: "Dishes", rewardMinor: 500, repeat: "daily", dueDate: today, childId: AVA };
  const id = home.must("addChore", { ...dishes, ...fields }, by);
  const sorted = (by: "date" | "originalDate"): Occurrence[] =>
    home.all("occurrences", { choreId: id }).sort((a, b) => a[by].localeCompare(b[by]));
  const on = (day: Day): { id: string } => ({ id: occurrenceId(id, day) });
  return {
    home,
    id,
    on,
    chore: () => home.records.chores.get(id),
    plan: () => sorted("originalDate"),
    holders: (count) => sorted("originalDate").slice(0, count).map(initialOf).join(""),
    days: (count) =>
      sorted("date")
        .slice(0, count)
        .map((each) => `${each.date.slice(5)} ${initialOf(each)}`),
    edit: (fields) => void home.must("editChore", { id, ...fields }),
    act: (name, day, input, by) => void home.must(name, { ...on(day), ...input }, by),
    news: (readerId) => home.all("news", { readerId }).map(({ about }) => JSON.parse(JSON.stringify(about))),
  };
}

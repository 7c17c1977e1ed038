import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { isSameValue } from "../core/edit.ts";
import { day, failsWith, id } from "../core/fields.ts";
import { groupedBy } from "../core/grouping.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { alreadySo, refuse, refuseField } from "../core/refusal.ts";
import { tell } from "../news/tell.ts";
import type { Absence } from "../records/chores.ts";
import { type Day, daysBetween, earliest, latest, plusDays } from "../time/days.ts";
import { lastDayAway } from "./away.ts";
import { tellOfPlan } from "./news.ts";
import { circumstancesOf, dayOfChange, reseat } from "./planner.ts";

/** The days on which a child has become away, or no longer is. Without `until` they go on for good. */
interface ChangedDays {
  childId: string;
  from: Day;
  until?: Day;
}

function rearrange(scope: CommandScope, changed: ChangedDays[]): void {
  const [first] = changed;
  if (!first) return;
  const from = earliest(first.from, ...changed.map((days) => days.from));
  const ends = changed.map((days) => days.until);
  const until = ends.includes(undefined) ? undefined : latest(from, ...ends);
  const now = circumstancesOf(scope, from);
  const status = ["open", "missed", "skipped"];
  const reached = scope.draft.find("occurrences", { date: { from, until }, status });
  const byChore = groupedBy(reached, ({ choreId }) => choreId);

  const chores = scope.draft.find("chores", { state: "active" });
  const revisions = [...byChore].flatMap(([choreId, occurrences]) => {
    const chore = chores.find((each) => each.id === choreId);
    return reseat(
      scope,
      chore,
      now,
      occurrences.map((each) => ({ before: each, after: each })),
    );
  });
  tellOfPlan(
    scope,
    revisions,
    changed.map(({ childId }) => childId),
  );
}

function tellOfAbsence(scope: CommandScope, kind: "awayAdded" | "awayRemoved", absence: Absence): void {
  const { childId, from, until, everyWeeks } = absence;
  tell(scope, "child", { kind, childId, from, until, everyWeeks });
}

/** One that repeats ends today, so that the days which it has covered stay as they were. */
function remove(scope: CommandScope, absence: Absence): ChangedDays {
  const since = dayOfChange(scope);
  const hasBegun = absence.everyWeeks && absence.from < since;
  if (hasBegun)
    scope.draft.update("absences", absence, { endDate: earliest(plusDays(since, -1), absence.endDate) });
  else scope.draft.remove("absences", absence);
  return { childId: absence.childId, from: hasBegun ? since : absence.from, until: lastDayAway(absence) };
}

export const addAbsence = command({
  summary: "Mark children as away: their chores are skipped, and their turns pass on",
  method: "POST",
  path: "/absences",
  who: "parent",
  input: z.object({
    id,
    childIds: z.array(id).check(z.minLength(1, failsWith("child_required")), z.maxLength(LIMITS.children)),
    from: day,
    until: day,
    everyWeeks: z.nullish(z.literal([1, 2])),
    endDate: z.nullish(day),
    /** Absences whose place this takes, so that changing one is a single step. */
    replaces: z.optional(z.array(id).check(z.maxLength(LIMITS.children * LIMITS.plannedAbsences))),
  }),
  rule(scope, input) {
    const { draft, today } = scope;
    const { from, until, replaces = [] } = input;
    const everyWeeks = input.everyWeeks ?? undefined;
    const days = { from, until, everyWeeks, endDate: (everyWeeks && input.endDate) || undefined };
    if (until < from) refuseField("until", "end_before_start");
    if (days.endDate && days.endDate < from) refuseField("endDate", "end_before_start");
    if (everyWeeks && daysBetween(from, until) + 1 >= 7 * everyWeeks)
      refuseField("until", "away_too_long", { limit: 7 * everyWeeks - 1 });

    const hasTheseDays = ({ id, childId, ...other }: Absence): boolean => isSameValue(other, days);
    const replaced = (replaces.length > 0 ? draft.find("absences", { id: replaces }) : []).filter(
      (each) => !(hasTheseDays(each) && input.childIds.includes(each.childId)),
    );
    const changed = replaced.map((absence) => remove(scope, absence));
    for (const absence of replaced)
      if (!input.childIds.includes(absence.childId)) tellOfAbsence(scope, "awayRemoved", absence);

    const known = circumstancesOf(scope, from).absences;
    const limit = LIMITS.plannedAbsences;
    for (const childId of new Set(input.childIds)) {
      requireChild(scope, childId);
      const own = known.filter((each) => each.childId === childId);
      const same = own.find(hasTheseDays);
      if (same && input.replaces) continue;
      if (!same && own.filter((each) => (lastDayAway(each) ?? today) >= today).length >= limit)
        refuse("limit_absences", { limit });
      const absenceId = childId === input.childIds[0] ? input.id : derivedId(input.id, childId);
      draft.requireUnused("absences", absenceId);
      const absence = draft.add("absences", { id: absenceId, childId, ...days });
      // A sender who replaces in two steps deletes the old id next, so the days go on under the new one.
      if (same) {
        draft.remove("absences", same);
        continue;
      }
      changed.push({ childId, from, until: lastDayAway(absence) });
      tellOfAbsence(scope, "awayAdded", absence);
    }
    rearrange(scope, changed);
  },
});

export const deleteAbsence = command({
  summary: "Remove an absence, which gives the child their chores back; one that repeats ends today",
  method: "DELETE",
  path: "/absences/:id",
  who: "parent",
  input: z.object({ id }),
  rule(scope, input) {
    const absence = scope.draft.get("absences", input.id) ?? alreadySo("not_found");
    if (absence.endDate && absence.endDate < dayOfChange(scope)) alreadySo("not_found");
    rearrange(scope, [remove(scope, absence)]);
    tellOfAbsence(scope, "awayRemoved", absence);
  },
});

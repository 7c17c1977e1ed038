import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { day, failsWith, id } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import type { DayRange } from "../time/days.ts";
import { absencesFrom, aroundAbsences, replaceOccurrence } from "./occurrence.ts";
import { dayOfChange } from "./plan.ts";

function rearrange(scope: CommandScope, { from, until }: DayRange): void {
  const absences = absencesFrom(scope, from);
  const changedOn = dayOfChange(scope);
  const status = ["open", "missed", "skipped"];
  for (const occurrence of scope.draft.find("occurrences", { status, date: { from, until } })) {
    replaceOccurrence(scope, occurrence, aroundAbsences(occurrence, absences, changedOn));
  }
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
  }),
  rule(scope, { from, until, ...input }) {
    if (until < from) refuseField("until", "end_before_start");
    const limit = LIMITS.plannedAbsences;
    const planned = absencesFrom(scope, scope.today);
    for (const childId of new Set(input.childIds)) {
      requireChild(scope, childId);
      if (planned.filter((each) => each.childId === childId).length >= limit)
        refuse("limit_absences", { limit });
      const absenceId = childId === input.childIds[0] ? input.id : derivedId(input.id, childId);
      const absence = { id: absenceId, childId, from, until };
      scope.draft.requireUnused("absences", absence.id);
      scope.draft.add("absences", absence);
    }
    rearrange(scope, { from, until });
  },
});

export const deleteAbsence = command({
  summary: "Remove an absence, which gives the child their chores back",
  method: "DELETE",
  path: "/absences/:id",
  who: "parent",
  input: z.object({ id }),
  rule(scope, input) {
    const absence = scope.draft.require("absences", input.id);
    scope.draft.remove("absences", absence);
    rearrange(scope, absence);
  },
});

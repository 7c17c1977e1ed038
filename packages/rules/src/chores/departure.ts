import type { Scope } from "../core/command.ts";
import { type Day, plusDays } from "../time/days.ts";
import { aroundAbsences, isUntouched } from "./occurrence.ts";
import type { Chore, Occurrence } from "../records/chores.ts";
import { replan } from "./replan.ts";
import { nextScheduledDays, turnCarriedOver } from "./schedule.ts";

/** The occurrence without any trace of the child, or nothing when it goes with them. */
function withoutChild(
  occurrence: Occurrence,
  childId: string,
  heirs: string[],
  today: Day,
): Occurrence | undefined {
  const others = (ids?: string[]): string[] | undefined => ids?.filter((id) => id !== childId);
  const cleaned = {
    ...occurrence,
    candidates: others(occurrence.candidates),
    offeredTo: others(occurrence.offeredTo),
    history: occurrence.history?.filter((event) => event.childId !== childId && event.by !== childId),
  };
  if (occurrence.childId !== childId) return cleaned.offeredTo?.length === 0 ? undefined : cleaned;

  const candidates = cleaned.candidates?.length ? cleaned.candidates : heirs;
  if (!isUntouched(occurrence) || occurrence.date < today || candidates.length === 0) return undefined;
  const holder = occurrence.upForGrabs
    ? { childId: undefined, offeredTo: candidates }
    : { childId: candidates[0] };
  return { ...cleaned, ...holder, candidates, handedOver: undefined, request: undefined };
}

function shrunk(chore: Chore, childIds: string[], today: Day): Chore {
  const isAlone = childIds.length === 1 && chore.assignment === "turns";
  const [turnsFrom = chore.turnsFrom] = nextScheduledDays(chore, plusDays(today, 1), 1);
  const firstTurn = turnCarriedOver(chore, childIds, turnsFrom);
  return {
    ...chore,
    childIds,
    turnsFrom,
    firstTurn,
    ...(isAlone && { assignment: "one", childId: childIds[0] }),
  };
}

/** Takes a child who is being deleted out of the plan. Shared chores go on among the others. */
export function leaveThePlan(scope: Scope, childId: string): void {
  const { draft, today } = scope;
  const chores = new Map(draft.find("chores").map((chore) => [chore.id, chore]));
  const heirsOf = (chore?: Chore): string[] => chore?.childIds.filter((id) => id !== childId) ?? [];
  const absences = draft.find("absences");
  const erasedDates = new Map<string, Day[]>();

  for (const occurrence of draft.find("occurrences")) {
    if (!JSON.stringify(occurrence).includes(childId)) continue;
    const { choreId, originalDate } = occurrence;
    const remaining = withoutChild(occurrence, childId, heirsOf(chores.get(choreId)), today);
    if (remaining) draft.update("occurrences", occurrence, aroundAbsences(remaining, absences, today));
    else draft.remove("occurrences", occurrence);
    if (!remaining && originalDate >= today)
      erasedDates.set(choreId, [...(erasedDates.get(choreId) ?? []), originalDate]);
  }

  for (const chore of chores.values()) {
    const heirs = heirsOf(chore);
    const isShared = heirs.length < chore.childIds.length;
    const erased = erasedDates.get(chore.id);
    if (heirs.length === 0) draft.remove("chores", chore);
    else if (isShared || erased || chore.createdBy === childId) {
      const next = draft.update("chores", chore, {
        ...(isShared && shrunk(chore, heirs, today)),
        createdBy: chore.createdBy === childId ? chore.editedBy : chore.createdBy,
        erasedDates: erased ? [...(chore.erasedDates ?? []), ...erased] : chore.erasedDates,
        revision: chore.revision + 1,
      });
      if (isShared && chore.active) replan(scope, chore, next, false);
    }
  }
}

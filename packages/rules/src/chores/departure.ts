import type { CommandScope } from "../core/command.ts";
import { groupedBy } from "../core/grouping.ts";
import type { Chore, Occurrence } from "../records/chores.ts";
import type { Day } from "../time/days.ts";
import { tellOfPlan } from "./news.ts";
import { isUntouched, offeredTo, onlyIdOf, ownedBy, ownerOf } from "./occurrence.ts";
import { agreeingWith } from "./one-off.ts";
import { ENDED } from "./plan.ts";
import { circumstancesOf, reseat, storePlan } from "./planner.ts";
import { daysInReach, replanned } from "./replan.ts";
import { orderFrom } from "./turns.ts";

const names = (record: object, childId: string): boolean => JSON.stringify(record).includes(childId);

/** An occurrence that is not planned any more without any trace of the child, or nothing when it goes with them. */
export function pastOccurrenceWithout(occurrence: Occurrence, childId: string): Occurrence | undefined {
  const others = (ids?: string[]): string[] | undefined => ids?.filter((id) => id !== childId);
  const candidates = others(occurrence.candidates);
  const holder = occurrence.childId;
  if (holder === childId || (!holder && candidates?.length === 0)) return undefined;
  const becomesOwner = holder && ownerOf(occurrence) === childId;
  return {
    ...occurrence,
    candidates: becomesOwner ? [holder] : candidates,
    offeredTo: others(occurrence.offeredTo),
    standIns: becomesOwner
      ? undefined
      : occurrence.standIns
          ?.filter((pick) => pick.childId !== childId)
          .map((pick) => ({ ...pick, away: pick.away.filter((id) => id !== childId) })),
    history: occurrence.history
      ?.filter((event) => event.childId !== childId && event.by !== childId)
      .map((event) => (event.formerChildId === childId ? { ...event, formerChildId: undefined } : event)),
  };
}

/** A coming day of the child's goes to the others who share the chore. `order` is that of its turns. */
function without(
  occurrence: Occurrence,
  childId: string,
  order: string[],
  today: Day,
): Occurrence | undefined {
  const heirs = orderFrom(order, childId).filter((id) => id !== childId);
  const owner = ownerOf(occurrence);
  const heir = owner === childId ? heirs[0] : owner;
  if (occurrence.childId !== childId || !heir || !isUntouched(occurrence) || occurrence.date < today)
    return pastOccurrenceWithout(occurrence, childId);
  const passedOn = occurrence.upForGrabs ? offeredTo(heirs) : ownedBy(heir);
  return pastOccurrenceWithout({ ...occurrence, ...passedOn, request: undefined }, childId);
}

function shrunk(chore: Chore, childId: string): Chore {
  const childIds = chore.childIds.filter((id) => id !== childId);
  const isAlone = childIds.length === 1 && chore.assignment === "turns";
  const passed = Object.entries(chore.passedTurns ?? {}).filter(([id]) => id !== childId);
  return {
    ...chore,
    ...(isAlone && { assignment: "one", childId: childIds[0] }),
    childIds,
    passedTurns: passed.length > 0 ? Object.fromEntries(passed) : undefined,
    createdBy: chore.createdBy === childId ? chore.editedBy : chore.createdBy,
    revision: chore.revision + 1,
  };
}

/**
 * Takes a child who is being deleted out of the plan. Shared chores go on among the others, who are told.
 * The server then takes them out of older occurrences in steps, with `pastOccurrenceWithout`.
 */
export function leaveThePlan(scope: CommandScope, childId: string): void {
  const { draft, today } = scope;
  const inReach = (): Occurrence[] => draft.find("occurrences", { date: daysInReach(today) });
  const formerChores = new Map(draft.find("chores").map((chore) => [chore.id, chore]));
  const planned = inReach();
  const now = circumstancesOf(scope, daysInReach(today).from);

  for (const before of formerChores.values()) {
    if (!names(before, childId)) continue;
    const chore = shrunk(before, childId);
    const existing = before.active ? planned.filter(({ choreId }) => choreId === before.id) : [];
    if (chore.childIds.length === 0) draft.remove("chores", before);
    else if (!before.active || before.repeat === "none") draft.update("chores", before, chore);
    else storePlan(scope, before, replanned(scope, { before, chore, existing }));
  }

  const naming = inReach().filter((each) => names(each, childId));
  for (const [choreId, occurrences] of groupedBy(naming, (each) => each.choreId)) {
    const order = formerChores.get(choreId)?.childIds ?? [];
    const revisions = occurrences.map((before) => ({
      before,
      after: without(before, childId, order, today),
    }));
    const chore = formerChores.has(choreId) ? draft.get("chores", choreId) : undefined;
    const erased = revisions.flatMap(({ before, after }) =>
      !after && before.originalDate >= today ? before.originalDate : [],
    );
    const only = chore && revisions.find(({ before }) => before.id === onlyIdOf(chore));
    const next =
      chore &&
      draft.update("chores", chore, {
        ...(only && (only.after ? agreeingWith(chore, only.after) : ENDED)),
        erasedDates: erased.length > 0 ? [...(chore.erasedDates ?? []), ...erased] : chore.erasedDates,
      });
    reseat(scope, next, now, revisions);
  }
  const changed = draft.changes().filter((change) => change.collection === "occurrences");
  tellOfPlan(scope, changed, [childId]);
}

import { refuseField } from "../core/refusal.ts";
import { type Chore, isMoved, type Occurrence } from "../records/chores.ts";
import type { Day } from "../time/days.ts";
import {
  byDate,
  FRESH_START,
  idOn,
  isFinished,
  isUntouched,
  newOccurrence,
  onlyIdOf,
  ownerOf,
  reassigned,
  termsOf,
  withDetails,
} from "./occurrence.ts";
import { circumstancesOf, dayOfChange, type Plan, planChore, type PlanScope } from "./planner.ts";
import { type ChoreEdit, firstDayReached, isPlannedFrom, replanned } from "./replan.ts";
import { haveSameChildren } from "./turns.ts";

/** A one-off chore and its occurrence are one thing, so the chore says what the occurrence does. */
export function agreeingWith(chore: Chore, only: Occurrence): Chore {
  const childId = only.upForGrabs && !only.handedOver ? undefined : ownerOf(only);
  const who = childId
    ? ({ assignment: "one", childId, childIds: [childId] } as const)
    : ({ assignment: "grabs", childId, childIds: only.candidates ?? chore.childIds } as const);
  return { ...chore, ...who, childIds: [...who.childIds], dueDate: only.date, onlyId: only.id };
}

/** The occurrence as the edited chore describes it. */
function following({ before, chore }: ChoreEdit, occurrence: Occurrence): Occurrence {
  const assigned = haveSameChildren(before, chore)
    ? occurrence
    : reassigned({ ...occurrence, handedOver: undefined }, chore);
  const dated = occurrence.date !== chore.dueDate && { ...FRESH_START, status: "open" as const };
  return { ...assigned, ...dated, ...termsOf(chore), date: chore.dueDate };
}

function planOnly(scope: PlanScope, chore: Chore, before: Occurrence | undefined, after: Occurrence): Plan {
  return planChore(agreeingWith(chore, after), circumstancesOf(scope, after.date), [{ before, after }]);
}

function editedOneOff(scope: PlanScope, edit: ChoreEdit): Plan {
  const { before, chore } = edit;
  const only = edit.existing.find(({ id }) => id === onlyIdOf(before));
  // A device may no longer hold it, and leaves the rest to the server.
  if (!only) return { chore: { ...chore, onlyId: onlyIdOf(before) }, revisions: [] };
  const changes = {
    dueDate: chore.dueDate !== before.dueDate,
    childIds: !haveSameChildren(before, chore),
    rewardMinor: chore.rewardMinor !== before.rewardMinor,
  };
  const [fixedField] = Object.entries(changes).find(([, isChanged]) => isChanged) ?? [];
  const isOpen = isUntouched(only) && only.status !== "missed";
  const reopens = !isFinished(only) && changes.dueDate && chore.dueDate >= dayOfChange(scope);
  if (isOpen || reopens) return planOnly(scope, chore, only, following(edit, only));

  if (isFinished(only)) {
    if (fixedField) refuseField(fixedField, "one_off_done");
  } else if (fixedField || chore.title !== before.title || chore.needsApproval !== before.needsApproval)
    refuseField("dueDate", "one_off_needs_date", { status: only.status });
  return { chore, revisions: [{ before: only, after: withDetails(only, chore) }] };
}

/** The next day on which a repeating chore is still to be done. It is what stays when the chore becomes a one-off. */
export function nextOpenDay(occurrences: readonly Occurrence[], today: Day): Occurrence | undefined {
  return occurrences.filter(({ date, status }) => date >= today && status === "open").sort(byDate)[0];
}

function becameOneOff(scope: PlanScope, edit: ChoreEdit): Plan {
  const { existing } = edit;
  const { dueDate, spentDates = [] } = edit.chore;
  if (dueDate < dayOfChange(scope)) refuseField("dueDate", "past_date");
  const first = firstDayReached(scope, edit.includeCurrent);
  const reached = existing.filter((each) => isPlannedFrom(first, each));
  const onThatDay = existing.filter(({ date }) => date === dueDate);
  const kept = onThatDay.find(isFinished) ?? onThatDay.find(isUntouched) ?? nextOpenDay(reached, first);
  const isIdTaken = !kept && existing.some(({ id }) => id === idOn(edit.chore, dueDate));
  const chore = {
    ...edit.chore,
    leftOutDates: undefined,
    spentDates: isIdTaken ? [...spentDates, dueDate] : edit.chore.spentDates,
  };
  const only = kept && (isFinished(kept) ? kept : following({ ...edit, chore }, kept));
  const plan = planOnly(scope, chore, kept, only ?? newOccurrence(chore, dueDate));
  const gone = reached.filter((each) => each !== kept).map((before) => ({ before }));
  return { ...plan, revisions: [...gone, ...plan.revisions] };
}

/** Its occurrence then stands for the day on which it lies, whichever it was made for. */
function beganToRepeat(scope: PlanScope, edit: ChoreEdit): Plan {
  const { before } = edit;
  const only = edit.existing.find(({ id }) => id === onlyIdOf(before));
  const chore = { ...edit.chore, onlyId: undefined };
  if (!only) return replanned(scope, { ...edit, chore });
  if (isMoved(only) && only.id === idOn(chore, only.originalDate))
    chore.spentDates = [...(chore.spentDates ?? []), only.originalDate];
  const settled = { ...only, originalDate: only.date, handedOver: undefined };
  const existing = edit.existing.map((each) => (each === only ? settled : each));
  const includeCurrent = edit.includeCurrent || (only.date === dayOfChange(scope) && isUntouched(only));
  const plan = replanned(scope, { ...edit, chore, existing, includeCurrent });
  const revision = plan.revisions.find((each) => each.before === settled) ?? { after: settled };
  const others = plan.revisions.filter((each) => each !== revision);
  return { ...plan, revisions: [...others, { ...revision, before: only }] };
}

/** The plan of an active chore after any edit. */
export function planAfterEdit(scope: PlanScope, edit: ChoreEdit): Plan {
  const isOneOff = edit.chore.repeat === "none";
  if (edit.before.repeat === "none") return isOneOff ? editedOneOff(scope, edit) : beganToRepeat(scope, edit);
  return isOneOff ? becameOneOff(scope, edit) : replanned(scope, edit);
}

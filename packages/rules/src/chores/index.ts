import * as absences from "./absence-commands.ts";
import * as approvals from "./approval-commands.ts";
import * as chores from "./chore-commands.ts";
import * as planning from "./planning-commands.ts";

export const CHORE_COMMANDS = { ...chores, ...approvals, ...planning, ...absences };

export { asShown } from "./actions.ts";
export { comingStretch, isAway, type TurnlessChild, turnlessChild } from "./away.ts";
export { pastOccurrenceWithout } from "./departure.ts";
export { type ChoreTerms, choreTerms } from "./form.ts";
export { childsList, inRoutineOrder } from "./lists.ts";
export { byDate, isFinished, occurrenceId, onlyIdOf, ownerOf } from "./occurrence.ts";
export { nextOpenDay } from "./one-off.ts";
export { currentOccurrence } from "./replan.ts";
export { DAYS_PLANNED_AHEAD, nextScheduledDays } from "./schedule.ts";
export * from "./tallies.ts";
export { availableActions, obstacle } from "./transitions.ts";
export { orderFrom, swapsWeekly } from "./turns.ts";

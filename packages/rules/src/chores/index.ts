import * as absences from "./absence-commands.ts";
import * as approvals from "./approval-commands.ts";
import * as chores from "./chore-commands.ts";
import * as planning from "./planning-commands.ts";

export const CHORE_COMMANDS = { ...chores, ...approvals, ...planning, ...absences };

export { type ChoreEdit, type ChoreFields, previewChore } from "./form.ts";
export { daysAway, isAway } from "./away.ts";
export { childsList, inRoutineOrder } from "./lists.ts";
export { occurrenceId } from "./occurrence.ts";
export { currentOccurrence } from "./replan.ts";
export { DAYS_PLANNED_AHEAD, DAYS_UNTIL_MISSED, nextScheduledDays } from "./schedule.ts";
export * from "./tallies.ts";
export { asShown, availableActions } from "./transitions.ts";

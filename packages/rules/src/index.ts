export { earliestAllowanceStart } from "./allowance/commands.ts";
export {
  A_LEAP_YEAR,
  allowanceId,
  type AllowanceInput,
  previewAllowance,
  startAfterPaidPeriod,
} from "./allowance/edit.ts";
export * from "./allowance/paydays.ts";

export * from "./records/allowance.ts";
export * from "./catch-up.ts";
export { type ChoreEdit, type ChoreFields, previewChore } from "./chores/form.ts";
export { awaitsDecision, isAway, occurrenceId } from "./chores/occurrence.ts";
export * from "./records/chores.ts";
export { currentOccurrence } from "./chores/replan.ts";
export { DAYS_PLANNED_AHEAD, DAYS_UNTIL_MISSED, nextScheduledDays } from "./chores/schedule.ts";
export * from "./chores/tallies.ts";
export { asShown, availableActions } from "./chores/transitions.ts";
export * from "./commands.ts";
export { isParent, requireChild } from "./core/access.ts";
export type { Command, CommandScope, Scope } from "./core/command.ts";
export * from "./core/draft.ts";
export { derivedId } from "./core/ids.ts";
export { type Checked, checkInput } from "./core/fields.ts";
export * as fields from "./core/fields.ts";
export * from "./core/in-turn.ts";
export * from "./core/limits.ts";
export * from "./records/collections.ts";
export * from "./core/refusal.ts";
export * from "./records/source.ts";
export { codeFor, drawJoinCode, endCode, groupedCode, liveCode, WRONG_PINS_A_CODE } from "./family/codes.ts";
export { ACCOUNT_INPUTS, type AccountInput, newPassword, pin } from "./family/fields.ts";
export { type Account, admitCoparent, foundFamily } from "./family/founding.ts";
export * from "./family/pin.ts";
export * from "./records/family.ts";
export * from "./records/goals.ts";
export * from "./ledger/fold.ts";
export * from "./ledger/listing.ts";
export { post, reversalId } from "./ledger/post.ts";
export * from "./records/ledger.ts";
export * from "./ledger/statement.ts";
export { undoObstacle } from "./ledger/undo.ts";
export { decimalsOf, isCurrency, largestEntryMinor } from "./money/currency.ts";
export * from "./money/typed-amount.ts";
export * from "./sync/protocol.ts";
export * from "./records/visibility.ts";
export * from "./time/days.ts";

import { addRegular, editRegular, endRegular } from "./regulars/commands.ts";
import {
  cancelAllowanceChange,
  editAllowance,
  pauseAllowance,
  runAllowances,
  setAllowance,
} from "./commands.ts";
import { releasePayday } from "./held.ts";

export const ALLOWANCE_COMMANDS = {
  setAllowance,
  editAllowance,
  cancelAllowanceChange,
  pauseAllowance,
  runAllowances,
  releasePayday,
  addRegular,
  editRegular,
  endRegular,
};

export { interestMinor, isInterest, nextRunOf, runsIn } from "./regulars/run.ts";
export { isReplaceable, pickedStartOf } from "./changeover.ts";
export { allowanceId, earliestAllowanceStart } from "./edit.ts";
export { followChanges } from "./follow.ts";
export { heldUntil } from "./held.ts";
export { A_LEAP_YEAR } from "./input.ts";
export * from "./outlook.ts";
export { comingPauses, pausesBeyond } from "./pauses.ts";
export { allowanceAsOf, nextPaydays, paydaysIn } from "./paydays.ts";
export { holdingDays } from "./payout.ts";
export { nextRaise } from "./raise.ts";
export { isSameRhythm, rhythmOf } from "./rhythm.ts";
export * from "./score.ts";

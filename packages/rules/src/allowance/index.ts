import { pauseAllowance, runAllowances, setAllowance } from "./commands.ts";

export const ALLOWANCE_COMMANDS = { setAllowance, pauseAllowance, runAllowances };

export { earliestAllowanceStart } from "./commands.ts";
export {
  A_LEAP_YEAR,
  allowanceId,
  type AllowanceInput,
  previewAllowance,
  startAfterPaidPeriod,
} from "./edit.ts";
export * from "./paydays.ts";

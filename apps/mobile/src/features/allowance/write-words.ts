import type { ALLOWANCE_COMMANDS } from "@pocket/rules";

import { titled, type WriteWording } from "../../frame/wording.ts";

export const ALLOWANCE_WRITE_WORDS: WriteWording<typeof ALLOWANCE_COMMANDS> = {
  setAllowance: titled("allowance.set"),
  pauseAllowance: titled("allowance.title"),
  runAllowances: titled("allowance.title"),
};

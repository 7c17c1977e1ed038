import type { LEDGER_COMMANDS } from "@pocket/rules";

import { titled, type WriteWording } from "../../frame/wording.ts";

export const LEDGER_WRITE_WORDS: WriteWording<typeof LEDGER_COMMANDS> = {
  recordEntry: titled("terms.lines.adjustment"),
  recordCount: titled("terms.lines.count"),
  undoEntry: titled("ledger.undo"),
  correctEntry: titled("ledger.correct"),
};

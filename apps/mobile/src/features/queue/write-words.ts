import type { QueuedCommand } from "@pocket/client";
import { applyChanges, type COMMANDS } from "@pocket/rules";

import { type Wording, type WriteWording } from "../../frame/wording.ts";
import { ALLOWANCE_WRITE_WORDS } from "../allowance/index.ts";
import { CHORE_WRITE_WORDS } from "../chores/index.ts";
import { FAMILY_WRITE_WORDS } from "../family/index.ts";
import { GOAL_WRITE_WORDS } from "../goals/index.ts";
import { LEDGER_WRITE_WORDS } from "../ledger/index.ts";

const WRITE_WORDS: WriteWording<typeof COMMANDS> = {
  ...ALLOWANCE_WRITE_WORDS,
  ...CHORE_WRITE_WORDS,
  ...FAMILY_WRITE_WORDS,
  ...GOAL_WRITE_WORDS,
  ...LEDGER_WRITE_WORDS,
  readNews: (_, { t }) => ({ title: t("news.title"), particulars: [] }),
};

/** A write is worded by the records as they were when it was made, since what it names may have changed or gone. */
export function writeWords(write: QueuedCommand, wording: Wording): { title: string; particulars: string[] } {
  const { name, input, subjects = [] } = write;
  try {
    const records = applyChanges(wording.records, subjects);
    const { title, particulars } = WRITE_WORDS[name](input as never, { ...wording, records });
    return { title, particulars: particulars.flatMap((each) => each || []) };
  } catch {
    // Another release stored it. It must still be possible to see and discard it.
    return { title: wording.t("queue.someChange"), particulars: [name] };
  }
}

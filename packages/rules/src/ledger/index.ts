import { correctEntry } from "./correct.ts";
import { answerCountQuestion, recordCount, recordEntry, transferMoney } from "./entries.ts";
import * as requests from "./requests.ts";
import { undoEntry } from "./undo.ts";

export const LEDGER_COMMANDS = {
  recordEntry,
  recordCount,
  answerCountQuestion,
  transferMoney,
  undoEntry,
  correctEntry,
  ...requests,
};

export { type Answers, questionAbout } from "./counts.ts";
export * from "./entry.ts";
export * from "./fold.ts";
export * from "./lines.ts";
export * from "./listing.ts";
export { told } from "./news.ts";
export { post } from "./post.ts";
export * from "./statement.ts";
export { undoObstacle } from "./undo.ts";

import { recordCount, recordEntry } from "./entries.ts";
import { correctEntry, undoEntry } from "./undo.ts";

export const LEDGER_COMMANDS = { recordEntry, recordCount, undoEntry, correctEntry };

export * from "./fold.ts";
export * from "./listing.ts";
export { post, reversalId } from "./post.ts";
export * from "./statement.ts";
export { undoObstacle } from "./undo.ts";

import { requireVisible } from "../core/access.ts";
import type { CommandScope } from "../core/command.ts";
import { refuse } from "../core/refusal.ts";
import { type Entry, entryOf } from "./entry.ts";

/** Any of an entry's rows names it. */
export function requireEntry(scope: CommandScope, rowId: string): Entry {
  return entryOf(scope.draft, requireVisible(scope, "transactions", rowId)) ?? refuse("not_undoable");
}

import type { CommandScope } from "../core/command.ts";
import { tell } from "../news/tell.ts";
import type { ToldEntry } from "../records/ledger.ts";
import { type Entry, valuesOf } from "./entry.ts";

export function told(entry: Entry): ToldEntry {
  const { lead, line, advanceMinor } = entry;
  return { ...valuesOf(entry), id: lead.id, line, advanceMinor, siblingId: lead.siblingId };
}

/** Tells the child what became of an entry: it was recorded, undone or corrected. */
export function tellOf(scope: CommandScope, entry: Entry): void {
  const { childId, before } = entry.lead;
  const about = { childId, entry: told(entry) };
  if (entry.reversal) tell(scope, "child", { kind: "entryUndone", ...about });
  else if (before) tell(scope, "child", { kind: "entryCorrected", before, ...about });
  else tell(scope, "child", { kind: "entryRecorded", ...about });
}

import { type Collection, Draft, type RecordTypes, type Source, type Where } from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { findRecords } from "./records.ts";

class NotLoaded {
  constructor(readonly load: () => Promise<unknown>) {}
}

/** Runs a pure rule. When it asks for records that are not loaded, they are fetched and it runs again. */
export async function runRule<T>(
  tx: Tx,
  familyId: string,
  rule: (draft: Draft) => T,
): Promise<{ draft: Draft; result: T }> {
  const loaded = new Map<string, unknown>();
  function find<C extends Collection>(collection: C, where: Where<C>): RecordTypes[C][] {
    const key = collection + JSON.stringify(where);
    if (loaded.has(key)) return loaded.get(key) as RecordTypes[C][];
    throw new NotLoaded(async () => loaded.set(key, await findRecords(tx, familyId, collection, where)));
  }
  const source: Source = {
    find,
    get: (collection, id) => find(collection, { id } as Where<typeof collection>)[0],
  };

  for (;;) {
    const draft = new Draft(source);
    try {
      return { draft, result: rule(draft) };
    } catch (signal) {
      if (!(signal instanceof NotLoaded)) throw signal;
      await signal.load();
    }
  }
}

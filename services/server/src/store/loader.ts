import { type Collection, Draft, kindOf, type RecordTypes, type Source, type Where } from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { findRows } from "./records.ts";

type AnyRecord = RecordTypes[Collection];

class NotLoaded {
  constructor(readonly load: () => Promise<void>) {}
}

/**
 * Runs pure rules against stored families. When a rule asks for records that are not loaded, they are fetched for
 * all the families at once, and it runs again. What is loaded is out of date once changes are stored.
 */
export class Loader {
  private readonly answers = new Map<string, Map<string, AnyRecord[]>>();
  private readonly byId = new Map<string, AnyRecord>();

  constructor(
    private readonly tx: Tx,
    private readonly familyIds: string[],
  ) {}

  async run<T>(familyId: string, rule: (draft: Draft) => T): Promise<{ draft: Draft; result: T }> {
    const source: Source = {
      find: (collection, where) => this.find(familyId, collection, where),
      get: (collection, id) => this.get(familyId, collection, id),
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

  private get<C extends Collection>(familyId: string, collection: C, id: string): RecordTypes[C] | undefined {
    if (kindOf(collection).few) return this.find(familyId, collection, {}).find((record) => record.id === id);
    return (
      (this.byId.get(familyId + collection + id) as RecordTypes[C] | undefined) ??
      this.find(familyId, collection, { id } as Where<C>)[0]
    );
  }

  private find<C extends Collection>(familyId: string, collection: C, where: Where<C>): RecordTypes[C][] {
    const question = collection + JSON.stringify(where);
    const answer = this.answers.get(question);
    if (answer) return (answer.get(familyId) ?? []) as RecordTypes[C][];
    throw new NotLoaded(async () => {
      const byFamily = new Map<string, AnyRecord[]>();
      for (const row of await findRows(this.tx, this.familyIds, collection, where)) {
        const record: AnyRecord = JSON.parse(row.data);
        if (!byFamily.get(row.familyId)?.push(record)) byFamily.set(row.familyId, [record]);
        if (!kindOf(collection).few) this.byId.set(row.familyId + collection + record.id, record);
      }
      this.answers.set(question, byFamily);
    });
  }
}

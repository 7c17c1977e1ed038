import { type Collection, Draft, kindOf, type RecordTypes, type Source, type Where } from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { findRows, wholeCollections } from "./records.ts";

type AnyRecord = RecordTypes[Collection];

interface Loaded {
  /** By question. */
  answers: Map<string, AnyRecord[]>;
  byId: Map<string, AnyRecord>;
  /** What the rules have changed so far, laid over what is stored. */
  draft: Draft;
}

class NotLoaded {
  constructor(readonly load: () => Promise<void>) {}
}

const questionOf = (collection: Collection, where: object): string => collection + JSON.stringify(where);

/**
 * Runs pure rules against stored families, each rule on top of what the earlier ones changed. When a rule asks for
 * records that are not loaded, they are fetched and it runs again.
 */
export class Loader {
  private readonly families = new Map<string, Loaded>();
  private readonly asked = new Set<string>();

  constructor(
    private readonly tx: Tx,
    private readonly familyIds: string[],
  ) {
    for (const familyId of familyIds) {
      const source: Source = {
        find: (collection, where) => this.find(familyId, collection, where),
        get: (collection, id) => this.get(familyId, collection, id),
      };
      this.families.set(familyId, { answers: new Map(), byId: new Map(), draft: new Draft(source) });
    }
  }

  /** All that the rules which did not throw have changed. */
  draftOf(familyId: string): Draft {
    return this.loaded(familyId).draft;
  }

  async run<T>(familyId: string, rule: (draft: Draft) => T): Promise<T> {
    const kept = this.draftOf(familyId);
    for (;;) {
      const draft = new Draft(kept);
      try {
        const result = rule(draft);
        kept.absorb(draft.changes());
        kept.effects.push(...draft.effects);
        return result;
      } catch (signal) {
        if (!(signal instanceof NotLoaded)) throw signal;
        await signal.load();
      }
    }
  }

  /** Fetches in one statement what the rules are sure to ask for. */
  async preload(familyId: string, collections: readonly Collection[]): Promise<void> {
    const { answers } = this.loaded(familyId);
    const rows = await wholeCollections(this.tx, familyId, collections);
    for (const collection of collections) {
      const records = rows.filter(({ kind }) => kind === collection).map(({ data }) => JSON.parse(data));
      answers.set(questionOf(collection, {}), records);
    }
  }

  private loaded(familyId: string): Loaded {
    return this.families.get(familyId) as Loaded;
  }

  private get<C extends Collection>(familyId: string, collection: C, id: string): RecordTypes[C] | undefined {
    if (kindOf(collection).few) return this.find(familyId, collection, {}).find((record) => record.id === id);
    return (
      (this.loaded(familyId).byId.get(collection + id) as RecordTypes[C] | undefined) ??
      this.find(familyId, collection, { id } as Where<C>)[0]
    );
  }

  private find<C extends Collection>(familyId: string, collection: C, where: Where<C>): RecordTypes[C][] {
    const question = questionOf(collection, where);
    const answer = this.loaded(familyId).answers.get(question);
    if (answer) return answer as RecordTypes[C][];
    throw new NotLoaded(async () => {
      // What a second family asks, the later ones will ask too.
      const familyIds = this.asked.has(question)
        ? this.familyIds.slice(this.familyIds.indexOf(familyId))
        : [familyId];
      this.asked.add(question);
      const rows = await findRows(this.tx, familyIds, collection, where);
      for (const id of familyIds) this.loaded(id).answers.set(question, []);
      for (const row of rows) {
        const record: AnyRecord = JSON.parse(row.data);
        const { answers, byId } = this.loaded(row.familyId);
        answers.get(question)?.push(record);
        byId.set(collection + record.id, record);
      }
    });
  }
}

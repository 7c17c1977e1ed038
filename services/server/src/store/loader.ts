import {
  type Collection,
  Draft,
  type Family,
  kindOf,
  type RecordTypes,
  type Source,
  type Where,
} from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { inStatements } from "./changes.ts";
import { answerRows, type Question } from "./records.ts";

type AnyRecord = RecordTypes[Collection];

interface Loaded {
  /** By the question's key. */
  answers: Map<string, AnyRecord[]>;
  byId: Map<string, AnyRecord>;
  /** What the rules have changed so far, laid over what is stored. */
  draft: Draft;
}

const keyOf = (collection: Collection, where: object): string => collection + JSON.stringify(where);

/** Also asks for what nearly every rule reads, so that it all comes in one statement. */
export function readFamily(draft: Draft, familyId: string): Family {
  draft.find("members");
  draft.find("balances");
  return draft.require("families", familyId);
}

/**
 * Runs pure rules against stored families, each rule on top of what the earlier ones changed. A question whose records
 * are not loaded is answered with none. That run is then dropped, all that it missed is fetched, and the rule runs again.
 */
export class Loader {
  private readonly families = new Map<string, Loaded>();
  private readonly missed = new Map<string, Question>();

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
    for (; ; await this.fetchMissed()) {
      const draft = new Draft(kept);
      try {
        const result = rule(draft);
        if (this.missed.size > 0) continue;
        kept.absorb(draft.changes());
        kept.effects.push(...draft.effects);
        return result;
      } catch (error) {
        if (this.missed.size === 0) throw error;
      }
    }
  }

  private async fetchMissed(): Promise<void> {
    const missed = [...this.missed];
    this.missed.clear();
    for (const some of inStatements(missed)) {
      const rows = await answerRows(
        this.tx,
        some.map(([, question]) => question),
      );
      for (const [key, { familyIds }] of some)
        for (const id of familyIds) this.loaded(id).answers.set(key, []);
      for (const { question, familyId, data } of rows) {
        const [key, { collection }] = some[question] as [string, Question];
        const { answers, byId } = this.loaded(familyId);
        const record: AnyRecord = JSON.parse(data);
        answers.get(key)?.push(record);
        byId.set(collection + record.id, record);
      }
    }
  }

  private loaded(familyId: string): Loaded {
    return this.families.get(familyId) as Loaded;
  }

  private get<C extends Collection>(familyId: string, collection: C, id: string): RecordTypes[C] | undefined {
    const known = this.loaded(familyId).byId.get(collection + id) as RecordTypes[C] | undefined;
    const where = (kindOf(collection).few ? {} : { id }) as Where<C>;
    return known ?? this.find(familyId, collection, where).find((record) => record.id === id);
  }

  private find<C extends Collection>(familyId: string, collection: C, where: Where<C>): RecordTypes[C][] {
    const key = keyOf(collection, where);
    const answer = this.loaded(familyId).answers.get(key);
    if (answer) return answer as RecordTypes[C][];
    // The later families will ask the same, unless the question names one of this family's ids.
    const isOwn = Object.keys(where).some((column) => /^id$|Id$/.test(column));
    const familyIds = isOwn ? [familyId] : this.familyIds.slice(this.familyIds.indexOf(familyId));
    this.missed.set(key, { familyIds, collection, where });
    return [];
  }
}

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
import { answerRows, type Question, recordsIn } from "./records.ts";

const QUESTIONS_A_STATEMENT = 50;
/** What nearly every rule reads. */
const READ_FIRST = ["families", "members", "balances"] as const;

type AnyRecord = RecordTypes[Collection];

interface Loaded {
  /** By the question's key. */
  answers: Map<string, AnyRecord[]>;
  byId: Map<string, AnyRecord>;
  /** What the rules have changed so far, laid over what is stored. */
  draft: Draft;
}

const keyOf = (collection: Collection, where: object): string => collection + JSON.stringify(where);

/**
 * Runs pure rules against stored families, each rule on top of what the earlier ones changed. A question whose records
 * are not loaded is answered with none. That run is then dropped, all that it missed is fetched, and the rule runs again.
 */
export class Loader {
  private readonly families = new Map<string, Loaded>();
  private readonly missed = new Map<string, Omit<Question, "familyIds">>();

  static async open(tx: Tx, familyIds: string[]): Promise<Loader> {
    const loader = new Loader(tx, familyIds);
    await loader.fetch(READ_FIRST.map((collection) => ({ familyIds, collection, where: {} })));
    return loader;
  }

  private constructor(
    private readonly tx: Tx,
    familyIds: string[],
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

  familyOf(familyId: string): Family {
    return this.draftOf(familyId).require("families", familyId);
  }

  /** `alike` are the families that will run the same rule, and so get their answers in the same statements. */
  async run<T>(familyId: string, rule: (draft: Draft) => T, alike: string[] = []): Promise<T> {
    const kept = this.draftOf(familyId);
    for (; ; await this.fetch(this.takeMissed(familyId, alike))) {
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

  private takeMissed(familyId: string, alike: string[]): Question[] {
    const questions = [...this.missed.values()].map(({ collection, where }) => {
      const namesOwnId = Object.keys(where).some((column) => /^id$|Id$/.test(column));
      return { familyIds: namesOwnId ? [familyId] : [familyId, ...alike], collection, where };
    });
    this.missed.clear();
    return questions;
  }

  private async fetch(questions: Question[]): Promise<void> {
    for (let some; (some = questions.splice(0, QUESTIONS_A_STATEMENT)).length > 0;) {
      const rows = await answerRows(this.tx, some);
      const keys = some.map(({ collection, where }) => keyOf(collection, where));
      for (const [at, { familyIds }] of some.entries())
        for (const id of familyIds) this.loaded(id).answers.set(keys[at] as string, []);
      for (const { question, familyId, data } of rows) {
        const { answers, byId } = this.loaded(familyId);
        const { collection } = some[question] as Question;
        const records = recordsIn(data);
        answers.set(keys[question] as string, records);
        for (const record of records) byId.set(collection + record.id, record);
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
    this.missed.set(key, { collection, where });
    return [];
  }
}

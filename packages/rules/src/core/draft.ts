import type { Change, Collection, RecordTypes } from "../records/collections.ts";
import { refuse } from "./refusal.ts";
import { matcher, type Source, type Where } from "../records/source.ts";

/** What the server does beside storing records, in the same transaction. */
export type Effect =
  | { kind: "registerCode"; code: string }
  | { kind: "clearPin"; memberId: string }
  | { kind: "signOut"; memberId: string }
  /** Removes the member's account and every record whose `childId` is theirs. */
  | { kind: "eraseMember"; memberId: string }
  | { kind: "eraseFamily" };

/** A family's records with a rule's changes laid over them. The source is never written to. */
export class Draft implements Source {
  readonly effects: Effect[] = [];
  private readonly edits: Partial<Record<Collection, Map<string, Change>>> = {};
  private readonly source: Source;

  constructor(source: Source) {
    this.source = source;
  }

  get<C extends Collection>(collection: C, id: string): RecordTypes[C] | undefined {
    const edit = this.edits[collection]?.get(id);
    return edit ? (edit.after as RecordTypes[C] | undefined) : this.source.get(collection, id);
  }

  require<C extends Collection>(collection: C, id: string): RecordTypes[C] {
    return this.get(collection, id) ?? refuse("not_found");
  }

  find<C extends Collection>(collection: C, where: Where<C> = {}): RecordTypes[C][] {
    const stored = this.source.find(collection, where);
    const edits = this.edits[collection];
    if (!edits) return stored;
    const edited = [...edits.values()].flatMap(({ after }) => (after ? [after as RecordTypes[C]] : []));
    return [...stored.filter(({ id }) => !edits.has(id)), ...edited.filter(matcher(collection, where))];
  }

  /** For a record that is known to be new, such as one with a derived id. It reads nothing. */
  add<C extends Collection>(collection: C, record: RecordTypes[C]): RecordTypes[C] {
    this.record(collection, record.id, undefined, record);
    return record;
  }

  update<C extends Collection>(
    collection: C,
    record: RecordTypes[C],
    fields: Partial<RecordTypes[C]>,
  ): RecordTypes[C] {
    const updated = { ...record, ...fields };
    this.record(collection, record.id, record, updated);
    return updated;
  }

  remove<C extends Collection>(collection: C, record: RecordTypes[C]): void {
    this.record(collection, record.id, record, undefined);
  }

  /** For an id that a client chose. */
  requireUnused(collection: Collection, id: string): void {
    if (this.get(collection, id)) refuse("id_in_use");
  }

  /** Takes over the changes of a draft that was laid over this one. */
  absorb(changes: Iterable<Change>): void {
    for (const { collection, id, before, after } of changes) this.record(collection, id, before, after);
  }

  /** How many records of a kind have been changed so far. */
  count(collection: Collection): number {
    return this.edits[collection]?.size ?? 0;
  }

  changes(): Change[] {
    return Object.values(this.edits).flatMap((edits) =>
      [...edits.values()].filter(({ before, after }) => before ?? after),
    );
  }

  private record(collection: Collection, id: string, before: unknown, after: unknown): void {
    const edits = (this.edits[collection] ??= new Map());
    const earlier = edits.get(id);
    edits.set(id, { collection, id, before: earlier ? earlier.before : before, after } as Change);
  }
}

import type { Change, Collection, RecordTypes } from "./collections.ts";
import type { Member } from "./family.ts";

export type Viewer = Pick<Member, "id" | "role">;

/** Parents see every record that anyone sees; a list names the children who do too. */
type Audience = "everyone" | "nobody" | readonly string[];

const itsChild = ({ childId }: { childId: string }): Audience => [childId];

const AUDIENCES: { [C in Collection]: (record: RecordTypes[C]) => Audience } = {
  families: () => "everyone",
  members: () => "everyone",
  allowances: itsChild,
  absences: itsChild,
  transactions: itsChild,
  goals: itsChild,
  totals: itsChild,
  balances: itsChild,
  chores: ({ state, childIds }) => (state === "ended" ? "nobody" : childIds),
  occurrences: ({ childId, offeredTo }) => (childId ? [childId] : (offeredTo ?? [])),
};

/** What is left of a record for a child: nothing about a sibling, and no code. */
const FOR_A_CHILD: { [C in Collection]?: (record: RecordTypes[C], childId: string) => RecordTypes[C] } = {
  families: (family) => ({ ...family, joinCodes: {} }),
  members: (member, childId) =>
    member.id === childId
      ? member
      : { ...member, birthYear: undefined, hasPin: undefined, deletionAskedAt: undefined },
  chores: (chore, childId) => ({
    ...chore,
    childIds: [childId],
    erasedDates: undefined,
    // What began as a sibling's proposal shows as the chore of the parent who accepted it.
    ...(chore.createdBy !== childId && {
      createdBy: chore.decidedBy ?? chore.createdBy,
      proposedRewardMinor: undefined,
    }),
  }),
  occurrences: (occurrence, childId) => ({
    ...occurrence,
    candidates: undefined,
    offeredTo: occurrence.offeredTo && [childId],
    history: occurrence.history?.filter((event) => event.childId === childId),
  }),
};

export function canSee<C extends Collection>(viewer: Viewer, collection: C, record: RecordTypes[C]): boolean {
  const audience = AUDIENCES[collection](record);
  if (typeof audience === "string") return audience === "everyone";
  return viewer.role !== "child" || audience.includes(viewer.id);
}

/** The record as this member may receive it, or nothing. Every record leaves the server through here. */
export function asSeenBy<C extends Collection>(
  viewer: Viewer,
  collection: C,
  record: RecordTypes[C],
): RecordTypes[C] | undefined {
  if (!canSee(viewer, collection, record)) return undefined;
  const isAnotherMember = collection === "members" && record.id !== viewer.id;
  const shown = isAnotherMember ? { ...record, pushEndpoint: undefined } : record;
  return viewer.role === "child" ? (FOR_A_CHILD[collection]?.(shown, viewer.id) ?? shown) : shown;
}

/** Whether anyone at all may lose sight of the record. */
export function changesAudience<C extends Collection>({ collection, before, after }: Change<C>): boolean {
  const audience = AUDIENCES[collection];
  return !!before && (!after || String(audience(before)) !== String(audience(after)));
}

/** Whether sync must tell this member to drop the record. */
export function losesSight<C extends Collection>(viewer: Viewer, change: Change<C>): boolean {
  const { collection, before, after } = change;
  return !!before && canSee(viewer, collection, before) && !(after && canSee(viewer, collection, after));
}

/** The only children whom the changes concern. Nothing, when they concern everyone. */
export function childrenConcerned(changes: readonly Change[]): string[] | undefined {
  const audiencesOf = <C extends Collection>({ collection, before, after }: Change<C>): Audience[] =>
    [before, after].map((record) => (record ? AUDIENCES[collection](record) : "nobody"));
  const audiences = changes.flatMap(audiencesOf);
  return audiences.includes("everyone")
    ? undefined
    : [...new Set(audiences.flatMap((each) => (typeof each === "string" ? [] : each)))];
}

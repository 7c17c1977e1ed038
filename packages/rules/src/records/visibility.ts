import { type Change, type Collection, kindOf, type RecordTypes } from "./collections.ts";
import type { Member } from "./family.ts";
import { type Audience, itsChild } from "./kind.ts";
import { isChild, isParent } from "./roles.ts";

export type Viewer = Pick<Member, "id" | "role">;

export function canSee<C extends Collection>(viewer: Viewer, collection: C, record: RecordTypes[C]): boolean {
  const audience = kindOf(collection).audience(record);
  if (typeof audience === "string") return audience === "everyone";
  if ("only" in audience) return audience.only === viewer.id;
  return isParent(viewer) || (isChild(viewer) && audience.includes(viewer.id));
}

/** Whether every record of the kind reaches this member unchanged, so that the server need not read them. */
export function seesAsStored(viewer: Viewer, collection: Collection): boolean {
  return isParent(viewer) && (collection === "occurrences" || kindOf(collection).audience === itsChild);
}

/** The record as this member may receive it, or nothing. Unless `seesAsStored`, it leaves the server through here. */
export function asSeenBy<C extends Collection>(
  viewer: Viewer,
  collection: C,
  record: RecordTypes[C],
): RecordTypes[C] | undefined {
  if (!canSee(viewer, collection, record)) return undefined;
  const isAnotherMember = collection === "members" && record.id !== viewer.id;
  const shown = isAnotherMember ? { ...record, pushEndpoint: undefined } : record;
  return isParent(viewer) ? shown : (kindOf(collection).forAChild?.(shown, viewer.id) ?? shown);
}

/** The members that an audience names. */
function named(audience: Audience): readonly string[] {
  if (typeof audience === "string") return [];
  return "only" in audience ? [audience.only] : audience;
}

/** Whether anyone at all may lose sight of the record. */
export function changesAudience<C extends Collection>({ collection, before, after }: Change<C>): boolean {
  const { audience } = kindOf(collection);
  return !!before && (!after || JSON.stringify(audience(before)) !== JSON.stringify(audience(after)));
}

/** Whether sync must tell this member to drop the record. */
export function losesSight<C extends Collection>(viewer: Viewer, change: Change<C>): boolean {
  const { collection, before, after } = change;
  return !!before && canSee(viewer, collection, before) && !(after && canSee(viewer, collection, after));
}

/** The only children whom the changes concern. Nothing, when they concern everyone. */
export function childrenConcerned(changes: readonly Change[]): string[] | undefined {
  const audiencesOf = <C extends Collection>({ collection, before, after }: Change<C>): Audience[] =>
    [before, after].map((record) => (record ? kindOf(collection).audience(record) : "nobody"));
  const audiences = changes.flatMap(audiencesOf);
  return audiences.includes("everyone") ? undefined : [...new Set(audiences.flatMap(named))];
}

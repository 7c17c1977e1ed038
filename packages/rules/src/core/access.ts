import type { Member } from "../records/family.ts";
import { isChild, isParent } from "../records/roles.ts";
import { canSee } from "../records/visibility.ts";
import type { CommandScope } from "./command.ts";
import type { Collection, RecordTypes } from "../records/collections.ts";
import { refuse } from "./refusal.ts";

export function requireParent({ actor }: CommandScope): void {
  if (!isParent(actor)) refuse("parents_only");
}

/** A record that the actor may not see is answered as if it did not exist. */
export function requireVisible<C extends Collection>(
  { draft, actor }: CommandScope,
  collection: C,
  id: string,
): RecordTypes[C] {
  const record = draft.require(collection, id);
  return canSee(actor, collection, record) ? record : refuse("not_found");
}

/** A child of this family for whom the actor may act. */
export function requireChild(
  { draft, actor }: Pick<CommandScope, "draft" | "actor">,
  childId: string,
): Member {
  const child = draft.require("members", childId);
  return isChild(child) && (isParent(actor) || actor.id === childId) ? child : refuse("not_found");
}

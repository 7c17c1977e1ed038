import type { CommandScope } from "../core/command.ts";
import { isSameValue, requireUnchanged } from "../core/edit.ts";
import { edited } from "../core/fields.ts";
import type { Edited } from "../records/family.ts";

type Wanted<Stored> = { [Name in keyof Stored]?: Stored[Name] | null } & { expect?: Record<string, unknown> };

/** What an edit changes, with who did it. It is refused where someone else has changed the same field first. */
export function changesTo<Stored extends Edited>(
  { actor }: CommandScope,
  record: Stored,
  { expect = {}, ...wanted }: Wanted<NoInfer<Stored>>,
): Partial<Stored> {
  const changes: Record<string, unknown> = {};
  const editedBy = { ...record.editedBy };
  for (const [name, value] of Object.entries(wanted)) {
    if (value === undefined || isSameValue(value, record[name as never])) continue;
    if (name in expect) requireUnchanged({ expect: { [name]: expect[name] } }, record, editedBy[name]);
    changes[name] = edited(value, undefined);
    editedBy[name] = actor.id;
  }
  return { ...changes, editedBy } as Partial<Stored>;
}

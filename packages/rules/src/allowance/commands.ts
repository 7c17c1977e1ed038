import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { always, command, type CommandScope, requireSeen } from "../core/command.ts";
import { isSameValue, requireUnchanged } from "../core/edit.ts";
import { id } from "../core/fields.ts";
import { refuse } from "../core/refusal.ts";
import { byItself } from "../news/tell.ts";
import { type Allowance, savingsOf } from "../records/allowance.ts";
import { pickedStartOf, termsOf, withAmountsOfToday, withoutChange } from "./changeover.ts";
import { allowanceId, requireSoundAllowance, reviseAllowance } from "./edit.ts";
import { tellOfEdit } from "./edit-news.ts";
import { type AllowanceEdit, allowanceEdit, type AllowanceInput, allowanceInput } from "./input.ts";
import { comingPauses, freesNoDay, mergePauses } from "./pauses.ts";
import { allowanceAsOf } from "./paydays.ts";
import { payWhatIsDue } from "./payout.ts";

type Patch = z.output<typeof allowanceEdit>;

function currentAllowance({ draft, family, today }: CommandScope, childId: string): Allowance | undefined {
  const stored = draft.get("allowances", allowanceId(childId));
  return stored && allowanceAsOf(stored, today, family.currency);
}

function requireAllowance(scope: CommandScope, childId: string): Allowance {
  return currentAllowance(scope, childId) ?? refuse("not_found");
}

function store(scope: CommandScope, next: Allowance, current?: Allowance): void {
  const { draft } = scope;
  const stored = draft.get("allowances", next.id);
  tellOfEdit(scope, next, current);
  payWhatIsDue(
    byItself(scope),
    stored ? draft.update("allowances", stored, next) : draft.add("allowances", next),
  );
}

function applyEdit(scope: CommandScope, edit: AllowanceEdit, current?: Allowance): void {
  const next = reviseAllowance(current, edit, scope.today, scope.actor.id);
  requireSoundAllowance(scope, edit, next, current);
  store(scope, next, current);
}

/** Whether an edit pauses, and does nothing else. */
function onlyPauses(
  scope: CommandScope,
  read: (current: Allowance) => AllowanceEdit,
  childId: string,
): boolean {
  const current = currentAllowance(scope, childId);
  if (!current) return false;
  const next = reviseAllowance(current, read(current), scope.today, scope.actor.id);
  const restOf = (each: Allowance): object => ({
    ...termsOf(each),
    amountAsOf: undefined,
    options: [each.pending, each.raise, savingsOf(each), !!each.tiedToChores],
  });
  const pauses = next.paused || comingPauses(next, scope.today).length > 0;
  return (
    pauses &&
    freesNoDay(current, next, scope.today) &&
    isSameValue(restOf(next), restOf(withAmountsOfToday(current, scope.today)))
  );
}

/** A whole allowance that was read before the last raise, with that raise taken into account. */
function pastRaise(input: AllowanceInput, current?: Allowance): AllowanceInput {
  const before = current?.beforeRaise;
  if (!before || input.expect?.revision !== before.revision) return input;
  const amountMinor = input.amountMinor === before.amountMinor ? current.amountMinor : input.amountMinor;
  return { ...input, amountMinor, expect: { revision: before.revision + 1 } };
}

/** A patch as it applies now. A raise or a changeover is nobody's edit, and planned pauses merge, so none conflicts. */
function rebased({ expect, ...edit }: Patch, current: Allowance, { today }: CommandScope): Patch {
  const { plannedPauses: seenPauses, ...seen } = expect ?? {};
  if (current.beforeRaise && seen.amountMinor === current.beforeRaise.amountMinor) delete seen.amountMinor;
  if (!current.pending) delete seen.changeover;
  if (!Array.isArray(seenPauses) || edit.plannedPauses === undefined) return { ...edit, expect: seen };
  const plannedPauses = mergePauses(comingPauses(current, today), seenPauses, edit.plannedPauses ?? []);
  return { ...edit, plannedPauses, expect: seen };
}

export const setAllowance = command({
  summary: "Set or change a child's allowance, and pay what it makes due",
  method: "PUT",
  path: "/children/:childId/allowance",
  who: "parent",
  input: allowanceInput,
  allowedWhenExpired: (scope, input) =>
    onlyPauses(scope, (current) => pastRaise(input, current), input.childId),
  rule(scope, given) {
    requireChild(scope, given.childId);
    const current = currentAllowance(scope, given.childId);
    const input = pastRaise(given, current);
    // A payout that came meanwhile is nobody's edit, so `expect.lastPaidFor` is not compared.
    requireSeen({ revision: input.expect?.revision }, current ?? {}, current?.editedBy);
    applyEdit(scope, input, current);
  },
});

export const editAllowance = command({
  summary: "Change some of a child's allowance",
  method: "PATCH",
  path: "/children/:childId/allowance",
  who: "parent",
  input: allowanceEdit,
  allowedWhenExpired: (scope, patch) =>
    onlyPauses(scope, (current) => rebased(patch, current, scope), patch.childId),
  rule(scope, given) {
    const current = requireAllowance(scope, given.childId);
    const patch = rebased(given, current, scope);
    const shown = {
      ...current,
      savings: savingsOf(current),
      tiedToChores: !!current.tiedToChores,
      changeover: current.pending?.changeover ?? "bridge",
      startDate: patch.expect?.startDate === null ? pickedStartOf(current) : current.startDate,
    };
    requireUnchanged(patch, shown, current.editedBy);
    applyEdit(scope, patch, current);
  },
});

export const cancelAllowanceChange = command({
  summary: "Cancel an allowance's pending change",
  method: "DELETE",
  path: "/children/:childId/allowance/change",
  who: "parent",
  input: z.object({ childId: id }),
  rule(scope, { childId }) {
    const current = requireAllowance(scope, childId);
    if (!current.pending) refuse("no_pending_change");
    const revised = reviseAllowance(current, { childId }, scope.today, scope.actor.id);
    store(scope, { ...revised, ...withoutChange(revised), beforeRaise: undefined }, current);
  },
});

export const pauseAllowance = command({
  summary: "Pause or resume a child's allowance",
  method: "POST",
  path: "/children/:childId/allowance/pause",
  who: "parent",
  input: z.object({ childId: id, paused: z.boolean() }),
  allowedWhenExpired: (_, { paused }) => paused,
  rule: (scope, edit) => applyEdit(scope, edit, requireAllowance(scope, edit.childId)),
});

export const runAllowances = command({
  summary: "Bring the family up to today",
  method: "POST",
  path: "/allowances/run",
  who: "anyone",
  needsConnection: true,
  input: z.object({}),
  allowedWhenExpired: always,
  // The server brings the family up to today before every command, which is all that this one asks for.
  rule() {},
});

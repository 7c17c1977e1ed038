import * as z from "zod/mini";

import { leaveThePlan } from "../chores/departure.ts";
import { requireChild } from "../core/access.ts";
import { always, command, type Scope } from "../core/command.ts";
import { expected } from "../core/edit.ts";
import { failsWith, id, note } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { emptyBalance } from "../ledger/fold.ts";
import { tell } from "../news/tell.ts";
import { isParent } from "../records/roles.ts";
import { endCode, issueCode, joinCode } from "./codes.ts";
import { changesTo } from "./edit.ts";
import { color, displayName, locale } from "./fields.ts";

const birthYear = z.nullish(
  z.int(failsWith("bad_birth_year")).check(z.gte(1900, failsWith("bad_birth_year"))),
);

function requireBorn({ today }: Scope, year?: number | null): void {
  if (year && year > Number(today.slice(0, 4))) refuseField("birthYear", "bad_birth_year");
}

export const addChild = command({
  summary: "Add a child, with a join code for their device",
  method: "POST",
  path: "/children",
  who: "parent",
  needs: ["join code"],
  input: z.object({ id, displayName, birthYear, color, joinCode }),
  rule(scope, { joinCode: code, ...input }) {
    const { draft, actor, family, now } = scope;
    draft.requireUnused("members", input.id);
    requireBorn(scope, input.birthYear);
    const limit = LIMITS.children;
    if (draft.find("members", { role: "child" }).length >= limit) refuse("limit_children", { limit });
    draft.add("members", {
      ...input,
      birthYear: input.birthYear ?? undefined,
      familyId: family.id,
      role: "child",
      locale: actor.locale,
      createdAt: now,
      notifications: true,
    });
    draft.add("balances", emptyBalance(input.id));
    issueCode(scope, code, input.id);
  },
});

export const editChild = command({
  summary: "Change a child's name, birth year, colour or language",
  method: "PATCH",
  path: "/children/:id",
  who: "parent",
  input: z.object({
    id,
    displayName: z.optional(displayName),
    birthYear,
    color: z.optional(color),
    locale: z.optional(locale),
    expect: expected,
  }),
  allowedWhenExpired: (_, input) => !input.displayName && !input.color && input.birthYear === undefined,
  rule(scope, { id, ...edit }) {
    const child = requireChild(scope, id);
    requireBorn(scope, edit.birthYear);
    scope.draft.update("members", child, changesTo(scope, child, edit));
  },
});

export const renewJoinCode = command({
  summary: "Give a child a new join code, which ends the old one",
  method: "POST",
  path: "/children/:id/join-code",
  who: "parent",
  needs: ["join code"],
  input: z.object({ id, joinCode }),
  allowedWhenExpired: always,
  rule(scope, input) {
    issueCode(scope, input.joinCode, requireChild(scope, input.id).id);
  },
});

export const resetPin = command({
  summary: "Forget a child's PIN and sign out their devices; they choose a new PIN with the new join code",
  method: "POST",
  path: "/children/:id/reset-pin",
  who: "parent",
  needs: ["join code"],
  input: z.object({ id, joinCode }),
  allowedWhenExpired: always,
  rule(scope, input) {
    const { draft } = scope;
    const { id: memberId } = draft.update("members", requireChild(scope, input.id), { hasPin: undefined });
    // Whoever knew the old code could otherwise choose the new PIN.
    issueCode(scope, input.joinCode, memberId);
    draft.effects.push({ kind: "clearPin", memberId }, { kind: "signOut", memberId });
  },
});

export const askForDeletion = command({
  summary: "Ask the parents to delete one's data",
  method: "POST",
  path: "/me/deletion-request",
  who: "child",
  input: z.object({}),
  allowedWhenExpired: always,
  rule(scope) {
    const { draft, actor, now } = scope;
    if (actor.deletionAskedAt) return;
    draft.update("members", actor, { deletionAskedAt: now });
    tell(scope, "parents", { kind: "deletionAsked", childId: actor.id });
  },
});

export const dropDeletionRequest = command({
  summary: "Withdraw or decline a child's request for deletion",
  method: "DELETE",
  path: "/children/:id/deletion-request",
  who: "anyone",
  input: z.object({ id, reason: note }),
  allowedWhenExpired: always,
  rule(scope, { id: childId, reason }) {
    const child = requireChild(scope, childId);
    if (!child.deletionAskedAt) return;
    scope.draft.update("members", child, { deletionAskedAt: undefined });
    if (isParent(scope.actor))
      tell(scope, "child and parents", { kind: "deletionDeclined", childId, reason: reason || undefined });
    else tell(scope, "parents", { kind: "deletionWithdrawn", childId });
  },
});

export const deleteChild = command({
  summary: "Delete a child and all their records, at once and for good",
  method: "DELETE",
  path: "/children/:id",
  who: "parent",
  needsConnection: true,
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule(scope, input) {
    const child = requireChild(scope, input.id);
    leaveThePlan(scope, child.id);
    endCode(scope, child.id);
    scope.draft.remove("members", child);
    scope.draft.effects.push({ kind: "eraseMember", memberId: child.id });
  },
});

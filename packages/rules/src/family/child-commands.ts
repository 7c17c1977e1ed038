import * as z from "zod/mini";

import { leaveThePlan } from "../chores/departure.ts";
import { requireChild } from "../core/access.ts";
import { always, command, type Scope } from "../core/command.ts";
import { edited, failsWith, id } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { emptyBalance } from "../ledger/fold.ts";
import { endCode, issueCode, joinCode } from "./codes.ts";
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
  }),
  allowedWhenExpired: (_, input) => !input.displayName && !input.color && input.birthYear === undefined,
  rule(scope, input) {
    const child = requireChild(scope, input.id);
    requireBorn(scope, input.birthYear);
    scope.draft.update("members", child, {
      displayName: input.displayName ?? child.displayName,
      birthYear: edited(input.birthYear, child.birthYear),
      color: input.color ?? child.color,
      locale: input.locale ?? child.locale,
    });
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
  rule({ draft, actor, now }) {
    draft.update("members", actor, { deletionAskedAt: now });
  },
});

export const dropDeletionRequest = command({
  summary: "Withdraw or decline a child's request for deletion",
  method: "DELETE",
  path: "/children/:id/deletion-request",
  who: "anyone",
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule(scope, input) {
    scope.draft.update("members", requireChild(scope, input.id), { deletionAskedAt: undefined });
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

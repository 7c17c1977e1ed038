import * as z from "zod/mini";

import { always, command, type Scope } from "../core/command.ts";
import { expected } from "../core/edit.ts";
import { id, text } from "../core/fields.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { LIVE_GOAL_STATUSES } from "../records/goals.ts";
import { decimalsOf } from "../money/currency.ts";
import { snapshotWindow } from "../sync/protocol.ts";
import { endCode, issueCode, joinCode } from "./codes.ts";
import { changesTo } from "./edit.ts";
import { color, currency, displayName, locale, timeZone } from "./fields.ts";
import { hasCoparent, requireRoomForCoparent } from "./founding.ts";
import { PLAN_IDS } from "../records/family.ts";
import { isParent } from "../records/roles.ts";

/** Ledger rows fix the currency. Planned amounts fix only its decimals, since 20.00 must not become 2,000. */
function canSwitchCurrency({ draft, family, today }: Scope, next: string): boolean {
  if (draft.find("balances").some(({ rowCount }) => rowCount > 0)) return false;
  if (decimalsOf(next) === decimalsOf(family.currency)) return true;
  const chores = draft.find("chores", { state: ["active", "proposed"] });
  // Only what a device shows is read, so that years of unpaid chores cost nothing.
  const occurrences = [
    { date: { from: snapshotWindow(today).occurrencesFrom } },
    { undecided: "yes" },
  ].flatMap((where) => draft.find("occurrences", where));
  return (
    draft.find("allowances").length === 0 &&
    draft.find("regulars", { state: "active" }).length === 0 &&
    draft.find("moneyRequests", { status: "waiting" }).length === 0 &&
    draft.find("goals", { status: LIVE_GOAL_STATUSES }).length === 0 &&
    [...chores, ...occurrences].every(({ rewardMinor }) => rewardMinor === 0)
  );
}

export const editFamily = command({
  summary: "Change the family's name, time zone or currency",
  method: "PATCH",
  path: "/family",
  who: "parent",
  needs: ["time zone"],
  // Only the server knows the zones, and amounts that are queued must not change their currency.
  needsConnection: true,
  input: z.partial(z.object({ name: displayName, currency, timeZone, expect: expected })),
  rule(scope, input) {
    const { draft, family } = scope;
    const changes = changesTo(scope, family, input);
    if (changes.currency && !canSwitchCurrency(scope, changes.currency))
      refuseField("currency", "currency_fixed");
    draft.update("families", family, changes);
  },
});

export const editMyself = command({
  summary: "Change one's own language and notifications, and as a parent one's name and colour",
  method: "PATCH",
  path: "/me",
  who: "anyone",
  input: z.partial(
    z.object({
      displayName,
      color,
      locale,
      notifications: z.boolean(),
      pushEndpoint: z.nullable(text(500)),
      expect: expected,
    }),
  ),
  allowedWhenExpired: (_, input) => !input.displayName && !input.color,
  rule(scope, input) {
    const { draft, actor } = scope;
    if ((input.displayName || input.color) && !isParent(actor)) refuse("parents_only");
    draft.update("members", actor, changesTo(scope, actor, input));
  },
});

export const inviteCoparent = command({
  summary: "Register an invitation code for the co-parent",
  method: "POST",
  path: "/family/invitation",
  who: "parent",
  needs: ["join code"],
  input: z.object({ joinCode }),
  allowedWhenExpired: always,
  rule(scope, input) {
    requireRoomForCoparent(scope);
    issueCode(scope, input.joinCode);
  },
});

export const withdrawInvitation = command({
  summary: "End the co-parent's invitation",
  method: "DELETE",
  path: "/family/invitation",
  who: "parent",
  input: z.object({}),
  allowedWhenExpired: always,
  rule(scope) {
    // Someone has used it meanwhile, which the parent must learn.
    if (hasCoparent(scope)) refuse("invitation_used");
    endCode(scope);
  },
});

export const signOutDevices = command({
  summary: "Sign out all devices of a child, or all of one's own",
  method: "POST",
  path: "/members/:id/sign-out",
  who: "parent",
  needsConnection: true,
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule({ draft, actor }, input) {
    const member = draft.require("members", input.id);
    if (isParent(member) && member.id !== actor.id) refuse("not_found");
    draft.effects.push({ kind: "signOut", memberId: member.id });
  },
});

export const removeCoparent = command({
  summary:
    "Delete the co-parent's account, as the owner or as the co-parent; their ledger rows stay without a name, and every join code ends",
  method: "DELETE",
  path: "/parents/:id",
  who: "parent",
  needsConnection: true,
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule({ draft, actor, family }, input) {
    const member = draft.require("members", input.id);
    if (member.role === "child") refuse("not_found");
    if (member.role === "parent") refuse(actor.id === member.id ? "owner_stays" : "owner_only");
    draft.remove("members", member);
    // They have seen every code, and could join as a child.
    draft.update("families", family, { joinCodes: {} });
    draft.effects.push({ kind: "eraseMember", memberId: member.id });
  },
});

export const subscribe = command({
  summary: "Record a plan from a store receipt",
  method: "POST",
  path: "/subscription",
  who: "owner",
  needs: ["receipt"],
  needsConnection: true,
  input: z.object({ planId: z.enum(PLAN_IDS), receipt: z.string() }),
  allowedWhenExpired: always,
  rule({ draft, family, now, paidPlan }) {
    const { planId, paidUntil } = paidPlan ?? refuseField("receipt", "bad_receipt");
    if (paidUntil !== undefined && paidUntil <= now) refuse("purchase_ended");
    draft.update("families", family, { subscriptionStatus: "active", planId, paidUntil });
  },
});

export const deleteFamily = command({
  summary: "Delete the family with all its records and accounts, at once and for good",
  method: "DELETE",
  path: "/family",
  who: "owner",
  needsConnection: true,
  input: z.object({}),
  allowedWhenExpired: always,
  rule({ draft }) {
    draft.effects.push({ kind: "eraseFamily" });
  },
});

import * as z from "zod/mini";

import { always, command, type Scope } from "../core/command.ts";
import { edited, id, text } from "../core/fields.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { LIVE_GOAL_STATUSES } from "../records/goals.ts";
import { decimalsOf } from "../money/currency.ts";
import { issueCode, joinCode } from "./codes.ts";
import { color, currency, displayName, locale, timeZone } from "./fields.ts";
import { requireRoomForCoparent } from "./founding.ts";
import { PLAN_IDS } from "../records/family.ts";
import { isParent } from "../records/roles.ts";

/** Ledger rows fix the currency. Planned amounts fix only its decimals, since 20.00 must not become 2,000. */
function canSwitchCurrency({ draft, family }: Scope, next: string): boolean {
  if (draft.find("balances").some(({ rowCount }) => rowCount > 0)) return false;
  if (decimalsOf(next) === decimalsOf(family.currency)) return true;
  const chores = draft.find("chores", { state: ["active", "proposed"] });
  const occurrences = draft.find("occurrences", {
    status: ["open", "done", "missed", "rejected", "skipped"],
  });
  return (
    draft.find("allowances").length === 0 &&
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
  input: z.partial(z.object({ name: displayName, currency, timeZone })),
  rule(scope, input) {
    const { draft, family } = scope;
    const { name = family.name, currency = family.currency, timeZone = family.timeZone } = input;
    if (currency !== family.currency && !canSwitchCurrency(scope, currency))
      refuseField("currency", "currency_fixed");
    draft.update("families", family, { name, currency, timeZone });
  },
});

export const editMyself = command({
  summary: "Change one's own language and notifications, and as a parent one's name and colour",
  method: "PATCH",
  path: "/me",
  who: "anyone",
  input: z.partial(
    z.object({ displayName, color, locale, notifications: z.boolean(), pushEndpoint: z.nullable(text(500)) }),
  ),
  allowedWhenExpired: (_, input) => !input.displayName && !input.color,
  rule({ draft, actor }, input) {
    if ((input.displayName || input.color) && !isParent(actor)) refuse("parents_only");
    draft.update("members", actor, {
      displayName: input.displayName ?? actor.displayName,
      color: input.color ?? actor.color,
      locale: input.locale ?? actor.locale,
      notifications: input.notifications ?? actor.notifications,
      pushEndpoint: edited(input.pushEndpoint, actor.pushEndpoint),
    });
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
    "Delete the co-parent's account, as the owner or as the co-parent; their ledger rows stay without a name",
  method: "DELETE",
  path: "/parents/:id",
  who: "parent",
  needsConnection: true,
  input: z.object({ id }),
  allowedWhenExpired: always,
  rule({ draft, actor }, input) {
    const member = draft.require("members", input.id);
    if (member.role === "child") refuse("not_found");
    if (member.role === "parent") refuse(actor.id === member.id ? "owner_stays" : "owner_only");
    draft.remove("members", member);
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
  rule({ draft, family, paidPlan }) {
    const { planId, paidUntil } = paidPlan ?? refuseField("receipt", "bad_receipt");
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

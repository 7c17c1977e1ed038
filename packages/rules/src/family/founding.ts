import type { Scope } from "../core/command.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { type Day, DAY_MS, type Instant } from "../time/days.ts";
import { endCode, liveCode } from "./codes.ts";
import type { AccountInput } from "./fields.ts";
import type { Family, Locale, Member } from "../records/family.ts";

const TRIAL_MS = 7 * DAY_MS;
const PARENT_COLORS = { parent: "#8c491a", coparent: "#3f5d6e" };

export interface Account {
  id: string;
  displayName: string;
}

function parentMember(
  role: "parent" | "coparent",
  account: Account,
  familyId: string,
  locale: Locale,
  now: Instant,
): Member {
  const { id, displayName } = account;
  return {
    id,
    familyId,
    role,
    displayName,
    color: PARENT_COLORS[role],
    locale,
    createdAt: now,
    notifications: true,
  };
}

/** A new family with its owner. The trial starts now. */
export function foundFamily(
  { locale, ...input }: AccountInput<"createFamily">,
  account: Account,
  today: Day,
  now: Instant,
): { family: Family; owner: Member } {
  return {
    family: {
      ...input,
      today,
      createdAt: now,
      ownerUserId: account.id,
      subscriptionStatus: "trial",
      trialEndsAt: new Date(Date.parse(now) + TRIAL_MS).toISOString(),
      joinCodes: {},
    },
    owner: parentMember("parent", account, input.id, locale, now),
  };
}

export function hasCoparent({ draft }: Scope): boolean {
  return draft.find("members", { role: "coparent" }).length > 0;
}

export function requireRoomForCoparent(scope: Scope): void {
  if (hasCoparent(scope)) refuse("limit_parents");
}

/** Uses up the invitation. */
export function admitCoparent(scope: Scope, input: AccountInput<"joinAsCoparent">, account: Account): void {
  const { draft, family, now } = scope;
  const invitation = liveCode(family, input.code, now);
  if (!invitation || invitation.childId) refuseField("code", "unknown_code");
  requireRoomForCoparent(scope);
  endCode(scope);
  const locale = input.locale ?? draft.require("members", family.ownerUserId).locale;
  draft.add("members", parentMember("coparent", account, family.id, locale, now));
}

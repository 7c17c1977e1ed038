import type { Day, Instant } from "../time/days.ts";
import { everything, field, recordKind } from "./kind.ts";
import type { Role } from "./roles.ts";

export const LOCALES = ["en", "de", "da"] as const;
export type Locale = (typeof LOCALES)[number];

export const PLAN_IDS = ["monthly", "yearly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface PaidPlan {
  planId: PlanId;
  /** Absent for a plan that runs until further notice. */
  paidUntil?: Instant;
}

export interface JoinCode {
  /** Absent on the co-parent's invitation. */
  childId?: string;
  expiresAt: Instant;
}

export interface Edited {
  /** The member who last changed each field. */
  editedBy?: Record<string, string>;
}

export interface Family extends Partial<PaidPlan>, Edited {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  /** The day that the family has been brought up to. It never goes backwards. */
  today: Day;
  createdAt: Instant;
  ownerUserId: string;
  subscriptionStatus: "trial" | "active" | "expired";
  trialEndsAt: Instant;
  trialEndTold?: true;
  joinCodes: Record<string, JoinCode>;
}

export interface Member extends Edited {
  /** For a parent, also the id of their account. */
  id: string;
  familyId: string;
  role: Role;
  displayName: string;
  birthYear?: number;
  color: string;
  locale: Locale;
  createdAt: Instant;
  notifications: boolean;
  pushEndpoint?: string;
  /** Whether a child has joined and chosen a PIN. */
  hasPin?: boolean;
  /** When a child asked the parents to delete their data. */
  deletionAskedAt?: Instant;
}

export type FamilyNews =
  | { kind: "deletionAsked" | "deletionWithdrawn" }
  | { kind: "deletionDeclined"; reason?: string }
  | { kind: "trialEnding"; endsAt: Instant };

export const FAMILY_KINDS = {
  families: recordKind<Family>()({
    audience: () => "everyone",
    forAChild: (family) => ({ ...family, joinCodes: {} }),
    columns: {},
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "left to the rule",
    few: true,
  }),
  members: recordKind<Member>()({
    audience: () => "everyone",
    forAChild: (member, childId) =>
      member.id === childId
        ? member
        : {
            ...member,
            birthYear: undefined,
            hasPin: undefined,
            deletionAskedAt: undefined,
            editedBy: undefined,
          },
    columns: { role: field("role") },
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "left to the rule",
    few: true,
  }),
};

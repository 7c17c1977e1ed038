import type { Day, Instant } from "../time/days.ts";
import { field, itsChild, recordKind } from "./kind.ts";

export interface Goal {
  id: string;
  childId: string;
  name: string;
  targetMinor: number;
  savedMinor: number;
  status: "active" | "achieved" | "bought" | "archived";
  createdAt: Instant;
  picture?: string;
  editedBy?: string;
  /** While it is bought: the entry that bought it. */
  purchase?: { id: string; date: Day; priceMinor: number };
}

export const LIVE_GOAL_STATUSES = ["active", "achieved"] as const;

export function isLiveGoal({ status }: Goal): boolean {
  return status === "active" || status === "achieved";
}

export function savingStatus(savedMinor: number, targetMinor: number): Goal["status"] {
  return savedMinor >= targetMinor ? "achieved" : "active";
}

export function stillNeededMinor({ savedMinor, targetMinor }: Goal): number {
  return Math.max(0, targetMinor - savedMinor);
}

/** `amountMinor` is the target, what moved into the goal (out of it, if negative), or what returned. */
export type GoalNews = {
  kind: "goalAdded" | "goalEdited" | "goalMoneyMoved" | "goalDeleted";
  name: string;
  amountMinor: number;
};

export const GOAL_KINDS = {
  goals: recordKind<Goal>()({
    audience: itsChild,
    columns: { status: field("status"), childId: field("childId") },
    snapshot: () => [{ status: [...LIVE_GOAL_STATUSES, "bought"] }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
};

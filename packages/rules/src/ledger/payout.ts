import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import type { AutoSaving } from "../records/allowance.ts";
import { type Goal, isLiveGoal, LIVE_GOAL_STATUSES, stillNeededMinor } from "../records/goals.ts";
import { type Entry, goalPartsOf } from "./entry.ts";
import { sumMinor } from "./fold.ts";
import { goalRow, type NewRow, post } from "./post.ts";

export interface SavedShare {
  goalId: string;
  amountMinor: number;
}

function wantedMinor(saving: AutoSaving, payoutMinor: number): number {
  return "percent" in saving ? Math.floor((payoutMinor * saving.percent) / 100) : saving.amountMinor;
}

/** Gives each what it wants, in order, for as long as the money lasts. */
function inOrder(wishes: readonly SavedShare[], mostMinor: number): SavedShare[] {
  const shares: SavedShare[] = [];
  for (const { goalId, amountMinor: wishedMinor } of wishes) {
    const amountMinor = Math.min(wishedMinor, mostMinor - sumMinor(shares));
    if (amountMinor > 0) shares.push({ goalId, amountMinor });
  }
  return shares;
}

/** What automatic saving takes from a payout, given the available balance before it. */
export function savedShares(
  savings: readonly AutoSaving[],
  goals: readonly Goal[],
  payoutMinor: number,
  availableMinor: number,
): SavedShare[] {
  const wishes = savings.flatMap((saving) => {
    const goal = goals.find((each) => each.id === saving.goalId && isLiveGoal(each));
    if (!goal) return [];
    return {
      goalId: goal.id,
      amountMinor: Math.min(wantedMinor(saving, payoutMinor), stillNeededMinor(goal)),
    };
  });
  return inOrder(wishes, payoutMinor + Math.min(0, availableMinor));
}

function payoutRows(
  payout: Omit<NewRow, "type">,
  shares: readonly SavedShare[],
  nameOf: (goalId: string) => string | undefined,
): NewRow[] {
  const parts = shares.map(({ goalId, amountMinor }) => ({
    ...goalRow(
      { ...payout, id: derivedId(payout.id, "saving", goalId) },
      { id: goalId, name: nameOf(goalId) },
      amountMinor,
    ),
    linkedId: payout.id,
  }));
  return [{ ...payout, type: "allowance" }, ...parts];
}

/** Posts a payout with its shares for goals, and returns what was saved. */
export function postPayout(
  scope: Scope,
  payout: Omit<NewRow, "type">,
  savings: readonly AutoSaving[],
): number {
  const { draft } = scope;
  const goals = savings.length > 0 ? draft.find("goals", { status: LIVE_GOAL_STATUSES }) : [];
  const { availableMinor } = draft.require("balances", payout.childId);
  const shares = savedShares(savings, goals, payout.amountMinor, availableMinor);
  const lead = shares.length > 0 ? { ...payout, savings: [...savings] } : payout;
  for (const row of payoutRows(lead, shares, (goalId) => goals.find(({ id }) => id === goalId)?.name))
    post(scope, row);
  return sumMinor(shares);
}

/** A payout's rows at another amount. A share follows by its own rule while its goal is open, and otherwise stays. */
export function correctedPayoutRows({ draft }: Scope, entry: Entry, payout: Omit<NewRow, "type">): NewRow[] {
  const { saving, savings = saving ? [saving] : [] } = entry.lead;
  const parts = goalPartsOf(entry);
  const wishes = parts.map(({ goalId = "", amountMinor }) => {
    const goal = draft.get("goals", goalId);
    const rule = savings.find((each) => each.goalId === goalId);
    if (!goal || !rule || !isLiveGoal(goal) || payout.amountMinor === entry.amountMinor)
      return { goalId, amountMinor: -amountMinor };
    const roomMinor = stillNeededMinor(goal) - amountMinor;
    return { goalId, amountMinor: Math.min(wantedMinor(rule, payout.amountMinor), roomMinor) };
  });
  return payoutRows(
    { ...payout, ...(parts.length > 0 && { savings }) },
    inOrder(wishes, payout.amountMinor),
    (goalId) => parts.find((part) => part.goalId === goalId)?.note,
  );
}

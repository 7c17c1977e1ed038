import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import type { AutoSaving } from "../records/allowance.ts";
import { type Goal, isLiveGoal, LIVE_GOAL_STATUSES, stillNeededMinor } from "../records/goals.ts";
import type { Transaction } from "../records/ledger.ts";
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

/**
 * A payout's rows at another amount. A share follows by its own rule while its goal is open, and otherwise stays.
 * Shares grow from the rise alone, since what they did not take before may have paid a debt or been spent.
 */
export function correctedPayoutRows({ draft }: Scope, entry: Entry, payout: Omit<NewRow, "type">): NewRow[] {
  const { saving, savings = saving ? [saving] : [] } = entry.lead;
  const parts = goalPartsOf(entry);
  const partFor = (goalId: string): Transaction | undefined => parts.find((part) => part.goalId === goalId);
  let riseMinor = Math.max(0, payout.amountMinor - entry.amountMinor);
  const goalIds = new Set([...savings, ...parts].map(({ goalId = "" }) => goalId));
  const wishes = [...goalIds].map((goalId) => {
    const heldMinor = -(partFor(goalId)?.amountMinor ?? 0);
    const goal = draft.get("goals", goalId);
    const rule = savings.find((each) => each.goalId === goalId);
    if (!goal || !rule || !isLiveGoal(goal)) return { goalId, amountMinor: heldMinor };
    const changeMinor = wantedMinor(rule, payout.amountMinor) - heldMinor;
    if (payout.amountMinor < entry.amountMinor)
      return { goalId, amountMinor: heldMinor + Math.min(0, changeMinor) };
    const moreMinor = Math.max(0, Math.min(changeMinor, stillNeededMinor(goal), riseMinor));
    riseMinor -= moreMinor;
    return { goalId, amountMinor: heldMinor + moreMinor };
  });
  return payoutRows(
    { ...payout, ...(savings.length > 0 && { savings }) },
    inOrder(wishes, payout.amountMinor),
    (goalId) => partFor(goalId)?.note ?? draft.get("goals", goalId)?.name,
  );
}

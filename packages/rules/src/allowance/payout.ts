import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { type Goal, LIVE_GOAL_STATUSES, stillNeededMinor } from "../records/goals.ts";
import { type NewRow, post } from "../ledger/post.ts";
import { amountOn, paydaysIn, periodEndingOn } from "./paydays.ts";
import type { Allowance, AutoSaving } from "../records/allowance.ts";

/** What automatic saving takes from a payout, given the available balance before it. */
function autoSavedMinor(saving: AutoSaving, goal: Goal, payoutMinor: number, availableMinor: number): number {
  const wantedMinor =
    "percent" in saving ? Math.floor((payoutMinor * saving.percent) / 100) : saving.amountMinor;
  return Math.max(
    0,
    Math.min(wantedMinor, payoutMinor, stillNeededMinor(goal), availableMinor + payoutMinor),
  );
}

export function postPayout(scope: Scope, fields: Omit<NewRow, "type">, saving?: AutoSaving): void {
  const { draft } = scope;
  const payout: NewRow = { ...fields, type: "allowance" };
  const { childId, date, createdBy } = payout;
  const goal =
    saving && draft.find("goals", { status: LIVE_GOAL_STATUSES }).find(({ id }) => id === saving.goalId);
  const { availableMinor } = draft.require("balances", childId);
  const savedMinor = goal ? autoSavedMinor(saving, goal, payout.amountMinor, availableMinor) : 0;
  if (!goal || savedMinor === 0) return void post(scope, payout);

  const savingId = derivedId(payout.id, "saving");
  post(scope, { ...payout, saving, linkedId: savingId });
  post(scope, {
    id: savingId,
    childId,
    date,
    createdBy,
    linkedId: payout.id,
    type: "toGoal",
    amountMinor: -savedMinor,
    goalId: goal.id,
    note: goal.name,
  });
}

/** Pays every payday up to today, each on its own date and at the amount that held then. */
export function payWhatIsDue(scope: Scope, allowance: Allowance): Allowance {
  const { draft, family, today } = scope;
  const due = paydaysIn(allowance, family.currency, { until: today });
  for (const payday of due) {
    const refId = allowance.id + payday.date;
    const periodFrom = periodEndingOn(allowance, payday.date).from;
    postPayout(
      scope,
      { ...payday, id: derivedId(refId), refId, periodFrom, childId: allowance.childId },
      allowance.saving,
    );
  }

  let settled = allowance;
  const lastPaidFor = due.at(-1)?.date;
  if (lastPaidFor) {
    // Days between the last payday and today may have been paused, and `pastPauses` no longer says so.
    const payableFrom = allowance.pastPauses ? today : allowance.payableFrom;
    settled = draft.update("allowances", settled, { lastPaidFor, payableFrom, pastPauses: undefined });
  }
  const amountMinor = amountOn(allowance, today, family.currency);
  if (amountMinor !== allowance.amountMinor) {
    settled = draft.update("allowances", settled, {
      amountMinor,
      amountAsOf: today,
      revision: settled.revision + 1,
    });
  }
  return settled;
}

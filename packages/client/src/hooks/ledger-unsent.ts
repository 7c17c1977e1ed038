import type { CommandInput, Transaction } from "@pocket/rules";

import type { Session } from "../session/session.ts";

function boughtGoalId({ goalId, leavesGoalOpen, correctsId }: Transaction): string | undefined {
  return leavesGoalOpen || correctsId ? undefined : goalId;
}

/** Drops the write that made the entry, if it has never left the device. */
export async function undoUnsent(session: Session, lead: Transaction): Promise<boolean> {
  const isIt = ({ id }: { id: string }): boolean => id === lead.id;
  return (
    (await session.rewriteUnsent("recordEntry", isIt)) ||
    (await session.rewriteUnsent("recordCount", isIt)) ||
    (await session.rewriteUnsent("transferMoney", ({ id }) => id === lead.id || id === lead.linkedId)) ||
    session.rewriteUnsent("buyGoal", ({ id }) => id === boughtGoalId(lead))
  );
}

/** Puts a correction into the write that made the entry, if it has never left the device. */
export async function correctUnsent(
  session: Session,
  lead: Transaction,
  { id, newId: _unused, expect, ...changed }: CommandInput<"correctEntry">,
): Promise<boolean> {
  const { amountMinor, childId, type, date, note } = changed;
  const isAnotherEntry = !!(childId ?? type);
  const isStillThePurchase = !isAnotherEntry && !date && note === undefined;
  return (
    (await session.rewriteUnsent(
      "recordEntry",
      (input) => input.id === id,
      (input) => ({ ...input, ...changed, ...(isAnotherEntry && { goalId: null }) }),
    )) ||
    (await session.rewriteUnsent(
      "recordCount",
      (input) => input.id === id,
      (input) => ({ ...input, ...changed }),
    )) ||
    (await session.rewriteUnsent(
      "correctEntry",
      (input) => input.newId === id,
      (input) => ({ ...input, ...changed, expect: { ...expect, ...input.expect } }),
    )) ||
    session.rewriteUnsent(
      "buyGoal",
      (input) => isStillThePurchase && input.id === boughtGoalId(lead),
      (input) => ({ ...input, ...changed, priceMinor: amountMinor ? -amountMinor : input.priceMinor }),
    )
  );
}

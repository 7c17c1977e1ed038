import { type PaidPlan, type PlanId, refuse } from "@pocket/rules";

import { sha256 } from "../auth/tokens.ts";
import type { Services } from "../services.ts";

export interface CheckedReceipt extends PaidPlan {
  /** The store's name for the purchase, which stays the same when it renews. Without one, the receipt stands for it. */
  purchaseId?: string;
}

/** Asks the store whether a receipt is good. The server takes a subscription's status from nowhere else. */
export type ReceiptChecker = (planId: PlanId, receipt: string) => Promise<CheckedReceipt | undefined>;

/** No purchase stands behind this receipt, so any family may show it. */
const FREE_FOR_ALL = "local";

/** The local billing charges nothing, and names each of its purchases `local:<id>`. */
export const checkLocalReceipt: ReceiptChecker = async (planId, receipt) =>
  /^local(:[\w-]+)?$/.test(receipt) ? { planId } : undefined;

/** The plan that a receipt has paid for. Its purchase belongs to the first family that shows it, until that is deleted. */
export async function redeemReceipt(
  { checkReceipt, database }: Services,
  familyId: string,
  planId: PlanId,
  receipt: string,
): Promise<PaidPlan | undefined> {
  const checked = await checkReceipt(planId, receipt);
  if (!checked || receipt === FREE_FOR_ALL) return checked;
  const { purchaseId = receipt, ...plan }: CheckedReceipt = checked;
  const hash = sha256(purchaseId);
  const holder = await database.write((tx) =>
    tx
      .insertInto("purchases")
      .values({ hash, familyId })
      .onConflict((conflict) => conflict.column("hash").doUpdateSet({ hash }))
      .returning("familyId")
      .executeTakeFirstOrThrow(),
  );
  return holder.familyId === familyId ? plan : refuse("purchase_taken");
}

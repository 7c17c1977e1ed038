import type { PaidPlan, PlanId } from "@pocket/rules";

import type { Database } from "./db/database.ts";

/** Asks the store whether a receipt is good. The server takes a subscription's status from nowhere else. */
export type ReceiptChecker = (planId: PlanId, receipt: string) => Promise<PaidPlan | undefined>;

export const checkLocalReceipt: ReceiptChecker = async (planId, receipt) =>
  receipt === "local" ? { planId } : undefined;

export interface Services {
  database: Database;
  /** The only source of time. */
  now: () => Date;
  checkReceipt: ReceiptChecker;
}

import type { PlanId } from "@pocket/rules";

import { failure, type Outcome } from "../outcome.ts";
import type { Session } from "../session/session.ts";

export interface Plan {
  id: PlanId;
  priceMinor: number;
  currency: string;
  trialDays: number;
}

export interface Purchase {
  planId: PlanId;
  receipt: string;
}

export type PurchaseResult = ({ result: "purchased" } & Purchase) | { result: "cancelled" | "failed" };
export type BillingStatus = "active" | "none";

/** An app store's billing. The server believes only the receipt. */
export interface Billing {
  /** Whether a purchase costs real money. */
  readonly charges: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Purchase | undefined>;
  status(): Promise<BillingStatus>;
}

export async function buyPlan(session: Session, billing: Billing, planId: PlanId): Promise<Outcome> {
  // The store must take no payment that the server cannot be told of.
  if (!(await session.sync())) return failure({ code: "offline" });
  const purchase = await billing.purchase(planId);
  if (purchase.result === "purchased") return session.submit("subscribe", purchase);
  return failure({ code: purchase.result === "cancelled" ? "purchase_cancelled" : "purchase_failed" });
}

export async function restorePlan(session: Session, billing: Billing): Promise<Outcome> {
  const purchase = await billing.restore();
  return purchase ? session.submit("subscribe", purchase) : failure({ code: "nothing_to_restore" });
}

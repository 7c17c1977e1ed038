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
  /** The family that it was bought for, as the store noted it. */
  familyId?: string;
}

export type PurchaseResult = ({ result: "purchased" } & Purchase) | { result: "cancelled" | "failed" };
export type BillingStatus = "active" | "none";

/** An app store's billing. The server believes only the receipt. */
export interface Billing {
  /** Whether a purchase costs real money. */
  readonly charges: boolean;
  /** A real store prices in its own currency. */
  getPlans(familyCurrency?: string): Promise<Plan[]>;
  purchase(planId: PlanId, familyId?: string): Promise<PurchaseResult>;
  restore(): Promise<Purchase | undefined>;
  status(): Promise<BillingStatus>;
}

function familyIdOf({ store, memberId }: Session): string | undefined {
  return store.getState().records.members.get(memberId)?.familyId;
}

export async function buyPlan(session: Session, billing: Billing, planId: PlanId): Promise<Outcome> {
  // The store must take no payment that the server cannot be told of.
  if (!(await session.sync())) return failure({ code: "offline" });
  const purchase = await billing.purchase(planId, familyIdOf(session));
  if (purchase.result === "purchased") return session.submit("subscribe", purchase);
  return failure({ code: purchase.result === "cancelled" ? "purchase_cancelled" : "purchase_failed" });
}

export async function restorePlan(session: Session, billing: Billing): Promise<Outcome> {
  const purchase = await billing.restore();
  return purchase ? session.submit("subscribe", purchase) : failure({ code: "nothing_to_restore" });
}

/** Sends a payment or renewal that never reached the server. Another family's purchase on this device is left alone. */
export async function recordOwnPurchase(session: Session, billing: Billing): Promise<void> {
  const purchase = (await billing.status()) === "active" ? await billing.restore() : undefined;
  if (purchase?.familyId && purchase.familyId === familyIdOf(session))
    await session.submit("subscribe", purchase);
}

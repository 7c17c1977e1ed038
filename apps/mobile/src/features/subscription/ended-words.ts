import type { Family } from "@pocket/rules";

/** A family that never had a plan has had only its trial. */
export function whatEnded({ planId }: Family): "paywall.expired" | "paywall.trialEnded" {
  return planId ? "paywall.expired" : "paywall.trialEnded";
}

import { payWhatIsDue } from "./allowance/payout.ts";
import { advancePlan } from "./chores/plan.ts";
import type { Draft } from "./core/draft.ts";
import { dropOldNews } from "./news/tell.ts";
import type { Family } from "./records/family.ts";
import { type Day, type Instant, latest } from "./time/days.ts";

/** When the trial or the paid period ends, if one is running. */
export function accessEndsAt({ subscriptionStatus, trialEndsAt, paidUntil }: Family): Instant | undefined {
  return { trial: trialEndsAt, active: paidUntil, expired: undefined }[subscriptionStatus];
}

/**
 * Brings a family up to the date in its zone: payouts, new and missed occurrences, and the subscription's end.
 * It reads nothing else when there is nothing to do.
 */
export function bringUpToToday(draft: Draft, current: Family, dateInZone: Day, now: Instant): Family {
  const today = latest(current.today, dateInZone);
  const endsAt = accessEndsAt(current);
  const subscriptionStatus = endsAt !== undefined && endsAt <= now ? "expired" : current.subscriptionStatus;
  if (today === current.today && subscriptionStatus === current.subscriptionStatus) return current;

  const family = draft.update("families", current, { today, subscriptionStatus });
  if (today === current.today) return family;
  const scope = { draft, family, today, now };
  for (const allowance of draft.find("allowances")) payWhatIsDue(scope, allowance);
  advancePlan(scope, current.today);
  dropOldNews(scope);
  return family;
}

import { releaseOverdue } from "./allowance/held.ts";
import { payWhatIsDue } from "./allowance/payout.ts";
import { advancePlan } from "./chores/plan.ts";
import type { Scope } from "./core/command.ts";
import type { Draft } from "./core/draft.ts";
import { remindOfTrialsEnd } from "./family/trial.ts";
import { dropOldNews } from "./news/tell.ts";
import type { Family } from "./records/family.ts";
import { isInterest, runRegular } from "./allowance/regulars/run.ts";
import { type Day, daysOf, type Instant, latest, plusDays } from "./time/days.ts";

/** When the trial or the paid period ends, if one is running. */
export function accessEndsAt({ subscriptionStatus, trialEndsAt, paidUntil }: Family): Instant | undefined {
  return { trial: trialEndsAt, active: paidUntil, expired: undefined }[subscriptionStatus];
}

function payAllowances(scope: Scope): void {
  for (const allowance of scope.draft.find("allowances")) payWhatIsDue(scope, allowance);
}

/** Interest comes before the day's other income, and spends after it, so that it can cover them. */
function runDay(scope: Scope): void {
  const regulars = scope.draft
    .find("regulars", { state: "active" })
    .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? -1 : 1));
  const run = (kind: "interest" | "deposit" | "spend"): void => {
    for (const regular of regulars)
      if ((isInterest(regular) ? "interest" : regular.type) === kind) runRegular(scope, regular);
  };
  releaseOverdue(scope);
  run("interest");
  payAllowances(scope);
  run("deposit");
  run("spend");
}

/**
 * Brings a family up to the date in its zone, with the result of running every day: chores, money, and the
 * subscription's end. It reads nothing else when there is nothing to do.
 */
export function bringUpToToday(draft: Draft, stored: Family, dateInZone: Day, now: Instant): Family {
  const today = latest(stored.today, dateInZone);
  const current = remindOfTrialsEnd({ draft, family: stored, today, now });
  const endsAt = accessEndsAt(current);
  const subscriptionStatus = endsAt !== undefined && endsAt <= now ? "expired" : current.subscriptionStatus;
  if (today === current.today && subscriptionStatus === current.subscriptionStatus) return current;

  const family = draft.update("families", current, { today, subscriptionStatus });
  const scope = { draft, family, today, now };
  if (today === current.today) {
    // Nothing is due, but an allowance that is tied to chores notes the expired day.
    payAllowances(scope);
    return family;
  }
  advancePlan(scope, current.today);
  for (const day of daysOf({ from: plusDays(current.today, 1), until: today }))
    runDay({ ...scope, today: day });
  dropOldNews(scope);
  return family;
}

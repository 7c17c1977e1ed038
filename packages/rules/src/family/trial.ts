import type { Scope } from "../core/command.ts";
import { tell } from "../news/tell.ts";
import type { Family } from "../records/family.ts";
import { DAY_MS, type Instant } from "../time/days.ts";

function lastDayBeginsAt({ trialEndsAt }: Family): Instant {
  return new Date(Date.parse(trialEndsAt) - DAY_MS).toISOString();
}

export function isTrialsLastDay(family: Family, now: Instant): boolean {
  return family.subscriptionStatus === "trial" && lastDayBeginsAt(family) <= now && now < family.trialEndsAt;
}

/** When the parents are to hear that the trial is ending, unless they have. */
export function trialReminderAt(family: Family): Instant | undefined {
  return family.subscriptionStatus === "trial" && !family.trialEndTold ? lastDayBeginsAt(family) : undefined;
}

/** Tells the parents once. Returns the family as it then is. */
export function remindOfTrialsEnd(scope: Scope): Family {
  const { draft, family, now } = scope;
  if (family.trialEndTold || !isTrialsLastDay(family, now)) return family;
  tell(scope, "parents", { kind: "trialEnding", endsAt: family.trialEndsAt });
  return draft.update("families", family, { trialEndTold: true });
}

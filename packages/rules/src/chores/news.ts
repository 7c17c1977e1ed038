import type { CommandScope } from "../core/command.ts";
import { byItself, tell } from "../news/tell.ts";
import type { ChoreDayNews, Occurrence, OccurrenceEvent } from "../records/chores.ts";
import { isParent } from "../records/roles.ts";
import { type Day, isWithin, plusDays } from "../time/days.ts";
import type { Revision } from "./planner.ts";

const DAYS_OF_THE_COMING_WEEK = 7;

/** The children who have it to do, or may claim it. */
function childrenOf(occurrence: Occurrence | undefined): string[] {
  if (occurrence?.status !== "open") return [];
  return occurrence.childId ? [occurrence.childId] : (occurrence.offeredTo ?? []);
}

/** Tells each child, once a chore, how their coming week has changed. Those in `except` hear of it otherwise. */
export function tellOfPlan(scope: CommandScope, revisions: readonly Revision[], except: string[] = []): void {
  const week = { from: scope.today, until: plusDays(scope.today, DAYS_OF_THE_COMING_WEEK) };
  const changes = new Map<string, { childId: string; before: Occurrence[]; after: Occurrence[] }>();
  for (const side of ["before", "after"] as const) {
    for (const occurrence of revisions.map((revision) => revision[side])) {
      if (!occurrence || !isWithin(occurrence.date, week)) continue;
      for (const childId of childrenOf(occurrence).filter((id) => !except.includes(id))) {
        const change = changes.get(childId + occurrence.choreId) ?? { childId, before: [], after: [] };
        change[side].push(occurrence);
        changes.set(childId + occurrence.choreId, change);
      }
    }
  }
  const daysOnlyIn = (these: Occurrence[], those: Occurrence[]): Day[] =>
    these.flatMap(({ date }) => (those.some((other) => other.date === date) ? [] : date)).sort();
  for (const { childId, before, after } of changes.values()) {
    const [former, present = former] = [before.at(-1), after.at(-1)];
    if (!present) continue;
    const { title, rewardMinor } = present;
    const about = {
      gained: daysOnlyIn(after, before),
      lost: daysOnlyIn(before, after),
      formerRewardMinor: former?.rewardMinor === rewardMinor ? undefined : former?.rewardMinor,
      formerTitle: former?.title === title ? undefined : former?.title,
    };
    if (
      Object.values(about)
        .flat()
        .some((value) => value !== undefined)
    )
      tell(scope, "child", { kind: "chorePlanChanged", childId, title, rewardMinor, ...about });
  }
}

/** Tells those whom an action on one occurrence concerns. */
export function tellOfAction(
  scope: CommandScope,
  before: Occurrence,
  after: Occurrence,
  { action, reason, formerRewardMinor }: Omit<OccurrenceEvent, "by" | "at">,
): void {
  const { id: occurrenceId, title, date, rewardMinor, childId } = after;
  const { request } = before;
  const day = { occurrenceId, title, date, rewardMinor };
  const say = (
    readers: Parameters<typeof tell>[1],
    about: Pick<ChoreDayNews, "kind"> & Partial<ChoreDayNews>,
  ): void => tell(scope, readers, { ...day, childId, reason, ...about });
  const lastDayTold = plusDays(scope.today, DAYS_OF_THE_COMING_WEEK);
  const isSoon = request !== undefined || date <= lastDayTold || before.date <= lastDayTold;

  if (isSoon) {
    if (before.childId && before.childId !== childId)
      tell(scope, "child", { ...day, date: before.date, kind: "choreTakenAway", childId: before.childId });
    // What a sibling does is not theirs to know.
    const anonymous = isParent(scope.actor) ? scope : byItself(scope);
    const kind = childId ? "offerTaken" : "offerFree";
    const offered = !before.childId === !childId ? [] : childrenOf(childId ? before : after);
    for (const id of offered.filter((each) => each !== (childId ?? before.childId)))
      tell(anonymous, "child", { ...day, kind, childId: id });
  }

  switch (action) {
    case "done":
      return say(after.status === "done" ? "child and parents" : "child", { kind: "choreDone" });
    case "takeBack":
      return say("child", { kind: "choreReopened" });
    case "approve":
      return say("child", { kind: "choreApproved", formerRewardMinor });
    case "reject":
      return say("child", { kind: "choreRejected" });
    case "undoApproval": {
      const undone = { kind: "choreUndone", rewardMinor: before.rewardMinor } as const;
      if (before.decidedBy) say({ memberId: before.decidedBy }, undone);
      return say("child", undone);
    }
    case "ask":
      return say("parents", { kind: "choreAsked", wantedDate: after.request?.date });
    case "declineAsk":
    case "withdrawAsk":
      return say("child", { kind: "choreAskDeclined", wantedDate: request?.date });
  }
  if (!isSoon) return;
  const granted = (isAsAsked: boolean): true | undefined => (request && isAsAsked) || undefined;
  switch (action) {
    case "skip":
      return say("child", { kind: "choreSkipped", granted: granted(!request?.date) });
    case "unskip":
      return say("child", { kind: "choreUnskipped" });
    case "move":
      return say("child", {
        kind: "choreMoved",
        formerDate: before.date,
        granted: granted(request?.date === date),
      });
    case "handOver":
    case "claim":
      if (childId !== before.childId) say("child", { kind: "choreGiven" });
  }
}

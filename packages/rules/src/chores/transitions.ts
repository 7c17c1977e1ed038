import type { Refusal } from "../core/refusal.ts";
import type { Occurrence, OccurrenceAction, OccurrenceStatus } from "../records/chores.ts";
import type { Member } from "../records/family.ts";
import { isParent } from "../records/roles.ts";
import { type Day, plusDays } from "../time/days.ts";
import { openOrMissed } from "./occurrence.ts";

const UNFINISHED: OccurrenceStatus[] = ["open", "missed", "rejected"];

/** Who may take each action, and from which statuses. "anyone" is a parent or the occurrence's child. */
export const TRANSITIONS = {
  done: { who: "anyone", from: UNFINISHED },
  takeBack: { who: "anyone", from: ["done", "approved"] },
  approve: { who: "parent", from: ["done", ...UNFINISHED] },
  reject: { who: "parent", from: ["done"] },
  undoApproval: { who: "parent", from: ["approved"] },
  skip: { who: "parent", from: UNFINISHED },
  unskip: { who: "parent", from: ["skipped"] },
  move: { who: "parent", from: [...UNFINISHED, "skipped"] },
  handOver: { who: "parent", from: [...UNFINISHED, "skipped"] },
  claim: { who: "anyone", from: ["open", "missed"] },
  giveBack: { who: "anyone", from: ["open", "rejected"] },
  ask: { who: "child", from: UNFINISHED },
  withdrawAsk: { who: "anyone", from: UNFINISHED },
  declineAsk: { who: "parent", from: UNFINISHED },
} as const satisfies Record<OccurrenceAction, { who: string; from: readonly OccurrenceStatus[] }>;

/** Who did the last thing to an occurrence. */
export function lastActor({ decidedBy, history }: Occurrence): string | undefined {
  return history?.at(-1)?.by ?? decidedBy;
}

export function statusRefusal(occurrence: Occurrence): Refusal {
  const { status } = occurrence;
  const code = status === "approved" || status === "rejected" ? "already_decided" : "wrong_status";
  const isAutomatic = status === "missed" || occurrence.skippedForAbsence;
  return { code, details: { status, by: isAutomatic ? undefined : lastActor(occurrence) } };
}

/** What stands in the way of an action. `madeOn` is the day on which an offline device took it. */
export function obstacle(
  action: OccurrenceAction,
  occurrence: Occurrence,
  { actor, today, madeOn }: { actor: Member; today: Day; madeOn: Day },
): Refusal | undefined {
  const { status, date, childId, upForGrabs, handedOver, request, decidedBy, skippedForAbsence } = occurrence;
  // An offline device has not heard yet that the week is over.
  if (status === "open" && openOrMissed(date, today) === "missed")
    return obstacle(action, { ...occurrence, status: "missed" }, { actor, today, madeOn });
  const unless = (isAllowed: unknown): Refusal | undefined =>
    isAllowed ? undefined : statusRefusal(occurrence);
  const from: readonly OccurrenceStatus[] = TRANSITIONS[action].from;
  if (!from.includes(status)) return statusRefusal(occurrence);
  // An offer lapses sooner than a child's own chore, but never on the day on which it still stood.
  const isInTime =
    status !== "missed" || (openOrMissed(date, madeOn) === "open" && (childId || madeOn < today));
  switch (action) {
    case "done":
    case "approve":
      if (date > today) return { code: "not_due_yet", details: { date } };
      return unless(action === "approve" || isInTime);
    case "takeBack":
      return unless(!decidedBy);
    case "move":
    case "handOver":
      if (occurrence.isFixed) return { code: "one_off_ended" };
      return unless(status !== "skipped" || skippedForAbsence);
    case "unskip":
      return skippedForAbsence ? { code: "child_away" } : undefined;
    case "claim":
      if (childId) return { code: "already_claimed", details: { by: childId } };
      return date > plusDays(today, 1)
        ? { code: "claim_too_early", details: { date: plusDays(date, -1) } }
        : unless(isInTime);
    case "giveBack":
      return unless(upForGrabs && childId && (!handedOver || isParent(actor)));
    case "ask":
      return unless(childId);
    case "withdrawAsk":
    case "declineAsk":
      return request ? undefined : { code: "no_request", details: { by: lastActor(occurrence) } };
    default:
      return undefined;
  }
}

/** The actions that this member can take today, for a screen to offer. */
export function availableActions(occurrence: Occurrence, member: Member, today: Day): OccurrenceAction[] {
  const excluded = isParent(member) ? "child" : "parent";
  return (Object.keys(TRANSITIONS) as OccurrenceAction[]).filter(
    (action) =>
      TRANSITIONS[action].who !== excluded &&
      !obstacle(action, occurrence, { actor: member, today, madeOn: today }),
  );
}

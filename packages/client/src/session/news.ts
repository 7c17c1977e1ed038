import {
  type Chore,
  type Family,
  type Instant,
  isParent,
  type Member,
  type Occurrence,
  type RecordLists,
  type RecordMaps,
} from "@pocket/rules";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Something to tell a member about. The app puts it into words. */
export type News =
  | { kind: "choreDone" | "changeAsked" | "choreProposed"; childId: string; title: string }
  | { kind: "deletionAsked"; childId: string }
  | { kind: "trialEnding" }
  | { kind: "payday"; amountMinor: number }
  | { kind: "approved"; title: string; amountMinor: number }
  | {
      kind: "rejected" | "askGranted" | "askDeclined" | "proposalAccepted" | "proposalDeclined";
      title: string;
      reason?: string;
    };

function occurrenceNews(me: Member, now: Occurrence, before?: Occurrence): News | undefined {
  const event = now.history?.at(-1);
  const earlier = before?.history?.at(-1);
  if (!event || event.by === me.id || (event.at === earlier?.at && event.action === earlier.action))
    return undefined;
  const { title, childId = "" } = now;
  const { action, reason } = event;
  if (isParent(me)) {
    if (action === "done" && now.status === "done") return { kind: "choreDone", childId, title };
    return action === "ask" && now.request ? { kind: "changeAsked", childId, title } : undefined;
  }
  if (action === "approve") return { kind: "approved", title, amountMinor: now.rewardMinor };
  if (action === "reject") return { kind: "rejected", title, reason };
  if (action === "declineAsk") return { kind: "askDeclined", title, reason };
  return before?.request && (action === "skip" || action === "move")
    ? { kind: "askGranted", title }
    : undefined;
}

function choreNews(
  me: Member,
  { state, title, reason, createdBy, decidedBy }: Chore,
  before?: Chore,
): News | undefined {
  if (state === before?.state) return undefined;
  if (isParent(me))
    return state === "proposed" ? { kind: "choreProposed", childId: createdBy, title } : undefined;
  if (createdBy !== me.id || !decidedBy) return undefined;
  return { kind: state === "active" ? "proposalAccepted" : "proposalDeclined", title, reason };
}

/** What a delta brings that the member did not know and did not do. */
export function newsIn(changes: RecordLists, known: RecordMaps, me: Member): News[] {
  const paydays = changes.transactions.filter(
    ({ id, type, refId }) => type === "allowance" && refId && !known.transactions.has(id),
  );
  const paidMinor = paydays.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  const asking = changes.members.filter(
    ({ id, deletionAskedAt }) =>
      deletionAskedAt && deletionAskedAt !== known.members.get(id)?.deletionAskedAt,
  );
  const news: (News | undefined)[] = [
    !isParent(me) && paidMinor > 0 ? { kind: "payday", amountMinor: paidMinor } : undefined,
    ...changes.occurrences.map((each) => occurrenceNews(me, each, known.occurrences.get(each.id))),
    ...changes.chores.map((each) => choreNews(me, each, known.chores.get(each.id))),
    ...(isParent(me) ? asking.map(({ id }): News => ({ kind: "deletionAsked", childId: id })) : []),
  ];
  return news.filter((each) => each !== undefined);
}

export function isTrialsLastDay({ subscriptionStatus, trialEndsAt }: Family, serverNow: Instant): boolean {
  return subscriptionStatus === "trial" && Date.parse(trialEndsAt) - Date.parse(serverNow) <= DAY_MS;
}

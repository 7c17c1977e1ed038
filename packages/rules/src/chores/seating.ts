import type { Absence, Chore, Occurrence } from "../records/chores.ts";
import type { Day } from "../time/days.ts";
import { isAway } from "./away.ts";
import { isUntouched, openOrMissed, ownerOf, withFields } from "./occurrence.ts";
import { orderFrom } from "./turns.ts";

/** All that a plan depends on beside its chore. */
export interface Circumstances {
  today: Day;
  /** The day from which turns still pass on: the day on which the change was made. */
  since: Day;
  absences: readonly Absence[];
}

type Seat = Pick<Occurrence, "childId" | "offeredTo" | "standIns">;

/** The child who has the occurrence in place of one who is away. */
export function standInOf({ standIns, childId, skippedForAbsence }: Occurrence): string | undefined {
  return standIns && !skippedForAbsence ? childId : undefined;
}

/** A claim that was lost to an absence holds again without it, unless someone else has claimed since. */
function claimerOf({ childId, history, candidates }: Occurrence): string | undefined {
  const last = history?.filter(({ action }) => action === "claim" || action === "giveBack").at(-1);
  return childId ?? candidates?.find((id) => last?.action === "claim" && last.childId === id);
}

function offerSeat(occurrence: Occurrence, isHome: (childId: string) => boolean): Seat | undefined {
  const claimer = claimerOf(occurrence);
  if (claimer && isHome(claimer)) return { childId: claimer, offeredTo: undefined };
  const atHome = occurrence.candidates?.filter(isHome) ?? [];
  return atHome.length > 0 ? { childId: undefined, offeredTo: atHome } : undefined;
}

function turnSeat(
  occurrence: Occurrence,
  chore: Chore | undefined,
  isHome: (childId: string) => boolean,
): Seat | undefined {
  const { childId = "", upForGrabs } = occurrence;
  const owner = ownerOf(occurrence) ?? childId;
  if (isHome(owner)) return { childId: owner, standIns: undefined };

  const order = chore?.assignment === "turns" && !upForGrabs ? orderFrom(chore.childIds, owner) : [];
  const { standIns = childId === owner ? [] : [{ childId, away: [] }] } = occurrence;
  // A pick stands until someone comes home who could not be picked then, so nothing else shuffles the turns.
  const standing = standIns.filter(({ away }) => !away.some(isHome));
  const at = standing.findIndex((pick) => isHome(pick.childId));
  if (at >= 0) return { childId: standing[at]?.childId, standIns: standing.slice(0, at + 1) };

  const passed = (id: string): number => chore?.passedTurns?.[id] ?? 0;
  const atHome = order.filter(isHome);
  const fewest = atHome.find((id) => atHome.every((other) => passed(id) <= passed(other)));
  const away = order.filter((id) => !isHome(id));
  return fewest ? { childId: fewest, standIns: [...standing, { childId: fewest, away }] } : undefined;
}

/** An offer that nobody took in time. It is nobody's. */
export function lapsed(occurrence: Occurrence): Occurrence {
  return withFields(occurrence, { status: "missed", offeredTo: undefined });
}

/** Gives an untouched occurrence to whoever is at home, or skips it when nobody is. */
export function seated(occurrence: Occurrence, chore: Chore | undefined, now: Circumstances): Occurrence {
  const { date, status, childId, candidates, upForGrabs, handedOver } = occurrence;
  // A child's device has no candidates, and leaves this to the server.
  if (!isUntouched(occurrence) || !candidates || (status === "missed" && !childId)) return occurrence;
  const isHome = (id: string): boolean => !isAway(now.absences, id, date);
  const findSeat = (): Seat | undefined => {
    // A past day is not handed to someone who can no longer do it on its day.
    if (childId && date < now.since) return isHome(childId) ? { childId } : undefined;
    return upForGrabs && !handedOver ? offerSeat(occurrence, isHome) : turnSeat(occurrence, chore, isHome);
  };
  const seat = findSeat();
  if (!seat) return { ...occurrence, status: "skipped", skippedForAbsence: true, request: undefined };
  const request = seat.childId === childId ? occurrence.request : undefined;
  const next = withFields(occurrence, { status: "open", request, skippedForAbsence: undefined, ...seat });
  return openOrMissed(date, now.today) === "open" ? next : lapsed(next);
}

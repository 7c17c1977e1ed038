import {
  bringUpToToday,
  type Day,
  daysBetween,
  type Draft,
  earliest,
  type Family,
  isDoubted,
  isLeap,
  plusDays,
  type Witness,
} from "@pocket/rules";

import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { lockFamilies } from "../writes/lock.ts";
import { CHANGES_A_STEP, longJobStep, newLane } from "../writes/long-jobs.ts";
import { storeVersions } from "../writes/store-versions.ts";
import { dateInZone, endOfDay, nextMomentOf, startOfDay } from "./zones.ts";

const DAYS_AT_ONCE = 10;

/** The server's date, if the family does not follow it. */
export function doubtedDate({ today, timeZone }: Family, moment: Date, witness: Witness): Day | undefined {
  const date = dateInZone(timeZone, moment);
  return isDoubted(today, date, witness) ? date : undefined;
}

export function daysBehind({ today, timeZone }: Family, moment: Date): number {
  return daysBetween(today, dateInZone(timeZone, moment));
}

/** Moves a family on by `days` at most. What falls due within a day, such as the trial's end, keeps its own moment. */
export function moveOn(draft: Draft, familyId: string, moment: Date, days: number): void {
  // Storing the family, changed or not, sets its next due time.
  let family = draft.update("families", draft.require("families", familyId), {});
  const { timeZone } = family;
  const lastDay = earliest(plusDays(family.today, days), dateInZone(timeZone, moment));
  const until = earliest(moment.toISOString(), endOfDay({ today: lastDay, timeZone }));
  const reach = (day: Day): Family =>
    day > family.today ? bringUpToToday(draft, family, day, startOfDay(day, timeZone)) : family;
  for (let at; (at = nextMomentOf(family)) && at <= until;) {
    family = reach(earliest(lastDay, dateInZone(timeZone, Date.parse(at))));
    family = bringUpToToday(draft, family, family.today, at);
  }
  reach(lastDay);
}

/** Returns whether another step must follow. */
function step({ database, now }: Services, familyId: string, witness: Witness): Promise<boolean> {
  return longJobStep(database, async (tx) => {
    const moment = now();
    const [clock] = await lockFamilies(tx, [familyId], moment, "request");
    if (!clock) return false;
    const loader = await Loader.open(tx, [familyId]);
    const isBehind = (): boolean => daysBehind(loader.familyOf(familyId), moment) > 0;
    const mayMove = !clock.erasing && !doubtedDate(loader.familyOf(familyId), moment, witness);
    if (mayMove)
      do await loader.run(familyId, (draft) => moveOn(draft, familyId, moment, DAYS_AT_ONCE));
      while (isBehind() && loader.draftOf(familyId).changes().length < CHANGES_A_STEP);
    await storeVersions(tx, loader, [clock]);
    return mayMove && isBehind();
  });
}

const leaps = newLane();

/** Catches a family up for a request. Leaps go one family at a time, so that the first need not wait for the last. */
export function catchUp(
  services: Services,
  { id, today, timeZone }: Family,
  witness: Witness,
): Promise<void> {
  async function inSteps(): Promise<void> {
    while (await step(services, id, witness));
    await services.database.announce([id]);
  }
  return isLeap(today, dateInZone(timeZone, services.now())) ? leaps(services.database, inSteps) : inSteps();
}

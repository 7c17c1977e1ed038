import {
  bringUpToToday,
  type Day,
  daysBetween,
  type Draft,
  type Family,
  isDoubted,
  isLeap,
  plusDays,
  type Witness,
} from "@pocket/rules";

import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { lockFamilies } from "../writes/lock.ts";
import { longJobStep, newLane } from "../writes/long-jobs.ts";
import { storeVersions } from "../writes/store-versions.ts";
import { dateInZone, endOfDay, nextDueAt } from "./zones.ts";

const DAYS_A_STEP = 14;
/** A step takes on no further day or family once it has changed this many records. */
export const CHANGES_A_STEP = 600;

/** The server's date, if the family does not follow it. */
export function doubtedDate({ today, timeZone }: Family, moment: Date, witness: Witness): Day | undefined {
  const date = dateInZone(timeZone, moment);
  return isDoubted(today, date, witness) ? date : undefined;
}

export function daysBehind({ today, timeZone }: Family, moment: Date): number {
  return daysBetween(today, dateInZone(timeZone, moment));
}

/** Moves a family on by one day at most. All that has fallen due is run as at its own moment, however late it is. */
export function liveOneDay(draft: Draft, familyId: string, moment: Date): void {
  const now = moment.toISOString();
  // Storing the family, changed or not, sets its next due time.
  let family = draft.update("families", draft.require("families", familyId), {});
  const tomorrow = plusDays(family.today, 1);
  for (let at = nextDueAt(family); at <= now; at = nextDueAt(family)) {
    const endsTheDay = at === endOfDay(family);
    if (endsTheDay && family.today === tomorrow) return;
    family = bringUpToToday(draft, family, endsTheDay ? tomorrow : family.today, at);
  }
}

/** Returns whether another step must follow. */
function step({ database, now }: Services, familyId: string, witness: Witness): Promise<boolean> {
  return longJobStep(database, async (tx) => {
    const moment = now();
    const [clock] = await lockFamilies(tx, [familyId], moment, "request");
    if (!clock) return false;
    const loader = new Loader(tx, [familyId]);
    const draft = loader.draftOf(familyId);
    const family = await loader.run(familyId, (read) => read.require("families", familyId));
    let days = clock.erasing || doubtedDate(family, moment, witness) ? 0 : daysBehind(family, moment);
    for (
      let done = 0;
      days > 0 && done < DAYS_A_STEP && draft.changes().length < CHANGES_A_STEP;
      done++, days--
    )
      await loader.run(familyId, (next) => liveOneDay(next, familyId, moment));
    await storeVersions(tx, loader, [clock]);
    return days > 0;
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
  }
  return isLeap(today, dateInZone(timeZone, services.now())) ? leaps(services.database, inSteps) : inSteps();
}

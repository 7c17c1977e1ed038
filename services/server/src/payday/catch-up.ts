import {
  bringUpToToday,
  type Day,
  daysBetween,
  type Draft,
  type Family,
  isDoubted,
  plusDays,
  type Witness,
} from "@pocket/rules";

import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { lockFamilies } from "../writes/lock.ts";
import { longJobStep } from "../writes/long-jobs.ts";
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

/** One step of a catch-up that a request has begun. */
export async function catchUpStep(
  { database, now }: Services,
  familyId: string,
  witness: Witness,
): Promise<void> {
  await longJobStep(database, async (tx) => {
    const moment = now();
    const [clock] = await lockFamilies(tx, [familyId], moment, "request");
    if (!clock) return;
    const loader = new Loader(tx, [familyId]);
    const draft = loader.draftOf(familyId);
    const family = await loader.run(familyId, (read) => read.require("families", familyId));
    const isHeld = clock.erasing || doubtedDate(family, moment, witness);
    const days = isHeld ? 0 : Math.min(DAYS_A_STEP, daysBehind(family, moment));
    for (let day = 0; day < days && draft.changes().length < CHANGES_A_STEP; day++)
      await loader.run(familyId, (next) => liveOneDay(next, familyId, moment));
    await storeVersions(tx, loader, [clock]);
  });
}

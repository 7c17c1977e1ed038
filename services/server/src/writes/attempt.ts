import { type Draft, type Instant, refuse, type Scope, type Witness } from "@pocket/rules";

import { inOrder } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";
import { catchUp, daysBehind, doubtedDate, moveOn } from "../payday/catch-up.ts";
import { ownTime } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { finishErasure } from "./erasure.ts";
import { lockFamilies } from "./lock.ts";
import { storeVersions } from "./store-versions.ts";

export interface FamilyWrite {
  tx: Tx;
  version: number;
  /** Runs a rule on top of the earlier ones. What it changes is stored when the work ends, unless it throws. */
  apply<T>(rule: (scope: Scope) => T): Promise<T>;
}

export interface Job<T = unknown> {
  familyId: string;
  /** It may be rolled back and run again. */
  work(write: FamilyWrite): Promise<T>;
  witness: Witness;
}

export interface Done<T = unknown> {
  outcome: T;
  draft: Draft;
}

/** The family has more to do first than fits in one transaction. */
export class Behind {
  constructor(readonly goOn: () => Promise<void>) {}
}

/** Brings the family up to today, unless the date is doubted, and returns the time by its clock. */
async function reachToday(
  services: Services,
  loader: Loader,
  { familyId, witness }: Job,
  { erasing, dueAt }: Clock,
  moment: Date,
): Promise<Instant> {
  if (erasing) throw new Behind(() => finishErasure(services.database, familyId));
  const now = moment.toISOString();
  if (dueAt > now) return now;
  const family = loader.familyOf(familyId);
  if (doubtedDate(family, moment, witness)) return ownTime(family, moment);
  if (daysBehind(family, moment) > 1) throw new Behind(() => catchUp(services, family, witness));
  await loader.run(familyId, (draft) => moveOn(draft, familyId, moment, 1));
  return now;
}

/**
 * Does the jobs of different families in the transaction, and throws if any of them does. Of several, one whose family
 * is locked by other work is left undone.
 */
export async function attempt(services: Services, tx: Tx, jobs: Job[]): Promise<(Done | undefined)[]> {
  const moment = services.now();
  const familyIds = jobs.map(({ familyId }) => familyId);
  const [clocks, loader] = await inOrder(tx, [
    () => lockFamilies(tx, familyIds, moment, "request"),
    () => Loader.open(tx, familyIds),
  ]);

  async function perform(job: Job): Promise<Done | undefined> {
    const { familyId, work } = job;
    const clock = clocks.find((each) => each.familyId === familyId);
    if (!clock) return jobs.length > 1 ? undefined : refuse("deleted");
    let nextMs = Date.parse(await reachToday(services, loader, job, clock, moment));
    const apply: FamilyWrite["apply"] = (rule) => {
      // A millisecond apart, so that what is sorted by time keeps the order of the rules.
      const now = new Date(nextMs++).toISOString();
      return loader.run(familyId, (draft) => {
        const family = draft.require("families", familyId);
        return rule({ draft, family, today: family.today, now });
      });
    };
    return { outcome: await work({ tx, version: clock.version, apply }), draft: loader.draftOf(familyId) };
  }

  const done = await inOrder(
    tx,
    jobs.map((job) => () => perform(job)),
  );
  await storeVersions(tx, loader, clocks);
  return done;
}

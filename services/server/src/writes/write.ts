import { childrenConcerned, type Draft, refuse, type Scope, type Witness } from "@pocket/rules";

import { inOrder } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";
import { catchUp, daysBehind, doubtedDate, moveOn } from "../payday/catch-up.ts";
import { ownTime } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { Loader, readFamily } from "../store/loader.ts";
import { finishErasure } from "./erasure.ts";
import { lockFamilies } from "./lock.ts";
import { storeVersions } from "./store-versions.ts";

export interface FamilyWrite {
  tx: Tx;
  version: number;
  /** Runs a rule on top of the earlier ones. What it changes is stored when the work ends, unless it throws. */
  apply<T>(rule: (scope: Scope) => T): Promise<T>;
}

type FamilyWork<T> = (write: FamilyWrite) => Promise<T>;

/** The family has more to do first than fits in one transaction. */
class Behind {
  constructor(readonly goOn: () => Promise<void>) {}
}

async function attempt<T>(
  services: Services,
  tx: Tx,
  familyId: string,
  work: FamilyWork<T>,
  witness: Witness,
): Promise<{ outcome: T; draft: Draft }> {
  const moment = services.now();
  const loader = new Loader(tx, [familyId]);
  async function lock(): Promise<Clock> {
    const clock = (await lockFamilies(tx, [familyId], moment, "request"))[0] ?? refuse("deleted");
    if (clock.erasing) throw new Behind(() => finishErasure(services.database, familyId));
    return clock;
  }
  const [clock, family] = await inOrder(tx, [
    lock,
    () => loader.run(familyId, (draft) => readFamily(draft, familyId)),
  ]);

  let now = moment.toISOString();
  if (clock.dueAt <= now) {
    if (doubtedDate(family, moment, witness)) now = ownTime(family, moment);
    else if (daysBehind(family, moment) > 1) throw new Behind(() => catchUp(services, family, witness));
    else await loader.run(familyId, (draft) => moveOn(draft, familyId, moment, 1));
  }

  let rulesRun = 0;
  const apply: FamilyWrite["apply"] = (rule) => {
    // A millisecond apart, so that what is sorted by time keeps the order of the rules.
    const at = new Date(Date.parse(now) + rulesRun++).toISOString();
    return loader.run(familyId, (draft) => {
      const family = draft.require("families", familyId);
      return rule({ draft, family, today: family.today, now: at });
    });
  };
  const outcome = await work({ tx, version: clock.version, apply });
  await storeVersions(tx, loader, [clock]);
  return { outcome, draft: loader.draftOf(familyId) };
}

/** Brings a family up to today, unless the date is doubted, and does `work` in one transaction that locks it. */
export async function writeFamily<T>(
  services: Services,
  familyId: string,
  work: FamilyWork<T>,
  witness: Witness = {},
): Promise<T> {
  const { database } = services;
  for (;;) {
    try {
      const { outcome, draft } = await database.write((tx) => attempt(services, tx, familyId, work, witness));
      const concernsAll = draft.effects.length > 0;
      await database.announce([familyId], concernsAll ? undefined : childrenConcerned(draft.changes()));
      if (draft.effects.some(({ kind }) => kind === "eraseMember" || kind === "eraseFamily"))
        await finishErasure(database, familyId);
      return outcome;
    } catch (signal) {
      if (!(signal instanceof Behind)) throw signal;
      await signal.goOn();
    }
  }
}

import { childrenConcerned, type Witness } from "@pocket/rules";

import { isDatabaseDown } from "../db/database.ts";
import { inGroups } from "../db/groups.ts";
import type { Services } from "../services.ts";
import { attempt, Behind, type Done, type Job } from "./attempt.ts";
import { finishErasure } from "./erasure.ts";

const FAMILIES_A_TRANSACTION = 64;

type Runner = (job: Job) => Promise<Done>;

async function alone(services: Services, job: Job): Promise<Done> {
  return (await services.database.write((tx) => attempt(services, tx, [job])))[0] as Done;
}

/** One job of each family shares a transaction. If that fails each goes alone, so the failure falls on its cause. */
function together(services: Services, jobs: Job[]): Promise<Done>[] {
  const firsts = new Map<string, Job>();
  for (const job of jobs)
    if (!firsts.has(job.familyId) && firsts.size < FAMILIES_A_TRANSACTION) firsts.set(job.familyId, job);
  if (firsts.size < 2) return jobs.map((job) => alone(services, job));
  const shared = [...firsts.values()];
  const results = services.database
    .write((tx) => attempt(services, tx, shared))
    // When the database is down, nobody knows whether the commit went through.
    .catch((error: unknown) => (isDatabaseDown(error) ? Promise.reject(error) : []));
  return jobs.map(async (job) => {
    const at = shared.indexOf(job);
    return (at < 0 ? undefined : (await results)[at]) ?? alone(services, job);
  });
}

async function finish<T>({ database }: Services, job: Job<T>, run: Runner): Promise<T> {
  const { familyId } = job;
  for (;;) {
    try {
      const { outcome, draft } = await run(job);
      const concernsAll = draft.effects.length > 0;
      await database.announce([familyId], concernsAll ? undefined : childrenConcerned(draft.changes()));
      if (draft.effects.some(({ kind }) => kind === "eraseMember" || kind === "eraseFamily"))
        await finishErasure(database, familyId);
      return outcome as T;
    } catch (signal) {
      if (!(signal instanceof Behind)) throw signal;
      await signal.goOn();
    }
  }
}

/** Brings a family up to today, unless the date is doubted, and does `work` in one transaction that locks it. */
export function writeFamily<T>(
  services: Services,
  familyId: string,
  work: Job<T>["work"],
  witness: Witness = {},
): Promise<T> {
  return finish(services, { familyId, work, witness }, (job) => alone(services, job));
}

const groups = new WeakMap<Services, Runner>();

/** The same for work that touches no other family, and so may share its transaction with those that write meanwhile. */
export function writeInGroup<T>(services: Services, job: Job<T>): Promise<T> {
  const join = groups.get(services) ?? inGroups((jobs: Job[]) => together(services, jobs));
  groups.set(services, join);
  return finish(services, job, join);
}

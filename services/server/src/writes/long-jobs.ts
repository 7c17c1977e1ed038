import { setImmediate } from "node:timers/promises";

import { oneAtATime } from "@pocket/rules";

import type { Database, Work } from "../db/database.ts";

// A request takes this many turns of the event loop: it is read, has its token checked, joins a group, is written and answered.
const TURNS_A_REQUEST = 5;
// Node accepts one connection a turn, and hundreds come at once when devices try again. An idle turn costs next to nothing.
const TURNS_AFTER_A_STEP = 64;

/** A step that moves days on aims at this many changed records. */
export const CHANGES_A_STEP = 1000;

type Lane = <T>(database: Database, task: () => Promise<T>) => Promise<T>;

/** Runs a database's tasks one after another, and lets waiting requests through between them. */
export function newLane(turns = TURNS_A_REQUEST): Lane {
  const lanes = new WeakMap<Database, ReturnType<typeof oneAtATime>>();
  return (database, task) => {
    const inTurn = lanes.get(database) ?? oneAtATime();
    lanes.set(database, inTurn);
    return inTurn(async () => {
      for (let turn = 0; turn < turns; turn++) await setImmediate();
      return task();
    });
  };
}

const steps = newLane(TURNS_AFTER_A_STEP);

/** One bounded transaction of a long job. All long jobs take turns, so a request waits for one step at most. */
export function longJobStep<T>(database: Database, work: Work<T>): Promise<T> {
  return steps(database, () => database.write(work));
}

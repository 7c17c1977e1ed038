import {
  awaitsDecision,
  type Chore,
  type Day,
  type DayRange,
  daysOf,
  groupedBy,
  monthOf,
  type Occurrence,
  type RecordMaps,
} from "@pocket/rules";
import { useMemo } from "react";

import { holdsMonth } from "../session/history.ts";
import { type Fetching, useFetching } from "./fetching.ts";
import { useWaitingMoneyRequests } from "./ledger.ts";
import { useSession, useSessionState } from "./providers.tsx";
import { useMembers, useRecords } from "./records.ts";

interface OccurrenceIndex {
  byDay: Map<Day, Occurrence[]>;
  undecided: Occurrence[];
}

// Built once for each state of the records, however many screens ask.
const indexes = new WeakMap<RecordMaps["occurrences"], OccurrenceIndex>();

export function inPlanOrder(a: Occurrence, b: Occurrence): number {
  const field = a.date !== b.date ? "date" : a.title !== b.title ? "title" : "id";
  return a[field] < b[field] ? -1 : 1;
}

function useOccurrenceIndex(): OccurrenceIndex {
  const occurrences = useRecords("occurrences");
  const known = indexes.get(occurrences);
  if (known) return known;
  const index = {
    byDay: groupedBy(occurrences.values(), ({ date }) => date),
    undecided: [...occurrences.values()].filter(awaitsDecision).sort(inPlanOrder),
  };
  indexes.set(occurrences, index);
  return index;
}

/** Every day of the range with its occurrences, in no order. Months that the cache lacks are fetched. */
export function useOccurrencesByDay({ from, until }: DayRange): Fetching & { byDay: Map<Day, Occurrence[]> } {
  const { history } = useSession();
  const index = useOccurrenceIndex();
  const days = useMemo(() => daysOf({ from, until }), [from, until]);
  const months = useMemo(() => [...new Set(days.map(monthOf))], [days]);
  const missing = useSessionState(
    ({ cache }) => cache && months.find((month) => !holdsMonth(cache.coverage, month)),
  );
  return {
    ...useFetching(["month", missing], missing !== undefined, () => history.fetchMonth(missing ?? "")),
    byDay: useMemo(() => new Map(days.map((day) => [day, index.byDay.get(day) ?? []])), [index, days]),
  };
}

export interface Undecided {
  done: Occurrence[];
  requests: Occurrence[];
  proposals: Chore[];
  /** How many more chores wait than the cache holds. */
  olderCount: number;
  /** All of these, with held paydays and requests for money and for deletion. */
  count: number;
  countOf: (childId: string) => number;
}

/** What waits for a parent's decision, oldest first. It is read from the cache, so badges need no notifications. */
export function useUndecided(): Undecided {
  const { undecided } = useOccurrenceIndex();
  const chores = useRecords("chores");
  const members = useMembers();
  const moneyRequests = useWaitingMoneyRequests();
  const heldPaydays = useRecords("heldPaydays");
  const olderCount = useSessionState(({ cache }) => cache?.coverage.olderUndecided?.count ?? 0);
  return useMemo(() => {
    const proposals = [...chores.values()].filter(({ state }) => state === "proposed");
    const deletions = members.filter(({ deletionAskedAt }) => deletionAskedAt);
    const whose = [
      ...[...undecided, ...proposals, ...moneyRequests, ...heldPaydays.values()].map(
        ({ childId }) => childId,
      ),
      ...deletions.map(({ id }) => id),
    ];
    return {
      done: undecided.filter(({ status }) => status === "done"),
      requests: undecided.filter(({ status }) => status !== "done"),
      proposals,
      olderCount,
      count: whose.length + olderCount,
      countOf: (childId) => whose.filter((id) => id === childId).length,
    };
  }, [undecided, chores, members, moneyRequests, heldPaydays, olderCount]);
}

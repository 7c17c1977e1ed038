import {
  type Allowance,
  allowanceId,
  type Balance,
  type Collection,
  type CommandInput,
  type CommandName,
  type Day,
  emptyBalance,
  type Family,
  type Goal,
  isLiveGoal,
  isParent,
  type Member,
  type RecordMaps,
  type RecordTypes,
  remembering,
} from "@pocket/rules";
import { useCallback, useMemo } from "react";

import type { Outcome } from "../outcome.ts";
import { recordKey } from "../queue/replay.ts";
import { useSession, useSessionState } from "./providers.tsx";

function inOrderOfCreation(a: Member | Goal, b: Member | Goal): number {
  const key = (each: Member | Goal): string =>
    each.createdAt + ("name" in each ? each.name : each.displayName) + each.id;
  return key(a) < key(b) ? -1 : 1;
}

/** Runs one operation of the command table. */
export function useCommand<Name extends CommandName>(
  name: Name,
): (input: CommandInput<Name>) => Promise<Outcome> {
  const session = useSession();
  return useCallback((input) => session.submit(name, input), [session, name]);
}

export function useRecords<C extends Collection>(collection: C): RecordMaps[C] {
  return useSessionState(({ records }) => records[collection]);
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordTypes[C] | undefined {
  return useSessionState(({ records }) => (id === undefined ? undefined : records[collection].get(id)));
}

/** Whether a write that the server has not confirmed yet has changed the record. */
export function useIsPending(collection: Collection, id: string): boolean {
  return useSessionState(({ pending }) => pending.has(recordKey(collection, id)));
}

export function useToday(): Day {
  return useSessionState(({ today }) => today);
}

export function useIsOnline(): boolean {
  return useSessionState(({ online }) => online);
}

/** For screens that are shown only to a member of a family. */
export function useMe(): Member {
  const me = useRecord("members", useSession().memberId);
  if (!me) throw new Error("This hook needs a member of a family.");
  return me;
}

export function useOwnFamily(): Family {
  return useRecord("families", useMe().familyId) as Family;
}

export function useIsParent(): boolean {
  return isParent(useMe());
}

export function useMembers(): Member[] {
  const members = useRecords("members");
  return useMemo(() => [...members.values()].sort(inOrderOfCreation), [members]);
}

/** The children whose records the member sees: all for a parent, and themselves for a child. */
export function useChildren(): Member[] {
  const me = useMe();
  const members = useMembers();
  return useMemo(() => (isParent(me) ? members.filter((member) => !isParent(member)) : [me]), [me, members]);
}

/** A member's name by id. One who has left the family has none. */
export function useNameOf(): (memberId: string | undefined) => string | undefined {
  const members = useRecords("members");
  return useCallback((memberId) => members.get(memberId ?? "")?.displayName, [members]);
}

export function useBalance(childId: string): Balance {
  const balance = useRecord("balances", childId);
  return useMemo(() => balance ?? emptyBalance(childId), [balance, childId]);
}

// The id is a hash.
const allowanceIdOf = remembering((childId) => allowanceId(childId));

export function useAllowance(childId: string): Allowance | undefined {
  return useRecord("allowances", allowanceIdOf(childId));
}

export function useGoals(childId: string): { live: Goal[]; bought: Goal[] } {
  const goals = useRecords("goals");
  return useMemo(() => {
    const own = [...goals.values()].filter((goal) => goal.childId === childId).sort(inOrderOfCreation);
    return {
      live: own.filter(isLiveGoal),
      bought: own.filter(({ status }) => status === "bought").reverse(),
    };
  }, [goals, childId]);
}

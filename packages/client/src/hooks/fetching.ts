import { type RecordTypes, type Refusal, Refused } from "@pocket/rules";
import { useQueries } from "@tanstack/react-query";

import type { Outcome } from "../outcome.ts";
import { useSession, useSessionState } from "./providers.tsx";
import { useIsOnline, useRecord } from "./records.ts";

/** How it stands with records that the cache lacks. */
export interface Fetching {
  isLoading: boolean;
  /** Why they could not be fetched; "offline" without a connection. */
  refusal?: Refusal;
  retry: () => void;
}

/** Fetches while `isMissing`, and tries again by itself when the connection returns. */
export function useFetching(key: unknown[], isMissing: boolean, fetch: () => Promise<Outcome>): Fetching {
  const online = useIsOnline();
  const removals = useSessionState(({ cache }) => cache?.removals);
  const queryFn = async (): Promise<true> => {
    const outcome = await fetch();
    if (!outcome.ok) throw new Refused(outcome.refusals[0]);
    return true;
  };
  // Mostly nothing is missing, and even a disabled query is costly to set up.
  const queries = isMissing ? [{ queryKey: [...key, online, removals], queryFn }] : [];
  const [query] = useQueries({ queries });
  const refusal = query?.error instanceof Refused ? query.error.refusal : undefined;
  return { isLoading: isMissing && !refusal, refusal, retry: () => void query?.refetch() };
}

/** One record, fetched if it is older than the cache. */
export function useOlderRecord<C extends "occurrences" | "transactions">(
  collection: C,
  id: string | undefined,
): Fetching & { record?: RecordTypes[C] } {
  const { history } = useSession();
  const record = useRecord(collection, id);
  return {
    ...useFetching([collection, id], !!id && !record, () => history.fetchRecord(collection, id ?? "")),
    record,
  };
}

import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { useSession } from "../hooks/providers.tsx";
import { useIsOnline } from "../hooks/records.ts";

/** What the server says at `url`, for facts that no cache holds. Nothing while it cannot be asked. */
export function useServerFact<T>(url: string, expectedField: keyof T): { fact?: T; refresh: () => void } {
  const session = useSession();
  const { data, refetch } = useQuery({
    queryKey: [url, useIsOnline()],
    queryFn: () => session.request<T>(expectedField, { url }),
  });
  const refresh = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  return { fact: data?.ok ? data.value : undefined, refresh };
}

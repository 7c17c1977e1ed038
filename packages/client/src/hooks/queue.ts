import { isRefusalCode, type Refusal, refusalStatus } from "@pocket/rules";
import { useMemo } from "react";

import { isKnown, type QueuedCommand } from "../queue/queued-command.ts";
import { preview } from "../queue/replay.ts";
import { useSession, useSessionState } from "./providers.tsx";

/** No change to the family's records would lift it, or none that the device can see. */
function isFinal({ code }: Refusal): boolean {
  const final: Refusal["code"][] = ["code_in_use", "id_in_use", "key_reused", "unknown_command", "invalid"];
  return final.includes(code) || refusalStatus(code) === 400 || refusalStatus(code) === 413;
}

/** Whether sending a write that was turned down could succeed now, as far as the device can tell. */
export function useCanSucceed(write: QueuedCommand): boolean {
  const { memberId } = useSession();
  const records = useSessionState((state) => state.records);
  const today = useSessionState((state) => state.today);
  const now = useSessionState(({ cache }) => cache?.syncedAt ?? "");
  return useMemo(() => {
    const { state, refusal, wasLost } = write;
    if (state !== "refused") return state === "setAside";
    if (!refusal || !isKnown(write) || !isRefusalCode(refusal.code) || isFinal(refusal)) return false;
    return wasLost || preview(records, [write], { memberId, today, now }).refusals.length === 0;
  }, [write, records, memberId, today, now]);
}

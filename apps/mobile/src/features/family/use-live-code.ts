import { useOwnFamily, useSessionState } from "@pocket/client";
import { codeFor } from "@pocket/rules";

/** A child's join code, or without `childId` the co-parent's invitation, unless it has expired. */
export function useLiveCode(childId?: string): ReturnType<typeof codeFor> {
  const invitation = codeFor(useOwnFamily(), childId);
  return useSessionState(({ cache }) => !!invitation && invitation.expiresAt > (cache?.syncedAt ?? ""))
    ? invitation
    : undefined;
}

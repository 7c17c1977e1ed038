import type { Member } from "../records/family.ts";
import type { CodeInfo, SignedIn } from "../sync/protocol.ts";

/** For the co-parent's invitation, `displayName` is the family's. */
export type FoundCode = CodeInfo & { invitation?: true };

/** With these a device can list the child before its first sync. */
export type JoinedChild = SignedIn & Pick<Member, "displayName" | "color">;

/** A parent who leaves an empty family for the invitation is signed in anew. */
export type JoinedFamily = { ok: true } & Partial<SignedIn>;

export interface AccountInfo {
  email: string;
}

import * as z from "zod/mini";

import type { Scope } from "../core/command.ts";
import { failsWith } from "../core/fields.ts";
import { refuse } from "../core/refusal.ts";
import type { Instant } from "../time/days.ts";
import type { Family, JoinCode } from "../records/family.ts";
import { plainTyping } from "../core/typing.ts";

// Without 0, O, 1, I, L, 2, Z, 5, S, 8, B, U and V, which are misread as one another.
const ALPHABET = "34679ACDEFGHJKMNPQRTWXY";
const CODE_LENGTH = 8;
const CODE_LIFE_MS = 48 * 60 * 60 * 1000;

export const WRONG_PINS_A_CODE = 5;

/** Read regardless of case, spaces and dashes. */
export const joinCode = z.string().check(
  z.overwrite((typed: string) =>
    plainTyping(typed)
      .toUpperCase()
      .replace(/[\s‐-―-]/g, ""),
  ),
  z.regex(/^[A-Z0-9]{8}$/, failsWith("bad_code")),
);

export function drawJoinCode(randomBytes: (count: number) => Uint8Array): string {
  // Bytes past the last whole round of the alphabet would favour its first letters.
  const usable = 256 - (256 % ALPHABET.length);
  let code = "";
  while (code.length < CODE_LENGTH) {
    for (const byte of randomBytes(CODE_LENGTH))
      if (byte < usable) code += ALPHABET.charAt(byte % ALPHABET.length);
  }
  return code.slice(0, CODE_LENGTH);
}

export function liveCode(family: Family, code: string, now: Instant): JoinCode | undefined {
  const entry = family.joinCodes[code];
  return entry && entry.expiresAt > now ? entry : undefined;
}

/** The code for a child, or without `childId` the co-parent's invitation. It may have expired. */
export function codeFor({ joinCodes }: Family, childId?: string): (JoinCode & { code: string }) | undefined {
  const [code, entry] = Object.entries(joinCodes).find(([, each]) => each.childId === childId) ?? [];
  return code && entry ? { code, ...entry } : undefined;
}

export function endCode({ draft, family: { id } }: Scope, childId?: string): Family {
  const family = draft.require("families", id);
  const others = Object.entries(family.joinCodes).filter(([, entry]) => entry.childId !== childId);
  return draft.update("families", family, { joinCodes: Object.fromEntries(others) });
}

/** A new code ends the old one. */
export function issueCode(scope: Scope, code: string, childId?: string): void {
  if (scope.family.joinCodes[code]) refuse("code_in_use");
  const family = endCode(scope, childId);
  const expiresAt = new Date(Date.parse(scope.now) + CODE_LIFE_MS).toISOString();
  scope.draft.update("families", family, {
    joinCodes: { ...family.joinCodes, [code]: { childId, expiresAt } },
  });
  scope.draft.effects.push({ kind: "registerCode", code });
}

/** As it is shown to people. */
export function groupedCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

import type { Formats } from "@pocket/i18n";
import { Refused } from "@pocket/rules";

/** It refuses what cannot be read, at that field. */
export function readAmount(typed: string, format: Formats, field: string): number {
  const read = format.readAmount(typed);
  if (!read.ok) throw new Refused({ ...read.refusal, field });
  return read.amountMinor;
}

/** A typed amount as it is understood so far. */
export function amountSoFar(typed: string, format: Formats): number | undefined {
  const read = format.readAmount(typed);
  return read.ok ? read.amountMinor : undefined;
}

import currencyCodes from "currency-codes";

import { LIMITS } from "../core/limits.ts";
import { refuseField } from "../core/refusal.ts";

// Intl is no source for this: it differs from ISO 4217 for HUF, IDR and COP.
const DECIMALS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

export function largestEntryMinor(currency: string): number {
  return LIMITS.entryMajorUnits * 10 ** decimalsOf(currency);
}

export function requireWithinLimit(amountMinor: number, currency: string, field = "amountMinor"): void {
  const limitMinor = largestEntryMinor(currency);
  if (Math.abs(amountMinor) > limitMinor) refuseField(field, "amount_too_large", { limitMinor });
}

import { refuse } from "../core/refusal.ts";
import type { Family } from "../records/family.ts";

/** Every amount's field ends in `Minor`. Zero is the same in every currency. */
function holdsAmount(input: unknown): boolean {
  if (typeof input !== "object" || input === null) return false;
  return Object.entries(input).some(([name, value]) =>
    name.endsWith("Minor") ? Boolean(value) : holdsAmount(value),
  );
}

/** Refuses an amount that was typed before the family changed its currency. */
export function requireCurrency({ currency }: Family, input: object, typedIn: string | undefined): void {
  if (typedIn && typedIn !== currency && holdsAmount(input))
    refuse("currency_changed", { typedIn, currency });
}

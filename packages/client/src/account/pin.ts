import { checkInput, pin, pinSecret } from "@pocket/rules";

import { failure, type Outcome } from "../outcome.ts";

export async function hashPin(typed: string): Promise<Outcome<string>> {
  const checked = checkInput(pin, typed);
  if (!checked.ok) return failure({ code: "bad_pin", field: "pin" });
  // A browser fetches the hashing code when it is first needed.
  const value = await pinSecret(checked.value).catch(() => undefined);
  return value ? { ok: true, value } : failure({ code: "offline" });
}

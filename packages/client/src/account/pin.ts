import { checkInput, pin, pinSecret } from "@pocket/rules";

import { failure, type Outcome } from "../outcome.ts";

export async function hashPin(typed: string): Promise<Outcome<string>> {
  const checked = checkInput(pin, typed.replace(/\s/g, ""));
  return checked.ok
    ? { ok: true, value: await pinSecret(checked.value) }
    : failure({ code: "bad_pin", field: "pin" });
}

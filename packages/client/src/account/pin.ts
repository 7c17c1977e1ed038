import { checkInput, pin } from "@pocket/rules";
import { hash } from "bcryptjs";

import { failure, type Outcome } from "../outcome.ts";

// The server compares hashes, so the salt is fixed; it stores them under argon2id. Cost 10 takes seconds on Hermes.
const SALT = "$2b$06$PocketMoneyChildPinSau";

export async function hashPin(typed: string): Promise<Outcome<string>> {
  const checked = checkInput(pin, typed.replace(/\s/g, ""));
  return checked.ok
    ? { ok: true, value: await hash(checked.value, SALT) }
    : failure({ code: "bad_pin", field: "pin" });
}

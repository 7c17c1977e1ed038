import { hash } from "bcryptjs";

// The server compares hashes, so the salt is fixed; it stores them under argon2id. Cost 10 takes seconds on Hermes.
const SALT = "$2b$06$PocketMoneyChildPinSau";

/** What a device sends in place of a PIN. */
export function pinSecret(pin: string): Promise<string> {
  return hash(pin, SALT);
}

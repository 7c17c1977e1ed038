// The server compares hashes, so the salt is fixed; it stores them under argon2id. Cost 10 takes seconds on Hermes.
const SALT = "$2b$06$PocketMoneyChildPinSau";

/** What a device sends in place of a PIN. */
export async function pinSecret(pin: string): Promise<string> {
  // Most starts ask for no PIN.
  const { hash } = await import("bcryptjs");
  return hash(pin, SALT);
}

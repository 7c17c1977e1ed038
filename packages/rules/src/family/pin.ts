// The server compares hashes, so the salt is fixed; it stores them under argon2id. Cost 10 takes seconds on Hermes.
const SALT = "$2b$06$PocketMoneyChildPinSau";

/** Most starts ask for no PIN, so a browser fetches this late. */
export function loadPinHashing(): Promise<{ hash(pin: string, salt: string): Promise<string> }> {
  return import("bcryptjs");
}

/** What a device sends in place of a PIN. */
export async function pinSecret(pin: string): Promise<string> {
  return (await loadPinHashing()).hash(pin, SALT);
}

import { createPrivateKey, X509Certificate } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { type Authority, newAuthority } from "./certificates.ts";

function read(file: string): Authority {
  const [root = "", intermediate = "", key = ""] = readFileSync(file, "utf8").split(/(?=-----BEGIN)/);
  const signer = new X509Certificate(intermediate);
  if (!signer.verify(new X509Certificate(root).publicKey) || !signer.checkPrivateKey(createPrivateKey(key)))
    throw new Error("its parts do not belong together");
  return { root, intermediate, key };
}

/** Made at the first start. It is one file beside the database, and so in no backup. */
export async function storedAuthority(dataDir: string): Promise<Authority> {
  const file = join(dataDir, "home-authority.pem");
  if (!existsSync(file)) {
    const { root, intermediate, key } = await newAuthority();
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${file}.part`, root + intermediate + key, { mode: 0o600, flush: true });
    renameSync(`${file}.part`, file);
  }
  try {
    return read(file);
  } catch (error) {
    throw new Error(
      `${file} cannot be used (${(error as Error).message}). Put back a copy, or delete it and set up each device again.`,
    );
  }
}

import "reflect-metadata";

import { createPrivateKey, KeyObject, randomBytes, webcrypto } from "node:crypto";
import { isIP } from "node:net";

import { AsnConvert } from "@peculiar/asn1-schema";
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";
import { DAY_MS } from "@pocket/rules";

import { HOME_DOMAINS, HOME_NETWORKS } from "./addresses.ts";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
// iOS refuses a server's certificate that lasts much more than a year.
const LEAF_DAYS = 180;
// Fixed, so that an authority made under a wrong clock is as good as any.
const AUTHORITY_LIFE = { notBefore: new Date("2025-01-01"), notAfter: new Date("2075-01-01") };

/** All in PEM. Devices trust the root, whose own key is never stored. `key` is the intermediate's. */
export interface Authority {
  root: string;
  intermediate: string;
  key: string;
}

function newKeys(): Promise<webcrypto.CryptoKeyPair> {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
}

function pemOf(key: webcrypto.CryptoKey): string {
  return KeyObject.from(key).export({ type: "pkcs8", format: "pem" }) as string;
}

/** A kind of name that is not listed would be unconstrained, so emails and URIs get a domain that cannot exist. */
function onlyHomeNames(): x509.Extension {
  const names: Partial<GeneralName>[] = [
    ...HOME_DOMAINS.map((dNSName) => ({ dNSName })),
    ...HOME_NETWORKS.map((iPAddress) => ({ iPAddress })),
    { rfc822Name: "invalid" },
    { uniformResourceIdentifier: "invalid" },
  ];
  const permittedSubtrees = new GeneralSubtrees(
    names.map((name) => new GeneralSubtree({ base: new GeneralName(name) })),
  );
  const value = AsnConvert.serialize(new NameConstraints({ permittedSubtrees }));
  return new x509.Extension(id_ce_nameConstraints, true, value);
}

const forServers = (): x509.Extension =>
  new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

const forSigning = (levelsBelow: number): x509.Extension[] => [
  new x509.BasicConstraintsExtension(true, levelsBelow, true),
  new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
];

interface Signer {
  name: string;
  publicKey: webcrypto.CryptoKey | x509.PublicKey;
  privateKey: webcrypto.CryptoKey;
}

async function certify(
  { name, publicKey }: Signer,
  signer: Signer,
  life: typeof AUTHORITY_LIFE,
  extensions: x509.Extension[],
): Promise<string> {
  const certificate = await x509.X509CertificateGenerator.create({
    ...life,
    subject: name,
    publicKey,
    issuer: signer.name,
    signingKey: signer.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(signer.publicKey),
    ],
  });
  return `${certificate.toString("pem")}\n`;
}

/** Whoever takes the stored key can pose only as a name in a home network, and never as a site on the internet. */
export async function newAuthority(): Promise<Authority> {
  const name = `CN=Pocket Money ${randomBytes(2).toString("hex").toUpperCase()}`;
  const root = { name, ...(await newKeys()) };
  const intermediate = { name: `${name} home network`, ...(await newKeys()) };
  return {
    root: await certify(root, root, AUTHORITY_LIFE, forSigning(1)),
    intermediate: await certify(intermediate, root, AUTHORITY_LIFE, [
      ...forSigning(0),
      forServers(),
      onlyHomeNames(),
    ]),
    key: pemOf(intermediate.privateKey),
  };
}

/** A certificate with a key of its own, as a TLS server takes them. */
export async function newLeaf(
  { intermediate, key }: Authority,
  names: string[],
  now: Date,
): Promise<{ cert: string; key: string }> {
  const { subject, publicKey } = new x509.X509Certificate(intermediate);
  const der = createPrivateKey(key).export({ type: "pkcs8", format: "der" });
  const privateKey = await webcrypto.subtle.importKey("pkcs8", der, ALGORITHM, false, ["sign"]);
  const leaf = { name: "CN=Pocket Money server", ...(await newKeys()) };
  // It begins a few days back, for a device whose clock is behind.
  const notBefore = new Date(Number(now) - 3 * DAY_MS);
  const notAfter = new Date(Number(now) + LEAF_DAYS * DAY_MS);
  const cert = await certify(leaf, { name: subject, publicKey, privateKey }, { notBefore, notAfter }, [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    forServers(),
    new x509.SubjectAlternativeNameExtension(
      names.map((value) => ({ type: isIP(value) ? "ip" : "dns", value }) as const),
    ),
  ]);
  return { cert: cert + intermediate, key: pemOf(leaf.privateKey) };
}

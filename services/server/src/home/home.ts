import { X509Certificate } from "node:crypto";
import type { Server } from "node:https";

import { renderUnicodeCompact } from "uqr";

import { originOf } from "../http/origin.ts";
import { listen, serveStored } from "../operator/serve.ts";
import { placeOfData } from "../operator/open-database.ts";
import type { Settings } from "../operator/settings.ts";
import { homeNames, thisMachine } from "./addresses.ts";
import { type Leaf, renewalOf } from "./renewal.ts";
import { buildSetupApp } from "./setup-app.ts";
import { storedAuthority } from "./stored-authority.ts";

const LOOK_EVERY_MS = 10_000;

/** Serves HTTPS under the home's own authority, beside the page that sets devices up. Returns what to print. */
export async function serveHome(given: Settings): Promise<string> {
  if (given.tls)
    throw new Error("pocket-money home makes its own certificate. Leave out TLS_CERT and TLS_KEY.");
  // For "localhost" Fastify starts a second server, which a new certificate would not reach.
  const settings = { ...given, host: given.host === "localhost" ? "127.0.0.1" : given.host };
  const { host, dataDir } = settings;
  const authority = await storedAuthority(dataDir);
  const leaves = await renewalOf(
    authority,
    () => homeNames(thisMachine(), host),
    () => new Date(),
  );
  const { app, port } = await serveStored({
    ...settings,
    tls: leaves.current().tls,
    hasPlainNeighbour: true,
  });
  const use = ({ tls }: Leaf): void => (app.server as Server).setSecureContext(tls);

  const setupApp = buildSetupApp(authority.root, async (hostname) => {
    const leaf = await leaves.renew();
    use(leaf);
    const { all, offered } = leaf.names;
    const reachedAs = all.filter((name) => name === hostname.replace(/^\[|]$/g, ""));
    const hosts = new Set([...offered.slice(0, -1), ...reachedAs, ...offered.slice(-1)]);
    return [...hosts].map((each) => originOf("https", each, port));
  });
  const setupPort = await listen(setupApp, host, settings.setupPort, "SETUP_PORT");

  function welcome({ offered }: Leaf["names"]): string {
    const setupPage = originOf("http", offered.at(-1) as string, setupPort);
    return [
      `Pocket Money is at ${offered.map((each) => originOf("https", each, port)).join(" and ")}, with its data in ${placeOfData(settings)}`,
      "",
      `To set up a phone, tablet or computer, scan this or open ${setupPage}`,
      renderUnicodeCompact(setupPage, { border: 2 }),
      "The certificate's SHA-256 fingerprint is",
      new X509Certificate(authority.root).fingerprint256,
    ].join("\n");
  }

  let shown = leaves.current().names;
  async function keepUp(): Promise<void> {
    const renewed = await leaves.renewIfDue();
    if (renewed) use(renewed);
    const { names } = leaves.current();
    if (names.offered.join() !== shown.offered.join()) console.log(welcome((shown = names)));
  }
  const logFailure = (error: Error): void =>
    app.log.error(`The certificate was not renewed: ${error.message}`);
  setInterval(() => void keepUp().catch(logFailure), LOOK_EVERY_MS).unref();
  return welcome(shown);
}

import { X509Certificate } from "node:crypto";

import { type Locale, LOCALES } from "@pocket/rules";
import Fastify, { type FastifyInstance } from "fastify";
import helmet from "helmet";

import { httpTimeouts } from "../http/timeouts.ts";
import { appleProfile } from "./apple-profile.ts";
import { SCRIPT, STYLE } from "./setup-assets.ts";
import { setupPage } from "./setup-page.ts";

/** The first of a list of languages that the page speaks. Browsers name theirs in the order of preference. */
function localeIn(wanted: string): Locale {
  const languages = wanted
    .toLowerCase()
    .split(",")
    .map((tag) => tag.trim().split(/[-;]/)[0]);
  return (languages.find((each) => LOCALES.includes(each as Locale)) as Locale | undefined) ?? "en";
}

/**
 * The page that gets a device to trust the server. It is plain HTTP, so it holds nothing of the app or the API.
 * `prepareCheck` gives the app's origins, best first, for a device that reached this page under a host name.
 */
export function buildSetupApp(
  rootPem: string,
  prepareCheck: (hostname: string) => Promise<string[]>,
): FastifyInstance {
  const root = new X509Certificate(rootPem);
  const app = Fastify({ ...httpTimeouts(), bodyLimit: 1 });
  const secure = helmet({
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, connectSrc: ["'self'", "https:"] },
    },
  });
  app.addHook("onRequest", (request, reply, done) =>
    secure(request.raw, reply.header("cache-control", "no-store").raw, () => done()),
  );

  app.get<{ Querystring: { lang?: string } }>("/", ({ query, headers }, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .send(setupPage(localeIn(`${query.lang},${headers["accept-language"]}`), root)),
  );
  app.get("/setup.css", (_request, reply) => reply.type("text/css; charset=utf-8").send(STYLE));
  app.get("/setup.js", (_request, reply) => reply.type("text/javascript; charset=utf-8").send(SCRIPT));
  app.get("/root.crt", (_request, reply) =>
    reply
      .type("application/x-x509-ca-cert")
      .header("content-disposition", 'attachment; filename="pocket-money.crt"')
      .send(rootPem),
  );
  app.get("/root.mobileconfig", (_request, reply) =>
    reply.type("application/x-apple-aspen-config").send(appleProfile(root)),
  );
  app.post("/check", async ({ hostname }) => ({ origins: await prepareCheck(hostname) }));
  return app;
}

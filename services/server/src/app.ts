import { randomUUID } from "node:crypto";

import compress from "@fastify/compress";
import cors from "@fastify/cors";
import staticFiles from "@fastify/static";
import { LIMITS, refuse } from "@pocket/rules";
import Fastify, { type FastifyInstance } from "fastify";
import helmet from "helmet";

import { accountRoutes } from "./auth/account-routes.ts";
import { joinRoutes } from "./auth/join-routes.ts";
import { passwordRoutes } from "./auth/password-routes.ts";
import { commandRoutes } from "./writes/command-routes.ts";
import { exportRoutes } from "./history/export.ts";
import { historyRoutes } from "./history/routes.ts";
import { answerError } from "./http/errors.ts";
import { isLoopback } from "./http/loopback.ts";
import { httpTimeouts } from "./http/timeouts.ts";
import { statusRoutes } from "./operator/status-routes.ts";
import type { Services } from "./services.ts";
import { syncRoutes } from "./sync/routes.ts";

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
// Below this, compressing costs more time than sending.
const COMPRESSED_FROM_BYTES = 8192;

export interface AppOptions {
  webRoot?: string;
  tls?: { cert: Buffer | string; key: Buffer | string };
  /** Plain HTTP is served under the same name, which browsers must therefore not be told to avoid. */
  hasPlainNeighbour?: boolean;
  /** The proxies' addresses, or true for whatever connects directly. */
  trustProxy?: string | true;
  /** For development on a home network. */
  allowsPlainHttp?: boolean;
  logs?: boolean;
}

export function apiRoutes(app: FastifyInstance, services: Services): void {
  for (const routes of [
    accountRoutes,
    passwordRoutes,
    joinRoutes,
    commandRoutes,
    syncRoutes,
    historyRoutes,
    exportRoutes,
    statusRoutes,
  ])
    routes(app, services);
}

export async function buildApp(
  services: Services,
  { webRoot, tls, trustProxy, allowsPlainHttp, hasPlainNeighbour, logs }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    ...httpTimeouts(tls),
    trustProxy: trustProxy === true ? (_address, hop) => hop === 0 : trustProxy,
    bodyLimit: LIMITS.requestBytes,
    genReqId: () => randomUUID(),
    frameworkErrors: answerError,
    // Requests are not logged: a ledger search puts a note's words in the address.
    logger: logs ? { level: "warn" } : false,
  });

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parseJson(request, body, done),
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => refuse("not_found"));

  const secure = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // The names below this one may be the operator's other sites.
    strictTransportSecurity: { includeSubDomains: false, ...(hasPlainNeighbour && { maxAge: 0 }) },
  });
  app.addHook("onRequest", (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  // Tokens travel in a header and never in a cookie, so another origin gains nothing.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  app.addHook("onRequest", async ({ protocol, ip }, reply) => {
    reply.header("cache-control", "no-store");
    if (protocol !== "https" && !isLoopback(ip) && !allowsPlainHttp) refuse("https_required");
  });
  if (webRoot) {
    await app.register(staticFiles, {
      root: webRoot,
      dotfiles: "allow",
      preCompressed: true,
      cacheControl: false,
    });
    // Every screen has an address here, and the app finds the screen.
    for (const path of ["/app", "/app/*"])
      app.get(path, (_request, reply) => reply.header("cache-control", "no-cache").sendFile("index.html"));
    app.addHook("onSend", async ({ url, routeOptions }, reply) => {
      if (routeOptions.url === "/*" && reply.statusCode < 400)
        reply.header(
          "cache-control",
          NAMED_BY_CONTENT.test(url) ? "public, max-age=31536000, immutable" : "no-cache",
        );
    });
  }
  await app.register(compress, {
    encodings: ["gzip"],
    threshold: COMPRESSED_FROM_BYTES,
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });

  apiRoutes(app, services);
  return app;
}

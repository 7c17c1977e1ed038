import { randomUUID } from "node:crypto";

import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { LIMITS, type Refusal, refusalMessage, refusalStatus, refuse, Refused } from "@pocket/rules";
import Fastify, { type FastifyError, type FastifyInstance } from "fastify";

import { accountRoutes } from "./auth/account-routes.ts";
import { joinRoutes } from "./auth/join-routes.ts";
import { commandRoutes } from "./family/command-routes.ts";
import { historyRoutes } from "./history/routes.ts";
import { openApiDocument } from "./http/openapi.ts";
import type { Services } from "./services.ts";
import { syncRoutes } from "./sync/routes.ts";

// pg gives a lost connection a message but no code.
const DATABASE_IS_DOWN =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|ECONN|57P0|53\d00|08|Connection terminated|Client has encountered)/;

export interface AppOptions {
  webRoot?: string;
  tls?: { cert: Buffer; key: Buffer };
  trustProxy?: string;
  logs?: boolean;
}

function refusalOf(error: FastifyError, reference: string): Refusal {
  if (error instanceof Refused) return error.refusal;
  if (error.statusCode && error.statusCode < 500)
    return { code: error.statusCode === 413 ? "too_large" : "invalid" };
  return DATABASE_IS_DOWN.test(error.code ?? error.message)
    ? { code: "unavailable" }
    : { code: "internal", details: { reference } };
}

export async function buildApp(
  services: Services,
  { webRoot, tls, trustProxy, logs }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    ...(tls && ({ https: tls } as object)),
    trustProxy,
    bodyLimit: LIMITS.requestBytes,
    genReqId: () => randomUUID(),
    // Requests are not logged: a ledger search puts a note's words in the address.
    logger: logs ? { level: "warn" } : false,
  });

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parseJson(request, body, done),
  );
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = refusalOf(error, request.id);
    const status = refusalStatus(refusal.code);
    if (status >= 500) request.log.error({ code: error.code, stack: error.stack }, "request failed");
    return reply.status(status).send({ ...refusal, message: refusalMessage(refusal) });
  });
  app.setNotFoundHandler(async () => refuse("not_found"));

  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  // Tokens travel in a header and never in a cookie, so another origin gains nothing.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  if (webRoot) await app.register(staticFiles, { root: webRoot, dotfiles: "allow" });

  app.get("/health", async () => {
    await services.database.read((tx) => tx.selectFrom("clocks").select("version").limit(1).execute());
    return { ok: true, product: "pocket-money" };
  });
  app.get("/openapi.json", async () => openApiDocument());
  for (const routes of [accountRoutes, joinRoutes, commandRoutes, syncRoutes, historyRoutes])
    routes(app, services);
  return app;
}

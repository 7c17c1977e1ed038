import type { ServerOptions } from "node:https";

import { LONGEST_SYNC_WAIT_SECONDS } from "@pocket/rules";
import type { FastifyServerOptions } from "fastify";

const WHOLE_REQUEST_MS = 20_000;

/** Fastify's options for a server that no stalled client can hold on to. */
export function httpTimeouts(tls?: ServerOptions): FastifyServerOptions {
  // Node goes by the longer of its two timeouts, so both are set.
  const server = { headersTimeout: WHOLE_REQUEST_MS, connectionsCheckingInterval: 1000 };
  return {
    requestTimeout: WHOLE_REQUEST_MS,
    connectionTimeout: (LONGEST_SYNC_WAIT_SECONDS + 35) * 1000,
    ...(tls ? { https: { ...tls, ...server, handshakeTimeout: WHOLE_REQUEST_MS } } : { http: server }),
  };
}

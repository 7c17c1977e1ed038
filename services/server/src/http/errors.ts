import { type ErrorReply, type Refusal, refusalMessage, refusalStatus, Refused } from "@pocket/rules";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isDatabaseAtFault } from "../db/database.ts";

function refusalOf(error: FastifyError, reference: string): Refusal {
  if (error instanceof Refused) return error.refusal;
  if (error.statusCode && error.statusCode < 500)
    return { code: error.statusCode === 413 ? "too_large" : "invalid" };
  return isDatabaseAtFault(error) ? { code: "unavailable" } : { code: "internal", details: { reference } };
}

/** Where a failure happened, without its message, which may quote what a user wrote. */
export function loggable(error: unknown): object {
  const { name, code, stack = "" } = error as NodeJS.ErrnoException;
  return { error: name, code, at: stack.match(/^ +at .*$/gm)?.map((frame) => frame.trim()) };
}

/** What a failure is answered with. One that is the server's fault is logged. */
export function errorReply(error: unknown, request: FastifyRequest): { status: number; body: ErrorReply } {
  const refusal = refusalOf(error as FastifyError, request.id);
  const status = refusalStatus(refusal.code);
  if (status >= 500)
    request.log.error({ route: request.routeOptions.url, ...loggable(error) }, "request failed");
  return { status, body: { ...refusal, message: refusalMessage(refusal) } };
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, body } = errorReply(error, request);
  return reply.status(status).send(body);
}

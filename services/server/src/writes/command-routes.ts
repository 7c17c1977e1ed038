import { randomUUID } from "node:crypto";

import {
  type BatchReply,
  COMMAND_NAMES,
  commandNamed,
  COMMANDS_A_BATCH,
  CURRENCY_HEADER,
  IDEMPOTENCY_HEADER,
  MADE_ON_HEADER,
} from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";
import * as z from "zod/mini";

import { requireMember } from "../auth/tokens.ts";
import { errorReply } from "../http/errors.ts";
import { read } from "../http/input.ts";
import type { Services } from "../services.ts";
import { deviceDateOf } from "../sync/headers.ts";
import { performBatch } from "./batch.ts";
import { checkCommand, performAlone, type Sender } from "./commands.ts";

export const batchInput = z.object({
  commands: z
    .array(
      z.object({
        name: z.string(),
        input: z.record(z.string(), z.unknown()),
        key: z.string(),
        madeOn: z.optional(z.string()),
        currency: z.optional(z.string()),
      }),
    )
    .check(z.maxLength(COMMANDS_A_BATCH)),
});

export function commandRoutes(app: FastifyInstance, services: Services): void {
  const senderOf = async (request: FastifyRequest): Promise<Sender> => ({
    member: await requireMember(services, request),
    ip: request.ip,
    deviceDate: deviceDateOf(request),
  });

  for (const name of COMMAND_NAMES) {
    const { method, path } = commandNamed(name);
    app.route({
      method,
      url: path,
      async handler(request) {
        const { body, params, headers } = request;
        const sender = await senderOf(request);
        const command = checkCommand(sender, {
          name,
          input: { ...(body as object), ...(params as object) },
          key: headers[IDEMPOTENCY_HEADER] ?? randomUUID(),
          madeOn: headers[MADE_ON_HEADER],
          currency: headers[CURRENCY_HEADER] as string | undefined,
        });
        await performAlone(services, sender, command);
        return { ok: true };
      },
    });
  }

  app.post("/commands", async (request): Promise<BatchReply> => {
    const sender = await senderOf(request);
    const answers = await performBatch(services, sender, read(batchInput, request.body).commands, (error) => {
      const { status, body } = errorReply(error, request);
      return { ok: false, status, ...body };
    });
    return { answers };
  });
}

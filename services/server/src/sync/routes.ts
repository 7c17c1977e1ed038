import { LONGEST_SYNC_WAIT_SECONDS } from "@pocket/rules";
import type { FastifyInstance } from "fastify";
import * as z from "zod/mini";

import { requireCaller } from "../auth/tokens.ts";
import { read } from "../http/input.ts";
import type { Services } from "../services.ts";
import { syncReply } from "./reply.ts";

export const syncQuery = z.object({
  since: z.optional(z.string()),
  wait: z._default(z.coerce.number().check(z.gte(0)), 0),
});

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const { changes } = services.database;
  const waits = new Set<() => void>();
  app.addHook("preClose", async () => waits.forEach((end) => end()));

  app.get("/sync", async (request, response) => {
    const caller = await requireCaller(services, request);
    const { since, wait } = read(syncQuery, request.query);
    if (wait === 0) return syncReply(services, caller, since);

    let end = (): void => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    const topic = caller.member?.familyId ?? caller.memberId;
    const timer = setTimeout(end, Math.min(wait, LONGEST_SYNC_WAIT_SECONDS) * 1000);
    // Listening starts before the read, so that a change between the two is not missed.
    changes.on(topic, end);
    response.raw.once("close", end);
    waits.add(end);
    try {
      const reply = await syncReply(services, caller, since);
      if (reply.cursor !== since) return reply;
      await ended;
      return await syncReply(services, await requireCaller(services, request), since);
    } finally {
      clearTimeout(timer);
      changes.off(topic, end);
      waits.delete(end);
    }
  });
}

import { LONGEST_SYNC_WAIT_SECONDS } from "@pocket/rules";
import type { FastifyInstance } from "fastify";
import { LRUCache } from "lru-cache";
import * as z from "zod/mini";

import { tokenHashOf } from "../auth/tokens.ts";
import { readQuery } from "../http/input.ts";
import type { Services } from "../services.ts";
import { hasNews, type Interest, readSync } from "./reply.ts";

export const syncQuery = z.object({
  since: z._default(z.string(), ""),
  wait: z._default(z.coerce.number().check(z.gte(0)), 0),
});

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const { changes } = services.database;
  // By token, from its last sync. Where that is missing or out of date, it costs one more read.
  const interests = new LRUCache<string, Interest>({ max: 20_000 });
  const waits = new Set<() => void>();
  app.addHook("preClose", async () => waits.forEach((end) => end()));

  app.get("/sync", async (request, response) => {
    const tokenHash = tokenHashOf(request);
    const { since, wait } = readQuery(syncQuery, request);
    if (wait === 0) return (await readSync(services, tokenHash, since)).reply;

    let isOver = false;
    let wake = (): void => {};
    const end = (): void => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(end, Math.min(wait, LONGEST_SYNC_WAIT_SECONDS) * 1000);
    response.raw.once("close", end);
    waits.add(end);
    try {
      for (let cursor = since; ;) {
        const { topic, childId } = interests.get(tokenHash) ?? { topic: "" };
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const hear = (childIds?: string[]): unknown =>
          (!childId || !childIds || childIds.includes(childId)) && wake();
        // Listening starts before the read, so that a change between the two is not missed.
        changes.on(topic, hear);
        try {
          const { reply, ...interest } = await readSync(services, tokenHash, cursor);
          interests.set(tokenHash, interest);
          if (isOver || hasNews(reply)) return reply;
          cursor = reply.cursor;
          if (interest.topic === topic) await woken;
          // The device has hung up, so nobody would read another answer.
          if (request.raw.socket.destroyed) return reply;
        } finally {
          changes.off(topic, hear);
        }
      }
    } finally {
      clearTimeout(timer);
      waits.delete(end);
    }
  });
}

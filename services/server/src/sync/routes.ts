import {
  fields,
  KEYS_A_QUESTION,
  LONGEST_SYNC_WAIT_SECONDS,
  type MissingKeys,
  refuse,
  type UndecidedPage,
  WAITING_SYNCS_A_TOKEN,
} from "@pocket/rules";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import * as z from "zod/mini";

import { requireCaller, requireMember, tokenHashOf } from "../auth/tokens.ts";
import { read, readQuery } from "../http/input.ts";
import type { Services } from "../services.ts";
import { storedKeys } from "../writes/keys.ts";
import { seenBy } from "./contents.ts";
import { deviceDateOf, requireSameProtocol } from "./headers.ts";
import { asJson, hasNews, type Interest, readSync, type Reply } from "./reply.ts";
import { undecidedPage } from "./undecided.ts";

export const syncQuery = z.object({
  since: z._default(z.string(), ""),
  wait: z._default(z.coerce.number().check(z.gte(0)), 0),
  reset: z._default(z.stringbool(), false),
});
export const undecidedQuery = z.object({ before: z.string().check(z.regex(/^\d{4}-\d\d-\d\d(_[\w-]+)?$/)) });
export const missingInput = z.object({
  keys: z.array(fields.requiredText(200)).check(z.maxLength(KEYS_A_QUESTION)),
});

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const { changes } = services.database;
  // By token, from its last sync. Where that is missing or out of date, it costs one more read.
  const interests = new LRUCache<string, Interest>({ max: 20_000 });
  // By token, what ends each of its waiting syncs.
  const waits = new Map<string, Set<() => void>>();
  app.addHook("preClose", async () => waits.forEach((ends) => ends.forEach((end) => end())));
  requireSameProtocol(app, services);

  async function sync(request: FastifyRequest, response: FastifyReply): Promise<Reply> {
    const tokenHash = tokenHashOf(request);
    const { since, wait, reset } = readQuery(syncQuery, request);
    const asked = { tokenHash, since, reset, deviceDate: deviceDateOf(request) };
    if (wait === 0) return (await readSync(services, asked)).reply;
    const ends = waits.get(tokenHash) ?? new Set();
    if (ends.size >= WAITING_SYNCS_A_TOKEN) refuse("too_many_waits", { limit: WAITING_SYNCS_A_TOKEN });

    let isOver = false;
    let wake = (): void => {};
    const end = (): void => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(end, Math.min(wait, LONGEST_SYNC_WAIT_SECONDS) * 1000);
    response.raw.once("close", end);
    waits.set(tokenHash, ends.add(end));
    try {
      for (;;) {
        const { topic, childId } = interests.get(tokenHash) ?? { topic: "" };
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const hear = (childIds?: string[]): unknown =>
          (!childId || !childIds || childIds.includes(childId)) && wake();
        // Listening starts before the read, so that a change between the two is not missed.
        changes.on(topic, hear);
        try {
          const { reply, ...interest } = await readSync(services, asked);
          interests.set(tokenHash, interest);
          if (isOver || hasNews(reply)) return reply;
          asked.since = reply.cursor;
          if (interest.topic === topic) await woken;
          // The device has hung up, so nobody would read another answer.
          if (request.raw.socket.destroyed) return reply;
        } finally {
          changes.off(topic, hear);
        }
      }
    } finally {
      clearTimeout(timer);
      ends.delete(end);
      if (ends.size === 0) waits.delete(tokenHash);
    }
  }

  app.get("/sync", async (request, response): Promise<string> => {
    const reply = await sync(request, response);
    response.type("application/json");
    return asJson(reply);
  });

  app.get("/sync/undecided", async (request): Promise<UndecidedPage> => {
    const member = await requireMember(services, request);
    const { before } = readQuery(undecidedQuery, request);
    const { items, older } = await services.database.read((tx) => undecidedPage(tx, member, before));
    return { items: seenBy(member, "occurrences", items), older };
  });

  app.post("/sync/missing", async (request): Promise<MissingKeys> => {
    const { memberId } = await requireCaller(services, request);
    const { keys } = read(missingInput, request.body);
    const stored = await services.database.read((tx) => storedKeys(tx, memberId, keys));
    return { missing: keys.filter((key) => !stored.has(key)) };
  });
}

import { once } from "node:events";

import { emptyLists, LONGEST_SYNC_WAIT_SECONDS, type SyncReply } from "@pocket/rules";
import type { FastifyInstance } from "fastify";
import * as z from "zod/mini";

import { type Caller, requireCaller } from "../auth/tokens.ts";
import { writeFamily } from "../family/write.ts";
import { read } from "../http/input.ts";
import { dateInZone, endOfDay } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { requireRecord } from "../store/records.ts";
import { delta, snapshot } from "./contents.ts";

const NO_FAMILY_CURSOR = "none";
const query = z.object({
  since: z.optional(z.string()),
  wait: z._default(z.coerce.number().check(z.gte(0)), 0),
});

async function replyFor(services: Services, caller: Caller, since = ""): Promise<SyncReply> {
  const { member, memberId } = caller;
  const now = services.now().toISOString();
  if (!member) {
    const today = dateInZone("UTC", Date.parse(now));
    const todayEndsAt = endOfDay({ today, timeZone: "UTC" });
    const reset = since !== NO_FAMILY_CURSOR;
    return {
      cursor: NO_FAMILY_CURSOR,
      today,
      now,
      todayEndsAt,
      memberId,
      reset,
      applied: [],
      removed: [],
      changes: emptyLists(),
    };
  }
  const { familyId } = member;
  const reply = await services.database.read(async (tx) => {
    const clock = await tx
      .selectFrom("clocks")
      .selectAll()
      .where("familyId", "=", familyId)
      .executeTakeFirst();
    if (!clock || clock.dueAt <= now) return undefined;
    const family = await requireRecord(tx, familyId, "families", familyId);
    const version = Number(/^v(\d+)$/.exec(since)?.[1]);
    const canContinue = version >= clock.resetVersion && version <= clock.version;
    const contents = await (canContinue ? delta(tx, member, version) : snapshot(tx, member, family.today));
    return {
      ...contents,
      cursor: `v${clock.version}`,
      today: family.today,
      now,
      todayEndsAt: endOfDay(family),
      memberId,
    };
  });
  return reply ?? writeFamily(services, familyId).then(() => replyFor(services, caller, since));
}

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const waits = new Set<AbortController>();
  app.addHook("preClose", async () => waits.forEach((wait) => wait.abort()));

  app.get("/sync", async (request, response) => {
    const caller = await requireCaller(services, request);
    const { since, wait } = read(query, request.query);
    if (wait === 0) return replyFor(services, caller, since);

    const waiting = new AbortController();
    waits.add(waiting);
    response.raw.once("close", () => waiting.abort());
    const timer = setTimeout(() => waiting.abort(), Math.min(wait, LONGEST_SYNC_WAIT_SECONDS) * 1000);
    // Listening starts before the read, so that a change between the two is not missed.
    const topic = caller.member?.familyId ?? caller.memberId;
    const changed = once(services.database.changes, topic, { signal: waiting.signal }).catch(() => {});
    try {
      const reply = await replyFor(services, caller, since);
      if (reply.cursor !== since) return reply;
      await changed;
      return await replyFor(services, await requireCaller(services, request), since);
    } finally {
      clearTimeout(timer);
      waiting.abort();
      waits.delete(waiting);
    }
  });
}

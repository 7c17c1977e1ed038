import { emptyLists, type Family, type Instant, type Member, refuse, type SyncReply } from "@pocket/rules";

import type { Caller } from "../auth/tokens.ts";
import type { Tx } from "../db/tables.ts";
import { catchUpFamilies } from "../family/write.ts";
import { dateInZone, endOfDay } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { type Contents, delta, snapshot } from "./contents.ts";

const NO_FAMILY_CURSOR = "none";
// From further behind, a snapshot is smaller than what has changed, and its size is bounded.
const MOST_VERSIONS_A_DELTA = 1000;

function nothing(reset: boolean): Contents {
  return { reset, applied: [], removed: [], changes: emptyLists() };
}

async function familyReply(tx: Tx, member: Member, since: string, now: Instant): Promise<SyncReply | "due"> {
  const clock =
    (await tx
      .selectFrom("clocks")
      .innerJoin("families", "families.familyId", "clocks.familyId")
      .select(["clocks.version", "clocks.resetVersion", "clocks.dueAt", "data"])
      .where("clocks.familyId", "=", member.familyId)
      .executeTakeFirst()) ?? refuse("deleted");
  if (clock.dueAt <= now) return "due";
  const family: Family = JSON.parse(clock.data);
  const version = Number(/^v(\d+)$/.exec(since)?.[1]);
  const canContinue =
    version >= Math.max(clock.resetVersion, clock.version - MOST_VERSIONS_A_DELTA) &&
    version <= clock.version;
  const contents =
    version === clock.version
      ? nothing(false)
      : await (canContinue ? delta(tx, member, version) : snapshot(tx, member, family.today));
  return {
    ...contents,
    cursor: `v${clock.version}`,
    today: family.today,
    now,
    todayEndsAt: endOfDay(family),
    memberId: member.id,
  };
}

/** What the caller lacks after the cursor `since`, from one consistent read. */
export async function syncReply(services: Services, caller: Caller, since = ""): Promise<SyncReply> {
  const { member, memberId } = caller;
  const now = services.now().toISOString();
  if (!member) {
    const today = dateInZone("UTC", Date.parse(now));
    const todayEndsAt = endOfDay({ today, timeZone: "UTC" });
    return {
      ...nothing(since !== NO_FAMILY_CURSOR),
      cursor: NO_FAMILY_CURSOR,
      today,
      now,
      todayEndsAt,
      memberId,
    };
  }
  const reply = await services.database.read((tx) => familyReply(tx, member, since, now));
  if (reply !== "due") return reply;
  await catchUpFamilies(services, [member.familyId]);
  return syncReply(services, caller, since);
}

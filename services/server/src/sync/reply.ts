import {
  emptyLists,
  type Family,
  type Instant,
  isParent,
  type Member,
  PROTOCOL,
  refuse,
  type SyncReply,
} from "@pocket/rules";

import { callerWith } from "../auth/tokens.ts";
import { runPrepared } from "../db/prepared.ts";
import type { Tx } from "../db/tables.ts";
import { catchUpFamilies } from "../writes/write.ts";
import { dateInZone, endOfDay } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { type Contents, delta, snapshot } from "./contents.ts";

const NO_FAMILY_CURSOR = "none";
// From further behind, a snapshot is smaller than what has changed, and its size is bounded.
const MOST_VERSIONS_A_DELTA = 1000;

/** Under which name a caller's next change is announced, and which child they are if they are one. */
export interface Interest {
  topic: string;
  childId?: string;
}

function nothing(reset: boolean): Contents {
  return { reset, applied: [], removed: [], changes: emptyLists() };
}

function withoutFamily(memberId: string, since: string, now: Instant): SyncReply {
  const today = dateInZone("UTC", Date.parse(now));
  const todayEndsAt = endOfDay({ today, timeZone: "UTC" });
  return {
    ...nothing(since !== NO_FAMILY_CURSOR),
    protocol: PROTOCOL,
    rewound: false,
    cursor: NO_FAMILY_CURSOR,
    today,
    now,
    todayEndsAt,
    memberId,
  };
}

/** Nothing, when the family must be brought up to today first. */
async function familyReply(
  tx: Tx,
  member: Member,
  since: string,
  now: Instant,
): Promise<SyncReply | undefined> {
  const { rows } = await runPrepared(tx, "clock", [member.familyId], () =>
    tx
      .selectFrom("clocks")
      .innerJoin("families", "families.familyId", "clocks.familyId")
      .select(["clocks.version", "clocks.resetVersion", "clocks.dueAt", "data"])
      .where("clocks.familyId", "=", member.familyId)
      .compile(),
  );
  const clock = rows[0] ?? refuse("deleted");
  if (clock.dueAt <= now) return undefined;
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
    protocol: PROTOCOL,
    rewound: false,
    cursor: `v${clock.version}`,
    today: family.today,
    now,
    todayEndsAt: endOfDay(family),
    memberId: member.id,
    ...contents,
  };
}

/** What the token's holder lacks after the cursor `since`. The token is checked in the same consistent read. */
export async function readSync(
  services: Services,
  tokenHash: string,
  since: string,
): Promise<Interest & { reply: SyncReply }> {
  const now = services.now().toISOString();
  const { reply, ...interest } = await services.database.read(async (tx) => {
    const { member, memberId } = await callerWith(tx, tokenHash);
    if (!member) return { topic: memberId, reply: withoutFamily(memberId, since, now) };
    return {
      topic: member.familyId,
      childId: isParent(member) ? undefined : memberId,
      reply: await familyReply(tx, member, since, now),
    };
  });
  if (reply) return { ...interest, reply };
  await catchUpFamilies(services, [interest.topic]);
  return readSync(services, tokenHash, since);
}

export function hasNews({ reset, applied, removed, changes }: SyncReply): boolean {
  return reset || [applied, removed, ...Object.values(changes)].some(({ length }) => length > 0);
}

import {
  type Day,
  emptyLists,
  type Family,
  isParent,
  type Member,
  PROTOCOL,
  refuse,
  type SyncReply,
} from "@pocket/rules";

import { callerWith } from "../auth/tokens.ts";
import { runPrepared } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";
import { doubtedDate } from "../payday/catch-up.ts";
import { endOfDay, ownTime } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { dateInUtc } from "../writes/lock.ts";
import { writeFamily } from "../writes/write.ts";
import { type Contents, delta, snapshot } from "./contents.ts";
import { cursorAt, readCursor } from "./cursor.ts";
import { standingOf } from "./journal.ts";

const NO_FAMILY_CURSOR = "none";

export interface SyncRequest {
  tokenHash: string;
  since: string;
  /** Asks for a snapshot, whatever the cursor. */
  reset: boolean;
  deviceDate?: Day;
}

/** Under which name a caller's next change is announced, and which child they are if they are one. */
export interface Interest {
  topic: string;
  childId?: string;
}

function nothing(reset: boolean): Contents {
  return { reset, applied: [], removed: [], changes: emptyLists() };
}

function withoutFamily(memberId: string, { since, reset }: SyncRequest, moment: Date): SyncReply {
  const today = dateInUtc(moment);
  return {
    protocol: PROTOCOL,
    cursor: NO_FAMILY_CURSOR,
    today,
    now: moment.toISOString(),
    todayEndsAt: endOfDay({ today, timeZone: "UTC" }),
    memberId,
    // Nobody leaves a family and keeps their account.
    rewound: readCursor(since) !== undefined,
    ...nothing(reset || since !== NO_FAMILY_CURSOR),
  };
}

async function contentsFor(
  tx: Tx,
  member: Member,
  clock: Clock,
  today: Day,
  { since, reset }: SyncRequest,
): Promise<Contents & Pick<SyncReply, "rewound">> {
  const isNewest = since === cursorAt(clock, today);
  if (isNewest && !reset) return { rewound: false, ...nothing(false) };
  const cursor = isNewest ? undefined : readCursor(since);
  const standing = cursor && (await standingOf(tx, cursor, clock, today, member));
  const contents =
    cursor && standing?.is === "continues" && !reset
      ? delta(tx, member, cursor.version, standing.removed)
      : snapshot(tx, member, today);
  return { rewound: standing?.is === "rewound", ...(await contents) };
}

/** No reply, when the family must be brought up to date first. */
async function familyReply(
  tx: Tx,
  member: Member,
  request: SyncRequest,
  moment: Date,
): Promise<{ reply?: SyncReply; seenOn?: Day }> {
  const { rows } = await runPrepared(tx, "clock", [member.familyId], () =>
    tx
      .selectFrom("clocks")
      .innerJoin("families", "families.familyId", "clocks.familyId")
      .selectAll("clocks")
      .select("data")
      .where("clocks.familyId", "=", member.familyId)
      .compile(),
  );
  const clock = rows[0] ?? refuse("deleted");
  const family: Family = JSON.parse(clock.data);
  const now = moment.toISOString();
  const isDue = clock.dueAt <= now;
  const doubted = isDue ? doubtedDate(family, moment, request) : undefined;
  if (clock.erasing || (isDue && !doubted)) return {};
  const reply = {
    protocol: PROTOCOL,
    cursor: cursorAt(clock, family.today),
    today: family.today,
    now: doubted ? ownTime(family, moment) : now,
    doubtedDate: doubted,
    todayEndsAt: endOfDay(family),
    memberId: member.id,
    ...(await contentsFor(tx, member, clock, family.today, request)),
  };
  return { reply, seenOn: clock.seenOn };
}

/** What the token's holder lacks after the cursor `since`. The token is checked in the same consistent read. */
export async function readSync(
  services: Services,
  request: SyncRequest,
): Promise<Interest & { reply: SyncReply }> {
  const { database } = services;
  const moment = services.now();
  const { reply, seenOn, ...interest } = await database.read<Interest & { reply?: SyncReply; seenOn?: Day }>(
    async (tx) => {
      const { member, memberId } = await callerWith(tx, request.tokenHash);
      if (!member) return { topic: memberId, reply: withoutFamily(memberId, request, moment) };
      return {
        topic: member.familyId,
        childId: isParent(member) ? undefined : memberId,
        ...(await familyReply(tx, member, request, moment)),
      };
    },
  );
  if (!reply) {
    await writeFamily(services, interest.topic, async () => {}, request);
    return readSync(services, request);
  }
  if (seenOn !== undefined && seenOn !== dateInUtc(moment))
    await database
      .write((tx) =>
        tx
          .updateTable("clocks")
          .set({ seenOn: dateInUtc(moment) })
          .where("familyId", "=", interest.topic)
          .execute(),
      )
      // On a full disk the family can still read.
      .catch(() => {});
  return { ...interest, reply };
}

export function hasNews({ reset, applied, removed, changes }: SyncReply): boolean {
  return reset || [applied, removed, ...Object.values(changes)].some(({ length }) => length > 0);
}

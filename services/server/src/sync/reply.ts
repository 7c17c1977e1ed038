import {
  type Day,
  emptyLists,
  type Family,
  isParent,
  type Member,
  PROTOCOL,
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

interface Head {
  clock: Clock;
  member: Member;
  family: Family;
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
    standing?.is === "continues" && !reset ? delta(tx, member, standing.since) : snapshot(tx, member, today);
  return { rewound: standing?.is === "rewound", ...(await contents) };
}

/** The token's holder with their family and its clock, in one statement: most reads find nothing more to do. */
async function findHead(tx: Tx, tokenHash: string): Promise<Head | undefined> {
  const { rows } = await runPrepared(tx, "head", [tokenHash], () =>
    tx
      .selectFrom("tokens")
      .innerJoin("members", "members.id", "tokens.memberId")
      .innerJoin("clocks", "clocks.familyId", "members.familyId")
      .innerJoin("families", "families.familyId", "members.familyId")
      .selectAll("clocks")
      .select(["members.data as member", "families.data as family"])
      .where("tokens.hash", "=", tokenHash)
      .compile(),
  );
  const [clock] = rows;
  return clock && { clock, member: JSON.parse(clock.member), family: JSON.parse(clock.family) };
}

/** No reply, when the family must be brought up to date first. */
async function familyReply(
  tx: Tx,
  { clock, member, family }: Head,
  request: SyncRequest,
  moment: Date,
): Promise<SyncReply | undefined> {
  const now = moment.toISOString();
  const isDue = clock.dueAt <= now;
  const doubted = isDue ? doubtedDate(family, moment, request) : undefined;
  if (clock.erasing || (isDue && !doubted)) return undefined;
  return {
    protocol: PROTOCOL,
    cursor: cursorAt(clock, family.today),
    today: family.today,
    now: doubted ? ownTime(family, moment) : now,
    doubtedDate: doubted,
    todayEndsAt: endOfDay(family),
    memberId: member.id,
    ...(await contentsFor(tx, member, clock, family.today, request)),
  };
}

/** Once a day, so that the payday clock knows which families are in use. */
async function noteRequest({ database }: Services, { familyId, seenOn }: Clock, moment: Date): Promise<void> {
  const date = dateInUtc(moment);
  if (seenOn === date) return;
  await database
    .write((tx) => tx.updateTable("clocks").set({ seenOn: date }).where("familyId", "=", familyId).execute())
    // On a full disk the family can still read.
    .catch(() => {});
}

/** What the token's holder lacks after the cursor `since`. The token is checked in the same consistent read. */
export async function readSync(
  services: Services,
  request: SyncRequest,
): Promise<Interest & { reply: SyncReply }> {
  const moment = services.now();
  const found = await services.database.read(async (tx) => {
    const head = await findHead(tx, request.tokenHash);
    return head
      ? { ...head, reply: await familyReply(tx, head, request, moment) }
      : callerWith(tx, request.tokenHash);
  });
  if ("memberId" in found)
    return { topic: found.memberId, reply: withoutFamily(found.memberId, request, moment) };

  const { clock, member, reply } = found;
  if (!reply) {
    await writeFamily(services, member.familyId, async () => {}, request);
    return readSync(services, request);
  }
  // The reply waits for no lock.
  void noteRequest(services, clock, moment);
  return { topic: member.familyId, childId: isParent(member) ? undefined : member.id, reply };
}

export function hasNews({ reset, applied, removed, changes }: SyncReply): boolean {
  return reset || [applied, removed, ...Object.values(changes)].some(({ length }) => length > 0);
}

import { type Day, type Family, isParent, type Member, PROTOCOL, type SyncReply } from "@pocket/rules";

import { type Caller, callerWith } from "../auth/tokens.ts";
import { runPrepared } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";
import { doubtedDate } from "../payday/catch-up.ts";
import { endOfDay, ownTime } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { dateInUtc } from "../writes/lock.ts";
import { newLane } from "../writes/long-jobs.ts";
import { writeFamily } from "../writes/write.ts";
import { type Contents, delta, emptyJsonLists, snapshot } from "./contents.ts";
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

export type Reply = Omit<SyncReply, keyof Contents> & Contents;

/** Why a read has given no reply. */
type Obstacle = "family is behind" | "snapshot must wait";

// Hundreds at once, as after a restart, would hold up every write and fill the memory.
const snapshots = newLane();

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

type Found = Caller | (Head & { reply: Reply | Obstacle });

function nothing(reset: boolean): Contents {
  return { reset, applied: [], removed: [], changes: emptyJsonLists() };
}

function withoutFamily(memberId: string, { since, reset }: SyncRequest, moment: Date): Reply {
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
  hasItsTurn: boolean,
): Promise<(Contents & Pick<SyncReply, "rewound">) | undefined> {
  const isNewest = since === cursorAt(clock, today);
  if (isNewest && !reset) return { rewound: false, ...nothing(false) };
  const cursor = isNewest ? undefined : readCursor(since);
  const standing = cursor && (await standingOf(tx, cursor, clock, today, member));
  if (standing?.is === "continues" && !reset)
    return { rewound: false, ...(await delta(tx, member, standing.since)) };
  return hasItsTurn
    ? { rewound: standing?.is === "rewound", ...(await snapshot(tx, member, today)) }
    : undefined;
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

async function familyReply(
  tx: Tx,
  { clock, member, family }: Head,
  request: SyncRequest,
  moment: Date,
  hasItsTurn: boolean,
): Promise<Reply | Obstacle> {
  const now = moment.toISOString();
  const isDue = clock.dueAt <= now;
  const doubted = isDue ? doubtedDate(family, moment, request) : undefined;
  if (clock.erasing || (isDue && !doubted)) return "family is behind";
  const contents = await contentsFor(tx, member, clock, family.today, request, hasItsTurn);
  if (!contents) return "snapshot must wait";
  return {
    protocol: PROTOCOL,
    cursor: cursorAt(clock, family.today),
    today: family.today,
    now: doubted ? ownTime(family, moment) : now,
    doubtedDate: doubted,
    todayEndsAt: endOfDay(family),
    memberId: member.id,
    ...contents,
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
): Promise<Interest & { reply: Reply }> {
  const { database } = services;
  const read = (hasItsTurn: boolean): Promise<Found> =>
    database.read(async (tx) => {
      const head = await findHead(tx, request.tokenHash);
      if (!head) return callerWith(tx, request.tokenHash);
      return { ...head, reply: await familyReply(tx, head, request, services.now(), hasItsTurn) };
    });

  let mustWait = false;
  for (;;) {
    const found: Found = await (mustWait ? snapshots(database, () => read(true)) : read(false));
    if ("memberId" in found)
      return { topic: found.memberId, reply: withoutFamily(found.memberId, request, services.now()) };
    const { clock, member, reply }: Exclude<Found, Caller> = found;
    mustWait = reply === "snapshot must wait";
    if (reply === "family is behind") await writeFamily(services, member.familyId, async () => {}, request);
    if (typeof reply === "string") continue;
    // The reply waits for no lock.
    void noteRequest(services, clock, services.now());
    return { topic: member.familyId, childId: isParent(member) ? undefined : member.id, reply };
  }
}

export function hasNews({ reset, applied, removed, changes }: Reply): boolean {
  return reset || [applied, removed, ...Object.values(changes)].some(({ length }) => length > 0);
}

/** The text of a `SyncReply`. */
export function asJson({ changes, ...rest }: Reply): string {
  const lists = Object.entries(changes).map(([collection, records]) => `"${collection}":[${records.join()}]`);
  return `${JSON.stringify(rest).slice(0, -1)},"changes":{${lists.join()}}}`;
}

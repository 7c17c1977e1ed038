import { type Kysely, sql } from "kysely";

interface StoredChore {
  id: string;
  repeat: string;
  dueDate: string;
}

interface StoredOccurrence {
  id: string;
  date: string;
  childId?: string;
  handedOver?: boolean;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_PLANNED_AHEAD = 60;

/** A one-off chore takes the date and child that a move or hand-over gave only its occurrence. */
async function oneOffFields(
  db: Kysely<unknown>,
  familyId: string,
  chore: StoredChore,
): Promise<object | undefined> {
  const { rows } = await sql<{ data: string }>`
    select data from occurrences
    where "familyId" = ${familyId} and "choreId" = ${chore.id} and "originalDate" = ${chore.dueDate}`.execute(
    db,
  );
  if (!rows[0]) return undefined;
  const { id, date, childId, handedOver }: StoredOccurrence = JSON.parse(rows[0].data);
  if (date === chore.dueDate && !handedOver) return undefined;
  return {
    onlyId: id,
    dueDate: date,
    ...(handedOver && { assignment: "one", childId, childIds: [childId] }),
  };
}

/** A chore that began as a one-off far ahead has that day already, and must not be given it again. */
async function repeatingFields(
  db: Kysely<unknown>,
  familyId: string,
  chore: StoredChore,
  today: string,
): Promise<object | undefined> {
  const horizon = new Date(Date.parse(today) + DAYS_PLANNED_AHEAD * DAY_MS).toISOString().slice(0, 10);
  const { rows } = await sql<{ originalDate: string }>`
    select "originalDate" from occurrences
    where "familyId" = ${familyId} and "originalDate" > ${horizon} and "choreId" = ${chore.id}`.execute(db);
  return rows.length > 0 ? { leftOutDates: rows.map(({ originalDate }) => originalDate) } : undefined;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const families = await sql<{
    familyId: string;
    data: string;
  }>`select "familyId", data from families`.execute(db);
  for (const { familyId, data } of families.rows) {
    const { today }: { today: string } = JSON.parse(data);
    const chores = await sql<{ data: string }>`
      select data from chores where "familyId" = ${familyId} and state = 'active'`.execute(db);
    for (const row of chores.rows) {
      const chore: StoredChore & { childId?: string } = JSON.parse(row.data);
      const fields = await (chore.repeat === "none"
        ? oneOffFields(db, familyId, chore)
        : repeatingFields(db, familyId, chore, today));
      if (!fields) continue;
      const next = { ...chore, ...fields };
      await sql`
        update chores set data = ${JSON.stringify(next)}, "childId" = ${next.childId ?? null}
        where "familyId" = ${familyId} and id = ${chore.id}`.execute(db);
    }
  }
}

import { type Kysely, sql } from "kysely";

import type { DialectName } from "../migrate.ts";

async function stampVersions(db: Kysely<unknown>, dialect: DialectName): Promise<void> {
  const { schema } = db;
  const clocks = schema.alterTable("clocks");
  for (const column of ["stamp", "parent", "seenOn"])
    await clocks.addColumn(column, "text", (built) => built.notNull().defaultTo("")).execute();
  await clocks.addColumn("unstampedUntil", "integer", (built) => built.notNull().defaultTo(0)).execute();
  await clocks.addColumn("erasing", "text").execute();
  await sql`update clocks set "unstampedUntil" = version, "seenOn" = substr("dueAt", 1, 10)`.execute(db);
  await sql`create index "clocks_erasing" on clocks (erasing) where erasing is not null`.execute(db);

  await schema
    .createTable("journal")
    .addColumn("familyId", "text")
    .addColumn("date", "text")
    .addColumn("version", "integer")
    .addColumn("parent", "text")
    .addColumn("kinds", "text")
    .addColumn("removed", "text")
    .addPrimaryKeyConstraint("journal_key", ["familyId", "date", "version"])
    .$call((built) => (dialect === "sqlite" ? built.modifyEnd(sql`without rowid`) : built))
    .execute();
  await schema.dropTable("removals").execute();
}

/** Every night adds to each index of occurrences, so they keep those that lead to an id, a day or a version. */
async function thinIndexes(db: Kysely<unknown>): Promise<void> {
  for (const columns of ["status_date", "choreId_date", "originalDate", "undecided"])
    await db.schema.dropIndex(`occurrences_familyId_${columns}`).execute();
  await sql`create index "occurrences_undecided" on occurrences ("familyId", undecided, date, id) where undecided is not null`.execute(
    db,
  );
}

export async function up(db: Kysely<unknown>, dialect: DialectName): Promise<void> {
  await stampVersions(db, dialect);
  await thinIndexes(db);
}

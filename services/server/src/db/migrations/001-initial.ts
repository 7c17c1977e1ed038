import { type Kysely, sql } from "kysely";

import type { DialectName } from "../migrate.ts";

// A record is stored whole as JSON, beside the fields that queries name.
const RECORD_TABLES: Record<string, { columns: string[]; indexes: string[][] }> = {
  families: { columns: [], indexes: [] },
  members: { columns: ["role"], indexes: [] },
  allowances: { columns: ["childId"], indexes: [] },
  balances: { columns: ["childId"], indexes: [] },
  chores: { columns: ["state", "childId"], indexes: [["version"], ["state"]] },
  absences: { columns: ["until", "childId"], indexes: [] },
  goals: { columns: ["status", "childId"], indexes: [] },
  totals: { columns: ["month", "childId"], indexes: [["version"], ["month"]] },
  occurrences: {
    columns: ["status", "date", "choreId", "originalDate", "undecided", "childId"],
    indexes: [
      ["version"],
      ["status", "date"],
      ["date"],
      ["choreId", "date"],
      ["originalDate"],
      ["undecided"],
    ],
  },
  transactions: {
    columns: ["childId", "date", "seq", "refId", "type", "category", "search"],
    indexes: [["version"], ["childId", "date", "seq"]],
  },
};

/** Each plain table's primary key, and its other columns. */
const PLAIN_TABLES: Record<string, [string[], string[]]> = {
  clocks: [["familyId"], ["version", "resetVersion", "dueAt"]],
  accounts: [["id"], ["email", "displayName", "passwordHash"]],
  pins: [["memberId"], ["pinHash"]],
  tokens: [["hash"], ["memberId"]],
  tickets: [["hash"], ["memberId", "subject", "expiresAt"]],
  codes: [["code"], ["familyId", "wrongPins"]],
  commandKeys: [
    ["memberId", "key"],
    ["requestHash", "version"],
  ],
  removals: [["memberId", "collection", "id"], ["version"]],
  tries: [["subject"], ["count", "since"]],
};

// A payday rewrites these for thousands of families at once. Kept in the order of their keys, they share pages.
const KEPT_IN_KEY_ORDER = ["clocks", "families", "members", "allowances", "balances", "goals", "totals"];
const INTEGERS = ["version", "resetVersion", "seq", "wrongPins", "count"];

export async function up(db: Kysely<unknown>, dialect: DialectName): Promise<void> {
  const { schema } = db;
  const create = (table: string, key: string[], columns: string[]): Promise<void> =>
    [...key, ...columns]
      .reduce(
        (built, column) => built.addColumn(column, INTEGERS.includes(column) ? "integer" : "text"),
        schema.createTable(table),
      )
      .addPrimaryKeyConstraint(`${table}_key`, key as never[])
      .$call((built) =>
        dialect === "sqlite" && KEPT_IN_KEY_ORDER.includes(table)
          ? built.modifyEnd(sql`without rowid`)
          : built,
      )
      .execute();
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join("_"))
      .on(table)
      .columns(columns);

  for (const [table, { columns, indexes }] of Object.entries(RECORD_TABLES)) {
    await create(table, ["familyId", "id"], ["version", ...columns, "data"]);
    for (const indexed of indexes) await index(table, "familyId", ...indexed).execute();
  }
  for (const [table, [key, columns]] of Object.entries(PLAIN_TABLES)) await create(table, key, columns);

  for (const built of [
    // Ids that clients choose are unique among all families.
    ...["families", "members", "chores", "goals"].map((table) => index(table, "id").unique()),
    index("transactions", "id").unique().where(sql.ref("refId"), "is", null),
    index("transactions", "familyId", "refId").unique().where(sql.ref("refId"), "is not", null),
    index("accounts", "email").unique(),
    index("clocks", "dueAt", "familyId"),
    index("tokens", "memberId"),
    index("codes", "familyId"),
    index("commandKeys", "memberId", "version"),
    index("removals", "memberId", "version"),
    index("tries", "since"),
  ])
    await built.execute();
  if (dialect === "sqlite") await Promise.all(tellPlanner(db));
}

/** Without these figures SQLite walks all of a family's months in place of using the index. */
function tellPlanner(db: Kysely<unknown>): Promise<unknown>[] {
  return [
    sql`analyze sqlite_schema`,
    sql`insert into sqlite_stat1 values ('totals', 'totals', '90000 300 1'), ('totals', 'totals_familyId_month', '90000 300 2'), ('totals', 'totals_familyId_version', '90000 300 1')`,
    sql`analyze sqlite_schema`,
  ].map((statement) => statement.execute(db));
}

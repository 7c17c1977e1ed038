import type { Kysely } from "kysely";

// A record is stored whole as JSON, beside the fields that queries name. Each inner list is an index.
const RECORD_TABLES: Record<string, string[][]> = {
  families: [],
  members: [["role"]],
  allowances: [["childId"]],
  chores: [["state", "childId"]],
  occurrences: [
    ["status", "date"],
    ["date"],
    ["choreId", "date"],
    ["originalDate"],
    ["undecided"],
    ["childId"],
  ],
  absences: [["until", "childId"]],
  transactions: [["childId", "date", "seq"]],
  goals: [["status", "childId"]],
  totals: [["month", "childId"]],
  balances: [["childId"]],
};

/** Each plain table's primary key, and its other columns. */
const PLAIN_TABLES: Record<string, [string[], string[]]> = {
  clocks: [["familyId"], ["version", "resetVersion", "dueAt"]],
  accounts: [["id"], ["email", "displayName", "passwordHash"]],
  pins: [["memberId"], ["pinHash"]],
  tokens: [["hash"], ["memberId"]],
  codes: [["code"], ["familyId", "wrongPins"]],
  commandKeys: [
    ["memberId", "key"],
    ["requestHash", "version"],
  ],
  removals: [["memberId", "collection", "id"], ["version"]],
  tries: [["subject"], ["count", "since"]],
};

const INTEGERS = ["version", "resetVersion", "seq", "wrongPins", "count"];
const typeOf = (column: string): "integer" | "text" => (INTEGERS.includes(column) ? "integer" : "text");

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const create = (table: string, key: string[], columns: string[]): Promise<void> =>
    [...new Set([...key, ...columns])]
      .reduce((built, column) => built.addColumn(column, typeOf(column)), schema.createTable(table))
      .addPrimaryKeyConstraint(`${table}_key`, key as never[])
      .execute();
  const index = (table: string, columns: string[], isUnique = false): Promise<void> => {
    const built = schema
      .createIndex([table, ...columns].join("_"))
      .on(table)
      .columns(columns);
    return (isUnique ? built.unique() : built).execute();
  };

  for (const [table, indexes] of Object.entries(RECORD_TABLES)) {
    const ledgerColumns = table === "transactions" ? ["refId", "type", "category", "search"] : [];
    await create(table, ["id"], ["familyId", "version", ...indexes.flat(), ...ledgerColumns, "data"]);
    for (const columns of [["version"], ...indexes]) await index(table, ["familyId", ...columns]);
  }
  for (const [table, [key, columns]] of Object.entries(PLAIN_TABLES)) await create(table, key, columns);
  await index("transactions", ["refId"], true);
  await index("accounts", ["email"], true);
  await index("clocks", ["dueAt"]);
  await index("tokens", ["memberId"]);
  await index("codes", ["familyId"]);
  await index("commandKeys", ["memberId", "version"]);
  await index("removals", ["memberId", "version"]);
}

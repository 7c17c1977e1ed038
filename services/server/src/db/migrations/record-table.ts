import type { Kysely } from "kysely";

/** A table for a kind of record. Each index begins with the family. Released migrations depend on what this makes. */
export async function createRecordTable(
  { schema }: Kysely<unknown>,
  table: string,
  columns: string[],
  indexes: string[][] = [],
  key = ["id"],
): Promise<void> {
  await ["familyId", "id", "version", ...columns, "data"]
    .reduce(
      (built, column) => built.addColumn(column, column === "version" ? "integer" : "text"),
      schema.createTable(table),
    )
    .addPrimaryKeyConstraint(`${table}_key`, ["familyId", ...key] as never[])
    .execute();
  for (const indexed of indexes.map((each) => ["familyId", ...each]))
    await schema
      .createIndex([table, ...indexed].join("_"))
      .on(table)
      .columns(indexed)
      .execute();
}

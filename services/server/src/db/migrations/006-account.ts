import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("purchases")
    .addColumn("hash", "text")
    .addColumn("familyId", "text")
    .addPrimaryKeyConstraint("purchases_key", ["hash"])
    .execute();
  await schema.createIndex("purchases_familyId").on("purchases").column("familyId").execute();
}

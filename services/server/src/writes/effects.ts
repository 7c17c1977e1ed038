import { COLLECTIONS, type Effect, kindOf, refuse } from "@pocket/rules";

import { signOut } from "../auth/tokens.ts";
import type { Tx } from "../db/tables.ts";
import { findRecords } from "../store/records.ts";

const CHILD_RECORDS = COLLECTIONS.filter((collection) => kindOf(collection).whenChildIsDeleted === "erased");

export async function eraseAccount(tx: Tx, memberId: string): Promise<void> {
  for (const table of ["pins", "tickets", "commandKeys", "removals"] as const) {
    await tx.deleteFrom(table).where("memberId", "=", memberId).execute();
  }
  await tx.deleteFrom("accounts").where("id", "=", memberId).execute();
  await tx.updateTable("tokens").set({ memberId: null }).where("memberId", "=", memberId).execute();
}

export async function applyEffect(
  tx: Tx,
  familyId: string,
  version: number,
  effect: Effect,
): Promise<unknown> {
  switch (effect.kind) {
    case "registerCode": {
      const insert = tx.insertInto("codes").values({ code: effect.code, familyId, wrongPins: 0 });
      const stored = await insert
        .onConflict((conflict) => conflict.doNothing())
        .returning("code")
        .executeTakeFirst();
      return stored ?? refuse("code_in_use");
    }
    case "clearPin":
      return tx.deleteFrom("pins").where("memberId", "=", effect.memberId).execute();
    case "signOut":
      return signOut(tx, effect.memberId);
    case "eraseMember": {
      for (const table of CHILD_RECORDS) {
        await tx
          .deleteFrom(table)
          .where("familyId", "=", familyId)
          .where("childId", "=", effect.memberId)
          .execute();
      }
      await tx
        .deleteFrom("news")
        .where("familyId", "=", familyId)
        .where("readerId", "=", effect.memberId)
        .execute();
      await eraseAccount(tx, effect.memberId);
      // Every device starts over from a snapshot, so no list of the erased ids has to be kept.
      const remaining = tx.selectFrom("members").select("id").where("familyId", "=", familyId);
      await tx.deleteFrom("removals").where("memberId", "in", remaining).execute();
      return tx
        .updateTable("clocks")
        .set({ resetVersion: version })
        .where("familyId", "=", familyId)
        .execute();
    }
    case "eraseFamily":
      for (const { id } of await findRecords(tx, familyId, "members")) await eraseAccount(tx, id);
      for (const table of [...COLLECTIONS, "codes", "clocks"] as const) {
        await tx.deleteFrom(table).where("familyId", "=", familyId).execute();
      }
      return undefined;
  }
}

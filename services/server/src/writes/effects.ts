import { type Effect, refuse } from "@pocket/rules";

import { signOut } from "../auth/tokens.ts";
import type { Tx } from "../db/tables.ts";
import { findRecords } from "../store/records.ts";
import { beginErasure } from "./erasure.ts";

export async function eraseAccount(tx: Tx, memberId: string): Promise<void> {
  for (const table of ["pins", "tickets"] as const) {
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
    case "eraseMember":
      await eraseAccount(tx, effect.memberId);
      return beginErasure(tx, familyId, version, effect.memberId);
    case "eraseFamily":
      for (const { id } of await findRecords(tx, familyId, "members")) await eraseAccount(tx, id);
      for (const table of ["codes", "purchases"] as const)
        await tx.deleteFrom(table).where("familyId", "=", familyId).execute();
      return beginErasure(tx, familyId, version, familyId);
  }
}

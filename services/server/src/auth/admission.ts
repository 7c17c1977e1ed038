import { randomUUID } from "node:crypto";

import {
  type AccountInput,
  admitCoparent,
  type Family,
  liveCode,
  type Member,
  refuse,
  refuseField,
  type SignedIn,
  type Witness,
} from "@pocket/rules";
import type { FastifyRequest } from "fastify";

import type { Tables, Tx } from "../db/tables.ts";
import { doubtedDate } from "../payday/catch-up.ts";
import { ownTime } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { findRecords, requireRecord } from "../store/records.ts";
import { deviceDateOf } from "../sync/headers.ts";
import { applyEffect } from "../writes/effects.ts";
import { finishErasure } from "../writes/erasure.ts";
import type { FamilyWrite } from "../writes/attempt.ts";
import { writeFamily } from "../writes/write.ts";
import { issueToken } from "./tokens.ts";
import { codeLimits, limitTries } from "./tries.ts";

type NewAccount = Omit<Tables["accounts"], "id">;

export const unknownCode = (): never => refuseField("code", "unknown_code");

/** The family of a live code, and its child unless it is the invitation. */
export function lookUpCode(
  services: Services,
  code: string,
  request: FastifyRequest,
): Promise<{ family: Family; child?: Member }> {
  return limitTries(services, codeLimits(request.ip), "unknown_code", () =>
    services.database.read(async (tx) => {
      const { familyId } =
        (await tx.selectFrom("codes").selectAll().where("code", "=", code).executeTakeFirst()) ??
        unknownCode();
      const family = await requireRecord(tx, familyId, "families", familyId);
      const moment = services.now();
      // No code expires by a date that is doubted.
      const isDoubted = doubtedDate(family, moment, { deviceDate: deviceDateOf(request) });
      const now = isDoubted ? ownTime(family, moment) : moment.toISOString();
      const { childId } = liveCode(family, code, now) ?? unknownCode();
      return { family, child: childId ? await requireRecord(tx, familyId, "members", childId) : undefined };
    }),
  );
}

/** With `SIGN_UP=first`, the first family closes the server to all who have no invitation. */
export async function requireOpenSignUp({ signUp }: Services, tx: Tx): Promise<void> {
  if (signUp === "first" && (await tx.selectFrom("clocks").select("familyId").limit(1).executeTakeFirst()))
    refuse("invitation_needed");
}

export async function openAccount(tx: Tx, account: NewAccount): Promise<SignedIn> {
  const stored = await tx
    .insertInto("accounts")
    .values({ ...account, id: randomUUID() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return stored ? issueToken(tx, stored.id) : refuseField("email", "email_taken");
}

/** It has nobody but its owner. */
export async function isEmptyFamily(tx: Tx, familyId: string): Promise<boolean> {
  return (await findRecords(tx, familyId, "members")).length === 1;
}

/** The owner's account goes with it. */
async function eraseEmptyFamily(tx: Tx, familyId: string): Promise<void> {
  // The lock keeps a child from being added meanwhile.
  await tx.updateTable("clocks").set({ familyId }).where("familyId", "=", familyId).execute();
  if (!(await isEmptyFamily(tx, familyId))) refuse("has_family");
  await applyEffect(tx, familyId, 0, { kind: "eraseFamily" });
}

/**
 * Opens an account as the co-parent, in the step that uses up the invitation. One who comes from an empty family
 * gets a new id, so that no device takes what it holds of that family for this one's.
 */
export async function openInvitedAccount(
  services: Services,
  familyId: string,
  invitation: AccountInput<"joinAsCoparent">,
  { emptyFamilyId, ...account }: NewAccount & { emptyFamilyId?: string },
  witness: Witness,
): Promise<SignedIn> {
  const open = async ({ tx, apply }: FamilyWrite): Promise<SignedIn> => {
    if (emptyFamilyId) await eraseEmptyFamily(tx, emptyFamilyId);
    const opened = await openAccount(tx, account);
    await apply((scope) => admitCoparent(scope, invitation, { ...account, id: opened.memberId }));
    return opened;
  };
  const signedIn = await writeFamily(services, familyId, open, witness);
  if (emptyFamilyId) await finishErasure(services.database, emptyFamilyId);
  return signedIn;
}

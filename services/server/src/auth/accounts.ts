import { hash, verify } from "@node-rs/argon2";
import { refuse, refuseField } from "@pocket/rules";
import type { FastifyRequest } from "fastify";

import type { Tables } from "../db/tables.ts";
import type { Services } from "../services.ts";
import { type Caller, requireCaller, signOut } from "./tokens.ts";
import { limitTries, passwordLimits } from "./tries.ts";

export function findAccount(
  { database }: Services,
  column: "id" | "email",
  value: string,
): Promise<Tables["accounts"] | undefined> {
  return database.read((tx) =>
    tx.selectFrom("accounts").selectAll().where(column, "=", value).executeTakeFirst(),
  );
}

/** The caller, who must be a parent with or without a family. */
export async function requireAccount(
  services: Services,
  request: FastifyRequest,
): Promise<Tables["accounts"] & Caller> {
  const caller = await requireCaller(services, request);
  const account = await findAccount(services, "id", caller.memberId);
  return { ...caller, ...(account ?? refuse(caller.member ? "parents_only" : "deleted")) };
}

export function requirePassword(
  services: Services,
  { email, passwordHash }: Tables["accounts"],
  password: string,
  ip: string,
): Promise<void> {
  return limitTries(services, passwordLimits(email, passwordHash, ip), "wrong_password", async () => {
    if (!(await verify(passwordHash, password))) refuseField("currentPassword", "wrong_password");
  });
}

export async function requireAccountWithoutFamily(
  services: Services,
  request: FastifyRequest,
): Promise<Tables["accounts"]> {
  const account = await requireAccount(services, request);
  return account.member ? refuse("has_family") : account;
}

/** Signs out every device of the account but the one that holds `keptToken`. Returns whether the account exists. */
export async function setPassword(
  { database }: Pick<Services, "database">,
  email: string,
  password: string,
  keptToken?: string,
): Promise<boolean> {
  const passwordHash = await hash(password);
  const account = await database.write(async (tx) => {
    const changed = await tx
      .updateTable("accounts")
      .set({ passwordHash })
      .where("email", "=", email)
      .returning("id")
      .executeTakeFirst();
    if (!changed) return undefined;
    await signOut(tx, changed.id, keptToken);
    const member = await tx
      .selectFrom("members")
      .select("familyId")
      .where("id", "=", changed.id)
      .executeTakeFirst();
    return { ...changed, ...member };
  });
  // Waiting syncs check their token again when they wake.
  if (account) await database.announce([account.familyId ?? account.id]);
  return account !== undefined;
}

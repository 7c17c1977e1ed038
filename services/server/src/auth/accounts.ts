import { hash } from "@node-rs/argon2";
import { refuse } from "@pocket/rules";
import type { FastifyRequest } from "fastify";

import type { Tables } from "../db/tables.ts";
import type { Services } from "../services.ts";
import { requireCaller, signOut } from "./tokens.ts";

export function findAccount(
  { database }: Services,
  column: "id" | "email",
  value: string,
): Promise<Tables["accounts"] | undefined> {
  return database.read((tx) =>
    tx.selectFrom("accounts").selectAll().where(column, "=", value).executeTakeFirst(),
  );
}

export async function requireAccountWithoutFamily(
  services: Services,
  request: FastifyRequest,
): Promise<Tables["accounts"]> {
  const { memberId, member } = await requireCaller(services, request);
  if (member) refuse(member.role === "child" ? "parents_only" : "has_family");
  return (await findAccount(services, "id", memberId)) ?? refuse("deleted");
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

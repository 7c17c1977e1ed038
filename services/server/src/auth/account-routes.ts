import { randomUUID } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";
import { ACCOUNT_INPUTS, foundFamily, LIMITS, refuse, refuseField } from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Tables } from "../db/tables.ts";
import { eraseAccount } from "../family/effects.ts";
import { read } from "../http/input.ts";
import { dateInZone, nextDueAt, requireZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { storeChanges } from "../store/records.ts";
import { issueToken, requireCaller } from "./tokens.ts";
import { limitTries } from "./tries.ts";

const OK = { ok: true };

function findAccount(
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
  keptToken = "",
): Promise<boolean> {
  const passwordHash = await hash(password);
  return database.write(async (tx) => {
    const account = await tx
      .updateTable("accounts")
      .set({ passwordHash })
      .where("email", "=", email)
      .returning("id")
      .executeTakeFirst();
    if (account)
      await tx
        .deleteFrom("tokens")
        .where("memberId", "=", account.id)
        .where("hash", "!=", keptToken)
        .execute();
    return account !== undefined;
  });
}

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  app.post("/auth/email", async ({ body }) => {
    const input = read(ACCOUNT_INPUTS.emailAuth, body);
    const { email, password } = input;
    if (input.mode === "signIn") {
      return limitTries(services, `password/${email}`, "wrong_credentials", async () => {
        const account = await findAccount(services, "email", email);
        if (!account || !(await verify(account.passwordHash, password))) refuse("wrong_credentials");
        return database.write((tx) => issueToken(tx, account.id));
      });
    }
    const displayName =
      input.displayName || [...email.replace(/@.*/, "")].slice(0, LIMITS.nameLength).join("");
    const account = { id: randomUUID(), email, displayName, passwordHash: await hash(password) };
    return database.write(async (tx) => {
      const stored = await tx
        .insertInto("accounts")
        .values(account)
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst();
      return stored ? issueToken(tx, stored.id) : refuseField("email", "email_taken");
    });
  });

  app.post("/auth/sign-out", async (request) => {
    const { tokenHash } = await requireCaller(services, request);
    await database.write((tx) => tx.deleteFrom("tokens").where("hash", "=", tokenHash).execute());
    return OK;
  });

  app.post("/auth/password", async (request) => {
    const { memberId, tokenHash } = await requireCaller(services, request);
    const { email, passwordHash } = (await findAccount(services, "id", memberId)) ?? refuse("parents_only");
    const { currentPassword, password } = read(ACCOUNT_INPUTS.changePassword, request.body);
    await limitTries(services, `password/${email}`, "wrong_password", async () => {
      if (!(await verify(passwordHash, currentPassword))) refuseField("currentPassword", "wrong_password");
    });
    await setPassword(services, email, password, tokenHash);
    return OK;
  });

  app.delete("/account", async (request) => {
    const { id } = await requireAccountWithoutFamily(services, request);
    await database.write((tx) => eraseAccount(tx, id));
    await database.scrub();
    return OK;
  });

  app.post("/families", async (request) => {
    const account = await requireAccountWithoutFamily(services, request);
    const input = read(ACCOUNT_INPUTS.createFamily, request.body);
    requireZone(input.timeZone);
    const now = services.now();
    const { family, owner } = foundFamily(input, account, dateInZone(input.timeZone, now), now.toISOString());
    await database.write(async (tx) => {
      await storeChanges(tx, family.id, 1, [
        { collection: "families", id: family.id, after: family },
        { collection: "members", id: owner.id, after: owner },
      ]);
      await tx
        .insertInto("clocks")
        .values({ familyId: family.id, version: 1, resetVersion: 1, dueAt: nextDueAt(family) })
        .execute();
    });
    await database.announce(account.id);
    return OK;
  });
}

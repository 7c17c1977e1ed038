import { randomUUID } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";
import { ACCOUNT_INPUTS, type Change, foundFamily, LIMITS, refuse, refuseField } from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { eraseAccount } from "../writes/effects.ts";
import { read } from "../http/input.ts";
import { dateInZone, nextDueAt, readZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { storeChanges } from "../store/changes.ts";
import { findAccount, requireAccountWithoutFamily } from "./accounts.ts";
import { issueToken, requireCaller } from "./tokens.ts";
import { limitTries, passwordLimits } from "./tries.ts";

const OK = { ok: true };

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  app.post("/auth/email", async ({ body, ip }) => {
    const input = read(ACCOUNT_INPUTS.emailAuth, body);
    const { email, password } = input;
    if (input.mode === "signIn") {
      return limitTries(services, passwordLimits(email, ip), "wrong_credentials", async () => {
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

  app.delete("/account", async (request) => {
    const { id } = await requireAccountWithoutFamily(services, request);
    await database.write((tx) => eraseAccount(tx, id));
    await database.scrub();
    return OK;
  });

  app.post("/families", async (request) => {
    const account = await requireAccountWithoutFamily(services, request);
    const input = read(ACCOUNT_INPUTS.createFamily, request.body);
    input.timeZone = readZone(input.timeZone);
    const now = services.now();
    const { family, owner } = foundFamily(input, account, dateInZone(input.timeZone, now), now.toISOString());
    await database.write(async (tx) => {
      const changes: Change[] = [
        { collection: "families", id: family.id, after: family },
        { collection: "members", id: owner.id, after: owner },
      ];
      await storeChanges(tx, [{ familyId: family.id, version: 1, changes }]);
      await tx
        .insertInto("clocks")
        .values({ familyId: family.id, version: 1, resetVersion: 1, dueAt: nextDueAt(family) })
        .execute();
    });
    await database.announce([account.id]);
    return OK;
  });
}

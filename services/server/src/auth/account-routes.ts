import { hash, verify } from "@node-rs/argon2";
import {
  ACCOUNT_INPUTS,
  type AccountInfo,
  foundFamily,
  LIMITS,
  refuse,
  refuseField,
  type SignedIn,
} from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { eraseAccount } from "../writes/effects.ts";
import { read } from "../http/input.ts";
import { dateInZone, readZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { deviceDateOf } from "../sync/headers.ts";
import { storeNewFamily } from "../writes/store-versions.ts";
import { findAccount, requireAccount, requireAccountWithoutFamily, requirePassword } from "./accounts.ts";
import { lookUpCode, openAccount, openInvitedAccount, requireOpenSignUp } from "./admission.ts";
import { issueToken, requireCaller } from "./tokens.ts";
import { countTry, limitTries, passwordLimits, signUpLimits } from "./tries.ts";

const OK = { ok: true };

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  async function signIn(email: string, password: string, ip: string): Promise<SignedIn> {
    const { id = "", passwordHash = "" } = (await findAccount(services, "email", email)) ?? {};
    await limitTries(services, passwordLimits(email, passwordHash, ip), "wrong_credentials", async () => {
      if (!id || !(await verify(passwordHash, password))) refuse("wrong_credentials");
    });
    return database.write(async (tx) => {
      // The password may have been reset while this try waited for its turn.
      const same = tx
        .selectFrom("accounts")
        .select("id")
        .where("id", "=", id)
        .where("passwordHash", "=", passwordHash);
      return (await same.executeTakeFirst()) ? issueToken(tx, id) : refuse("wrong_credentials");
    });
  }

  app.post("/auth/email", async (request): Promise<SignedIn> => {
    const { body, ip } = request;
    const input = read(ACCOUNT_INPUTS.emailAuth, body);
    const { email, password } = input;
    if (input.mode === "signIn") return signIn(email, password, ip);
    const { code, locale } = input;
    await countTry(services, signUpLimits(ip));
    const displayName =
      input.displayName || [...email.replace(/@.*/, "")].slice(0, LIMITS.nameLength).join("");
    const account = { email, displayName, passwordHash: await hash(password) };
    if (code) {
      const { family } = await lookUpCode(services, code, request);
      return openInvitedAccount(services, family.id, { code, locale }, account, {
        deviceDate: deviceDateOf(request),
      });
    }
    return database.write(async (tx) => {
      await requireOpenSignUp(services, tx);
      return openAccount(tx, account);
    });
  });

  app.get("/account", async (request): Promise<AccountInfo> => {
    const { email } = await requireAccount(services, request);
    return { email };
  });

  app.patch("/account", async (request) => {
    const account = await requireAccount(services, request);
    const { currentPassword, email } = read(ACCOUNT_INPUTS.changeEmail, request.body);
    await requirePassword(services, account, currentPassword, request.ip);
    // Like signing up, this tells whether an email has an account.
    await countTry(services, signUpLimits(request.ip));
    await database.write(async (tx) => {
      const holder = await tx
        .selectFrom("accounts")
        .select("id")
        .where("email", "=", email)
        .executeTakeFirst();
      if (holder && holder.id !== account.id) refuseField("email", "email_taken");
      await tx.updateTable("accounts").set({ email }).where("id", "=", account.id).execute();
      // A reset code that went to the old address must open nothing.
      await tx.deleteFrom("tickets").where("memberId", "=", account.id).execute();
    });
    return OK;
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
      await requireOpenSignUp(services, tx);
      await storeNewFamily(tx, family, owner);
    });
    await database.announce([account.id]);
    return OK;
  });
}

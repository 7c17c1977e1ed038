import { hash, verify } from "@node-rs/argon2";
import {
  ACCOUNT_INPUTS,
  admitCoparent,
  endCode,
  type FoundCode,
  type JoinedChild,
  type JoinedFamily,
  liveCode,
  refuse,
  refuseField,
  WRONG_PINS_A_CODE,
} from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { deviceDateOf } from "../sync/headers.ts";
import type { FamilyWrite } from "../writes/attempt.ts";
import { writeFamily } from "../writes/write.ts";
import { read } from "../http/input.ts";
import type { Services } from "../services.ts";
import { requireAccount } from "./accounts.ts";
import { isEmptyFamily, lookUpCode, openInvitedAccount, unknownCode } from "./admission.ts";
import { issueToken } from "./tokens.ts";

export function joinRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  app.post("/auth/code", async (request): Promise<FoundCode> => {
    const { code } = read(ACCOUNT_INPUTS.lookUpCode, request.body);
    const { family, child } = await lookUpCode(services, code, request);
    return child
      ? { displayName: child.displayName, hasPin: child.hasPin ?? false }
      : { displayName: family.name, hasPin: false, invitation: true };
  });

  app.post("/auth/join", async (request): Promise<JoinedChild> => {
    const witness = { deviceDate: deviceDateOf(request) };
    const { code, pinHash, locale } = read(ACCOUNT_INPUTS.joinAsChild, request.body);
    const { child = unknownCode() } = await lookUpCode(services, code, request);
    const { familyId, displayName, color } = child;
    // The try is counted before the slow comparison, so parallel guesses get no more than five.
    const { wrongPins, pin } = await database.write(async (tx) => {
      const count = tx
        .updateTable("codes")
        .set((row) => ({ wrongPins: row("wrongPins", "+", 1) }))
        .where("code", "=", code);
      const counted = (await count.returning("wrongPins").executeTakeFirst()) ?? unknownCode();
      return {
        ...counted,
        pin: await tx
          .selectFrom("pins")
          .select("pinHash")
          .where("memberId", "=", child.id)
          .executeTakeFirst(),
      };
    });
    const triesLeft = WRONG_PINS_A_CODE - wrongPins;
    if (triesLeft < 0) refuse("code_locked");
    if (pin && !(await verify(pin.pinHash, pinHash))) {
      if (triesLeft > 0) refuseField("pin", "wrong_pin", { triesLeft });
      await writeFamily(
        services,
        familyId,
        ({ apply }) => apply((scope) => endCode(scope, child.id)),
        witness,
      );
      refuse("code_locked");
    }

    const chosen = pin ? undefined : { memberId: child.id, pinHash: await hash(pinHash) };
    const admit = async ({ tx, apply }: FamilyWrite): Promise<JoinedChild> => {
      await apply(({ draft, family, now }) => {
        if (!liveCode(family, code, now)) unknownCode();
        const member = draft.require("members", child.id);
        // Another device has chosen the PIN meanwhile.
        if (chosen && member.hasPin) refuseField("pin", "wrong_pin", { triesLeft });
        draft.update("members", member, { hasPin: true, locale: locale ?? member.locale });
      });
      if (chosen) await tx.insertInto("pins").values(chosen).execute();
      await tx
        .updateTable("codes")
        .set((row) => ({ wrongPins: row("wrongPins", "-", 1) }))
        .where("code", "=", code)
        .execute();
      return { ...(await issueToken(tx, child.id)), displayName, color };
    };
    return writeFamily(services, familyId, admit, witness);
  });

  app.post("/families/join", async (request): Promise<JoinedFamily> => {
    const { id, member, email, displayName, passwordHash } = await requireAccount(services, request);
    if (member && !(await database.read((tx) => isEmptyFamily(tx, member.familyId)))) refuse("has_family");
    const input = read(ACCOUNT_INPUTS.joinAsCoparent, request.body);
    const { family } = await lookUpCode(services, input.code, request);
    const witness = { deviceDate: deviceDateOf(request) };
    if (!member) {
      await writeFamily(
        services,
        family.id,
        ({ apply }) => apply((scope) => admitCoparent(scope, input, { id, displayName })),
        witness,
      );
      await database.announce([id]);
      return { ok: true };
    }
    if (member.familyId === family.id) refuse("has_family");
    const account = { email, displayName: member.displayName, passwordHash, emptyFamilyId: member.familyId };
    return { ok: true, ...(await openInvitedAccount(services, family.id, input, account, witness)) };
  });
}

import { hash, verify } from "@node-rs/argon2";
import {
  ACCOUNT_INPUTS,
  admitCoparent,
  type CodeInfo,
  endCode,
  liveCode,
  type Member,
  refuse,
  refuseField,
  WRONG_PINS_A_CODE,
} from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { writeFamily } from "../writes/write.ts";
import { read } from "../http/input.ts";
import type { Services } from "../services.ts";
import { requireRecord } from "../store/records.ts";
import { requireAccountWithoutFamily } from "./accounts.ts";
import { issueToken } from "./tokens.ts";
import { codeLimits, limitTries } from "./tries.ts";

const unknownCode = (): never => refuseField("code", "unknown_code");

export function joinRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  const lookUp = (code: string, ip: string): Promise<{ familyId: string; child?: Member }> =>
    limitTries(services, codeLimits(ip), "unknown_code", () =>
      database.read(async (tx) => {
        const { familyId } =
          (await tx.selectFrom("codes").selectAll().where("code", "=", code).executeTakeFirst()) ??
          unknownCode();
        const family = await requireRecord(tx, familyId, "families", familyId);
        const { childId } = liveCode(family, code, services.now().toISOString()) ?? unknownCode();
        return {
          familyId,
          child: childId ? await requireRecord(tx, familyId, "members", childId) : undefined,
        };
      }),
    );

  app.post("/auth/code", async ({ body, ip }): Promise<CodeInfo> => {
    const { child = unknownCode() } = await lookUp(read(ACCOUNT_INPUTS.lookUpCode, body).code, ip);
    return { displayName: child.displayName, hasPin: child.hasPin ?? false };
  });

  app.post("/auth/join", async ({ body, ip }) => {
    const { code, pinHash } = read(ACCOUNT_INPUTS.joinAsChild, body);
    const { familyId, child = unknownCode() } = await lookUp(code, ip);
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
      await writeFamily(services, familyId, ({ apply }) => apply((scope) => endCode(scope, child.id)));
      refuse("code_locked");
    }

    const chosen = pin ? undefined : { memberId: child.id, pinHash: await hash(pinHash) };
    return writeFamily(services, familyId, async ({ tx, apply }) => {
      await apply(({ draft, family, now }) => {
        if (!liveCode(family, code, now)) unknownCode();
        const member = draft.require("members", child.id);
        // Another device has chosen the PIN meanwhile.
        if (chosen && member.hasPin) refuseField("pin", "wrong_pin", { triesLeft });
        draft.update("members", member, { hasPin: true });
      });
      if (chosen) await tx.insertInto("pins").values(chosen).execute();
      await tx
        .updateTable("codes")
        .set((row) => ({ wrongPins: row("wrongPins", "-", 1) }))
        .where("code", "=", code)
        .execute();
      return issueToken(tx, child.id);
    });
  });

  app.post("/families/join", async (request) => {
    const account = await requireAccountWithoutFamily(services, request);
    const input = read(ACCOUNT_INPUTS.joinAsCoparent, request.body);
    const { familyId } = await lookUp(input.code, request.ip);
    await writeFamily(services, familyId, ({ apply }) =>
      apply((scope) => admitCoparent(scope, input, account)),
    );
    await database.announce([account.id]);
    return { ok: true };
  });
}

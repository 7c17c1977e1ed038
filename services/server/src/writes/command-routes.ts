import { randomUUID } from "node:crypto";

import {
  checkInput,
  COMMAND_NAMES,
  commandIdOf,
  type CommandName,
  commandNamed,
  fields,
  IDEMPOTENCY_HEADER,
  MADE_ON_HEADER,
  type PlanId,
  refuse,
  requireRole,
  runCommand,
} from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { requireMember, sha256 } from "../auth/tokens.ts";
import { codeLimits, limitTries } from "../auth/tries.ts";
import { runPrepared } from "../db/prepared.ts";
import { read, readPathId } from "../http/input.ts";
import { readZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { writeFamily } from "./write.ts";

const idempotencyKey = fields.requiredText(200);

async function perform(services: Services, name: CommandName, request: FastifyRequest): Promise<unknown> {
  const { id: memberId, familyId, role } = await requireMember(services, request);
  requireRole(name, { role });
  const params = request.params as Record<string, string>;
  for (const id of Object.values(params)) readPathId(id);
  const { input: schema, needs = [] } = commandNamed(name);
  const input = read(schema, { ...(request.body as object), ...params });
  const sentKey = read(idempotencyKey, request.headers[IDEMPOTENCY_HEADER] ?? randomUUID());
  const madeOn = checkInput(fields.day, request.headers[MADE_ON_HEADER]);

  if (needs.includes("time zone") && input.timeZone) input.timeZone = readZone(String(input.timeZone));
  const paidPlan = needs.includes("receipt")
    ? await services.checkReceipt(input.planId as PlanId, String(input.receipt))
    : undefined;
  const requestHash = sha256(name + JSON.stringify(input));

  const write = (): Promise<unknown> =>
    writeFamily(services, familyId, async ({ tx, version, apply }) => {
      const row = { memberId, key: sentKey, requestHash, version };
      const { numAffectedRows } = await runPrepared(tx, "command key", Object.values(row), () =>
        tx
          .insertInto("commandKeys")
          .values(row)
          .onConflict((conflict) => conflict.doNothing())
          .compile(),
      );
      if (!numAffectedRows) {
        const earlier = await tx
          .selectFrom("commandKeys")
          .select("requestHash")
          .where("memberId", "=", memberId)
          .where("key", "=", sentKey)
          .executeTakeFirstOrThrow();
        return earlier.requestHash === requestHash || refuse("key_reused");
      }
      return apply((scope) =>
        runCommand(name, input as never, {
          ...scope,
          actor: scope.draft.require("members", memberId),
          commandId: commandIdOf(memberId, sentKey),
          madeOn: madeOn.ok ? madeOn.value : scope.today,
          paidPlan,
        }),
      );
    });
  // Registering a code tells whether it is in use, so it is limited like trying one.
  return needs.includes("join code") && input.joinCode
    ? limitTries(services, codeLimits(request.ip), "code_in_use", write)
    : write();
}

export function commandRoutes(app: FastifyInstance, services: Services): void {
  for (const name of COMMAND_NAMES) {
    const { method, path } = commandNamed(name);
    app.route({
      method,
      url: path,
      handler: (request) => perform(services, name, request).then(() => ({ ok: true })),
    });
  }
}

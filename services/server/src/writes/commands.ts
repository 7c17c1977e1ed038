import {
  checkInput,
  commandIdOf,
  type CommandName,
  commandNamed,
  type Day,
  fields,
  isParent,
  type Member,
  type PaidPlan,
  type PlanId,
  refuse,
  Refused,
  requireCurrency,
  requireRole,
  runCommand,
} from "@pocket/rules";

import { sha256 } from "../auth/tokens.ts";
import { codeLimits, limitTries } from "../auth/tries.ts";
import { read, readPathId } from "../http/input.ts";
import { readZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { redeemReceipt } from "../subscription/receipts.ts";
import { claimKeys, releaseKey } from "./keys.ts";
import type { FamilyWrite } from "./attempt.ts";
import { writeInGroup } from "./write.ts";

const idempotencyKey = fields.requiredText(200);

export interface Sender {
  member: Member;
  ip: string;
  deviceDate?: Day;
}

/** A command as it came, by its own route or in a batch. */
export interface Asked {
  name: CommandName;
  input: Record<string, unknown>;
  key: unknown;
  madeOn?: unknown;
  currency?: string;
}

export interface Checked extends Asked {
  key: string;
  madeOn?: Day;
  requestHash: string;
  paidPlan?: PaidPlan;
}

/** Rolls back a transaction in which every command was refused. */
class AllRefused {
  constructor(readonly refusals: Refused[]) {}
}

export function checkCommand({ member }: Sender, asked: Asked): Checked {
  const { name } = asked;
  requireRole(name, member);
  const { path, input: schema, needs = [] } = commandNamed(name);
  for (const [, field = ""] of path.matchAll(/:(\w+)/g)) readPathId(asked.input[field] as string);
  const input = read(schema, asked.input);
  const key = read(idempotencyKey, asked.key);
  const madeOn = checkInput(fields.day, asked.madeOn);
  if (needs.includes("time zone") && input.timeZone) input.timeZone = readZone(String(input.timeZone));
  const requestHash = sha256(name + JSON.stringify(input));
  return { ...asked, input, key, madeOn: madeOn.ok ? madeOn.value : undefined, requestHash };
}

function run({ apply }: FamilyWrite, memberId: string, command: Checked): Promise<void> {
  const { name, input, key, madeOn, currency, paidPlan } = command;
  return apply((scope) => {
    requireCurrency(scope.family, input, currency);
    runCommand(name, input as never, {
      ...scope,
      actor: scope.draft.get("members", memberId) ?? refuse("deleted"),
      commandId: commandIdOf(memberId, key),
      madeOn: madeOn ?? scope.today,
      paidPlan,
    });
  });
}

/**
 * Runs commands with different keys in order, in one transaction, and gives the refusal of each that was refused.
 * What is found only on storing, such as an id that another family uses, is thrown for them all.
 */
export async function performTogether(
  services: Services,
  { member, deviceDate }: Sender,
  commands: Checked[],
): Promise<(Refused | undefined)[]> {
  const { id: memberId, familyId } = member;
  const confirms = isParent(member) && !deviceDate && commands[0]?.name === "runAllowances";

  async function work(write: FamilyWrite): Promise<(Refused | undefined)[]> {
    const { tx, version } = write;
    const rows = commands.map(({ key, requestHash }) => ({ memberId, key, requestHash, version }));
    const earlier = await claimKeys(tx, memberId, rows);
    const refusals: (Refused | undefined)[] = [];
    for (const command of commands) {
      const earlierHash = earlier.get(command.key);
      try {
        if (!earlierHash) await run(write, memberId, command);
        else if (earlierHash !== command.requestHash) refuse("key_reused");
        refusals.push(undefined);
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        refusals.push(error);
        if (!earlierHash) await releaseKey(tx, memberId, command.key);
      }
    }
    if (refusals.every((refusal) => refusal !== undefined)) throw new AllRefused(refusals);
    return refusals;
  }

  return writeInGroup(services, { familyId, work, witness: { deviceDate, confirms } }).catch(
    (error: unknown) => {
      if (error instanceof AllRefused) return error.refusals;
      throw error;
    },
  );
}

/** Runs one command with all that it needs of the server, and throws its refusal. */
export async function performAlone(services: Services, sender: Sender, command: Checked): Promise<void> {
  const { input } = command;
  const { needs = [] } = commandNamed(command.name);
  const paidPlan = needs.includes("receipt")
    ? await redeemReceipt(services, sender.member.familyId, input.planId as PlanId, String(input.receipt))
    : undefined;
  const write = async (): Promise<void> => {
    const [refusal] = await performTogether(services, sender, [{ ...command, paidPlan }]);
    if (refusal) throw refusal;
  };
  // Registering a code tells whether it is in use, so it is limited like trying one.
  return needs.includes("join code") && input.joinCode
    ? limitTries(services, codeLimits(sender.ip), "code_in_use", write)
    : write();
}

import type * as z from "zod/mini";

import { ALLOWANCE_COMMANDS, followChanges } from "./allowance/index.ts";
import { CHORE_COMMANDS } from "./chores/index.ts";
import type { Command, CommandScope } from "./core/command.ts";
import { type Checked, checkInput } from "./core/fields.ts";
import { refuse } from "./core/refusal.ts";
import { FAMILY_COMMANDS } from "./family/index.ts";
import { GOAL_COMMANDS } from "./goals/index.ts";
import { LEDGER_COMMANDS } from "./ledger/index.ts";
import { NEWS_COMMANDS } from "./news/index.ts";
import type { Member } from "./records/family.ts";
import { isCleared, isParent } from "./records/roles.ts";

/** Every write to a family. Routes, OpenAPI, the queue and its replay derive from it. Queues store these names. */
export const COMMANDS = {
  ...FAMILY_COMMANDS,
  ...ALLOWANCE_COMMANDS,
  ...LEDGER_COMMANDS,
  ...GOAL_COMMANDS,
  ...CHORE_COMMANDS,
  ...NEWS_COMMANDS,
};

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]["input"]>;
export type CheckedInput<Name extends CommandName> = z.output<(typeof COMMANDS)[Name]["input"]>;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export function commandNamed(name: CommandName): Command {
  return COMMANDS[name];
}

export function checkCommandInput<Name extends CommandName>(
  name: Name,
  input: unknown,
): Checked<CheckedInput<Name>> {
  return checkInput(commandNamed(name).input, input) as Checked<CheckedInput<Name>>;
}

/** Refuses a role that can never use the command, whatever the input. */
export function requireRole(name: CommandName, actor: Pick<Member, "role">): void {
  const { who } = commandNamed(name);
  if (isCleared(actor, who)) return;
  if (who === "child") refuse("children_only");
  refuse(isParent(actor) ? "owner_only" : "parents_only");
}

/** Runs a command's rule into the scope's draft, or throws `Refused`, after which the draft is to be dropped. */
export function runCommand<Name extends CommandName>(
  name: Name,
  input: CheckedInput<Name>,
  scope: CommandScope,
): void {
  const entry = commandNamed(name);
  requireRole(name, scope.actor);
  const isExpired = scope.family.subscriptionStatus === "expired";
  if (isExpired && !entry.allowedWhenExpired?.(scope, input)) refuse("subscription_expired");
  entry.rule(scope, input);
  followChanges(scope);
}

/** The HTTP request for a command: path fields go in the URL, and the others in the body. */
export function requestFor(
  name: CommandName,
  input: object,
): { method: Command["method"]; url: string; body: object } {
  const { method, path } = commandNamed(name);
  const body: Record<string, unknown> = { ...input };
  const url = path.replace(/:(\w+)/g, (_, field: string) => {
    const value = encodeURIComponent(String(body[field]));
    delete body[field];
    return value;
  });
  return { method, url, body };
}

/** The seed of a command's derived ids. With the member in it, one member's key never collides with another's. */
export function commandIdOf(memberId: string, idempotencyKey: string): string {
  return `${memberId}/${idempotencyKey}`;
}

import {
  type CommandAnswer,
  type CommandName,
  commandNamed,
  COMMANDS,
  refuse,
  type SentCommand,
} from "@pocket/rules";

import { isDatabaseAtFault } from "../db/database.ts";
import type { Services } from "../services.ts";
import { checkCommand, type Checked, performAlone, performTogether, type Sender } from "./commands.ts";

const OK = { ok: true } as const;

/** The sender will try this command again, so no later one may overtake it. */
function endsTheBatch(answer: CommandAnswer): boolean {
  return !answer.ok && (answer.status === 401 || answer.status === 429 || answer.status >= 500);
}

function check(sender: Sender, { name, input, ...rest }: SentCommand): Checked | { error: unknown } {
  try {
    if (!Object.hasOwn(COMMANDS, name)) refuse("unknown_command");
    return checkCommand(sender, { ...rest, name: name as CommandName, input: { ...input } });
  } catch (error) {
    return { error };
  }
}

/** The first commands that can share a transaction: those that do nothing but change records. */
function plainRun(commands: ReturnType<typeof check>[]): Checked[] {
  const run: Checked[] = [];
  for (const command of commands) {
    if ("error" in command || run.some(({ key }) => key === command.key)) break;
    const { needs, needsConnection } = commandNamed(command.name);
    if (needs || needsConnection) break;
    run.push(command);
  }
  return run;
}

/** Gives each command the answer that it would have had on its own, in order. */
export async function performBatch(
  services: Services,
  sender: Sender,
  sent: SentCommand[],
  answerOf: (error: unknown) => CommandAnswer,
): Promise<CommandAnswer[]> {
  const commands = sent.map((command) => check(sender, command));
  const answers: CommandAnswer[] = [];
  let sharesTransactions = true;
  for (let next; (next = commands[answers.length]) && !answers.some(endsTheBatch);) {
    const run = sharesTransactions ? plainRun(commands.slice(answers.length)) : [];
    if ("error" in next) answers.push(answerOf(next.error));
    else if (run.length < 2)
      answers.push(await performAlone(services, sender, next).then(() => OK, answerOf));
    else {
      try {
        const refusals = await performTogether(services, sender, run);
        answers.push(...refusals.map((refusal) => (refusal ? answerOf(refusal) : OK)));
      } catch (error) {
        if (isDatabaseAtFault(error)) answers.push(answerOf(error));
        // One by one, the failure falls on the command that causes it.
        else sharesTransactions = false;
      }
    }
  }
  return answers.slice(0, answers.findIndex(endsTheBatch) + 1 || undefined);
}

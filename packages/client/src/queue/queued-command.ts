import type { CheckedInput, CommandName, Day, Refusal } from "@pocket/rules";

/** The form that made a write, and what was typed into it, so that it can be opened again. */
export interface FormNote {
  screen: string;
  params?: object;
  values: object;
}

export interface QueuedCommand {
  /** Also the idempotency key. */
  id: string;
  name: CommandName;
  input: CheckedInput<CommandName>;
  madeOn: Day;
  order: number;
  /**
   * waiting: to be sent. sent: accepted, but not in the cache yet. blocked: waits for a subscription.
   * setAside and refused: stay until the member decides.
   */
  state: "waiting" | "sent" | "blocked" | "setAside" | "refused";
  /** The server's last answer, when that was no success. */
  refusal?: Refusal;
  /** How often the server has failed on it. */
  failures?: number;
  form?: FormNote;
}

const FAILURES_BEFORE_SET_ASIDE = 3;

export function isPending({ state }: QueuedCommand): boolean {
  return state === "waiting" || state === "sent";
}

export function keepsFailing({ state, failures = 0 }: QueuedCommand): boolean {
  return state === "waiting" && failures >= FAILURES_BEFORE_SET_ASIDE;
}

export function needsAttention(command: QueuedCommand): boolean {
  return !isPending(command) || keepsFailing(command);
}

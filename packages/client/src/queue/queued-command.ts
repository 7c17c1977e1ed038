import {
  type Change,
  type CheckedInput,
  type CommandName,
  COMMANDS,
  type Day,
  type Refusal,
  type SentCommand,
} from "@pocket/rules";

/** The form that made a write, and what was typed into it, so that it can be opened again. */
export interface FormNote {
  screen: string;
  params?: object;
  values: object;
}

/**
 * waiting: to be sent. sent: answered, but not in the cache yet. blocked: waits for a subscription.
 * setAside, refused, and lost in a restore of the server: these stay until the member decides.
 */
export const QUEUE_STATES = ["waiting", "sent", "blocked", "setAside", "refused", "lost"] as const;

export interface QueuedCommand {
  /** Also the idempotency key. */
  id: string;
  name: CommandName;
  input: CheckedInput<CommandName>;
  madeOn: Day;
  /** The family's currency when it was made. */
  currency?: string;
  order: number;
  state: (typeof QUEUE_STATES)[number];
  /** It has never been handed to the network, so the server cannot hold it. */
  isUnsent?: boolean;
  /** The server once held it. It may fit again when another device has given back what it builds on. */
  wasLost?: boolean;
  /** Its rule throws on this device's records, so it shows nothing. The server still decides. */
  isFaulty?: boolean;
  /** The server's last answer, when that was no success. */
  refusal?: Refusal;
  /** How often the server has failed on it. */
  failures?: number;
  /** The records that it concerns, as they were when it was made: its words outlive them. */
  subjects?: Change[];
  form?: FormNote;
}

const FAILURES_BEFORE_SET_ASIDE = 3;

/** Another release may have stored it. */
export function isKnown({ name }: QueuedCommand): boolean {
  return Object.hasOwn(COMMANDS, name);
}

/** The app makes it by itself, and nobody would miss it: it is neither counted, listed nor sent again. */
export function isIncidental({ name, input }: QueuedCommand): boolean {
  return name === "readNews" || (name === "editMyself" && Object.keys(input).join() === "pushEndpoint");
}

export function isPending({ state }: QueuedCommand): boolean {
  return state === "waiting" || state === "sent";
}

/** Wiping the device would lose it. */
export function isUnsaved(command: QueuedCommand): boolean {
  return command.state !== "sent" && !isIncidental(command);
}

/** The server fails on this write in particular, and is not merely busy or down. */
export function keepsFailing({ state, refusal, failures = 0 }: QueuedCommand): boolean {
  return state === "waiting" && refusal?.code === "internal" && failures >= FAILURES_BEFORE_SET_ASIDE;
}

export function needsAttention(command: QueuedCommand): boolean {
  return isUnsaved(command) && (!isPending(command) || keepsFailing(command) || command.isFaulty === true);
}

export function inOrder(a: QueuedCommand, b: QueuedCommand): number {
  return a.order - b.order;
}

export function asSent({ id, name, input, madeOn, currency }: QueuedCommand): SentCommand {
  return { key: id, name, input, madeOn, currency };
}

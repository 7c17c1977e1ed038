import { COMMANDS_A_BATCH, LIMITS } from "@pocket/rules";

import { asSent, type QueuedCommand } from "./queued-command.ts";

const encoder = new TextEncoder();

export function bytesOf(value: unknown): number {
  return encoder.encode(JSON.stringify(value)).length;
}

/** The first waiting commands that fit into one request. One that has failed goes alone, to fail no other. */
export function nextBatch(queue: readonly QueuedCommand[]): QueuedCommand[] {
  const waiting = queue.filter(({ state }) => state === "waiting");
  const batch = waiting.slice(0, waiting[0]?.failures ? 1 : COMMANDS_A_BATCH);
  while (batch.length > 1 && bytesOf({ commands: batch.map(asSent) }) > LIMITS.requestBytes) batch.pop();
  return batch;
}

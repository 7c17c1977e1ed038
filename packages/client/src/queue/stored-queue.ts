import type { KeyValueStorage } from "../device.ts";
import { keysUnder, parseStored, queuePrefix } from "../storage-keys.ts";
import { inOrder, isKnown, QUEUE_STATES, type QueuedCommand } from "./queued-command.ts";

/** What this release cannot send is shown as refused. It stays stored as it is, for a release that can. */
function readCommand(text: string | null | undefined): QueuedCommand | undefined {
  const command = parseStored<QueuedCommand>(text);
  if (!command || (isKnown(command) && QUEUE_STATES.includes(command.state))) return command;
  return { ...command, state: "refused", refusal: { code: "unknown_command" } };
}

/** One member's queue in the device's storage. Each command has its own key, so tabs never overwrite each other. */
export class StoredQueue {
  private readonly prefix: string;
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage, memberId: string) {
    this.storage = storage;
    this.prefix = queuePrefix(memberId);
  }

  async load(): Promise<QueuedCommand[]> {
    const values = await this.storage.read(await keysUnder(this.storage, this.prefix));
    return values.flatMap((value) => readCommand(value) ?? []).sort(inOrder);
  }

  /** In order, so that a crash leaves no later write without an earlier one. */
  save(commands: readonly QueuedCommand[]): Promise<void> {
    return this.storage.write(
      Object.fromEntries(commands.map((each) => [this.prefix + each.id, JSON.stringify(each)])),
    );
  }

  /** `otherKeys` go in the same flush. */
  remove(ids: readonly string[], otherKeys: string[] = []): Promise<void> {
    return this.storage.remove([...ids.map((id) => this.prefix + id), ...otherKeys]);
  }

  /** Reports a command that another tab saved, or only the id of one that it removed. */
  watch(listener: (id: string, command?: QueuedCommand) => void): () => void {
    return this.storage.watch(async (key) => {
      if (!key.startsWith(this.prefix)) return;
      const [value] = await this.storage.read([key]);
      listener(key.slice(this.prefix.length), readCommand(value));
    });
  }
}

import assert from "node:assert/strict";

import { isPending, PocketClient } from "@pocket/client";
import { memoryDevice } from "@pocket/client/testing";
import { DAY_MS } from "@pocket/rules";

import { Network } from "./network.ts";
import { AT_ONCE } from "./refusals.ts";

/** One member's device. The real client runs its own send and sync loops on it. */
export class Phone {
  client;
  clockErrorDays = 0;
  /** Every write that the app reported as saved, by its key. */
  readonly writes = new Map();
  readonly network;
  readonly memory = memoryDevice(
    () => Date.parse(`${this.world.date}T10:00:00Z`) + this.clockErrorDays * DAY_MS,
  );
  private kill = () => {};

  constructor(
    private readonly world,
    readonly memberId,
  ) {
    this.network = new Network(world, this);
  }

  get session() {
    return this.client.state.session;
  }

  get queue() {
    return this.session?.store.getState().queue ?? [];
  }

  /** Ends the app's last run as a crash does, so whatever it had not stored is gone, and starts another. */
  async restart() {
    await this.stop();
    const { memory, network, world } = this;
    let isKilled = false;
    this.kill = () => (isKilled = true);
    const storage = {
      ...memory.storage,
      async write(values) {
        const isKept = ([key]) => world.plantedFault !== "forgetfulDevice" || !key.includes(".page.");
        if (!isKilled) await memory.storage.write(Object.fromEntries(Object.entries(values).filter(isKept)));
      },
      remove: async (keys) => isKilled || memory.storage.remove(keys),
    };
    const watchConnection = (listener) => network.watch(listener);
    const device = {
      ...memory,
      storage,
      watchConnection,
      randomUuid: world.dice.id,
      randomBytes: world.dice.bytes,
    };
    this.client = new PocketClient({
      device,
      serverUrl: "https://example.com",
      adapter: (config) => network.send(config),
    });
    await this.client.start();
  }

  async stop() {
    this.kill();
    await this.client?.stop();
    this.network.loseAll();
  }

  async signInIfNeeded() {
    if (this.session) return;
    await this.client.admit({ memberId: this.memberId, token: await this.world.tokenFor(this.memberId) });
  }

  async submit(wish) {
    const { name, input } = wish;
    const { cache, queue } = this.session.store.getState();
    const outcome = await this.session.submit(name, input);
    if (!outcome.ok) {
      const [{ code, alreadySo }] = outcome.refusals;
      return assert.ok(alreadySo || AT_ONCE.includes(code), `an unexpected refusal at once: ${name} ${code}`);
    }
    const { id: key, madeOn } = this.queue.at(-1);
    const behind = queue.filter(isPending).map(({ id }) => this.writes.get(id));
    const place = { cursor: cache.cursor, behind };
    this.writes.set(key, { ...wish, ...place, key, madeOn });
    if (name === "recordEntry" || name === "correctEntry") this.world.entryIds.add(input.newId ?? input.id);
  }

  /** What a member does about the queue itself: thinks better of a write, dismisses, and gives back after a rewind. */
  async tendQueue() {
    const { dice } = this.world;
    const { session } = this;
    const unsent = this.queue.findLast(({ name, isUnsent }) => name === "recordEntry" && isUnsent);
    if (unsent && dice.chance(15)) {
      const isIt = ({ id }) => id === unsent.input.id;
      const halve = dice.chance(50)
        ? (input) => ({ ...input, amountMinor: input.amountMinor >> 1 || 1 })
        : undefined;
      const isRewritten = await session.rewriteUnsent("recordEntry", isIt, halve);
      if (isRewritten) Object.assign(this.writes.get(unsent.id), { isWithdrawn: !halve, wasRefused: true });
    }
    for (const { id, state, wasLost, refusal } of this.queue) {
      if ((state === "refused" || state === "lost") && dice.chance(5)) {
        this.writes.get(id).isDismissed = true;
        await session.outbox.discard(id);
      } else if (wasLost && state === "refused" && refusal.code !== "count_not_repeated" && dice.chance(30))
        await session.outbox.retry(id);
    }
    if (session.store.getState().isRewound && dice.chance(60)) await session.rewind.sendAgain();
  }
}

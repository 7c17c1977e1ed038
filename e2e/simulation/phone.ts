import assert from "node:assert/strict";

import { launch, memoryDevice } from "@pocket/client/testing";

/** One member's device, with the real client, on a network that loses and repeats what it carries. */
export class Phone {
  session;
  device;
  isOffline = false;
  isFaultless = false;
  clockErrorMs = 0;
  /** Every command that the app reported as saved. */
  queued = new Map();

  constructor(
    private readonly world,
    readonly member,
  ) {
    this.device = { ...memoryDevice(() => world.nowMs + this.clockErrorMs), randomUuid: world.dice.id };
    const { write } = this.device.storage;
    this.device.storage.write = (key, value) =>
      this.isFull ? Promise.reject(new Error("full")) : write(key, value);
  }

  /** Whatever the last run of the app had not stored is gone. */
  async start(isFirst = false) {
    const options = {
      device: this.device,
      serverUrl: this.world.server.url,
      adapter: (config) => this.carry(config),
    };
    this.session = await launch(options, isFirst ? this.member : undefined);
  }

  async submit(name, input) {
    if (!(await this.session.submit(name, input)).ok) return;
    const command = this.session.store.getState().queue.at(-1);
    this.queued.set(command.id, command);
  }

  private async carry(config) {
    const { dice, server, accept, plantedFault } = this.world;
    const fails = (percent) => !this.isFaultless && this.session && dice.chance(percent);
    if (this.isOffline || fails(8)) throw new Error("The request is lost.");
    const command = this.queued.get(config.headers["idempotency-key"]);
    if (command?.input.type === "deposit" && plantedFault === "lostWrite")
      return { status: 200, data: { ok: true } };

    const deliver = async () => {
      const reply = await server.adapter(config);
      assert.ok(reply.status < 500, reply.data);
      if (command && reply.status === 200) accept(command);
      this.requirePrivacy(reply.data);
      return reply;
    };
    try {
      if (fails(8)) await deliver();
      const reply = await deliver();
      if (!fails(8)) return reply;
    } catch (error) {
      // The client takes anything thrown here for a network fault.
      this.world.failure ??= error;
    }
    throw new Error("The reply is lost.");
  }

  private requirePrivacy(text) {
    const { childIds } = this.world;
    if (!childIds.includes(this.member.id)) return;
    const { members, ...records } = JSON.parse(text).changes ?? {};
    const received = JSON.stringify(records);
    assert.deepEqual(
      childIds.filter((id) => id !== this.member.id && received.includes(id)),
      [],
      "a sibling's record reached a child",
    );
  }
}

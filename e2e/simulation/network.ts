import assert from "node:assert/strict";
import { setImmediate as settle } from "node:timers/promises";

const FAULT_PERCENT = 6;
const TICK_MS = 500;

/**
 * One device's network. Requests and replies travel only when `run` says so, in an order that the dice choose, and
 * are lost or repeated on the way. The client's timers are fake too, so a seed replays its loops exactly.
 */
export class Network {
  isOffline = false;
  isFaultless = false;
  private readonly listeners = new Set();
  private readonly exchanges = new Set();

  constructor(
    private readonly world,
    private readonly phone,
  ) {}

  watch(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  comeToTheFront() {
    for (const listener of this.listeners) listener();
  }

  send(config) {
    return new Promise((resolve, reject) => {
      const end = (finish) => (value) => this.exchanges.delete(exchange) && finish(value);
      const exchange = { config, answer: end(resolve), lose: () => end(reject)(new Error("Lost.")) };
      this.exchanges.add(exchange);
      config.signal?.addEventListener("abort", exchange.lose);
    });
  }

  /** As timeouts would. */
  loseAll() {
    for (const { lose } of this.exchanges) lose();
  }

  /** Moves a request or a reply one way, up to `hops` times, or until all is quiet. */
  async run(hops) {
    const { dice, events, timers } = this.world;
    const moving = async () => {
      await settle();
      return [...this.exchanges].filter(({ waitsFrom }) => waitsFrom !== events.length);
    };
    for (let hop = 0; hop < hops; hop++) {
      let ready = await moving();
      if (ready.length === 0 || dice.chance(10)) {
        timers.tick(this.isFaultless ? 60 * TICK_MS : TICK_MS);
        ready = await moving();
      }
      if (ready.length === 0) return;
      await this.move(dice.pick(ready));
    }
    await settle();
  }

  private async move(exchange) {
    const fails = () => !this.isFaultless && this.world.dice.chance(FAULT_PERCENT);
    if (this.isOffline || fails()) return exchange.lose();
    if (exchange.reply) return exchange.answer(exchange.reply);
    const { params } = exchange.config;
    if (fails()) await this.deliver(exchange.config);
    const reply = await this.deliver(exchange.config);
    const keepsWaiting = params?.wait > 0 && reply.data.cursor === params.since && !reply.data.reset;
    Object.assign(
      exchange,
      keepsWaiting ? { waitsFrom: this.world.events.length } : { reply, waitsFrom: undefined },
    );
  }

  private async deliver(config) {
    const { world, phone } = this;
    const commands = config.url === "/commands" ? JSON.parse(config.data).commands : [];
    const [{ name, input } = {}] = commands;
    // It keeps the key, or the device would notice and send the write again.
    if (world.plantedFault === "lostWrite" && name === "recordEntry" && input.type === "deposit") {
      const emptied = [{ ...commands[0], name: "readNews", input: { ids: [] } }];
      return world.server.adapter({ ...config, data: JSON.stringify({ commands: emptied }) }).then(() => ({
        status: 200,
        data: { answers: [{ ok: true }] },
      }));
    }
    // The waiting is done here, so that no real time passes.
    const reply = await world.serve(
      { ...config, params: config.params && { ...config.params, wait: 0 } },
      phone.writes,
    );
    this.requirePrivacy(reply.data.changes);
    return reply;
  }

  private requirePrivacy({ members, ...records } = {}) {
    const { childIds } = this.world;
    const { memberId } = this.phone;
    if (!childIds.includes(memberId)) return;
    // A transfer names the sibling by id, and nothing else does.
    const received = JSON.stringify(records, (field, value) => (field === "siblingId" ? undefined : value));
    assert.deepEqual(
      childIds.filter((id) => id !== memberId && received.includes(id)),
      [],
      "a sibling's record reached a child",
    );
  }
}

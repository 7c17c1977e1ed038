import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { drawJoinCode } from "@pocket/rules";
import {
  backUp,
  copyToPutBack,
  issueToken,
  newFamily,
  perform,
  restore,
  startTestServer,
} from "@pocket/server/testing";

import { dayAfter, Model } from "./model.ts";
import { isExpected } from "./refusals.ts";

const START = "2026-10-06";
const at = (day) => `${day}T10:00:00Z`;

/** The real server with one family, the true date, and the model of what the server should hold. */
export class World {
  server;
  family;
  date = START;
  serverDate = START;
  model = new Model(START);
  /** All that has happened on the server, in order: answered writes, "day" and "rewind". */
  readonly events = [];
  /** For each cursor, how many events a device knows that holds it. */
  private readonly knownAt = new Map();
  readonly entryIds = new Set();
  readonly counts = { landed: new Set(), rewinds: 0, leaps: 0 };
  private readonly folder = mkdtempSync(join(tmpdir(), "pocket-"));
  private backup;

  constructor(
    readonly dice,
    readonly plantedFault,
  ) {}

  /** Returns the members, one for each device. A single parent has two devices. */
  async found() {
    this.server = await startTestServer({ now: at(START) });
    const { familyId, owner, ava, addCoparent } = await newFamily(this.server);
    Object.assign(this, { familyId, ownerId: owner.id, childIds: [] });
    await perform(owner.call, "deleteChild", { id: ava.id });
    for (const displayName of ["Ava", "Ben", "Carl"]) {
      const child = {
        id: this.dice.id(),
        displayName,
        color: "#b03a64",
        joinCode: drawJoinCode(this.dice.bytes),
      };
      const childId = await perform(owner.call, "addChild", child);
      this.childIds.push(childId);
      // It pays today, so that every later change is an edit after a payout.
      const allowance = { childId, amountMinor: 2000, frequency: "weekly", weekday: 2, startDate: START };
      await perform(owner.call, "setAllowance", { ...allowance, tiedToChores: displayName === "Carl" });
      this.model.accept("setAllowance", allowance, { purses: [] });
    }
    const duty = { title: "Bins", rewardMinor: 0, repeat: "weekly", weekdays: [4], dueDate: START };
    await perform(owner.call, "addChore", { ...duty, id: this.dice.id(), childId: this.childIds[2] });
    await this.observe();
    return [owner.id, this.dice.chance(70) ? (await addCoparent()).id : owner.id, ...this.childIds];
  }

  async tokenFor(memberId) {
    return (await this.server.database.write((tx) => issueToken(tx, memberId))).token;
  }

  /** Calls the API beside the devices, and past their network. */
  async callerFor(memberId) {
    const headers = {
      authorization: `Bearer ${await this.tokenFor(memberId)}`,
      "content-type": "application/json",
    };
    return async (method, url, body) => {
      const data = body && JSON.stringify(body);
      const reply = await this.server.adapter({ method, url, data, headers: { toJSON: () => headers } });
      await this.observe();
      return { status: reply.status, body: JSON.parse(reply.data) };
    };
  }

  /** Delivers a device's request, and holds the answers to its `writes` against the model. */
  async serve(config, writes) {
    const reply = await this.server.adapter(config);
    assert.ok(reply.status < 500, reply.data);
    await this.observe();
    const body = JSON.parse(reply.data);
    if (body.cursor && !this.knownAt.has(body.cursor)) this.knownAt.set(body.cursor, this.events.length);
    for (const [index, answer] of body.answers?.entries() ?? []) {
      const { key, input } = JSON.parse(config.data).commands[index];
      const isWronged = this.plantedFault === "wrongfulRefusal" && writes.get(key).name === "addGoal";
      this.judge(writes.get(key), input, isWronged ? { code: "stale" } : answer);
    }
    return { status: reply.status, data: body };
  }

  private judge(write, input, { ok, code, alreadySo }) {
    const { model, events } = this;
    const { name, key } = write;
    if (ok && model.accepted.has(key)) return;
    if (ok) {
      assert.ok(!write.isWithdrawn, "a withdrawn write landed");
      model.accepted.add(key);
      model.accept(name, input, write);
      this.counts.landed.add(name);
      events.push(write);
      return;
    }
    // A device counts on the writes that were ahead in its queue, so those are news only if they were refused.
    const isNews = (other) => !write.behind.includes(other) || other.wasRefused;
    const since = events.slice(this.knownAt.get(write.cursor));
    const unseen = [...since, ...write.behind].filter(
      (other) => !other.name || (other.key !== key && isNews(other)),
    );
    const isExpired = this.family.subscriptionStatus === "expired";
    assert.ok(
      isExpected(code, write, unseen, { today: model.today, isExpired }),
      `an unexpected refusal: ${name} ${code}\n${JSON.stringify({ write, unseen }, (field, value) => (field === "behind" ? undefined : value))}`,
    );
    Object.assign(write, { wasRefused: true, wasNeedless: write.wasNeedless || alreadySo });
  }

  /** Follows the family's date, which must never be ahead of the true one. */
  private async observe() {
    const { data } = await this.server.database.read((tx) =>
      tx.selectFrom("families").select("data").executeTakeFirst(),
    );
    this.family = JSON.parse(data);
    const { today } = this.family;
    assert.ok(this.model.today <= today && today <= this.date, "a wrong clock moved the family's date");
    if (today > this.model.today) this.events.push("day");
    this.model.advanceTo(today);
  }

  async setServerClock(date, ticks = true) {
    this.serverDate = date;
    await this.server.setTime(at(date), ticks);
    await this.observe();
  }

  passDays(count) {
    this.date = dayAfter(this.date, count);
    return this.setServerClock(this.date, this.dice.chance(50));
  }

  async expire() {
    await this.server.tamper(this.familyId, ({ draft, family }) =>
      draft.update("families", family, { subscriptionStatus: "expired" }),
    );
    await this.observe();
  }

  async subscribe() {
    await perform(await this.callerFor(this.ownerId), "subscribe", { planId: "monthly", receipt: "local" });
  }

  /** Either a backup, whose restore signs everyone out, or a copy of the folder, whose return nobody is told of. */
  async backUp() {
    const file = join(this.folder, this.dice.id());
    const restoreFile = async () => {
      await this.server.close();
      this.server = await startTestServer({ now: at(this.date) });
      await restore(this.server.database, file);
    };
    const { database } = this.server;
    const putBack = this.dice.chance(40)
      ? await backUp(database, file).then(() => restoreFile)
      : await copyToPutBack(database);
    this.backup = { putBack, model: this.model.copy(), date: this.date };
  }

  /** Devices keep their writes for 30 days, so an older backup is not used. */
  async rewind() {
    if (!this.backup || dayAfter(this.backup.date, 25) < this.date) return;
    await this.backup.putBack();
    this.model = this.backup.model.copy();
    this.events.push("rewind");
    this.counts.rewinds++;
    await this.observe();
  }

  async close() {
    await this.server.close();
    rmSync(this.folder, { recursive: true });
  }
}

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { buyPlan, recordOwnPurchase, restorePlan } from "@pocket/client";
import { launch, memoryDevice } from "@pocket/client/testing";
import { newFamily, perform, startTestServer, synced } from "@pocket/server/testing";

const START = "2026-10-06T10:00:00.000Z";
const FIRST_MONTH_ENDS = "2026-11-05T10:00:00.000Z";

/** An app store with one customer. Like a real one, it gives a new receipt each time for the same purchase. */
class Store {
  charges = true;
  answer = "purchased";
  payments = 0;
  whilePaying = () => {};
  owned;
  receipts = new Map();

  async purchase(planId, familyId) {
    if (this.answer !== "purchased") return { result: this.answer };
    this.payments++;
    this.whilePaying();
    this.owned = { planId, familyId, purchaseId: randomUUID(), paidUntil: FIRST_MONTH_ENDS };
    return { result: "purchased", ...(await this.restore()) };
  }

  async restore() {
    if (!this.owned) return undefined;
    const receipt = randomUUID();
    this.receipts.set(receipt, this.owned);
    return { planId: this.owned.planId, familyId: this.owned.familyId, receipt };
  }

  async status() {
    return this.owned ? "active" : "none";
  }

  checkReceipt = async (_planId, receipt) => {
    const { familyId, ...checked } = this.receipts.get(receipt) ?? {};
    return familyId && checked;
  };
}

async function shop(t, postgresUrl?) {
  const store = new Store();
  const server = await startTestServer({ now: START, checkReceipt: store.checkReceipt, postgresUrl });
  t.after(server.close);
  async function customer() {
    const family = await newFamily(server);
    const session = await launch(
      { device: memoryDevice(), serverUrl: server.url, adapter: server.adapter },
      family.owner,
    );
    const plan = async () => {
      const [{ subscriptionStatus, planId }] = (await synced(family.parent)).changes.families;
      return `${subscriptionStatus} ${planId ?? ""}`.trim();
    };
    return { ...family, session, plan };
  }
  return { store, server, customer, ...(await customer()) };
}

const codeOf = (outcome) => outcome.refusals?.[0].code;

test("a purchase that is cancelled, fails, is forged or is offline changes nothing, and a good one subscribes", async (t) => {
  const { store, server, session, plan } = await shop(t);
  for (const answer of ["cancelled", "failed"]) {
    store.answer = answer;
    assert.equal(codeOf(await buyPlan(session, store, "yearly")), `purchase_${answer}`);
  }
  store.answer = "purchased";
  for (const receipt of ["forged", "local"])
    assert.equal(codeOf(await session.submit("subscribe", { planId: "yearly", receipt })), "bad_receipt");
  server.network.offline = true;
  assert.equal(codeOf(await buyPlan(session, store, "yearly")), "offline");
  assert.deepEqual([await plan(), store.payments], ["trial", 0]);
  server.network.offline = false;
  await buyPlan(session, store, "yearly");
  assert.deepEqual([await plan(), store.payments], ["active yearly", 1]);
});

test("a payment whose receipt was lost on the way is recorded later, and can be restored", async (t) => {
  const { store, server, session, plan } = await shop(t);
  assert.equal(codeOf(await restorePlan(session, store)), "nothing_to_restore");
  store.whilePaying = () => (server.network.offline = true);
  await buyPlan(session, store, "monthly");
  assert.equal(await plan(), "trial");
  server.network.offline = false;
  await recordOwnPurchase(session, store);
  assert.equal(await plan(), "active monthly");
  assert.deepEqual([(await restorePlan(session, store)).ok, store.payments], [true, 1]);
});

test("a plan lapses when its time is up, its old receipt does not bring it back, and a renewal does", async (t) => {
  const { store, server, session, plan } = await shop(t);
  await buyPlan(session, store, "monthly");
  await server.setTime("2026-11-05T09:59:00Z");
  assert.equal(await plan(), "active monthly");
  await server.setTime(FIRST_MONTH_ENDS);
  assert.equal(await plan(), "expired monthly");
  assert.equal(codeOf(await restorePlan(session, store)), "purchase_ended");
  store.owned.paidUntil = "2026-12-05T10:00:00.000Z";
  await recordOwnPurchase(session, store);
  assert.equal(await plan(), "active monthly");
});

for (const [name, postgresUrl] of [["SQLite"], ["PostgreSQL", process.env.TEST_DATABASE_URL]])
  test(
    `a purchase belongs to one family, until that is deleted (${name})`,
    { skip: name !== "SQLite" && !postgresUrl },
    async (t) => {
      const { store, session, parent, customer } = await shop(t, postgresUrl);
      const neighbour = await customer();
      await buyPlan(session, store, "yearly");
      await recordOwnPurchase(neighbour.session, store);
      assert.equal(codeOf(await restorePlan(neighbour.session, store)), "purchase_taken");
      await perform(parent, "deleteFamily", {});
      await recordOwnPurchase(neighbour.session, store);
      assert.equal(await neighbour.plan(), "trial");
      await restorePlan(neighbour.session, store);
      assert.equal(await neighbour.plan(), "active yearly");
    },
  );

test("both parents, and no child, hear once of the trial's last day", async (t) => {
  const { server, parent, ava, addCoparent } = await shop(t);
  const calls = [parent, (await addCoparent()).call, ava.call];
  const heard = () =>
    Promise.all(
      calls.map(async (call) => (await synced(call)).changes.news.map(({ about }) => about.kind).join()),
    );
  await server.setTime("2026-10-12T09:59:00Z");
  assert.deepEqual(await heard(), ["", "", ""]);
  for (const moment of ["2026-10-12T10:00:00Z", "2026-10-13T09:00:00Z", "2026-10-14T10:00:00Z"]) {
    await server.setTime(moment);
    assert.deepEqual(await heard(), ["trialEnding", "trialEnding", ""]);
  }
});

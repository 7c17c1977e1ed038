import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { caller, newAccount, newFamily, PASSWORD, perform, synced } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { onBothDatabases, times, TODAY } from "../testing/scenarios.ts";

const INVITATION = "CCCCCCCC";
const signUp = (server, more?) =>
  caller(server)("POST", "/auth/email", {
    mode: "signUp",
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    ...more,
  });
const found = (call, name = "Empty") =>
  call("POST", "/families", { id: randomUUID(), name, currency: "EUR", locale: "en", timeZone: "UTC" });

async function started(t, options?) {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, ...options });
  t.after(server.close);
  return server;
}

test("with SIGN_UP=first, the first family closes the server to all but those whom it invites", async (t) => {
  const server = await started(t, { signUp: "first" });
  const early = await newAccount(server, "Early");
  const { parent, ava } = await newFamily(server);
  await perform(parent, "inviteCoparent", { joinCode: INVITATION });
  const refused = [await signUp(server), await found(early.call), await signUp(server, { code: ava.code })];
  assert.deepEqual(
    refused.map(({ status, body }) => `${status} ${body.code}`),
    ["403 invitation_needed", "403 invitation_needed", "401 unknown_code"],
  );

  const invited = await times(3, () =>
    signUp(server, { code: INVITATION, displayName: "Tom", locale: "da" }),
  );
  assert.deepEqual(invited.map(({ status }) => status).sort(), [200, 401, 401]);
  const tom = (await synced(parent)).changes.members.find(({ role }) => role === "coparent");
  assert.deepEqual([tom.displayName, tom.locale], ["Tom", "da"]);
  const accounts = await server.database.read((tx) => tx.selectFrom("accounts").select("id").execute());
  assert.equal(accounts.length, 3);
});

onBothDatabases("a taken email does not use up the invitation", async ({ server, parent, email }) => {
  await perform(parent, "inviteCoparent", { joinCode: INVITATION });
  assert.equal((await signUp(server, { email, code: INVITATION })).body.code, "email_taken");
  assert.deepEqual((await caller(server)("POST", "/auth/code", { code: INVITATION })).body, {
    displayName: "Test",
    hasPin: false,
    invitation: true,
  });
});

onBothDatabases(
  "an empty family can be left for an invitation, and no other",
  async ({ server, parent, ava, familyId }) => {
    await perform(parent, "inviteCoparent", { joinCode: INVITATION });
    const [tom, neighbour] = [await newAccount(server, "Tom"), await newFamily(server)];
    await found(tom.call);
    await perform(tom.call, "inviteCoparent", { joinCode: "DDDDDDDD" });
    const join = (call, code) => call("POST", "/families/join", { code });
    assert.equal((await join(neighbour.parent, INVITATION)).body.code, "has_family");
    assert.equal((await join(tom.call, "DDDDDDDD")).body.code, "has_family");
    assert.equal((await join(tom.call, ava.code)).body.code, "unknown_code");
    assert.equal((await synced(tom.call)).changes.families[0].name, "Empty");

    assert.equal((await join(tom.call, INVITATION)).status, 200);
    assert.equal((await tom.call("GET", "/sync")).body.code, "deleted");
    const { body } = await signUp(server, { mode: "signIn", email: tom.email });
    assert.equal((await synced(caller(server, body.token))).changes.families[0].id, familyId);
    const families = await server.database.read((tx) => tx.selectFrom("families").select("id").execute());
    assert.equal(families.length, 2);
  },
);

onBothDatabases(
  "a removed co-parent cannot come back as the child whom they added",
  async ({ server, parent, addCoparent }) => {
    const tom = await addCoparent();
    await perform(tom.call, "addChild", { displayName: "Ben", color: "#000000", joinCode: "EEEEEEEE" });
    await perform(parent, "removeCoparent", { id: tom.id });
    const { body } = await caller(server)("POST", "/auth/join", { code: "EEEEEEEE", pinHash: "mine" });
    assert.equal(body.code, "unknown_code");
  },
);

test("signing up in a loop stops at 500 in a quarter of an hour", async (t) => {
  const server = await started(t);
  const replies = [];
  for (let round = 0; round < 26; round++) replies.push(...(await times(20, () => signUp(server))));
  assert.equal(replies.filter(({ status }) => status === 200).length, 500);
  assert.deepEqual([replies.at(-1).status, replies.at(-1).body.details], [429, { minutes: 15 }]);
  await server.setTime(`${TODAY}T10:16:00Z`);
  assert.equal((await signUp(server)).status, 200);
});

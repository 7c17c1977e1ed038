import assert from "node:assert/strict";
import { test } from "node:test";

import { groupedCode, pinSecret } from "@pocket/rules";

import { caller, newFamily, PASSWORD, perform, synced } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { onBothDatabases, times, TODAY } from "../testing/scenarios.ts";
import { setPassword } from "./accounts.ts";

const signIn = (server, email, password, from) =>
  caller(server)(
    "POST",
    "/auth/email",
    { mode: "signIn", email, password },
    from && { "x-forwarded-for": from, "x-forwarded-proto": "https" },
  );

async function started(t, options) {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, ...options });
  t.after(server.close);
  return { server, ...(await newFamily(server)) };
}

onBothDatabases(
  "five wrong PINs end the code, also in parallel and across a restart",
  async ({ server, ava }) => {
    const join = async (pin) =>
      caller(server)("POST", "/auth/join", {
        code: ` ${groupedCode(ava.code).toLowerCase()} `,
        pinHash: await pinSecret(pin),
      });
    assert.equal((await join("0042")).status, 200);
    await times(4, () => join("0000"));
    await server.restart();
    assert.equal((await join("0000")).body.code, "code_locked");
    assert.equal((await join("0042")).status, 401);
  },
);

onBothDatabases(
  "a code lasts 48 hours, a new one ends the old, and a reset frees the PIN",
  async ({ server, parent, ava }) => {
    const join = async (code, pinHash) =>
      (await caller(server)("POST", "/auth/join", { code, pinHash })).body.code;
    await perform(parent, "resetPin", { id: ava.id, joinCode: "XXXXXXXX" });
    assert.equal((await ava.call("GET", "/sync")).status, 401);
    assert.deepEqual(
      [await join(ava.code, "new"), await join("XXXXXXXX", "new"), await join("XXXXXXXX", "other")],
      ["unknown_code", undefined, "wrong_pin"],
    );
    await server.setTime("2026-10-08T10:00:00Z");
    assert.equal(await join("XXXXXXXX", "new"), "unknown_code");
  },
);

test("a stranger's guesses are limited across a restart, and do not lock the owner out", async (t) => {
  const { server, email } = await started(t, { trustProxy: "127.0.0.1" });
  const guesses = await times(30, () => signIn(server, email, "wrong", "203.0.113.1"));
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  await server.restart();
  assert.deepEqual((await signIn(server, email, PASSWORD, "203.0.113.1")).body.details, { minutes: 15 });
  for (let count = 0; count < 12; count++)
    assert.equal((await signIn(server, ` ${email.toUpperCase()} `, PASSWORD, "203.0.113.2")).status, 200);
  await server.setTime(`${TODAY}T10:16:00Z`);
  assert.equal((await signIn(server, email, PASSWORD, "203.0.113.1")).status, 200);
});

test("twenty wrong codes from one address block the next", async (t) => {
  const { server } = await started(t);
  const replies = await times(21, () => caller(server)("POST", "/auth/code", { code: "AAAAAAAA" }));
  assert.equal(replies.filter(({ status }) => status === 429).length, 1);
});

test("changing the password signs out the other devices only", async (t) => {
  const { server, email, parent } = await started(t);
  const other = caller(server, (await signIn(server, email, PASSWORD)).body.token);
  assert.equal(
    (await parent("POST", "/auth/password", { currentPassword: "wrong", password: "a new secret" })).body
      .code,
    "wrong_password",
  );
  await parent("POST", "/auth/password", { currentPassword: PASSWORD, password: "a new secret" });
  assert.deepEqual([(await parent("GET", "/sync")).status, (await other("GET", "/sync")).status], [200, 401]);
  assert.equal((await parent("POST", "/auth/reset-code", { email })).body.code, "mail_unavailable");
});

onBothDatabases(
  "right sign-ins at once all pass, also one wrong guess short of the limit",
  async ({ server, email, ava }) => {
    await times(9, () => signIn(server, email, "wrong"));
    const replies = await Promise.all([
      times(25, () => signIn(server, email, PASSWORD)),
      times(25, () => caller(server)("POST", "/auth/code", { code: ava.code })),
    ]);
    assert.deepEqual(new Set(replies.flat().map(({ status }) => status)), new Set([200]));
  },
);

test("a new password from the command line ends the lockout", async (t) => {
  const { server, email } = await started(t);
  await times(10, () => signIn(server, email, "wrong"));
  assert.equal((await signIn(server, email, PASSWORD)).status, 429);
  await setPassword(server, email, "a new secret");
  assert.equal((await signIn(server, email, "a new secret")).status, 200);
});

onBothDatabases(
  "a parent reads and changes their email, with the password",
  async ({ server, email, parent, ava, addCoparent }) => {
    const tom = await addCoparent();
    const change = async (email, currentPassword = PASSWORD) =>
      (await parent("PATCH", "/account", { email, currentPassword })).body.code;
    assert.deepEqual(
      [await change("mia@example.com", "wrong"), await change(tom.email), await change(" Mia@Example.com")],
      ["wrong_password", "email_taken", undefined],
    );
    assert.deepEqual((await parent("GET", "/account")).body, { email: "mia@example.com" });
    assert.equal((await ava.call("GET", "/account")).status, 403);
    assert.equal((await signIn(server, email, PASSWORD)).status, 401);
    assert.equal((await signIn(server, "mia@example.com", PASSWORD)).status, 200);
  },
);

test("a time zone is found by its city, in today's spelling and with its accents", async (t) => {
  const { parent } = await started(t);
  const zones = {
    Kyiv: "Europe/Kyiv",
    kolkata: "Asia/Kolkata",
    "ho chi minh": "Asia/Ho_Chi_Minh",
    "São Paulo": "America/Sao_Paulo",
    Zürich: "Europe/Zurich",
  };
  for (const [timeZone, expected] of Object.entries(zones)) {
    await perform(parent, "editFamily", { timeZone });
    assert.equal((await synced(parent)).changes.families[0].timeZone, expected);
  }
});

test("a clock that is five years ahead ends no code, and leaves no lockout behind", async (t) => {
  const { server, email, ava } = await started(t);
  await server.setTime("2031-10-06T10:00:00Z");
  const joined = await caller(server)("POST", "/auth/join", {
    code: ava.code,
    pinHash: await pinSecret("0042"),
  });
  assert.equal(joined.status, 200);
  await times(10, () => signIn(server, email, "wrong"));
  await server.setTime(`${TODAY}T10:01:00Z`);
  assert.equal((await signIn(server, email, PASSWORD)).status, 200);
});

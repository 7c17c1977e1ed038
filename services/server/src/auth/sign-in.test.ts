import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { groupedCode, pinSecret } from "@pocket/rules";
import { SMTPServer } from "smtp-server";

import { smtpSender } from "../services.ts";
import { caller, newFamily, PASSWORD, perform } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { onBothDatabases, times, TODAY } from "../testing/scenarios.ts";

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

test("a code sent over SMTP resets the password once, and signs out every device", async (t) => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) =>
      done(
        null,
        void mails.push({ to: envelope.rcptTo[0].address, text: (await stream.toArray()).join("") }),
      ),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtp.close());
  const { server, email, parent } = await started(t, {
    sendMail: await smtpSender(`smtp://127.0.0.1:${smtp.server.address().port}`, "app@example.com"),
  });
  const anyone = caller(server);
  assert.equal((await anyone("POST", "/auth/reset-code", { email: "nobody@example.com" })).status, 200);
  await anyone("POST", "/auth/reset-code", { email, locale: "de" });
  assert.deepEqual(
    mails.map(({ to }) => to),
    [email],
  );
  assert.match(mails[0].text, /Subject: Dein Taschengeld-Code/);
  const reset = (code) => anyone("POST", "/auth/reset", { email, code, password: "a new secret" });
  const [code] = /^\w{4}-\w{4}/m.exec(mails[0].text.split("\r\n\r\n").slice(1).join("\n"));
  assert.deepEqual(
    [(await reset("AAAAAAAA")).status, (await reset(code)).status, (await reset(code)).status],
    [422, 200, 422],
  );
  assert.deepEqual(
    [(await parent("GET", "/sync")).status, (await signIn(server, email, "a new secret")).status],
    [401, 200],
  );
});

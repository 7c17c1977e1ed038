import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";

import { SMTPServer } from "smtp-server";

import { caller, newFamily, PASSWORD } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { times, TODAY } from "../testing/scenarios.ts";
import { smtpSender } from "./mail.ts";

/** The server, with a real SMTP server behind it. That greets once `post.greeting` is done, and obeys `post.refuses`. */
async function withPostOffice(t) {
  const post = Object.assign(new EventEmitter(), { mails: [], greeting: Promise.resolve(), refuses: false });
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onConnect: (_session, done) => void post.greeting.then(() => done()),
    onRcptTo: (_address, _session, done) => done(post.refuses ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, done) {
      const text = (await stream.toArray()).join("");
      const [code] = /^\w{4}-\w{4}/m.exec(text.slice(text.indexOf("\r\n\r\n")));
      post.mails.push({ to: envelope.rcptTo[0].address, text, code });
      done();
      post.emit("mail");
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtp.close());
  const sendMail = await smtpSender(`smtp://127.0.0.1:${smtp.server.address().port}`, "app@example.com");
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, sendMail, logs: false });
  t.after(server.close);
  const { email, parent } = await newFamily(server);
  const anyone = caller(server);
  return {
    ...{ server, smtp, post, email, parent },
    ask: (more?) => anyone("POST", "/auth/reset-code", { email, ...more }),
    reset: async (code) =>
      (await anyone("POST", "/auth/reset", { email, code, password: "a new secret" })).status,
    signIn: async (password) =>
      (await anyone("POST", "/auth/email", { mode: "signIn", email, password })).status,
  };
}

test("a mailed code resets the password once, signs out every device and ends the lockout", async (t) => {
  const { post, email, parent, ask, reset, signIn } = await withPostOffice(t);
  await times(10, () => signIn("wrong"));
  assert.equal((await ask({ email: "nobody@example.com" })).status, 200);
  await ask({ locale: "de" });
  const [{ to, text, code }, ...others] = post.mails;
  assert.deepEqual([to, others], [email, []]);
  assert.match(text, /Subject: Dein Taschengeld-Code/);
  assert.deepEqual([await reset("AAAAAAAA"), await reset(code), await reset(code)], [422, 200, 422]);
  assert.deepEqual([(await parent("GET", "/sync")).status, await signIn("a new secret")], [401, 200]);
});

test("a code runs out after half an hour, and another can be sent", async (t) => {
  const { server, post, ask, reset } = await withPostOffice(t);
  await ask();
  await server.setTime(`${TODAY}T10:31:00Z`);
  assert.equal(await reset(post.mails[0].code), 422);
  await ask();
  assert.equal(await reset(post.mails[1].code), 200);
});

test("a slow mail server holds up no answer, and its late code works although another was asked for", async (t) => {
  const { post, ask, reset } = await withPostOffice(t);
  let greet;
  post.greeting = new Promise((resolve) => (greet = resolve));
  assert.deepEqual([(await ask()).status, post.mails], [200, []]);
  post.greeting = Promise.resolve();
  await ask();
  greet();
  await once(post, "mail");
  assert.deepEqual([await reset(post.mails[1].code), await reset(post.mails[0].code)], [200, 422]);
});

test("a mail server that refuses or is down is named, and the earlier code still works", async (t) => {
  const { smtp, post, ask, reset } = await withPostOffice(t);
  await ask();
  post.refuses = true;
  assert.equal((await ask()).body.code, "mail_unavailable");
  await new Promise((resolve) => smtp.close(resolve));
  assert.equal((await ask()).body.code, "mail_unavailable");
  assert.equal(await reset(post.mails[0].code), 200);
});

test("a code that went to a former email opens nothing", async (t) => {
  const { post, parent, ask, reset } = await withPostOffice(t);
  await ask();
  await parent("PATCH", "/account", { email: "new@example.com", currentPassword: PASSWORD });
  assert.equal(await reset(post.mails[0].code), 422);
});

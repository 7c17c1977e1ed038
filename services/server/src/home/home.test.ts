import assert from "node:assert/strict";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { checkServerIdentity, connect, createServer } from "node:tls";

import { DAY_MS } from "@pocket/rules";

import { homeNames } from "./addresses.ts";
import { newAuthority, newLeaf } from "./certificates.ts";
import { renewalOf } from "./renewal.ts";
import { buildSetupApp } from "./setup-app.ts";
import { storedAuthority } from "./stored-authority.ts";

const authority = await newAuthority();

/** What a device that trusts the root says to this certificate under this name. The server is on loopback. */
async function verdict(tls, name) {
  const server = createServer(tls, (socket) => socket.end()).listen(0, "127.0.0.1");
  await once(server, "listening");
  const socket = connect(server.address().port, "127.0.0.1", {
    ca: authority.root,
    checkServerIdentity: (_host, certificate) => checkServerIdentity(name, certificate),
  });
  return once(socket, "secureConnect")
    .then(
      () => "trusted",
      ({ message }) => message,
    )
    .finally(() => (socket.destroy(), server.close()));
}

const CROWDED = {
  hostname: "Kitchen-Pi.fritz.box",
  addresses: [
    "127.0.0.1",
    "::1",
    "172.17.0.1",
    "100.64.3.2",
    "169.254.1.1",
    "fe80::1",
    "2001:db8::7",
    "203.0.113.7",
    "fd12::9",
    "192.168.1.20",
  ],
};

test("a machine with a VPN, Docker and public addresses gets a certificate that is good for its home names", async () => {
  const { all, offered } = homeNames(CROWDED, "0.0.0.0");
  assert.deepEqual(offered, ["kitchen-pi.local", "192.168.1.20"]);
  assert.deepEqual(all, [
    "kitchen-pi.local",
    "localhost",
    "192.168.1.20",
    "172.17.0.1",
    "fd12::9",
    "127.0.0.1",
    "::1",
  ]);
  const leaf = await newLeaf(authority, all, new Date());
  for (const name of ["kitchen-pi.local", "localhost", "192.168.1.20", "127.0.0.1"])
    assert.equal(await verdict(leaf, name), "trusted", name);
  assert.equal(new X509Certificate(leaf.cert).checkIP("fd12::9"), "fd12::9");
});

test("only what the server listens on is offered, and a host name that is no DNS name is left out", () => {
  assert.deepEqual(homeNames(CROWDED, "127.0.0.1").offered, ["127.0.0.1"]);
  assert.deepEqual(homeNames(CROWDED, "172.17.0.1").offered, ["kitchen-pi.local", "172.17.0.1"]);
  for (const hostname of ["Mias Büro", "my_pc", "localhost", ""])
    assert.deepEqual(homeNames({ ...CROWDED, hostname }, "0.0.0.0").offered, ["192.168.1.20"]);
});

test("a certificate for a public name or address, signed with the stored key, is refused", async () => {
  for (const name of ["bank.example.com", "local.example.com", "notlocal", "203.0.113.7", "2001:db8::7"])
    assert.match(
      await verdict(await newLeaf(authority, [name], new Date()), name),
      /permitted subtree/,
      name,
    );
});

test("the certificate follows a new address, renews monthly, and recovers from a wrong clock", async () => {
  const machine = { hostname: "pi", addresses: ["192.168.1.20"] };
  let now = Date.now() - 200 * DAY_MS;
  const leaves = await renewalOf(
    authority,
    () => homeNames(machine, "0.0.0.0"),
    () => new Date(now),
  );
  const trusted = (name) => verdict(leaves.current().tls, name);
  assert.equal(await leaves.renewIfDue(), undefined);
  assert.match(await trusted("pi.local"), /expired/);

  now = Date.now();
  await leaves.renewIfDue();
  assert.equal(await trusted("192.168.1.20"), "trusted");
  machine.addresses = ["10.0.0.8"];
  await leaves.renewIfDue();
  assert.equal(await trusted("10.0.0.8"), "trusted");

  for (const [days, expected] of [
    [5 * 365, /not yet valid/],
    [0, /trusted/],
  ]) {
    now = Date.now() + days * DAY_MS;
    await leaves.renewIfDue();
    assert.match(await trusted("pi.local"), expected);
  }
  const { validFrom, validTo } = new X509Certificate(leaves.current().tls.cert);
  assert.ok(Date.parse(validTo) - Date.parse(validFrom) < 398 * DAY_MS);
});

test("the authority is kept for the owner alone and without the root's key, and a spoilt one is not replaced", async (t) => {
  const folder = mkdtempSync(join(tmpdir(), "pocket-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const first = await storedAuthority(folder);
  assert.deepEqual(await storedAuthority(folder), first);
  assert.deepEqual(readdirSync(folder), ["home-authority.pem"]);
  const file = join(folder, "home-authority.pem");
  assert.equal(statSync(file).mode & 0o777, 0o600);
  assert.equal(readFileSync(file, "utf8").match(/BEGIN PRIVATE KEY/g).length, 1);
  assert.equal(new X509Certificate(first.root).checkPrivateKey(createPrivateKey(first.key)), false);
  for (const spoilt of ["", first.root + first.intermediate + authority.key]) {
    writeFileSync(file, spoilt);
    await assert.rejects(storedAuthority(folder), /cannot be used .* set up each device again/);
  }
});

test("the set-up page offers the root in both forms, and nothing of the app or the API", async () => {
  const app = buildSetupApp(authority.root, async () => []);
  assert.equal((await app.inject("/root.crt")).body, authority.root);
  const profile = await app.inject("/root.mobileconfig");
  assert.equal(profile.headers["content-type"], "application/x-apple-aspen-config");
  const carried = Buffer.from(/<data>(.+)<\/data>/.exec(profile.body)[1], "base64");
  assert.deepEqual(carried, new X509Certificate(authority.root).raw);
  for (const url of ["/sync", "/health", "/app", "/index.html", "/home-authority.pem"])
    assert.equal((await app.inject(url)).statusCode, 404, url);
  for (const [url, language, expected] of [
    ["/", "fr-CH,da;q=0.9,en;q=0.8", "da"],
    ["/", "sv", "en"],
    ['/?lang="><b>', "de-AT", "de"],
  ]) {
    const { body, headers } = await app.inject({ url, headers: { "accept-language": language } });
    assert.ok(body.includes(`<html lang="${expected}">`));
    assert.equal(headers["strict-transport-security"], undefined);
  }
});

import assert from "node:assert/strict";
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { request as httpRequest } from "node:http";
import { request as httpsRequest } from "node:https";
import { join } from "node:path";
import { test } from "node:test";
import { checkServerIdentity } from "node:tls";

import { expect } from "@playwright/test";

import { freePort, ROOT, scratchFolder, soon, startServer } from "../support/processes.ts";
import { unlessInstalled } from "../support/programs.ts";

async function get(url, options = {}) {
  const [response] = await once(
    (url.startsWith("https") ? httpsRequest : httpRequest)(url, options).end(),
    "response",
  );
  return {
    status: response.statusCode,
    headers: response.headers,
    text: (await response.toArray()).join(""),
  };
}

/** The exit code of the container's health check. */
async function healthCheck(url) {
  const env = { PORT: new URL(url).port };
  return (await once(spawn(process.execPath, [join(ROOT, "infra/health-check.mjs")], { env }), "exit"))[0];
}

test("the container's health check follows PORT, and fails without a server", async (t) => {
  const server = await startServer(t, { DATA_DIR: scratchFolder(t) });
  assert.equal(await healthCheck(server.url), 0);
  await server.stop();
  assert.equal(await healthCheck(server.url), 1);
});

test("at home the app and its description are behind TLS, which leaves the plain set-up page usable", async (t) => {
  const server = await startServer(t, { DATA_DIR: scratchFolder(t), HOST: "localhost" }, ["home"]);
  const ca = (await get(`${/open (http:\S+)/.exec(server.output())[1]}/root.crt`)).text;
  const { headers, text } = await get(`${server.url}/app/children/unknown`, { ca });
  assert.deepEqual(
    [headers["strict-transport-security"], headers["cache-control"]],
    ["max-age=0", "no-cache"],
  );
  assert.match(text, /<div id="root">/);
  assert.ok(
    JSON.parse((await get(`${server.url}/openapi.json`, { ca })).text).paths["/sync"].get.responses[200],
  );
});

test("at home a running server follows a new address, under the same root", async (t) => {
  const DATA_DIR = scratchFolder(t);
  const addressFile = join(DATA_DIR, "address");
  writeFileSync(addressFile, "192.168.1.20");
  const router = `import os from "node:os"; import fs from "node:fs"; import { syncBuiltinESMExports } from "node:module";
    os.networkInterfaces = () => ({ wifi: [{ address: fs.readFileSync(${JSON.stringify(addressFile)}, "utf8") }] });
    syncBuiltinESMExports();`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(router)}`;
  const server = await startServer(t, { DATA_DIR, NODE_OPTIONS }, ["home"]);
  const ca = (await get(`${/open (http:\S+)/.exec(server.output())[1]}/root.crt`)).text;
  // The request goes to loopback, and the certificate is checked as if it had gone to the address.
  const askAs = (address) =>
    get(`${server.url}/health`, {
      ca,
      agent: false,
      checkServerIdentity: (_host, certificate) => checkServerIdentity(address, certificate),
    });
  await askAs("192.168.1.20");
  await assert.rejects(askAs("10.0.0.8"), /not in the cert's list/);
  writeFileSync(addressFile, "10.0.0.8");
  await soon(() => askAs("10.0.0.8"));
});

test("systemd accepts the unit without a warning", unlessInstalled("systemd-analyze"), () => {
  const { status, stderr } = spawnSync("systemd-analyze", [
    "verify",
    join(ROOT, "infra/pocket-money.service"),
  ]);
  assert.deepEqual([status, String(stderr)], [0, ""]);
});

test(
  "the server speaks TLS itself, with security headers on the web app",
  unlessInstalled("openssl"),
  async (t) => {
    const folder = scratchFolder(t);
    const [TLS_CERT, TLS_KEY] = [join(folder, "cert.pem"), join(folder, "key.pem")];
    const certificate =
      "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1".split(" ");
    execFileSync("openssl", [...certificate, "-out", TLS_CERT, "-keyout", TLS_KEY], { stdio: "ignore" });
    const { url } = await startServer(t, { DATA_DIR: folder, TLS_CERT, TLS_KEY });
    const { status, headers } = await get(`${url}/`, { ca: readFileSync(TLS_CERT) });
    assert.deepEqual(
      [status, headers["x-content-type-options"], headers["cache-control"]],
      [200, "nosniff", "no-cache"],
    );
    assert.match(headers["content-security-policy"], /script-src 'self';/);
    assert.equal(headers["strict-transport-security"], "max-age=31536000");
    assert.equal(await healthCheck(url), 0);
    await assert.rejects(get(`${url.replace("https", "http")}/health`));
  },
);

test(
  "behind the shipped Caddyfile it answers HTTPS, and refuses what the proxy got as plain HTTP",
  unlessInstalled("caddy"),
  async (t) => {
    const folder = scratchFolder(t);
    const { url } = await startServer(t, { DATA_DIR: folder, TRUST_PROXY: "127.0.0.1" });
    const site = `localhost:${await freePort()}`;
    const local =
      "{\n admin off\n local_certs\n skip_install_trust\n default_bind 127.0.0.1\n auto_https disable_redirects\n}";
    writeFileSync(join(folder, "Caddyfile"), `${local}\nimport ${join(ROOT, "infra/Caddyfile")}\n`);
    const env = { PATH: process.env.PATH, HOME: folder, DOMAIN: site, UPSTREAM: new URL(url).host };
    const caddy = spawn("caddy", ["run"], { cwd: folder, env, stdio: "ignore" });
    try {
      const root = join(folder, ".local/share/caddy/pki/authorities/local/root.crt");
      await expect(async () =>
        assert.equal(
          (await get(`https://${site}/health`, { ca: readFileSync(root), family: 4 })).status,
          200,
        ),
      ).toPass({ timeout: 20_000 });
    } finally {
      await (caddy.kill(), once(caddy, "exit"));
    }
    const plain = await get(`${url}/health`, {
      headers: { "x-forwarded-for": "203.0.113.7", "x-forwarded-proto": "http" },
    });
    assert.deepEqual([plain.status, JSON.parse(plain.text).code], [403, "https_required"]);
  },
);

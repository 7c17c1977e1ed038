import assert from "node:assert/strict";
import { test } from "node:test";

import { commandNamed, pinSecret, plusDays } from "@pocket/rules";
import { Ajv2020 } from "ajv/dist/2020.js";
import fc from "fast-check";
import * as z from "zod/mini";

import { busyFamily } from "../../testing/busy-family.ts";
import {
  caller,
  DEMO,
  liveSampleFamily,
  newAccount,
  PASSWORD,
  perform,
  startTestServer,
  synced,
} from "../../testing/index.ts";
import { ROLES } from "../../testing/samples/sample.ts";
import { TODAY } from "../../testing/scenarios.ts";
import { openApiDocument } from "../openapi.ts";
import { OTHER_ROUTES } from "../other-routes.ts";
import { undone } from "./undone.ts";
import { changed, fieldsOf } from "./values.ts";

const RUNS = Number(process.env.FUZZ_RUNS ?? 10);
const NOW = `${TODAY}T10:00:00Z`;

const document = await openApiDocument();
const ajv = new Ajv2020({ strict: false }).addSchema({ components: document.components }, "api");

/** What keeps a reply from fitting the API's description, if anything. */
function misfit(route, { status, body }) {
  const [method, path] = route.replace(/:(\w+)/g, "{$1}").split(" ");
  const { responses } = document.paths[path][method.toLowerCase()];
  const [{ schema }] = Object.values((responses[status] ?? responses.default).content);
  return ajv.validate(schema.$ref ? `api${schema.$ref}` : schema, body) ? undefined : ajv.errorsText();
}

/** For each route outside the command table, a caller and an input with which it succeeds. */
async function otherSamples(server, { callers, ava, inputs }, mails) {
  const { owner, stranger, nobody } = callers;
  const { email } = (await owner("GET", "/account")).body;
  const { call: newcomer } = await newAccount(server, "Nora");
  await perform(stranger, "inviteCoparent", { joinCode: "YYYYYYYY" });
  await nobody("POST", "/auth/reset-code", { email });
  const { transactions, occurrences } = (await synced(ava.call)).changes;
  const secret = (await owner("POST", `/children/${ava.id}/export`)).body.path.split("/").at(-1);
  const download = async (_method, path) => {
    const reply = await fetch(server.url + path);
    return { status: reply.status, body: await (reply.ok ? reply.text() : reply.json()) };
  };
  const family = { id: crypto.randomUUID(), name: "New", currency: "EUR", locale: "de", timeZone: "UTC" };
  return {
    "POST /auth/email": [nobody, { mode: "signUp", email: "new@example.com", password: PASSWORD }],
    "POST /auth/code": [nobody, { code: ava.code }],
    "POST /auth/join": [nobody, { code: ava.code, pinHash: await pinSecret("0042") }],
    "POST /auth/password": [owner, { currentPassword: PASSWORD, password: "another one" }],
    "POST /auth/reset-code": [nobody, { email }],
    "POST /auth/reset": [nobody, { email, code: /\w{4}-\w{4}/.exec(mails[0].text)[0], password: PASSWORD }],
    "PATCH /account": [owner, { currentPassword: PASSWORD, email: "new@example.com" }],
    "DELETE /account": [newcomer, {}],
    "POST /families": [newcomer, family],
    "POST /families/join": [newcomer, { code: "YYYYYYYY" }],
    "POST /commands": [owner, { commands: [{ name: "recordEntry", input: inputs.recordEntry, key: "one" }] }],
    "GET /sync/undecided": [owner, { before: plusDays(TODAY, 1) }],
    "POST /sync/missing": [owner, { keys: ["one"] }],
    "GET /children/:id/transactions": [owner, { id: ava.id }],
    "GET /children/:id/totals": [owner, { id: ava.id, from: "2026-01" }],
    "GET /transactions/:id": [owner, { id: transactions[0].id }],
    "GET /transactions/:id/rows": [owner, { id: transactions[0].id }],
    "GET /occurrences": [owner, { from: TODAY, until: plusDays(TODAY, 7) }],
    "GET /occurrences/:id": [owner, { id: occurrences[0].id }],
    "POST /children/:id/export": [owner, { id: ava.id }],
    "GET /exports/:secret": [download, { secret }],
  };
}

async function everyRoute(server, mails) {
  const family = await busyFamily(server);
  const { callers, samples } = family;
  const others = await otherSamples(server, family, mails);
  const routes = Object.entries(OTHER_ROUTES).map(([route, { input }]) => {
    const [call, valid] = others[route] ?? [callers.owner, {}];
    return { route, input, call, valid };
  });
  for (const [key, [statuses, valid]] of Object.entries(samples)) {
    const { method, path, input } = commandNamed(key.split(" ")[0]);
    const call = callers[ROLES[statuses.split(" ").indexOf("200")]] ?? callers.owner;
    routes.push({ route: `${method} ${path}`, input, call, valid });
  }
  return { routes, callers };
}

function send(call, route, given) {
  const [method, path] = route.split(" ");
  const text = (each) =>
    encodeURIComponent((typeof each === "string" ? each : String(JSON.stringify(each))).toWellFormed());
  const url = path.replace(/:(\w+)/g, (_, field) => text(given[field]));
  const query = Object.keys(given).flatMap((name) =>
    given[name] === undefined ? [] : `${name}=${text(given[name])}`,
  );
  return method === "GET" ? call(method, `${url}?${query.join("&")}`) : call(method, url, given);
}

for (const [name, postgresUrl] of [["SQLite"], ["PostgreSQL", process.env.TEST_DATABASE_URL]]) {
  const skip = name === "PostgreSQL" && !postgresUrl && "needs TEST_DATABASE_URL";
  test(
    `every route is reached, none fails on any input, and its replies fit the description (${name})`,
    { skip },
    async (t) => {
      const mails = [];
      const server = await startTestServer({
        now: NOW,
        postgresUrl,
        sendMail: async (mail) => mails.push(mail),
      });
      t.after(server.close);
      const { routes, callers } = await everyRoute(server, mails);
      const { cursor, changes } = await synced(callers.owner);
      const ids = Object.values(changes).flatMap((records) => records.slice(0, 4).map(({ id }) => id));

      const statuses = {};
      for (const [seed, { route, input = z.object({}), call, valid }] of routes.entries()) {
        const inPath = [...route.matchAll(/:(\w+)/g)].map(([, field]) => [field, { format: "uuid" }]);
        const { wait, ...fields } = fieldsOf(z.toJSONSchema(input, { io: "input", unrepresentable: "any" }));
        const inputs = changed(valid, { ...Object.fromEntries(inPath), ...fields }, ids);
        for (const given of fc.sample(inputs, { seed, numRuns: RUNS, examples: [valid] }))
          await undone(server.database, async () => {
            const reply = await send(call, route, given);
            const told = `${route} with ${JSON.stringify(given)}: ${JSON.stringify(reply).slice(0, 300)}`;
            assert.ok(reply.status < 500, told);
            assert.equal(misfit(route, reply), undefined, told);
            (statuses[route] ??= []).push(reply.status);
            if (reply.status === 200 && !route.startsWith("GET"))
              assert.equal(
                misfit("GET /sync", await callers.owner("GET", `/sync?since=${cursor}`)),
                undefined,
                told,
              );
          });
      }

      const share = (seen, status) =>
        `${Math.round((100 * seen.filter((each) => each === status).length) / seen.length)}%`;
      const all = Object.values(statuses).flat();
      for (const [route, seen] of Object.entries(statuses))
        t.diagnostic(`${share(seen, 200).padStart(4)} succeed: ${route}`);
      t.diagnostic(
        `${Object.keys(statuses).length} routes, ${all.length} inputs: ${[...new Set(all)]
          .sort()
          .map((status) => `${share(all, status)} ${status}`)
          .join(", ")}`,
      );
      assert.deepEqual(
        Object.keys(statuses).filter((route) => !statuses[route].includes(200)),
        [],
        "routes that nothing got through",
      );
    },
  );
}

test("the description has every route of the server, and no other", () => {
  const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { summary }]) => [
      `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
      summary,
    ]),
  );
  assert.deepEqual(
    operations.filter(([, summary]) => !summary),
    [],
    "to be listed in other-routes.ts",
  );
  assert.deepEqual(
    Object.keys(OTHER_ROUTES).filter((route) => !new Map(operations).has(route)),
    [],
  );
});

test("what a parent and a child get of a family with a history fits the description, and a wrong reply does not", async (t) => {
  const server = await startTestServer({ now: NOW });
  t.after(server.close);
  const [code] = Object.values(await liveSampleFamily(server.database, new Date(NOW)));
  for (const [path, input] of [
    ["/auth/email", { mode: "signIn", ...DEMO }],
    ["/auth/join", { code, pinHash: await pinSecret(DEMO.pin) }],
  ]) {
    const reply = await caller(server, (await caller(server)("POST", path, input)).body.token)(
      "GET",
      "/sync",
    );
    assert.equal(misfit("GET /sync", reply), undefined);
    reply.body.changes.transactions[0].amountMinor = 0.5;
    assert.match(misfit("GET /sync", reply), /amountMinor must be integer/);
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";

import {
  COMMAND_NAMES,
  commandNamed,
  isRefusalCode,
  largestEntryMinor,
  readTypedAmount,
} from "@pocket/rules";
import fc from "fast-check";

import { busyFamily } from "../testing/busy-family.ts";
import { PASSWORD } from "../testing/family.ts";
import { onBothDatabases, TODAY } from "../testing/scenarios.ts";
import { loggable } from "./errors.ts";
import { OTHER_ROUTES } from "./openapi.ts";

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);

const AWKWARD = [
  null,
  "",
  " ",
  "\0",
  "\ud800",
  "__proto__",
  "constructor",
  "' or 1=1 --",
  "x".repeat(5000),
  "2026-02-30",
  "2099-12-31",
  "2000-01-01",
  "9999-12-31",
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e300,
  [],
  [[]],
  {},
  true,
];
const values = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.integer(),
);

onBothDatabases(
  "no input to any route ends in a server error, and every refusal has a code",
  async ({ server }) => {
    const { callers, inputs, ava } = await busyFamily(server);
    const account = {
      mode: "signIn",
      email: "a@example.com",
      password: PASSWORD,
      currentPassword: "x",
      code: "AAAAAAAA",
      pinHash: "x",
      from: TODAY,
      until: TODAY,
      id: ava.id,
    };
    const routes = [
      ...COMMAND_NAMES.map((name) => ({ ...commandNamed(name), valid: inputs[name] })),
      ...OTHER_ROUTES.map((route) => ({ ...route, valid: account })),
    ];
    const endsTheCaller = /^(DELETE \/(family|children\/:id|parents\/:id)|POST \/auth\/sign-out)$/;
    const rank = ({ method, path }) => Number(endsTheCaller.test(`${method} ${path}`));
    let count = 0;
    for (const { method, path, input, valid, who } of routes.sort((a, b) => rank(a) - rank(b))) {
      const names = [...Object.keys(input.shape ?? account), "unknown"].filter((name) => name !== "wait");
      const call =
        who === "child" ? callers.sibling : rank({ method, path }) ? callers.stranger : callers.owner;
      for (const [name, value, isWhole] of fc.sample(fc.tuple(fc.constantFrom(...names), values, fc.nat(9)), {
        seed: ++count,
        numRuns: RUNS,
      })) {
        const given = { ...valid, [name]: value };
        const text = (each) =>
          encodeURIComponent((typeof each === "string" ? each : JSON.stringify(each)).toWellFormed());
        const url = path.replace(/:(\w+)/g, (_, field) => text(given[field]));
        const query = `?${names
          .filter((each) => each in given)
          .map((each) => `${each}=${text(given[each])}`)
          .join("&")}`;
        const { status, body } = await (method === "GET"
          ? call(method, url + query)
          : call(method, url, isWhole ? given : value || {}));
        assert.ok(
          status === 200 || (status < 500 && isRefusalCode(body.code)),
          `${method} ${path} with ${name}=${JSON.stringify(value)}: ${status} ${JSON.stringify(body)}`,
        );
      }
    }
    console.log(`${routes.length} routes, ${routes.length * RUNS} inputs`);
  },
);

onBothDatabases("broken and oversized requests are refused with the cause", async ({ server, owner }) => {
  const post = async (path, body) => {
    const headers = { "content-type": "application/json", authorization: `Bearer ${owner.token}` };
    return (await (await fetch(server.url + path, { method: "POST", headers, body })).json()).code;
  };
  assert.equal(await post("/transactions", "{"), "invalid");
  assert.equal(await post("/transactions", '{"__proto__":{}}'), "invalid");
  assert.equal(await post("/transactions", JSON.stringify({ note: "x".repeat(65536) })), "too_large");
  assert.equal(await post("/transactions/%E0%A4%A/undo", "{}"), "invalid");
});

test("the amount reader answers any text with an exact amount or a refusal", () => {
  const typed = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(..."0123456789.,  -+kr€'") }),
  );
  const answers = (text, currency, locale) => {
    const read = readTypedAmount(text, currency, locale);
    if (!read.ok) return isRefusalCode(read.refusal.code);
    const digits = (each) =>
      each
        .normalize("NFKC")
        .replace(/\D/g, "")
        .replace(/^0+|0+$/g, "");
    return (
      read.amountMinor <= largestEntryMinor(currency) && digits(String(read.amountMinor)) === digits(text)
    );
  };
  fc.assert(
    fc.property(typed, fc.constantFrom("DKK", "JPY", "KWD"), fc.constantFrom("en", "de", "da"), answers),
    { seed: 1, numRuns: RUNS * 500 },
  );
});

test("a log line says where a failure happened, but not what its message quoted", () => {
  assert.doesNotMatch(
    JSON.stringify(loggable(new SyntaxError('"my secret note" is not valid JSON'))),
    /secret/,
  );
});

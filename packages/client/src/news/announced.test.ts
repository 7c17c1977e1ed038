import assert from "node:assert/strict";
import { test } from "node:test";

import { memoryDevice } from "../testing/index.ts";
import { takeUnannounced } from "./announced.ts";

const today = "2027-01-10";
const [a, b, c] = ["a", "b", "c"].map((id) => ({ id, date: today }));

test("history at sign-in is not announced, and later news is announced once, whatever a stale tab holds", async () => {
  const device = memoryDevice();
  const take = (...unread) => takeUnannounced(device, "ava", unread, today);
  assert.deepEqual(await take(a), []);
  assert.deepEqual(await take(a, b, c), [b, c]);
  assert.deepEqual(await take(a), []);
  assert.deepEqual(await take(a, b, c), []);
});

test("the first news of a member who had none is announced", async () => {
  const device = memoryDevice();
  await takeUnannounced(device, "ava", [], today);
  assert.deepEqual(await takeUnannounced(device, "ava", [a], today), [a]);
});

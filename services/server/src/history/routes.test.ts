import assert from "node:assert/strict";

import { plusDays } from "@pocket/rules";
import { parse } from "csv-parse/sync";

import { perform } from "../testing/family.ts";
import { available, entry, onBothDatabases, times, TODAY } from "../testing/scenarios.ts";

onBothDatabases(
  "paging skips and repeats nothing while rows are added and backdated",
  async ({ parent, ava }) => {
    const deposit = (daysBack) =>
      perform(parent, "recordEntry", entry(ava, "deposit", 1, { date: plusDays(TODAY, -daysBack) }));
    const ids = await times(120, (at) => deposit(at % 9));
    const seen = [];
    for (let query = ""; query !== null;) {
      const { items, next } = (await parent("GET", `/children/${ava.id}/transactions${query}`)).body;
      assert.ok(items.length === 50 || next === null);
      seen.push(...items.map(({ id }) => id));
      await times(9, deposit);
      query = next && `?before=${next}`;
    }
    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(
      ids.filter((id) => !seen.includes(id)),
      [],
    );
  },
);

onBothDatabases(
  "search takes its text literally and in any case, and filters combine",
  async ({ parent, ava }) => {
    await perform(parent, "recordEntry", entry(ava, "deposit", 900, { note: "Æbler 100%" }));
    await perform(
      parent,
      "recordEntry",
      entry(ava, "spend", -1, { note: "Süß'; --", category: "food", date: "2026-09-30" }),
    );
    const counts = {
      "search=%25": 1,
      "search=_": 0,
      "search=æBLER": 1,
      "search=SÜSS'": 1,
      "type=spend&category=food&month=2026-09": 1,
      "type=spend&month=2026-10": 0,
    };
    for (const [query, count] of Object.entries(counts))
      assert.equal(
        (await ava.call("GET", `/children/${ava.id}/transactions?${query}`)).body.items.length,
        count,
        query,
      );
  },
);

onBothDatabases(
  "an export holds every row, sums to the balance, and keeps notes as text",
  async ({ server, parent, ava }) => {
    const notes = ['Æbler; "süß"', "=1+1", "@a", "-2", "007", "May 5", "Wahr", "two\nlines"];
    await times(120, (at) =>
      perform(parent, "recordEntry", entry(ava, "deposit", 1001 + at, { note: notes[at] })),
    );
    for (const [locale, delimiter, mark, heading] of [
      ["de", ";", ",", "Betrag"],
      ["en", ",", ".", "Amount"],
    ]) {
      await perform(parent, "editMyself", { locale });
      const { path } = (await parent("POST", `/children/${ava.id}/export`)).body;
      const [head, ...rows] = parse(Buffer.from(await (await fetch(server.url + path)).arrayBuffer()), {
        delimiter,
        bom: true,
      });
      const minor = (cell) => Number(cell.replace(mark, ""));
      assert.deepEqual([head[3], rows.length], [heading, 120]);
      assert.equal(
        rows.reduce((sum, row) => sum + minor(row[3]), 0),
        await available(ava),
      );
      assert.equal(minor(rows[0][4]), await available(ava));
      const written = rows.map((row) => row[2]).filter(Boolean);
      assert.deepEqual(written.map((note) => note.replace("\u2060", "")).sort(), [...notes].sort());
      assert.deepEqual(
        written.filter((note) => /^([=+\-@\d]|May|Wahr)/.test(note)),
        [],
      );
    }
  },
);

onBothDatabases(
  "an export link is only for one's own ledger, and ends after five minutes",
  async ({ server, ava, addChild }) => {
    assert.equal((await (await addChild("Ben")).call("POST", `/children/${ava.id}/export`)).status, 404);
    const { path } = (await ava.call("POST", `/children/${ava.id}/export`)).body;
    assert.equal((await fetch(server.url + path)).status, 200);
    await server.setTime(`${TODAY}T10:05:00Z`);
    assert.equal((await fetch(server.url + path)).status, 404);
  },
);

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { listEntries, plusDays, sumMinor } from "@pocket/rules";
import { parse } from "csv-parse/sync";

import { perform, synced, wholeLedger } from "../testing/family.ts";
import { plantHistory } from "../testing/long-history.ts";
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

onBothDatabases(
  "whatever the list shows is found, with words in any order",
  async ({ server, familyId, parent, ava, addChild }) => {
    const record = (...fields) => perform(parent, "recordEntry", entry(ava, ...fields));
    const old = { date: "2025-05-05" };
    await record("deposit", 123_450, { ...old, note: "Mum’s present" });
    await record("spend", -8950, { ...old, note: "Rød fodboldtrøje", category: "clothes" });
    await record("spend", -200_000, { ...old, note: "Pokémon cards", category: "games", advance: true });
    await record("deposit", 90_000, old);
    await perform(parent, "transferMoney", {
      fromChildId: ava.id,
      toChildId: (await addChild("Ben")).id,
      amountMinor: 1,
    });
    await plantHistory(server, familyId, ava.id, 600);
    const found = async (query) => {
      const { items } = (
        await ava.call("GET", `/children/${ava.id}/transactions?${new URLSearchParams(query)}`)
      ).body;
      return listEntries(items).map(({ amountMinor }) => amountMinor);
    };
    const searches = {
      "trøje rød": [-8950],
      "clothes 89.50": [-8950],
      "89,50": [-8950],
      "1,234.50": [123_450],
      "Mum's": [123_450],
      pokemon: [-200_000],
      advance: [-200_000],
      "deposit may 2025": [90_000, 123_450],
      "to ben": [-1],
      "pokemon clothes": [],
    };
    for (const [search, amounts] of Object.entries(searches))
      assert.deepEqual(await found({ search }), amounts, search);
    assert.deepEqual(await found({ type: "spend", month: "2025-05" }), [-200_000, -8950]);
    assert.deepEqual(await found({ type: "adjustment" }), [-1]);
    assert.deepEqual(await found({ line: "cash" }), []);
  },
);

onBothDatabases("no page, snapshot or single fetch holds half an entry", async ({ parent, ava }) => {
  const ids = [];
  while (ids.length < 60) {
    await perform(parent, "recordEntry", entry(ava, "deposit", 5));
    const id = await perform(parent, "recordEntry", entry(ava, "spend", -8, { note: "Gum", advance: true }));
    await perform(parent, "undoEntry", { id });
    await perform(parent, "recordEntry", entry(ava, "spend", -5));
    ids.push(id);
  }
  const isWhole = (rows) =>
    listEntries(rows, { category: "other" }).every(
      ({ lead, amountMinor, reversal }) => !lead.note || (amountMinor === -8 && reversal),
    );
  assert.ok(isWhole((await synced(parent)).changes.transactions));
  for (const filter of ["", "search=gum", "search=8", "type=spend"]) {
    const seen = [];
    for (let before = ""; before !== null;) {
      const query = [filter, before && `before=${before}`].join("&");
      const { items, next } = (await parent("GET", `/children/${ava.id}/transactions?${query}`)).body;
      assert.ok(isWhole(items) && sumMinor(items.filter(({ note }) => note)) === 0, filter);
      seen.push(...items.filter(({ note }) => note));
      before = next;
    }
    assert.equal(seen.length, 60 * 4, filter);
  }
  assert.equal((await ava.call("GET", `/transactions/${ids[0]}/rows`)).body.items.length, 4);
});

onBothDatabases(
  "the export has one line for a purchase, remarks, and the app's balances",
  async ({ server, parent, ava, addChild }) => {
    const record = (...fields) => perform(parent, "recordEntry", entry(ava, ...fields));
    const deposit = await record("deposit", 5000);
    await record("spend", -8000, { category: "clothes", advance: true });
    await perform(parent, "correctEntry", { id: deposit, newId: randomUUID(), amountMinor: 6000 });
    await perform(parent, "undoEntry", { id: await record("deposit", 100), advance: true });
    const { path } = (await parent("POST", `/children/${ava.id}/export`)).body;
    const lines = parse(await (await fetch(server.url + path)).text(), { bom: true, from: 2 });
    assert.deepEqual(
      lines.map(([, kind, , amount, balance, , , , remark]) => [kind, amount, balance, remark]),
      [
        ["Deposit", "-1.00", "", "Undoes an entry"],
        ["Deposit", "1.00", "", "Undone"],
        ["Clothes", "-80.00", "-20.00", "kr.\u00a030.00 as an advance"],
        ["Deposit", "60.00", "60.00", "Corrected"],
        ["Deposit", "-50.00", "", "Undoes an entry"],
        ["Deposit", "50.00", "", "Replaced by a correction"],
      ],
    );
    const [{ id }] = await wholeLedger(parent, ava.id);
    assert.equal((await (await addChild("Ben")).call("GET", `/transactions/${id}/rows`)).status, 404);
  },
);

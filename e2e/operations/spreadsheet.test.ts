import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import * as testing from "@pocket/server/testing";

import { NOW, tellStory, TODAY } from "../releases/ledger-story.ts";
import { scratchFolder } from "../support/processes.ts";
import { unlessInstalled } from "../support/programs.ts";

const { newFamily, perform, startTestServer, synced } = testing;
const NOTES = [
  "=1+1",
  "@SUM(A1)",
  "+45 1234",
  "-2",
  "007",
  "1/2",
  "May 5",
  "Wahr",
  'Æbler; "süß", 3',
  "12:30",
];
const [NOTE, AMOUNT, BALANCE] = [2, 3, 4];
const [NUMBER, TEXT] = ["40", "60"];

/** The cells below the heading as Gnumeric read them, on a computer that is set to the language. */
function openInGnumeric(folder, csv, language) {
  const [source, sheet] = [join(folder, "ledger.csv"), join(folder, "ledger.gnumeric")];
  writeFileSync(source, csv);
  execFileSync("localedef", ["-i", language, "-f", "UTF-8", join(folder, `${language}.UTF-8`)]);
  const env = { ...process.env, LOCPATH: folder, LC_ALL: `${language}.UTF-8`, GSETTINGS_BACKEND: "memory" };
  // Left to guess, Gnumeric takes a file for binary when its first lines hold an invisible character.
  execFileSync("ssconvert", ["--import-type=Gnumeric_stf:stf_csvtab", source, sheet], { env });
  const xml = gunzipSync(readFileSync(sheet)).toString();
  const cells = [...xml.matchAll(/<gnm:Cell Row="(\d+)" Col="(\d+)"(?: ValueType="(\d+)")?[^>]*>([^<]*)</g)];
  return (column) =>
    cells
      .filter(([, row, at]) => row !== "0" && Number(at) === column)
      .map(([, , , type, text]) => ({ type, text: text.replaceAll("&quot;", '"') }));
}

for (const [locale, language] of Object.entries({ en: "en_GB", de: "de_DE", da: "da_DK" })) {
  const title = `a spreadsheet in ${language} reads the export's amounts as numbers, and its notes as text`;
  test(title, unlessInstalled("ssconvert", "localedef"), async (t) => {
    const server = await startTestServer({ now: NOW });
    t.after(server.close);
    const family = await newFamily(server, { locale });
    const { parent, ava } = family;
    await tellStory(testing, family);
    for (const note of NOTES)
      await perform(parent, "recordEntry", {
        childId: ava.id,
        type: "deposit",
        amountMinor: 123_456,
        date: TODAY,
        note,
      });
    const { path } = (await parent("POST", `/children/${ava.id}/export`)).body;
    const csv = Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
    const column = openInGnumeric(scratchFolder(t), csv, language);

    const minor = ({ text }) => Math.round(Number(text) * 100);
    const { availableMinor } = (await synced(parent)).changes.balances[0];
    assert.ok([...column(AMOUNT), ...column(BALANCE)].every(({ type }) => type === NUMBER));
    assert.equal(
      column(AMOUNT).reduce((sum, cell) => sum + minor(cell), 0),
      availableMinor,
    );
    assert.equal(minor(column(BALANCE)[0]), availableMinor);
    assert.ok(column(NOTE).every(({ type }) => type === TEXT));
    const newest = column(NOTE).slice(0, NOTES.length).reverse();
    assert.deepEqual(
      newest.map(({ text }) => text.replace("\u2060", "")),
      NOTES,
    );
  });
}

import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { weekdayOf } from "@pocket/rules";
import { newFamily, perform, synced } from "@pocket/server/testing";

import { ROOT, runCli, scratchFolder, startServer } from "../support/processes.ts";

// .ci/run installs the packed tarball outside the checkout, and names its command here.
const bin = process.env.INSTALLED_BIN;

test(
  "the installed command serves the app and pays an allowance, with its data in the home folder",
  { skip: !bin },
  async (t) => {
    const HOME = scratchFolder(t);
    assert.equal(
      runCli(["--version"], {}, bin).stdout.trim(),
      JSON.parse(readFileSync(join(ROOT, "package.json"))).version,
    );
    assert.match(runCli(["--help"], {}, bin).stdout, /backup FILE/);
    const server = await startServer(t, { HOME }, [], bin);
    assert.ok(server.output().includes(join(HOME, ".pocket-money")));

    for (const [, file] of (await (await fetch(`${server.url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g))
      assert.equal((await fetch(`${server.url}/${file}`)).status, 200, file);
    assert.match(await (await fetch(server.url)).text(), /<div id="root">/);

    const { parent, ava } = await newFamily(server);
    const { today } = await synced(parent);
    await perform(parent, "setAllowance", {
      childId: ava.id,
      amountMinor: 2000,
      frequency: "weekly",
      weekday: weekdayOf(today),
      startDate: today,
    });
    assert.equal((await synced(ava.call)).changes.balances[0].availableMinor, 2000);
  },
);

import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";

import { caller, newFamily, perform } from "@pocket/server/testing";
import Sqlite from "better-sqlite3";

import { CAPPED, deposit, scratchFolder, startCappedServer } from "../support/processes.ts";

const ROWS = 40_000;

function multiplyLedger(file) {
  const sqlite = new Sqlite(file);
  const own = { id: "lower(hex(randomblob(18)))", seq: "seq + copy" };
  const columns = sqlite.pragma("table_info(transactions)").map(({ name }) => own[name] ?? `"${name}"`);
  sqlite.exec(`with recursive copies(copy) as (select 1 union all select copy + 1 from copies where copy < ${ROWS})
    insert into transactions select ${columns} from copies, (select * from transactions limit 1)`);
  sqlite.close();
}

test(
  "another family's writes go on during the backup of a large file, and during a deletion from it",
  CAPPED,
  async (t) => {
    const DATA_DIR = scratchFolder(t);
    const first = await startCappedServer(t, { DATA_DIR });
    const [large, small] = [await newFamily(first), await newFamily(first)];
    await perform(large.parent, "recordEntry", deposit(large.ava.id));
    await first.stop();
    multiplyLedger(join(DATA_DIR, "pocket-money.sqlite"));

    const server = await startCappedServer(t, { DATA_DIR });
    const [owner, other] = [large, small].map(({ owner }) => caller(server, owner.token));
    async function writesUntil(isOver) {
      let count = 0;
      for (; !(await isOver()); count++) await perform(other, "recordEntry", deposit(small.ava.id));
      return count;
    }
    const duringBackup = await writesUntil(async () => (await owner("GET", "/backups")).body.lastAt);
    let deleted;
    owner("DELETE", `/children/${large.ava.id}`).then((reply) => (deleted = reply));
    const duringDeletion = await writesUntil(() => deleted);
    t.diagnostic(`${duringBackup} writes during the backup, ${duringDeletion} during the deletion`);
    assert.deepEqual([deleted.status, duringBackup >= 10, duringDeletion >= 10], [200, true, true]);
    await server.stop();
  },
);

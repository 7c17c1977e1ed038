import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { launch, memoryDevice } from "@pocket/client/testing";
import { COMMAND_NAMES, commandNamed, drawJoinCode } from "@pocket/rules";
import { busyFamily } from "@pocket/server/testing/busy-family";
import { issueToken, perform, startTestServer, synced } from "@pocket/server/testing";

/** What a family would notice of its records, whatever their ids. */
export function inShort({ balances, transactions, occurrences, goals, chores, members, absences }) {
  const lines = (records, ...fields) => records.map((each) => fields.map((name) => each[name]).join()).sort();
  return {
    members: lines(members, "displayName", "role", "locale"),
    balances: lines(balances, "availableMinor", "savedMinor"),
    transactions: lines(transactions, "date", "amountMinor"),
    goals: lines(goals, "name", "status", "savedMinor", "targetMinor"),
    chores: lines(
      chores.filter(({ state }) => state === "proposed"),
      "title",
      "rewardMinor",
    ),
    occurrences: lines(occurrences, "date", "title", "status", "rewardMinor"),
    absences: lines(absences, "from", "until"),
  };
}

/**
 * Two families for each queueable command, each with a device that holds it in its queue. In the second the server has
 * run it and the answer was lost, so the database also holds every state that a command leads to.
 */
export async function freezeEveryCommand(folder: string, now: string): Promise<void> {
  const file = join(folder, "every-command.sqlite");
  const server = await startTestServer({ now, file });

  async function queued(key: string) {
    const [name] = key.split(" ");
    const { inputs, ava, tom, callers } = await busyFamily(server);
    if (["inviteCoparent", "withdrawInvitation"].includes(name))
      await perform(callers.owner, "removeCoparent", { id: tom.id });
    const { memberId: id } = await synced(callers.owner);
    const { token } = await server.database.write((tx) => issueToken(tx, id));
    const device = memoryDevice(() => Date.parse(now));
    const session = await launch(
      { device, serverUrl: server.url },
      commandNamed(name).who === "child" ? ava : { id, token },
    );
    const ownCode = inputs[key].joinCode && { joinCode: drawJoinCode(randomBytes) };
    const { refusals } = await session.submit(name, { ...inputs[key], ...ownCode });
    assert.equal(refusals, undefined, `${key}: ${JSON.stringify(refusals)}`);
    return {
      session,
      owner: callers.owner,
      stored: { token, values: [...device.values], secrets: [...device.secretValues] },
    };
  }

  const frozen = {};
  const { inputs } = await busyFamily(server);
  for (const key of Object.keys(inputs).filter((each) => !commandNamed(each.split(" ")[0]).needsConnection)) {
    const [unsent, sent] = [await queued(key), await queued(key)];
    await sent.session.catchUp();
    assert.deepEqual(sent.session.store.getState().queue, [], key);
    frozen[key] = {
      unsent: unsent.stored,
      sent: sent.stored,
      after: inShort((await synced(sent.owner)).changes),
    };
  }
  assert.deepEqual(
    COMMAND_NAMES.filter((name) => !commandNamed(name).needsConnection && !frozen[name]),
    [],
  );
  await server.close();
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  writeFileSync(join(folder, "every-command.json.gz"), gzipSync(JSON.stringify(frozen)));
  rmSync(file);
}

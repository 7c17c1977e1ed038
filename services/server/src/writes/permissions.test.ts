import assert from "node:assert/strict";
import { test } from "node:test";

import { COMMAND_NAMES } from "@pocket/rules";

import { busyFamily, everyRow } from "../testing/busy-family.ts";
import { send } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { TODAY } from "../testing/scenarios.ts";

const ROLES = ["owner", "coparent", "child", "sibling", "stranger", "nobody"];

// The status for each of those roles, and whether the command still works when the subscription has expired.
const EXPECTED = {
  editFamily: "200 200 403 403 200 401",
  editMyself: "200 200 200 200 200 401 always",
  inviteCoparent: "422 422 403 403 200 401 always",
  signOutDevices: "200 200 403 403 404 401 always",
  removeCoparent: "200 200 403 403 404 401 always",
  subscribe: "200 403 403 403 200 401 always",
  deleteFamily: "200 403 403 403 200 401 always",
  addChild: "200 200 403 403 200 401",
  editChild: "200 200 403 403 404 401",
  renewJoinCode: "200 200 403 403 404 401 always",
  resetPin: "200 200 403 403 404 401 always",
  askForDeletion: "403 403 200 200 403 401 always",
  dropDeletionRequest: "200 200 200 404 404 401 always",
  deleteChild: "200 200 403 403 404 401 always",
  setAllowance: "200 200 403 403 404 401",
  pauseAllowance: "200 200 403 403 404 401 always",
  runAllowances: "200 200 200 200 200 401 always",
  recordEntry: "200 200 200 404 404 401",
  "recordEntry deposit": "200 200 403 403 404 401",
  "recordEntry adjustment": "200 200 403 403 404 401",
  "recordEntry advance": "200 200 403 403 404 401",
  recordCount: "200 200 403 403 404 401",
  undoEntry: "200 200 200 404 404 401",
  correctEntry: "200 200 200 404 404 401",
  addGoal: "200 200 200 404 404 401",
  editGoal: "200 200 200 404 404 401",
  moveGoalMoney: "200 200 200 404 404 401",
  buyGoal: "200 200 200 404 404 401",
  deleteGoal: "200 200 200 404 404 401",
  addChore: "200 200 200 404 404 401",
  editChore: "200 200 403 404 404 401",
  deleteChore: "200 200 403 404 404 401",
  acceptProposal: "200 200 403 403 404 401",
  declineProposal: "200 200 403 403 404 401",
  markDone: "200 200 200 404 404 401",
  takeBackDone: "200 200 200 404 404 401",
  approveOccurrence: "200 200 403 403 404 401",
  rejectOccurrence: "200 200 403 403 404 401",
  undoApproval: "200 200 403 403 404 401",
  skipOccurrence: "200 200 403 403 404 401",
  unskipOccurrence: "200 200 403 403 404 401",
  moveOccurrence: "200 200 403 403 404 401",
  handOverOccurrence: "200 200 403 403 404 401",
  claimOccurrence: "200 200 200 404 404 401",
  giveBackOccurrence: "200 200 200 404 404 401",
  askToChange: "403 403 200 404 403 401",
  withdrawRequest: "200 200 200 404 404 401",
  declineRequest: "200 200 403 403 404 401",
  addAbsence: "200 200 403 403 404 401",
  deleteAbsence: "200 200 403 403 404 401",
};

test("the table of expectations covers every command", () => {
  assert.deepEqual(
    Object.keys(EXPECTED)
      .filter((name) => !name.includes(" "))
      .sort(),
    [...COMMAND_NAMES].sort(),
  );
});

for (const isExpired of [false, true]) {
  test(`every command answers every role as expected while ${isExpired ? "expired" : "subscribed"}`, async (t) => {
    const server = await startTestServer({ now: `${TODAY}T10:00:00Z` });
    t.after(server.close);
    const { callers, inputs, familyId } = await busyFamily(server);
    const subscriptionStatus = isExpired ? "expired" : "active";
    await server.tamper(familyId, ({ draft, family }) =>
      draft.update("families", family, { subscriptionStatus }),
    );
    const rewind = await checkpoint(server);

    const [seen, expected] = [{}, {}];
    for (const [key, row] of Object.entries(EXPECTED)) {
      const [name] = key.split(" ");
      const statuses = row.split(" ");
      for (const [at, role] of ROLES.entries()) {
        const { status } = await send(callers[role], name, inputs[key]);
        const isStopped = isExpired && !row.endsWith("always") && at < 4;
        // Where both reasons hold, either refusal is right.
        const wanted = isStopped && !(statuses[at] === "403" && status === 403) ? 402 : Number(statuses[at]);
        [seen[`${key} as ${role}`], expected[`${key} as ${role}`]] = [status, wanted];
        if (status === 200) await rewind();
      }
    }
    assert.deepEqual(seen, expected);
  });
}

/** Returns what puts every table back as it is now. */
async function checkpoint(server) {
  const tables = await everyRow(server.database);
  return () =>
    server.database.write(async (tx) => {
      for (const [table, rows] of Object.entries(tables)) {
        await tx.deleteFrom(table).execute();
        if (rows.length > 0) await tx.insertInto(table).values(rows).execute();
      }
    });
}

import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, BEN, CARL, Household, MIA, TOM } from "../testing/household.ts";
import { occurrenceId } from "./occurrence.ts";
import { asShown } from "./actions.ts";

const STATUSES = ["open", "done", "approved", "rejected", "missed", "skipped"];

// For each status in that order: who may act. P is a parent, and C the occurrence's child.
const ALLOWED = {
  markDone: "PC PC -  PC -  -",
  takeBackDone: "-  PC -  -  -  -",
  approveOccurrence: "P  P  -  P  P  -",
  rejectOccurrence: "-  P  -  -  -  -",
  undoApproval: "-  -  P  -  -  -",
  skipOccurrence: "P  -  -  P  P  -",
  unskipOccurrence: "-  -  -  -  -  P",
  moveOccurrence: "P  -  -  P  P  -",
  handOverOccurrence: "P  -  -  P  P  -",
  askToChange: "C  -  -  C  C  -",
  withdrawRequest: "PC -  -  PC PC -",
  declineRequest: "P  -  -  P  P  -",
  giveBackOccurrence: "PC -  -  PC -  -",
  claimOccurrence: "C  C  C  C  C  C",
};

/** An occurrence that Ava has claimed, with a request of hers wherever one can stand. Her own second claim changes nothing. */
function inStatus(status) {
  const home = new Household();
  const choreId = home.must("addChore", {
    title: "Car",
    rewardMinor: 1500,
    repeat: "none",
    dueDate: home.today,
    assignment: "grabs",
    childIds: [AVA, CARL],
  });
  const id = occurrenceId(choreId, home.today);
  home.must("claimOccurrence", { id }, AVA);
  if (["done", "approved", "rejected"].includes(status)) home.must("markDone", { id }, AVA);
  if (status === "missed") home.goTo("2026-10-13");
  const decision = { approved: "approveOccurrence", rejected: "rejectOccurrence", skipped: "skipOccurrence" }[
    status
  ];
  if (decision) home.must(decision, { id });
  home.run("askToChange", { id }, AVA);
  assert.equal(home.all("occurrences")[0].status, status);
  return { home, id };
}

for (const [name, row] of Object.entries(ALLOWED)) {
  test(`${name} is allowed to exactly the right roles in each status`, () => {
    for (const [at, who] of row.split(/ +/).entries()) {
      const expected = {
        [MIA]: who.includes("P"),
        [TOM]: who.includes("P"),
        [AVA]: who.includes("C"),
        [BEN]: false,
        [CARL]: false,
      };
      for (const [actor, isAllowed] of Object.entries(expected)) {
        const { home, id } = inStatus(STATUSES[at]);
        const refusal = home.run(
          name,
          { id, date: "2026-10-20", ...(name === "handOverOccurrence" && { childId: BEN }) },
          actor,
        );
        assert.equal(
          !refusal,
          isAllowed,
          `${STATUSES[at]}, ${home.records.members.get(actor).role}: ${refusal?.code}`,
        );
      }
    }
  });
}

test("the first decision stands, and the other parent is told whose it was", () => {
  for (const first of ["approveOccurrence", "rejectOccurrence"]) {
    for (const second of ["approveOccurrence", "rejectOccurrence"]) {
      const { home } = inStatus("done");
      const shown = asShown(home.all("occurrences")[0]);
      home.must(first, shown, TOM);
      const { code, details } = home.run(second, shown);
      assert.deepEqual(
        [code, details.by, home.available()],
        ["already_decided", TOM, first === "approveOccurrence" ? 1500 : 0],
      );
    }
  }
});

test("a Done made offline in time is accepted after the occurrence was missed", () => {
  const { home, id } = inStatus("missed");
  assert.equal(home.run("markDone", { id }, AVA, "2026-10-12"), undefined);
  assert.equal(home.all("occurrences")[0].status, "done");
});

test("done is never missed, however long the decision takes", () => {
  const { home, id } = inStatus("done");
  home.goTo("2026-10-20");
  assert.equal(home.all("occurrences")[0].status, "done");
  home.must("approveOccurrence", { id });
  assert.equal(home.available(), 1500);
});

test("a lower reward needs a reason, and undoing the approval restores the planned one", () => {
  const { home, id } = inStatus("done");
  assert.equal(home.run("approveOccurrence", { id, rewardMinor: 1000 }).code, "reason_required");
  home.must("approveOccurrence", { id, rewardMinor: 1000, reason: "Half done" });
  assert.equal(home.available(), 1000);
  home.must("undoApproval", { id });
  assert.deepEqual([home.available(), home.all("occurrences")[0].rewardMinor], [0, 1500]);
});

test("a queued decision does not reach the child's next attempt", () => {
  const { home, id } = inStatus("done");
  const shown = asShown(home.all("occurrences")[0]);
  home.must("rejectOccurrence", shown, TOM);
  home.must("markDone", { id }, AVA);
  for (const name of ["approveOccurrence", "rejectOccurrence"])
    assert.deepEqual(home.run(name, shown), {
      code: "already_decided",
      details: { status: "rejected", by: TOM },
    });
  assert.equal(home.run("approveOccurrence", asShown(home.all("occurrences")[0])), undefined);
});

test("a queued grant does not override the other parent's no", () => {
  const { home, id } = inStatus("open");
  home.must("askToChange", { id }, AVA);
  const shown = asShown(home.all("occurrences")[0]);
  home.must("declineRequest", shown, TOM);
  assert.deepEqual(home.run("skipOccurrence", shown), { code: "no_request", details: { by: TOM } });
});

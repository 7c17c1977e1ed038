import assert from "node:assert/strict";

const DAY_MS = 86_400_000;

/** What each child should own, from the commands that the server said yes to. It shares no code with the rules. */
export class Model {
  private readonly totals = new Map();
  private readonly entries = new Map();
  private readonly goals = new Map();
  private readonly approvals = new Map();
  private readonly allowances = new Map();
  private readonly paydays = new Map();

  constructor(public today: string) {}

  private add(childId, amountMinor) {
    this.totals.set(childId, (this.totals.get(childId) ?? 0) + amountMinor);
  }

  private enter(id, childId, amountMinor) {
    assert.ok(!this.entries.has(id), "an entry landed twice");
    this.entries.set(id, { childId, amountMinor });
    this.add(childId, amountMinor);
  }

  /** Takes back an entry or an approval that stands. */
  private takeBack(standing, id) {
    const taken = standing.get(id);
    assert.ok(taken, "something was undone that did not stand");
    standing.delete(id);
    this.add(taken.childId, -taken.amountMinor);
    return taken;
  }

  private payIfDue(day, { childId, weekday, paused, amountMinor }) {
    if (paused || new Date(day).getUTCDay() !== weekday % 7 || this.paydays.has(childId + day)) return;
    this.paydays.set(childId + day, amountMinor);
    this.add(childId, amountMinor);
  }

  nextDay() {
    this.today = new Date(Date.parse(this.today) + DAY_MS).toISOString().slice(0, 10);
    for (const allowance of this.allowances.values()) this.payIfDue(this.today, allowance);
  }

  accept(name, input) {
    const { id, childId, amountMinor, expect } = input;
    if (name === "recordEntry") this.enter(id, childId, amountMinor);
    if (name === "undoEntry") this.takeBack(this.entries, id);
    if (name === "correctEntry")
      this.enter(input.newId, this.takeBack(this.entries, id).childId, amountMinor);
    if (name === "addGoal") this.goals.set(id, childId);
    if (name === "buyGoal") this.add(this.goals.get(id), -expect.savedMinor);
    if (name === "undoApproval") this.takeBack(this.approvals, id);
    if (name === "approveOccurrence") {
      assert.ok(!this.approvals.has(id), "an approval paid twice");
      this.approvals.set(id, { childId, amountMinor: expect.rewardMinor });
      this.add(childId, expect.rewardMinor);
    }
    if (name === "setAllowance") {
      this.allowances.set(childId, input);
      this.payIfDue(this.today, input);
    }
  }

  /** Holds a child's stored ledger, balance and goals against the model. */
  check(rows, { childId, availableMinor, savedMinor }, goals) {
    const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
    const paid = rows
      .filter(({ type }) => type === "allowance")
      .map((row) => [childId + row.date, row.amountMinor]);
    assert.deepEqual(
      paid.sort(),
      [...this.paydays].filter(([key]) => key.startsWith(childId)).sort(),
      "each payday pays once",
    );
    for (const [id, entry] of this.entries)
      assert.ok(entry.childId !== childId || rows.some((row) => row.id === id), "an accepted write is lost");
    assert.equal(availableMinor + savedMinor, this.totals.get(childId) ?? 0, "money is conserved");
    assert.equal(sum(rows, "amountMinor"), availableMinor, "the rows add up to the balance");
    assert.equal(
      sum(
        goals.filter((goal) => goal.childId === childId),
        "savedMinor",
      ),
      savedMinor,
      "the goals hold what is saved",
    );

    let [before, running] = [0, 0];
    const inOrder = [...rows].sort((a, b) => a.seq - b.seq);
    for (const [at, row] of inOrder.entries()) {
      running += row.amountMinor;
      // Rows that are written together count by their net effect.
      const next = inOrder[at + 1];
      if (next && (next.correctsId || next.linkedId === row.id)) continue;
      assert.ok(running >= Math.min(0, before) || row.type === "adjustment", "only adjustments overdraw");
      before = running;
    }
  }
}

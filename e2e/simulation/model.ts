import assert from "node:assert/strict";

const DAY_MS = 86_400_000;

export const dayAfter = (day, count = 1) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
/** From 0, on the weekday itself, to 6. */
const daysUntil = (weekday, day) => (weekday + 7 - new Date(day).getUTCDay()) % 7;
const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

/** What each child should own, from the commands that the server said yes to. It shares no code with the rules. */
export class Model {
  /** The keys of the commands that the server holds. */
  readonly accepted = new Set();
  private readonly totals = new Map();
  private readonly entries = new Map();
  private readonly approvals = new Map();
  private readonly requests = new Map();
  private readonly allowances = new Map();
  private readonly regulars = new Map();
  private readonly paydays = new Map();

  constructor(public today: string) {}

  /** For a backup. */
  copy() {
    return Object.assign(new Model(this.today), structuredClone({ ...this }));
  }

  advanceTo(day) {
    while (this.today < day) {
      this.today = dayAfter(this.today);
      for (const allowance of this.allowances.values()) this.payIfDue(allowance);
      for (const regular of this.regulars.values()) this.runRegular(regular);
    }
  }

  /** `purses` and `payday` are what the member saw when they gave the command. */
  accept(name, input, { purses: [purse], payday }) {
    const { id, childId, amountMinor, expect } = input;
    const effects = {
      recordEntry: () => this.enter(id, childId, amountMinor),
      undoEntry: () => this.takeBack(this.entries, id),
      correctEntry: () => this.enter(input.newId, this.takeBack(this.entries, id).childId, amountMinor),
      recordCount: () => this.totals.set(childId, input.totalMinor),
      transferMoney: () => [
        this.add(input.fromChildId, -amountMinor),
        this.add(input.toChildId, amountMinor),
      ],
      requestMoney: () => this.requests.set(id, input),
      approveMoneyRequest: () => this.grant(id, amountMinor),
      buyGoal: () => this.add(purse, -(input.priceMinor ?? expect.savedMinor)),
      approveOccurrence: () => {
        assert.ok(!this.approvals.has(id), "an approval paid twice");
        this.approvals.set(id, { childId, amountMinor: expect.rewardMinor });
        this.add(childId, expect.rewardMinor);
      },
      undoApproval: () => this.takeBack(this.approvals, id),
      setAllowance: () => this.changeAllowance(input),
      editAllowance: () => this.changeAllowance(input),
      pauseAllowance: () => this.changeAllowance(input),
      cancelAllowanceChange: () => delete this.allowances.get(childId).pending,
      releasePayday: () => this.settlePayday(purse, payday, amountMinor),
      addRegular: () => this.runRegular(this.regulars.set(id, { ...input }).get(id)),
      editRegular: () => Object.assign(this.regulars.get(id), { amountMinor }),
      endRegular: () => this.regulars.delete(id),
    };
    effects[name]?.();
  }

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

  private grant(id, grantedMinor) {
    const { childId, kind, amountMinor } = this.requests.get(id) ?? assert.fail("a request paid twice");
    this.requests.delete(id);
    this.add(childId, (kind === "cash" ? -1 : 1) * (grantedMinor ?? amountMinor));
  }

  /** A new amount or weekday waits for the next payday of the old ones. */
  private changeAllowance({ childId, paused, amountMinor, weekday }) {
    if (!this.allowances.has(childId)) this.allowances.set(childId, { childId, amountMinor, weekday });
    const allowance = this.allowances.get(childId);
    const newest = allowance.pending ?? allowance;
    const tomorrow = dayAfter(this.today);
    allowance.paused = paused ?? allowance.paused;
    allowance.pending = {
      amountMinor: amountMinor ?? newest.amountMinor,
      weekday: weekday ?? newest.weekday,
      from: dayAfter(tomorrow, daysUntil(allowance.weekday, tomorrow)),
    };
    this.payIfDue(allowance);
  }

  private payIfDue(allowance) {
    const { today } = this;
    if (allowance.pending?.from === today)
      Object.assign(allowance, allowance.pending, { pending: undefined });
    const { childId, weekday, paused, amountMinor, from } = allowance;
    const days = daysUntil(weekday, today);
    if (paused || (days > 0 && from !== today) || this.paydays.has(childId + today)) return;
    this.settlePayday(childId, today, days > 0 ? Math.floor((amountMinor * days) / 7) : amountMinor);
  }

  private settlePayday(childId, date, amountMinor) {
    this.add(childId, amountMinor - (this.paydays.get(childId + date) ?? 0));
    this.paydays.set(childId + date, amountMinor);
  }

  private runRegular(regular) {
    for (; regular.startDate <= this.today; regular.startDate = dayAfter(regular.startDate))
      if (daysUntil(regular.weekday, regular.startDate) === 0) this.add(regular.childId, regular.amountMinor);
  }

  /** Holds a child's stored ledger, balance and goals against the model. */
  check(rows, { childId, availableMinor, savedMinor }, { goals, heldPaydays }) {
    const own = (each) => each.childId === childId;
    const held = heldPaydays.filter(own);
    assert.ok(
      held.every(({ date }) => dayAfter(date, 7) > this.today),
      "a payday is held for a week at most",
    );
    const paid = [...rows.filter(({ type }) => type === "allowance"), ...held];
    assert.deepEqual(
      paid.map(({ date, amountMinor }) => [childId + date, amountMinor]).sort(),
      [...this.paydays].filter(([key, amountMinor]) => key.startsWith(childId) && amountMinor > 0).sort(),
      "each payday pays once",
    );
    for (const [id, entry] of this.entries)
      assert.ok(!own(entry) || rows.some((row) => row.id === id), "an accepted write is lost");
    const totalMinor = availableMinor + savedMinor + sum(held, "amountMinor");
    assert.equal(totalMinor, this.totals.get(childId) ?? 0, "money is conserved");
    assert.equal(sum(rows, "amountMinor"), availableMinor, "the rows add up to the balance");
    assert.equal(sum(goals.filter(own), "savedMinor"), savedMinor, "the goals hold what is saved");

    let [before, running] = [0, 0];
    const inOrder = [...rows].sort((a, b) => a.seq - b.seq);
    for (const [at, row] of inOrder.entries()) {
      running += row.amountMinor;
      // Rows that are written together count by their net effect.
      const next = inOrder[at + 1];
      const undonePart = rows.find(({ id }) => id === next?.reversesId);
      const isSameUndo = row.reversesId && undonePart?.linkedId === row.reversesId;
      if (next && (next.correctsId || next.linkedId === row.id || isSameUndo)) continue;
      assert.ok(running >= Math.min(0, before) || row.type === "adjustment", "only adjustments overdraw");
      before = running;
    }
  }
}

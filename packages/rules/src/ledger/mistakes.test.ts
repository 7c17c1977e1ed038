import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { derivedId } from "../core/ids.ts";
import { CATEGORIES, LINE_GROUPS, listEntries, monthOf, plusDays, statementOf, weekStart } from "../index.ts";
import { AVA, BEN, Household, MIA, TOM } from "../testing/household.ts";

const CHILDREN = [AVA, BEN];
const MISTAKES = [
  "none",
  "amount",
  "date",
  "category",
  "child",
  "direction",
  "forgotten",
  "twice",
  "twice wrong",
];
const POT_MINOR = 500_000;
const ALLOWANCE = { amountMinor: 2000, frequency: "weekly", weekday: 1, paused: true };
const sum = (amounts, field = "amountMinor") => amounts.reduce((total, each) => total + each[field], 0);

const step = fc.record({
  does: fc.constantFrom(
    "spend",
    "spend",
    "deposit",
    "cash",
    "from a goal",
    "transfer",
    "payday",
    "purchase",
    "count",
    "mend",
    "mend",
    "wait",
  ),
  childId: fc.constantFrom(...CHILDREN),
  parent: fc.constantFrom(MIA, TOM),
  mistake: fc.constantFrom(...MISTAKES),
  isOffline: fc.boolean(),
  sizeMinor: fc.integer({ min: 1, max: 9000 }),
  wrongMinor: fc.integer({ min: 1, max: 9000 }),
  pick: fc.nat(40),
});

/** A family that makes mistakes and mends them, beside a plain list of what really happened. */
class CarelessFamily {
  home = new Household();
  happened = [];
  toMend = [];
  countsMade = { [AVA]: 0, [BEN]: 0 };
  pots = {};
  prices = {};
  ids = 0;

  constructor() {
    for (const childId of CHILDREN) {
      const date = this.home.today;
      this.home.must("recordEntry", { childId, type: "deposit", amountMinor: POT_MINOR + 5000, date });
      this.pots[childId] = this.home.must("addGoal", { childId, name: "Pot", targetMinor: 10_000_000 });
      this.home.must("moveGoalMoney", { id: this.pots[childId], amountMinor: POT_MINOR });
      const saving = { goalId: this.pots[childId], percent: 25 };
      this.home.must("setAllowance", { ...ALLOWANCE, childId, startDate: date, saving });
      this.note(childId, "deposit", POT_MINOR + 5000);
      this.note(childId, "toGoal", -POT_MINOR);
    }
  }

  note(childId, line, amountMinor) {
    this.happened.push({ childId, line, amountMinor, date: this.home.today });
  }

  newId() {
    return derivedId("entry", String(++this.ids));
  }

  /** Says yes to a debt only when asked, and checks that nothing else overdraws. */
  write(name, input, parent) {
    const { home } = this;
    const before = new Map(home.records.balances);
    const refusal = home.run(name, input, parent);
    if (refusal) {
      assert.match(refusal.code, /^(insufficient_balance|undo_overdraws)$/);
      home.must(name, { ...input, advance: true }, parent);
    }
    for (const { childId, availableMinor, rowCount } of before.values()) {
      if (home.available(childId) >= Math.min(0, availableMinor)) continue;
      const written = home.all("transactions", { childId }).filter(({ seq }) => seq > rowCount);
      assert.ok(written.some(({ type, amountMinor }) => type === "adjustment" && amountMinor < 0));
    }
  }

  /** A parent who is offline knows of no count, and answers the question if the write leaves one. */
  later(name, input, childIds, { leavesQuestion = true, andThen } = {}) {
    const countsThen = { ...this.countsMade };
    this.toMend.push(({ parent, isOffline }) => {
      const counted = childIds.some((childId) => this.countsMade[childId] > countsThen[childId]);
      this.write(name, isOffline && leavesQuestion ? input : { ...input, counted }, parent);
      for (const { childId, countQuestions = [] } of this.home.all("balances"))
        for (const { place } of countQuestions) {
          const { id } = this.home.all("transactions", { childId }).find(({ seq }) => seq === place);
          this.home.must("answerCountQuestion", { id, counted }, parent);
        }
      andThen?.();
    });
  }

  record({ does, childId, parent, mistake, sizeMinor, wrongMinor, pick }) {
    const date = this.home.today;
    const sign = does === "deposit" ? 1 : -1;
    const category = CATEGORIES[pick % 6];
    const right = {
      childId,
      date,
      amountMinor: sign * sizeMinor,
      type: does === "deposit" ? does : "spend",
      category,
    };
    if (does === "cash") Object.assign(right, { type: "adjustment", kind: "cash" });
    if (does === "from a goal") right.goalId = this.pots[childId];
    this.note(childId, right.type === "spend" ? category : does, sign * sizeMinor);
    if (right.goalId) this.note(childId, "fromGoal", sizeMinor);

    const [id, newId] = [this.newId(), this.newId()];
    if (mistake === "forgotten") return this.later("recordEntry", { ...right, id }, [childId]);
    const isPlain = does === "spend" || does === "deposit";
    const wrong =
      {
        amount: { amountMinor: sign * wrongMinor },
        "twice wrong": { amountMinor: sign * wrongMinor },
        date: { date: plusDays(date, -pick) },
        category: { category: CATEGORIES[(pick + 1) % 6] },
        child: !right.goalId && { childId: CHILDREN.find((other) => other !== childId) },
        direction: isPlain && { type: sign > 0 ? "spend" : "deposit", amountMinor: -right.amountMinor },
      }[mistake] || {};
    this.write("recordEntry", { ...right, ...wrong, id, counted: false }, parent);
    const concerned = [childId, wrong.childId ?? childId];
    if (mistake === "twice") {
      this.write("recordEntry", { ...right, id: newId }, parent);
      return this.later("undoEntry", { id: newId }, concerned);
    }
    if (mistake === "twice wrong")
      this.write("correctEntry", { id, newId, childId, amountMinor: sign * (wrongMinor + pick) }, parent);
    const fields = Object.fromEntries(
      [...Object.keys(wrong), "childId", "category"].map((name) => [name, right[name]]),
    );
    if (mistake !== "none")
      this.later(
        "correctEntry",
        { ...fields, id: mistake === "twice wrong" ? newId : id, newId: this.newId() },
        concerned,
      );
  }

  transfer({ childId, parent, mistake, sizeMinor }) {
    if (this.home.available(childId) < sizeMinor) return;
    const toChildId = CHILDREN.find((other) => other !== childId);
    const id = this.home.must(
      "transferMoney",
      { fromChildId: childId, toChildId, amountMinor: sizeMinor },
      parent,
    );
    if (mistake !== "none") return this.later("undoEntry", { id }, CHILDREN, { leavesQuestion: false });
    this.note(childId, "transfer", -sizeMinor);
    this.note(toChildId, "transfer", sizeMinor);
  }

  /** A gift that brings the available money up to this much. */
  topUp(childId, leastMinor) {
    const amountMinor = leastMinor - this.home.available(childId);
    if (amountMinor <= 0) return;
    this.home.must("recordEntry", { childId, type: "deposit", amountMinor, date: this.home.today });
    this.note(childId, "deposit", amountMinor);
  }

  /** The allowance is paid, though it should have been another amount or none. A quarter belongs in the pot. */
  payday({ childId, parent, mistake, sizeMinor, wrongMinor }) {
    const { home } = this;
    home.goTo(plusDays(weekStart(home.today), 7));
    this.topUp(childId, 0);
    for (const paused of [false, true]) home.must("pauseAllowance", { childId, paused }, parent);
    let [{ id }] = home.all("transactions", { childId, type: "allowance", date: home.today });
    const later = (name, input) => this.later(name, input, [childId], { leavesQuestion: false });
    if (mistake === "twice") return later("undoEntry", { id });

    const amountMinor = /amount|wrong/.test(mistake) ? sizeMinor : ALLOWANCE.amountMinor;
    this.note(childId, "allowance", amountMinor);
    this.note(childId, "toGoal", -Math.floor(amountMinor / 4));
    if (mistake === "twice wrong") {
      const newId = this.newId();
      this.write("correctEntry", { id, newId, childId, amountMinor: wrongMinor }, parent);
      id = newId;
    }
    if (mistake !== "none")
      later("correctEntry", { id, newId: this.newId(), childId, amountMinor, note: "Right" });
  }

  /** A goal is marked as bought, for more or less than it holds, though it cost something else or was never bought. */
  purchase({ childId, parent, mistake, sizeMinor, wrongMinor, pick }) {
    const { home } = this;
    const savedMinor = 1 + pick * 200;
    this.topUp(childId, savedMinor);
    const goalId = home.must("addGoal", { childId, name: "Kite", targetMinor: savedMinor });
    home.must("moveGoalMoney", { id: goalId, amountMinor: savedMinor });
    this.note(childId, "toGoal", -savedMinor);

    const category = CATEGORIES[pick % 6];
    const typed = mistake === "none" ? { priceMinor: sizeMinor, category } : { priceMinor: wrongMinor };
    this.write("buyGoal", { id: goalId, ...typed }, parent);
    const { id } = home.records.goals.get(goalId).purchase;
    if (mistake === "twice") {
      const andThen = () => {
        home.must("deleteGoal", { id: goalId });
        this.note(childId, "fromGoal", savedMinor);
      };
      return this.later("undoEntry", { id }, [childId], { andThen });
    }
    this.note(childId, "fromGoal", savedMinor);
    this.note(childId, category, -sizeMinor);
    this.prices[goalId] = sizeMinor;
    if (mistake === "forgotten") home.must("deleteGoal", { id: goalId });
    const right = { id, newId: this.newId(), childId, amountMinor: -sizeMinor, category };
    if (mistake !== "none") this.later("correctEntry", right, [childId]);
  }

  /** In the morning, the piggy bank holds what really came and went, less a coin that was lost. */
  count({ childId, parent, mistake, pick, wrongMinor }) {
    this.home.goTo(plusDays(this.home.today, 1));
    const own = this.happened.filter((each) => each.childId === childId && !each.line.endsWith("Goal"));
    const totalMinor = sum(own) - pick - 1;
    const { availableMinor, savedMinor } = this.home.records.balances.get(childId);
    const typedMinor = totalMinor + (mistake === "amount" ? wrongMinor : 0);
    if ([typedMinor, totalMinor].includes(availableMinor + savedMinor)) return;
    const id = this.home.must("recordCount", { childId, totalMinor: typedMinor }, parent);
    this.note(childId, "count", -pick - 1);
    this.countsMade[childId]++;
    if (typedMinor !== totalMinor)
      this.later("correctEntry", { id, newId: this.newId(), childId, totalMinor }, [childId]);
  }

  take(each) {
    if (each.does === "wait") this.home.goTo(plusDays(this.home.today, each.pick));
    else if (each.does === "mend") this.toMend.splice(each.pick % this.toMend.length, 1)[0]?.(each);
    else if (each.does in this) this[each.does](each);
    else this.record(each);
  }
}

test("after any mistakes and their corrections, the ledger says what really happened", () => {
  const holds = (steps) => {
    const family = new CarelessFamily();
    const { home, happened, toMend } = family;
    for (const each of steps) family.take(each);
    for (let at = 0; toMend.length > 0; at++) family.take({ ...steps[at % steps.length], does: "mend" });

    for (const { id, purchase } of home.all("goals", { status: "bought" }))
      assert.equal(purchase.priceMinor, family.prices[id]);
    for (const childId of CHILDREN) {
      const own = happened.filter((each) => each.childId === childId);
      const balance = home.records.balances.get(childId);
      assert.equal(balance.availableMinor, sum(own));
      assert.equal(balance.savedMinor, -sum(own.filter(({ line }) => line.endsWith("Goal"))));
      const rows = home.all("transactions", { childId });
      for (const month of new Set([...own, ...rows].map(({ date }) => monthOf(date)))) {
        const ofMonth = own.filter(({ date }) => monthOf(date) === month);
        const sumOf = (...lines) => sum(ofMonth.filter(({ line }) => lines.includes(line)));
        const statement = statementOf(balance, home.all("totals"), month);
        const lines = LINE_GROUPS.flatMap((group) => statement[group]);
        const real = [...new Set(ofMonth.map(({ line }) => line))].map((line) => [line, sumOf(line)]);
        assert.deepEqual(
          Object.fromEntries(lines.map(({ line, amountMinor }) => [line, amountMinor])),
          Object.fromEntries(real.filter(([, amountMinor]) => amountMinor !== 0)),
        );
        assert.deepEqual(
          [statement.earnedMinor, statement.spentMinor],
          [sumOf("deposit", "allowance"), 0 - sumOf(...CATEGORIES)],
        );
        for (const { line, amountMinor } of lines) {
          const opened = listEntries(rows, { line, month }).filter(({ reversal }) => !reversal);
          assert.equal(sum(opened, "shownMinor"), amountMinor);
        }
      }
    }
  };
  fc.assert(fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), holds), { seed: 1, numRuns: 300 });
});

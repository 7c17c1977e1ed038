import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { derivedId } from "../core/ids.ts";
import { CATEGORIES, LINE_GROUPS, listEntries, monthOf, plusDays, statementOf } from "../index.ts";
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
const sum = (amounts, field = "amountMinor") => amounts.reduce((total, each) => total + each[field], 0);

const step = fc.record({
  does: fc.constantFrom(
    "spend",
    "spend",
    "deposit",
    "cash",
    "from a goal",
    "transfer",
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
  ids = 0;

  constructor() {
    for (const childId of CHILDREN) {
      const date = this.home.today;
      this.home.must("recordEntry", { childId, type: "deposit", amountMinor: POT_MINOR + 5000, date });
      this.pots[childId] = this.home.must("addGoal", { childId, name: "Pot", targetMinor: 10_000_000 });
      this.home.must("moveGoalMoney", { id: this.pots[childId], amountMinor: POT_MINOR });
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

  /** A parent who is offline knows of no count, and answers the question that the write leaves. */
  later(name, input, childIds) {
    const countsThen = { ...this.countsMade };
    this.toMend.push(({ parent, isOffline }) => {
      const counted = childIds.some((childId) => this.countsMade[childId] > countsThen[childId]);
      this.write(name, isOffline && !input.isTransfer ? input : { ...input, counted }, parent);
      for (const { childId, countQuestions = [] } of this.home.all("balances"))
        for (const { place } of countQuestions) {
          const { id } = this.home.all("transactions", { childId }).find(({ seq }) => seq === place);
          this.home.must("answerCountQuestion", { id, counted }, parent);
        }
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
    if (mistake !== "none") return this.later("undoEntry", { id, isTransfer: true }, CHILDREN);
    this.note(childId, "transfer", -sizeMinor);
    this.note(toChildId, "transfer", sizeMinor);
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
    else if (each.does === "count" || each.does === "transfer") this[each.does](each);
    else this.record(each);
  }
}

test("after any mistakes and their corrections, the ledger says what really happened", () => {
  const holds = (steps) => {
    const family = new CarelessFamily();
    const { home, happened, toMend } = family;
    for (const each of steps) family.take(each);
    for (let at = 0; toMend.length > 0; at++) family.take({ ...steps[at % steps.length], does: "mend" });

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
          [sumOf("deposit"), 0 - sumOf(...CATEGORIES)],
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

test("nothing that a child does raises their total, beyond undoing their own spending of the day", () => {
  const acts = fc.array(fc.tuple(fc.nat(11), fc.integer({ min: -3000, max: 3000 }), fc.nat(99)), {
    minLength: 30,
    maxLength: 60,
  });
  const holds = (script) => {
    const home = new Household();
    home.must("recordEntry", { type: "deposit", amountMinor: 9000, date: "2026-10-01" });
    home.must("recordEntry", { type: "spend", amountMinor: -500, date: home.today });
    home.must("recordCount", { totalMinor: 8000 });
    const total = () => home.available() + home.records.balances.get(AVA).savedMinor;
    let atDawnMinor = total();
    for (const [act, amountMinor, pick] of script) {
      const any = (collection) => home.all(collection)[pick % home.all(collection).length]?.id;
      const entry = {
        amountMinor,
        date: plusDays(home.today, -(pick % 4)),
        counted: [true, false][pick % 9],
      };
      const type = ["deposit", "adjustment"][pick % 7] ?? "spend";
      const advance = pick % 11 === 0;
      const [name, input] = [
        ["recordEntry", { ...entry, type, note: "x", advance }],
        ["recordEntry", { ...entry, type, goalId: any("goals") }],
        ["undoEntry", { id: any("transactions"), advance }],
        ["correctEntry", { ...entry, id: any("transactions") }],
        ["correctEntry", { id: any("transactions"), type: "deposit", childId: CHILDREN[pick % 2] }],
        ["addGoal", { name: "Kite", targetMinor: amountMinor }],
        ["moveGoalMoney", { id: any("goals"), amountMinor }],
        ["buyGoal", { id: any("goals"), priceMinor: amountMinor, advance }],
        ["deleteGoal", { id: any("goals") }],
        ["requestMoney", { kind: "deposit", amountMinor, note: "Grandma" }],
        ["approveMoneyRequest", { id: any("moneyRequests") }],
        [],
      ][act];
      if (name) home.run(name, input, AVA);
      else [, atDawnMinor] = [home.goTo(plusDays(home.today, 1)), total()];
      assert.ok(total() <= atDawnMinor && home.available() >= 0);
      assert.equal(sum(home.all("goals"), "savedMinor"), home.records.balances.get(AVA).savedMinor);
      assert.ok(home.all("goals").every(({ savedMinor }) => savedMinor >= 0));
    }
  };
  fc.assert(fc.property(acts, holds), { seed: 1, numRuns: 300 });
});

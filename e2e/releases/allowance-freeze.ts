// Records how a released checkout stores allowances, and what it then pays:
// node --import tsx e2e/releases/allowance-freeze.ts CHECKOUT RELEASE
import { writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { gzipSync } from "node:zlib";

import { plusDays } from "@pocket/rules";
import fc from "fast-check";

const [checkout, release] = process.argv.slice(2);
const { Household } = await import(resolve(checkout, "packages/rules/src/testing/household.ts"));

const between = (min, max) => fc.integer({ min, max });
const edit = fc.record({
  amountMinor: between(1, 9000),
  frequency: fc.constantFrom("weekly", "biweekly", "monthly"),
  weekday: between(1, 7),
  monthDay: between(1, 28),
  paused: fc.constantFrom(false, false, false, false, true),
  raise: fc.option(fc.record({ amountMinor: between(1, 500), month: between(1, 12), day: between(1, 28) }), {
    freq: 2,
  }),
  percent: fc.option(between(1, 100), { freq: 2 }),
  startsIn: between(-60, 60),
  pauseIn: fc.option(fc.tuple(between(-10, 60), between(0, 40)), { freq: 2 }),
  thenWait: fc.oneof(between(0, 10), between(0, 200)),
});

const cases = fc
  .sample(fc.array(edit, { minLength: 1, maxLength: 4 }), { seed: 1, numRuns: 200 })
  .map((edits) => {
    const home = new Household();
    const inDays = (days) => plusDays(home.today, days);
    const goalId = home.must("addGoal", { name: "Bike", targetMinor: 50_000 });
    for (const { percent, startsIn, pauseIn, thenWait, ...rule } of edits) {
      home.must("setAllowance", {
        ...rule,
        startDate: inDays(startsIn),
        saving: percent && { goalId, percent },
        plannedPause: pauseIn && { from: inDays(pauseIn[0]), until: inDays(pauseIn[0] + pauseIn[1]) },
      });
      home.goTo(inDays(thenWait));
    }
    const { today } = home;
    const stored = Object.fromEntries(
      ["allowances", "goals", "balances"].map((kind) => [kind, home.all(kind)]),
    );
    const before = home.all("transactions").length;
    const until = inDays(500);
    home.goTo(until);
    const pays = home.all("transactions").slice(before);
    return { today, until, stored, pays: pays.map(({ date, amountMinor }) => `${date} ${amountMinor}`) };
  });

writeFileSync(join(import.meta.dirname, `allowances-${release}.json.gz`), gzipSync(JSON.stringify(cases)));

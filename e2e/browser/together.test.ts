import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";

const subscribe = (parent) => perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
const SATURDAYS = { frequency: "weekly", weekday: 6, startDate: TODAY };

inBrowser(
  "a held payday, two parents, a changeover, a pause and a goal that is bought and undone add up",
  async ({ server, open, owner, parent, ava, addCoparent }) => {
    const childId = ava.id;
    const passTo = (day) => server.setTime(`${day}T10:00:00Z`);
    await subscribe(parent);
    const goalId = await perform(parent, "addGoal", { childId, name: "Lego", targetMinor: 6000 });
    const terms = { amountMinor: 5000, tiedToChores: true, savings: [{ goalId, percent: 50 }] };
    await perform(parent, "setAllowance", { childId, ...SATURDAYS, ...terms });
    const bed = await plan(parent, ava, { title: "Bed", rewardMinor: 0, repeat: "daily" });
    await perform(ava.call, "markDone", { id: occurrenceId(bed, TODAY) });
    await passTo("2026-10-10");

    const [mia, tom, child] = [await open(owner), await open(await addCoparent()), await open(ava)];
    await tom.press("Approvals");
    await tom.shows("1 of 4 done");
    await tom.setOffline(true);
    await tom.press(/12\.50 \(1 of 4\)/, /^Pay kr\.\s12\.50/);
    await mia.press("Ava", /^Pay kr\.\s50\.00/);
    await child.hasBalance("25.00");
    await tom.setOffline(false);
    await tom.shows(/Mia.*already.*50\.00/);

    // The bridge on the 17th is four days of 70.00, the 21st is paused, and the 28th has no chores to wait for.
    await perform(parent, "editAllowance", {
      childId,
      amountMinor: 7000,
      weekday: 3,
      plannedPauses: [{ from: "2026-10-20", until: "2026-10-27" }],
    });
    await perform(parent, "addAbsence", { childIds: [childId], from: "2026-10-20", until: "2026-10-27" });
    await perform(ava.call, "buyGoal", { id: goalId, priceMinor: 3000 });
    await passTo("2026-10-17");
    await child.hasBalance("60.00");

    await mia.press(/^Lego.*30\.00/s);
    await expect(mia.control("heading", "Spending")).toBeVisible();
    await mia.press("Undo", "Undo entry");
    await child.hasBalance("65.00");
    for (const day of ["2026-10-21", "2026-10-28"]) await passTo(day);
    await child.hasBalance("100.00");
    await child.shows(/60\.00 in goals/);
  },
);

inBrowser(
  "a gift that a count held, regular entries and a deleted sibling add up, and tell nothing of the sibling",
  async ({ server, open, owner, parent, ava, addChild }) => {
    const [childId, ben] = [ava.id, await addChild("Ben")];
    await subscribe(parent);
    await give(parent, ava, 10_000);
    await give(parent, ben, 4321, { note: "Secret" });
    const phone = { type: "spend", amountMinor: -2000, note: "Phone", times: 1 };
    const interest = { type: "deposit", basisPoints: 1000, frequency: "monthly", monthDay: 15 };
    await perform(parent, "addRegular", { childId, ...SATURDAYS, ...phone });
    await perform(parent, "addRegular", { childId, ...interest, startDate: TODAY });
    await perform(ava.call, "requestMoney", { kind: "deposit", amountMinor: 10_000, note: "Grandma" });
    await server.setTime("2026-10-10T10:00:00Z");
    await perform(parent, "recordCount", { childId, totalMinor: 13_000 });

    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Approvals", /^Approve kr\.\s100\.00/, "Yes", "Back", "Ava", "Grandma", "Correct");
    await mia.type({ Amount: "60" });
    await mia.press("Correct to", "Yes");
    await child.press("My money");
    await child.lists("entry", /Counted.*10\.00 less.*130\.00/s, "Phone", /Grandma.*60\.00/s, "Deposit");

    await perform(parent, "transferMoney", { fromChildId: ben.id, toChildId: childId, amountMinor: 2000 });
    await server.setTime("2026-10-15T10:00:00Z");
    await child.hasBalance("165.00");
    const { changes } = await synced(ava.call);
    assert.doesNotMatch(JSON.stringify(changes), /Secret|:[42]321\b/);
    await perform(parent, "deleteChild", { id: ben.id });
    await child.shows("From a sibling");
    await child.hasBalance("165.00");
  },
);

import { plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

/** An allowance with every option, a held payday and three regular entries. */
async function planEverything({ server, now, mia, ava }) {
  const today = now.slice(0, 10);
  const childId = ava.id;
  const { goals, families, allowances } = (await synced(ava.call)).changes;
  await perform(mia.call, "editAllowance", {
    childId,
    tiedToChores: true,
    raise: { amountMinor: 500, month: 3, day: 17 },
    plannedPauses: [{ from: plusDays(today, 40), until: plusDays(today, 54) }],
    savings: goals
      .filter(({ status }) => status !== "bought")
      .slice(0, 2)
      .map(({ id }) => ({ goalId: id, percent: 20 })),
  });
  const monthly = { childId, frequency: "monthly", monthDay: 1, startDate: plusDays(today, 1) };
  await perform(mia.call, "addRegular", {
    ...monthly,
    type: "spend",
    amountMinor: -5000,
    note: "Bike",
    times: 6,
  });
  await perform(mia.call, "addRegular", {
    ...monthly,
    type: "deposit",
    amountMinor: 5000,
    note: "From Grandma",
  });
  await perform(mia.call, "addRegular", { ...monthly, type: "deposit", basisPoints: 150 });
  // The tour's clock stands still, so the held payday is planted.
  const scored = { from: plusDays(today, -7), until: plusDays(today, -1) };
  const held = { id: families[0].id, childId, date: today, amountMinor: allowances[0].amountMinor, scored };
  await perform(mia.call, "addChore", {
    childId,
    title: "Water the plants",
    rewardMinor: 0,
    repeat: "none",
    dueDate: scored.until,
  });
  await server.tamper(families[0].id, ({ draft }) =>
    draft.add("heldPaydays", { ...held, periodFrom: scored.from, coversUntil: today, savings: [], owed: [] }),
  );
}

export async function show(world) {
  const { server, mia, ava, t, openAs, see, into, sheet, discard } = world;
  await planEverything(world);
  const device = await openAs(mia);
  const reveal = (testId) => device.all(testId).last().scrollIntoViewIfNeeded();
  await device.page.goto(`${server.url}/app/children/${ava.id}`);
  await reveal("held-payday");
  await see("held-payday");
  await sheet(t("allowance.held.other"), "release");

  await device.press(new RegExp(`^${t("allowance.title")}.*${t("allowance.tied")}`, "s"));
  await see("allowance");
  await device.choose(t("allowance.monthly"));
  await see("allowance-monthly");
  await device.choose(t("allowance.change.choices.skip"));
  await see("allowance-changeover");
  await reveal("planned-pause");
  await see("allowance-pauses");
  await sheet(t("allowance.raiseOn"), "allowance-raise");
  await reveal("share");
  await see("allowance-savings");
  await device.press(t("common.save"));
  await reveal("regular");
  await see("allowance-summary");

  await into(/^Bike/, "regular-edit");
  await device.press(t("common.more"), t("allowance.regular.add"));
  await see("regular");
  await device.choose(t("allowance.regular.kinds.interest"));
  await device.type({ [t("allowance.regular.rate")]: "2" });
  await see("regular-interest");
  await discard();

  const child = await openAs(ava);
  await child.all("held-payday").scrollIntoViewIfNeeded();
  await see("child-held-payday");
}

// `ledger-1.0.0.sqlite.gz` is the database that release 1.0.0 had after this story.
import { randomUUID } from "node:crypto";

export const [NOW, TODAY] = ["2026-10-06T10:00:00Z", "2026-10-06"];

/** Counts, advances, purchases and payouts, each also corrected and undone, in the commands of 1.0.0. */
export async function tellStory({ perform, wholeLedger }, { parent, ava }) {
  const childId = ava.id;
  const run = (name, input) => perform(parent, name, { childId, ...input });
  const record = (amountMinor, note, more?) =>
    run("recordEntry", {
      type: amountMinor > 0 ? "deposit" : "spend",
      amountMinor,
      note,
      date: TODAY,
      ...more,
    });
  const correct = async (id, input, newId = randomUUID()) => (
    await run("correctEntry", { id, newId, ...input }),
    newId
  );
  const newest = async (type) =>
    (await wholeLedger(parent, childId)).filter((row) => row.type === type).sort((a, b) => b.seq - a.seq)[0]
      .id;
  const bought = async (name, targetMinor) => {
    const id = await run("addGoal", { name, targetMinor });
    await run("moveGoalMoney", { id, amountMinor: targetMinor });
    await run("buyGoal", { id, category: "toys" });
    return { id, spendId: await newest("spend") };
  };

  await record(-3500, "Rød fodboldtrøje", { category: "clothes", advance: true, date: "2026-09-02" });
  await record(8500, "Grandma", { date: "2026-09-03" });
  await run("undoEntry", { id: await record(-9000, "Pokémon cards", { category: "games", advance: true }) });
  await correct(await record(-8000, "Jacket", { category: "clothes", advance: true }), {
    amountMinor: -7000,
    advance: true,
  });
  await correct(await record(90_000, "Mum’s present"), { amountMinor: 60_000, date: "2026-09-20" });
  await correct(await run("recordCount", { totalMinor: 57_300 }), { amountMinor: -500 });
  await run("undoEntry", { id: await run("recordCount", { totalMinor: 50_000 }) });

  await correct((await bought("Kite", 10_000)).spendId, { amountMinor: -12_000, date: "2026-09-25" });
  const ball = await bought("Ball", 2000);
  await run("undoEntry", { id: ball.spendId });
  const weekly = { amountMinor: 2000, frequency: "weekly", weekday: 2, startDate: TODAY };
  await run("editGoal", { id: ball.id, targetMinor: 9000 });
  await run("setAllowance", { ...weekly, saving: { goalId: ball.id, percent: 25 } });
  await correct(await newest("allowance"), { amountMinor: 4000 });
}

import { randomUUID } from "node:crypto";

import type { GOAL_COMMANDS, LEDGER_COMMANDS } from "@pocket/rules";

import { perform } from "../family.ts";
import { entry, TODAY } from "../scenarios.ts";
import type { Cast, Samples } from "./sample.ts";

export async function ledgerSamples({
  ava,
}: Cast): Promise<Samples<typeof LEDGER_COMMANDS & typeof GOAL_COMMANDS>> {
  const [childId, id] = [ava.id, randomUUID()];
  const spend = await perform(ava.call, "recordEntry", entry(ava, "spend", -100, { note: "Liquorice" }));
  const goal = await perform(ava.call, "addGoal", { childId, name: "Kite", targetMinor: 100 });
  await perform(ava.call, "moveGoalMoney", { id: goal, amountMinor: 100 });
  return {
    recordEntry: ["200 200 200 404 404 401", entry(ava, "spend", -1, { note: "Gum", category: "food" })],
    "recordEntry deposit": ["200 200 403 403 404 401", entry(ava, "deposit", 1)],
    "recordEntry adjustment": ["200 200 403 403 404 401", entry(ava, "adjustment", 1, { kind: "opening" })],
    "recordEntry advance": ["200 200 403 403 404 401", entry(ava, "spend", -9000, { advance: true })],
    recordCount: ["200 200 403 403 404 401", { id, childId, totalMinor: 5 }],
    undoEntry: ["200 200 200 404 404 401", { id: spend }],
    correctEntry: ["200 200 200 404 404 401", { id: spend, newId: id, amountMinor: -2, date: TODAY }],
    addGoal: ["200 200 200 404 404 401", { id, childId, name: "Ball", targetMinor: 100 }],
    editGoal: ["200 200 200 404 404 401", { id: goal, name: "Ball" }],
    moveGoalMoney: ["200 200 200 404 404 401", { id: goal, amountMinor: 1 }],
    buyGoal: ["200 200 200 404 404 401", { id: goal }],
    deleteGoal: ["200 200 200 404 404 401", { id: goal }],
  };
}

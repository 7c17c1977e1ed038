import { randomUUID } from "node:crypto";

import { type GOAL_COMMANDS, type LEDGER_COMMANDS, plusDays } from "@pocket/rules";

import { perform } from "../family.ts";
import { entry, TODAY } from "../scenarios.ts";
import type { Cast, Samples } from "./sample.ts";

export async function ledgerSamples({
  ava,
  ben,
  parent,
}: Cast): Promise<Samples<typeof LEDGER_COMMANDS & typeof GOAL_COMMANDS>> {
  const [childId, id] = [ava.id, randomUUID()];
  const spend = await perform(ava.call, "recordEntry", entry(ava, "spend", -100, { note: "Liquorice" }));
  const goal = await perform(ava.call, "addGoal", { childId, name: "Kite", targetMinor: 100 });
  await perform(ava.call, "moveGoalMoney", { id: goal, amountMinor: 100 });
  const asking = { childId, kind: "deposit", amountMinor: 100, note: "From Grandma" } as const;
  const request = await perform(ava.call, "requestMoney", asking);
  await perform(parent, "recordCount", { childId: ben.id, totalMinor: 700 });
  const late = await perform(parent, "recordEntry", entry(ben, "spend", -1, { date: plusDays(TODAY, -1) }));
  return {
    answerCountQuestion: ["200 200 403 403 404 401", { id: late, counted: true }],
    transferMoney: [
      "200 200 403 403 404 401",
      { id, fromChildId: childId, toChildId: ben.id, amountMinor: 1 },
    ],
    requestMoney: ["200 200 200 404 404 401", { id, ...asking }],
    withdrawMoneyRequest: ["200 200 200 404 404 401", { id: request }],
    approveMoneyRequest: ["200 200 403 403 404 401", { id: request, amountMinor: 50 }],
    declineMoneyRequest: ["200 200 403 403 404 401", { id: request, reason: "Not today" }],
    "recordEntry fromGoal": ["200 200 200 404 404 401", entry(ava, "spend", -1, { goalId: goal })],
    "undoEntry advance": ["200 200 403 403 404 401", { id: spend, advance: true }],
    "undoEntry counted": ["200 200 403 403 404 401", { id: spend, counted: true }],
    "correctEntry type": ["200 200 403 404 404 401", { id: spend, newId: id, type: "deposit" }],
    "buyGoal advance": ["200 200 403 403 404 401", { id: goal, priceMinor: 900_000, advance: true }],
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

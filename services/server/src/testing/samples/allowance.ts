import type { ALLOWANCE_COMMANDS } from "@pocket/rules";

import { perform } from "../family.ts";
import type { Cast, Samples } from "./sample.ts";

export async function allowanceSamples({ parent, ava }: Cast): Promise<Samples<typeof ALLOWANCE_COMMANDS>> {
  const childId = ava.id;
  const allowance = { childId, amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-01" };
  await perform(parent, "setAllowance", allowance);
  const goal = await perform(ava.call, "addGoal", { childId, name: "Bike", targetMinor: 9000 });
  return {
    setAllowance: [
      "200 200 403 403 404 401",
      {
        ...allowance,
        amountMinor: 3000,
        raise: { amountMinor: 100, month: 2, day: 29 },
        saving: { goalId: goal, percent: 10 },
      },
    ],
    pauseAllowance: ["200 200 403 403 404 401 always", { childId, paused: true }],
    runAllowances: ["200 200 200 200 200 401 always", {}],
  };
}

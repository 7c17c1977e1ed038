import { type ALLOWANCE_COMMANDS, derivedId, type Scope } from "@pocket/rules";

import { perform } from "../family.ts";
import type { Cast, Samples } from "./sample.ts";

/** Only the passing of a payday holds one, so that record is planted with `tamper`. */
export async function allowanceSamples(
  { parent, ava }: Cast,
  tamper: (rule: (scope: Scope) => unknown) => Promise<unknown>,
): Promise<Samples<typeof ALLOWANCE_COMMANDS>> {
  const childId = ava.id;
  const allowance = { childId, amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-01" };
  await perform(parent, "setAllowance", allowance);
  const goal = await perform(ava.call, "addGoal", { childId, name: "Bike", targetMinor: 9000 });
  await perform(parent, "editAllowance", { childId, weekday: 5 });
  const schedule = { childId, frequency: "monthly", monthDay: 20, startDate: "2026-10-20" };
  const phonePlan = {
    ...schedule,
    type: "spend",
    amountMinor: -900,
    note: "Phone plan",
    times: 6,
    advance: true,
  };
  const regular = await perform(parent, "addRegular", phonePlan);
  const held = derivedId(childId, "held");
  await tamper(({ draft }) =>
    draft.add("heldPaydays", {
      id: held,
      childId,
      date: "2026-10-03",
      amountMinor: 2000,
      periodFrom: "2026-09-27",
      coversUntil: "2026-10-04",
      scored: { from: "2026-09-26", until: "2026-10-02" },
      savings: [],
      owed: [],
    }),
  );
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
    editAllowance: [
      "200 200 403 403 404 401",
      {
        childId,
        frequency: "monthly",
        monthDay: 28,
        changeover: "skip",
        tiedToChores: true,
        savings: [{ goalId: goal, amountMinor: 500 }],
        expect: { frequency: "weekly" },
      },
    ],
    "editAllowance pause": [
      "200 200 403 403 404 401 always",
      {
        childId,
        plannedPauses: [{ from: "2026-12-20", until: "2026-12-31" }],
        expect: { plannedPauses: [] },
      },
    ],
    cancelAllowanceChange: ["200 200 403 403 404 401", { childId }],
    releasePayday: ["200 200 403 403 404 401 always", { id: held, amountMinor: 1600, reason: "4 of 5" }],
    addRegular: ["200 200 403 403 404 401", { ...phonePlan, id: derivedId(childId, "regular") }],
    "addRegular interest": [
      "200 200 403 403 404 401",
      { ...schedule, id: derivedId(childId, "interest"), type: "deposit", basisPoints: 150, mostMinor: 1000 },
    ],
    editRegular: ["200 200 403 403 404 401", { id: regular, amountMinor: -700, note: "Phone", times: 3 }],
    endRegular: ["200 200 403 403 404 401 always", { id: regular }],
    pauseAllowance: ["200 200 403 403 404 401 always", { childId, paused: true }],
    runAllowances: ["200 200 200 200 200 401 always", {}],
  };
}

import { randomUUID } from "node:crypto";

import type { CHORE_COMMANDS, CommandName } from "@pocket/rules";

import { perform } from "../family.ts";
import { plannedToday, TODAY } from "../scenarios.ts";
import type { Cast, Samples } from "./sample.ts";

export async function choreSamples({ parent, ava, ben }: Cast): Promise<Samples<typeof CHORE_COMMANDS>> {
  const [childId, id] = [ava.id, randomUUID()];
  const chore = { childId, title: "Dishes", rewardMinor: 100, repeat: "none", dueDate: TODAY };
  const proposal = await perform(ava.call, "addChore", chore);
  const away = { childIds: [childId], from: "2026-11-01", until: "2026-11-02" };
  const absence = await perform(parent, "addAbsence", away);
  async function occurrence(fields: object, by = parent, step?: CommandName) {
    const planned = await plannedToday(parent, { childId, ...fields });
    if (step) await perform(by, step, { id: planned.id });
    return planned;
  }
  const grabs = { assignment: "grabs", childIds: [childId] };
  const [open, done] = [
    await occurrence({}, ava.call, "askToChange"),
    await occurrence({}, ava.call, "markDone"),
  ];
  return {
    addChore: ["200 200 200 404 404 401", { ...chore, id, weekdays: [1], endDate: "2026-10-20" }],
    editChore: ["200 200 403 404 404 401", { id: open.choreId, title: "Laundry" }],
    deleteChore: ["200 200 403 404 404 401", { id: open.choreId }],
    acceptProposal: ["200 200 403 403 404 401", { id: proposal, rewardMinor: 50 }],
    declineProposal: ["200 200 403 403 404 401", { id: proposal, reason: "Not now" }],
    markDone: ["200 200 200 404 404 401", { id: open.id }],
    takeBackDone: ["200 200 200 404 404 401", { id: done.id }],
    approveOccurrence: ["200 200 403 403 404 401", { id: done.id, rewardMinor: 2000 }],
    rejectOccurrence: ["200 200 403 403 404 401", { id: done.id, reason: "Again" }],
    undoApproval: ["200 200 403 403 404 401", { id: (await occurrence({}, parent, "approveOccurrence")).id }],
    skipOccurrence: ["200 200 403 403 404 401", { id: open.id }],
    unskipOccurrence: [
      "200 200 403 403 404 401",
      { id: (await occurrence({}, parent, "skipOccurrence")).id },
    ],
    moveOccurrence: ["200 200 403 403 404 401", { id: open.id, date: "2026-10-09" }],
    handOverOccurrence: ["200 200 403 403 404 401", { id: open.id, childId: ben.id }],
    swapOccurrences: [
      "200 200 403 403 404 401",
      { id: open.id, other: { id: (await occurrence({ childId: ben.id })).id } },
    ],
    claimOccurrence: ["200 200 200 404 404 401", { id: (await occurrence(grabs)).id, childId }],
    giveBackOccurrence: [
      "200 200 200 404 404 401",
      { id: (await occurrence(grabs, ava.call, "claimOccurrence")).id },
    ],
    askToChange: ["403 403 200 404 403 401", { id: open.id, date: "2026-10-09" }],
    withdrawRequest: ["200 200 200 404 404 401", { id: open.id }],
    declineRequest: ["200 200 403 403 404 401", { id: open.id }],
    addAbsence: ["200 200 403 403 404 401", { ...away, id }],
    deleteAbsence: ["200 200 403 403 404 401", { id: absence }],
  };
}

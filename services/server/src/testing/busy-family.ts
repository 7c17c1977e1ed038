import { randomUUID } from "node:crypto";

import type { CommandName } from "@pocket/rules";
import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import { caller, newFamily, perform } from "./family.ts";
import type { TestServer } from "./index.ts";
import { entry, plannedToday, TODAY } from "./scenarios.ts";

/** Every row of every table. */
export function everyRow(database: Database): Promise<Record<string, object[]>> {
  return database.read(async (tx) => {
    const tables: Record<string, object[]> = {};
    for (const { name } of await tx.introspection.getTables())
      tables[name] = (await sql<object>`select * from ${sql.table(name)}`.execute(tx)).rows;
    return tables;
  });
}

/** A family with a record in every state, a caller in every role, and a valid input about Ava for every command. */
export async function busyFamily(server: TestServer) {
  const { familyId, parent, ava, addChild, addCoparent } = await newFamily(server);
  const [ben, tom, other] = [await addChild("Ben"), await addCoparent(), await newFamily(server)];
  const childId = ava.id;
  const allowance = { childId, amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-01" };
  await perform(parent, "setAllowance", allowance);
  const spend = await perform(ava.call, "recordEntry", entry(ava, "spend", -100, { note: "Liquorice" }));
  const goal = await perform(ava.call, "addGoal", { childId, name: "Kite", targetMinor: 100 });
  await perform(ava.call, "moveGoalMoney", { id: goal, amountMinor: 100 });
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
  const [id, joinCode] = [randomUUID(), "XXXXXXXX"];

  const inputs: Record<CommandName | `recordEntry ${string}`, object> = {
    editFamily: { name: "New", timeZone: "Europe/Berlin" },
    editMyself: { locale: "da", notifications: false },
    inviteCoparent: { joinCode },
    signOutDevices: { id: childId },
    removeCoparent: { id: tom.id },
    subscribe: { planId: "monthly", receipt: "local" },
    deleteFamily: {},
    addChild: { id, displayName: "Carl", color: "#000000", birthYear: 2019, joinCode },
    editChild: { id: childId, displayName: "Eva" },
    renewJoinCode: { id: childId, joinCode },
    resetPin: { id: childId, joinCode },
    askForDeletion: {},
    dropDeletionRequest: { id: childId },
    deleteChild: { id: childId },
    setAllowance: {
      ...allowance,
      amountMinor: 3000,
      raise: { amountMinor: 100, month: 2, day: 29 },
      saving: { goalId: goal, percent: 10 },
    },
    pauseAllowance: { childId, paused: true },
    runAllowances: {},
    recordEntry: entry(ava, "spend", -1, { note: "Gum", category: "food" }),
    "recordEntry deposit": entry(ava, "deposit", 1),
    "recordEntry adjustment": entry(ava, "adjustment", 1, { kind: "opening" }),
    "recordEntry advance": entry(ava, "spend", -9000, { advance: true }),
    recordCount: { id, childId, totalMinor: 5 },
    undoEntry: { id: spend },
    correctEntry: { id: spend, newId: id, amountMinor: -2, date: TODAY },
    addGoal: { id, childId, name: "Ball", targetMinor: 100 },
    editGoal: { id: goal, name: "Ball" },
    moveGoalMoney: { id: goal, amountMinor: 1 },
    buyGoal: { id: goal },
    deleteGoal: { id: goal },
    addChore: { ...chore, id, weekdays: [1], endDate: "2026-10-20" },
    editChore: { id: open.choreId, title: "Laundry" },
    deleteChore: { id: open.choreId },
    acceptProposal: { id: proposal, rewardMinor: 50 },
    declineProposal: { id: proposal, reason: "Not now" },
    markDone: { id: open.id },
    takeBackDone: { id: done.id },
    approveOccurrence: { id: done.id, rewardMinor: 2000 },
    rejectOccurrence: { id: done.id, reason: "Again" },
    undoApproval: { id: (await occurrence({}, parent, "approveOccurrence")).id },
    skipOccurrence: { id: open.id },
    unskipOccurrence: { id: (await occurrence({}, parent, "skipOccurrence")).id },
    moveOccurrence: { id: open.id, date: "2026-10-09" },
    handOverOccurrence: { id: open.id, childId: ben.id },
    claimOccurrence: { id: (await occurrence(grabs)).id, childId },
    giveBackOccurrence: { id: (await occurrence(grabs, ava.call, "claimOccurrence")).id },
    askToChange: { id: open.id, date: "2026-10-09" },
    withdrawRequest: { id: open.id },
    declineRequest: { id: open.id },
    addAbsence: { ...away, id },
    deleteAbsence: { id: absence },
  };
  const callers = {
    owner: parent,
    coparent: tom.call,
    child: ava.call,
    sibling: ben.call,
    stranger: other.parent,
    nobody: caller(server),
  };
  return { familyId, ava, ben, tom, callers, inputs };
}

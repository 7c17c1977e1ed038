import { asShown, availableActions, isLiveGoal, isParent, plusDays } from "@pocket/rules";

/** A command that a member might make, given only what their device shows. Nothing, when there is nothing to act on. */
export function wishOf(session, dice) {
  const { records, today } = session.store.getState();
  const me = records.members.get(session.memberId);
  if (!me) return undefined;
  // Members are ordered by name, because the server chooses the parents' ids.
  const children = [...records.members.values()]
    .filter(({ role }) => role === "child")
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map(({ id }) => id);
  const childId = isParent(me) ? dice.pick(children) : me.id;
  const [id, amountMinor] = [dice.id(), dice.between(1, 3000)];
  const any = (collection, meets = () => true, order = (each) => each.id) =>
    dice.pick([...records[collection].values()].filter(meets).sort((a, b) => (order(a) < order(b) ? -1 : 1)));
  const entry = (type, sign, more) => [
    "recordEntry",
    {
      id,
      childId,
      type,
      amountMinor: sign * amountMinor,
      date: plusDays(today, -dice.pick([0, 0, 40])),
      ...more,
    },
  ];
  const withGoal = (make) => {
    const goal = any("goals", isLiveGoal);
    return goal && make(goal);
  };
  const withEntry = (make) => {
    const row = any(
      "transactions",
      (each) => ["spend", "deposit"].includes(each.type) && !each.goalId && !each.reversesId,
    );
    return row && make(row);
  };
  const act = (action, name, more) => () => {
    const near = any(
      "occurrences",
      (each) => each.date <= plusDays(today, 1) && availableActions(each, me, today).includes(action),
    );
    return near && [name, { ...asShown(near), childId: near.childId ?? childId, ...more }];
  };
  const chore = () => [
    "addChore",
    {
      id,
      title: "Chore",
      rewardMinor: dice.pick([0, 500, amountMinor]),
      repeat: dice.pick(["none", "none", "weekly"]),
      weekdays: [dice.between(1, 7), 6],
      dueDate: today,
      childId,
      childIds: children,
      assignment: isParent(me) ? dice.pick(["one", "turns", "grabs"]) : "one",
    },
  ];
  const withChore = (name, state, more) => () => {
    const found = any("chores", (each) => each.state === state);
    return (
      found && [
        name,
        { id: found.id, expect: { revision: found.revision }, includeCurrent: dice.chance(50), ...more },
      ]
    );
  };

  const anyones = [
    () => entry("spend", -1),
    () => entry("spend", -1),
    () => withEntry((row) => ["undoEntry", { id: row.id }]),
    () =>
      withEntry((row) => [
        "correctEntry",
        { id: row.id, newId: id, amountMinor: Math.sign(row.amountMinor) * amountMinor },
      ]),
    () => ["addGoal", { id, childId, name: "Goal", targetMinor: amountMinor }],
    () =>
      withGoal((goal) => [
        "moveGoalMoney",
        { id: goal.id, amountMinor: dice.pick([amountMinor, amountMinor, -goal.savedMinor]) },
      ]),
    () =>
      withGoal((goal) => [
        dice.chance(80) ? "buyGoal" : "deleteGoal",
        { id: goal.id, expect: { savedMinor: goal.savedMinor } },
      ]),
    act("done", "markDone"),
    chore,
  ];
  const childrens = [
    act("done", "markDone"),
    act("claim", "claimOccurrence"),
    act("giveBack", "giveBackOccurrence"),
    act("takeBack", "takeBackDone"),
    act("ask", "askToChange"),
  ];
  const parents = [
    () => entry("deposit", 1),
    () => entry("adjustment", -1, { kind: "cash" }),
    () => [
      "setAllowance",
      {
        childId,
        amountMinor,
        frequency: "weekly",
        weekday: dice.between(1, 7),
        startDate: "2026-10-01",
        paused: dice.chance(20),
      },
    ],
    act("approve", "approveOccurrence"),
    act("reject", "approveOccurrence"),
    act("reject", "rejectOccurrence"),
    act("undoApproval", "undoApproval"),
    act("skip", "skipOccurrence"),
    act("unskip", "unskipOccurrence"),
    act("declineAsk", "declineRequest"),
    act("move", "moveOccurrence", { date: plusDays(today, 2) }),
    act("handOver", "handOverOccurrence", { childId }),
    withChore("acceptProposal", "proposed"),
    withChore("editChore", "active", {
      repeat: dice.pick(["none", "weekly"]),
      weekdays: [dice.between(1, 7)],
      dueDate: plusDays(today, dice.between(-2, 3)),
    }),
    withChore(dice.chance(70) ? "editChore" : "deleteChore", "active", { rewardMinor: amountMinor }),
    () => ["addAbsence", { id, childIds: [childId], from: plusDays(today, -1), until: plusDays(today, 3) }],
  ];
  return dice.pick([...anyones, ...(isParent(me) ? parents : childrens)])();
}

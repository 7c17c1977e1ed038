import { isLiveGoal, plusDays, totalMinor } from "@pocket/rules";

import { editing, withA } from "./view.ts";

const anEntry = ({ any, entryIds, records, me, isChild }) => {
  const reversed = new Set([...records.transactions.values()].map(({ reversesId }) => reversesId));
  return any(
    "transactions",
    ({ id, createdBy }) => entryIds.has(id) && !reversed.has(id) && (!isChild || createdBy === me.id),
  );
};
const aGoal = ({ any }) => any("goals", isLiveGoal);
const aRequest = ({ any }) => any("moneyRequests", ({ status }) => status === "waiting");
const aRegular = ({ any }) => any("regulars");
const anAllowance = ({ any }) => any("allowances", undefined, ({ childId }) => childId);
const about = ({ id, childId }, input) => ({ input: { id, ...input }, on: [id], purses: [childId] });
const ofAllowance = ({ childId }, input) => ({
  input: { childId, ...input },
  on: [`allowance/${childId}`],
  purses: [childId],
});
const advanceFor = ({ isChild, dice }) => (!isChild && dice.chance(30)) || undefined;

export const LEDGER_WISHES = {
  recordEntry(view) {
    const { id, childId, amountMinor, today, dice, isChild, any } = view;
    const goal = dice.chance(15) && any("goals", (each) => each.childId === childId && isLiveGoal(each));
    const spend = { type: "spend", amountMinor: -amountMinor };
    const kinds = [
      { ...spend, ...(goal ? { goalId: goal.id, amountMinor: -1 } : { advance: advanceFor(view) }) },
      { type: "deposit", amountMinor },
      { type: "adjustment", kind: "cash", amountMinor: -amountMinor },
    ];
    const date = plusDays(today, -dice.pick([0, 0, 40]));
    const input = { id, childId, date, ...(isChild ? kinds[0] : dice.pick(kinds)) };
    return { input, on: [id, ...(input.goalId ? [goal.id] : [])], purses: [childId] };
  },
  undoEntry: withA(anEntry, (row, view) => about(row, { advance: advanceFor(view) })),
  correctEntry: withA(anEntry, (row, view) => {
    const amountMinor = row.amountMinor + Math.sign(row.amountMinor) * view.dice.between(1, 500);
    const wish = about(row, { newId: view.id, amountMinor, advance: advanceFor(view) });
    // A higher price takes more from the goal that paid.
    return { ...wish, on: [row.id, view.id, ...(row.goalId ? [row.goalId] : [])] };
  }),
  // The model does not know on which day a held payday is paid, so that child's money is not counted.
  recordCount: ({ id, childId, amountMinor, records }) =>
    ![...records.allowances.values()].some((each) => each.childId === childId && each.tiedToChores) && {
      input: {
        id,
        childId,
        totalMinor: amountMinor * 3,
        expect: { totalMinor: totalMinor(records.balances.get(childId)) },
      },
      on: [`count/${childId}`],
      purses: [childId],
    },
  answerCountQuestion({ any, records, entryIds }) {
    const isAsked = ({ id, childId, place, seq }) =>
      entryIds.has(id) &&
      records.balances.get(childId).countQuestions?.some((question) => question.place === (place ?? seq));
    const row = any("transactions", isAsked);
    // The question falls with the count that raised it.
    return row && { ...about(row, { counted: false }), on: [row.id, `count/${row.childId}`] };
  },
  transferMoney({ id, childId, childIds, amountMinor, dice }) {
    const toChildId = dice.pick(childIds.filter((each) => each !== childId));
    return {
      input: { id, fromChildId: childId, toChildId, amountMinor },
      on: [],
      purses: [childId, toChildId],
    };
  },
  requestMoney: ({ id, childId, amountMinor, dice }) => ({
    input: { id, childId, amountMinor, kind: dice.pick(["deposit", "cash"]), note: "Grandma" },
    on: [id],
  }),
  withdrawMoneyRequest: withA(aRequest, (request) => about(request)),
  approveMoneyRequest: withA(aRequest, (request, { dice, amountMinor }) =>
    about(request, dice.chance(30) && { amountMinor }),
  ),
  declineMoneyRequest: withA(aRequest, (request) => about(request)),

  addGoal: ({ id, childId, amountMinor }) => ({
    input: { id, childId, name: "Goal", targetMinor: amountMinor },
    on: [id],
  }),
  editGoal: withA(aGoal, (goal, { dice, amountMinor }) =>
    about(goal, editing(goal, dice.pick([{ targetMinor: amountMinor }, { name: `Goal ${amountMinor}` }]))),
  ),
  moveGoalMoney: withA(aGoal, (goal, { dice, amountMinor }) =>
    about(goal, { amountMinor: dice.pick([amountMinor, amountMinor, -goal.savedMinor || 1]) }),
  ),
  buyGoal: withA(aGoal, (goal, { amountMinor }) =>
    about(
      goal,
      goal.status === "achieved" ? { expect: { savedMinor: goal.savedMinor } } : { priceMinor: amountMinor },
    ),
  ),
  deleteGoal: withA(aGoal, (goal) => about(goal, { expect: { bought: false } })),
};

export const ALLOWANCE_WISHES = {
  setAllowance: withA(anAllowance, ({ childId, startDate, revision }, { amountMinor, dice }) => {
    const terms = { amountMinor, frequency: "weekly", weekday: dice.between(1, 7), startDate };
    return ofAllowance({ childId }, { ...terms, paused: dice.chance(15), expect: { revision } });
  }),
  editAllowance: withA(anAllowance, (allowance, { amountMinor, dice, any }) => {
    const goal = any("goals", (each) => each.childId === allowance.childId && isLiveGoal(each));
    const savings = goal ? [{ goalId: goal.id, percent: dice.between(1, 60) }] : [];
    const fields = dice.pick([{ amountMinor }, { weekday: dice.between(1, 7) }, { savings }]);
    const wish = ofAllowance(allowance, editing(allowance, fields));
    return { ...wish, on: [...wish.on, ...(fields.savings && goal ? [goal.id] : [])] };
  }),
  cancelAllowanceChange: withA(
    ({ any }) =>
      any(
        "allowances",
        ({ pending }) => pending,
        ({ childId }) => childId,
      ),
    (allowance) => ofAllowance(allowance),
  ),
  pauseAllowance: withA(anAllowance, (allowance, { dice }) =>
    ofAllowance(allowance, { paused: !allowance.paused && dice.chance(60) }),
  ),
  releasePayday: withA(
    ({ any }) => any("heldPaydays"),
    (held, { dice }) => ({
      ...about(held, { amountMinor: dice.pick([0, held.amountMinor >> 1, held.amountMinor]) }),
      payday: held.date,
    }),
  ),
  addRegular({ id, childId, amountMinor, today, dice }) {
    const kind = dice.pick([
      { type: "deposit", amountMinor },
      { type: "spend", amountMinor: -(1 + (amountMinor >> 3)), advance: true },
    ]);
    const schedule = { frequency: "weekly", weekday: dice.between(1, 7), startDate: today };
    return about({ id, childId }, { childId, note: "Club", ...kind, ...schedule });
  },
  editRegular: withA(aRegular, (regular, { amountMinor }) =>
    about(
      regular,
      editing(regular, { amountMinor: Math.sign(regular.amountMinor) * (1 + (amountMinor >> 3)) }),
    ),
  ),
  endRegular: withA(aRegular, (regular) => about(regular)),
};

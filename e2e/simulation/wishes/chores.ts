import { asShown, availableActions, plusDays } from "@pocket/rules";

import { editing, withA } from "./view.ts";

/** Days away can change any occurrence, and a chore's edit any of its own. */
const AWAY = "away";

const allowing =
  (action, meets = () => true) =>
  (view) => {
    const { any, me, today, dice } = view;
    const allows = (each) =>
      each.date <= plusDays(today, 1) && meets(each) && availableActions(each, me, today).includes(action);
    // Families mostly act on what waits for them, which makes two of them meet there.
    return (
      (dice.chance(70) &&
        any("occurrences", (each) => allows(each) && (each.status === "done" || each.request))) ||
      any("occurrences", allows)
    );
  };

const act = (action, more = () => ({})) =>
  withA(allowing(action), (occurrence, view) => {
    const childId =
      occurrence.childId ??
      (view.isChild ? view.childId : view.dice.pick(occurrence.offeredTo ?? view.childIds));
    const input = { ...asShown(occurrence), childId, ...more(view) };
    return { input, on: [occurrence.id], within: [occurrence.choreId, AWAY], purses: [childId] };
  });

const inState =
  (wanted) =>
  ({ any }) =>
    any("chores", ({ state }) => state === wanted);
const aChangeableChore = (view) => inState(view.isChild ? "proposed" : "active")(view);
const about = ({ id }, input) => ({ input: { id, ...input }, on: [id] });

export const CHORE_WISHES = {
  addChore({ id, childId, childIds, amountMinor, today, dice, isChild }) {
    const schedule = {
      repeat: dice.pick(["none", "none", "weekly"]),
      weekdays: [dice.between(1, 7), 6],
      dueDate: today,
    };
    const assignment = isChild ? "one" : dice.pick(["one", "turns", "grabs"]);
    const who = assignment === "one" ? { childId } : { childIds };
    const rewardMinor = dice.pick([0, 500, amountMinor]);
    return {
      ...about({ id }, { title: "Chore", rewardMinor, assignment, ...who, ...schedule }),
      within: assignment === "one" ? [childId] : childIds,
    };
  },
  editChore: withA(aChangeableChore, (chore, { dice, amountMinor, today }) => {
    const fields = dice.pick([
      { rewardMinor: amountMinor },
      { title: `Chore ${amountMinor}` },
      chore.repeat === "none"
        ? { dueDate: plusDays(today, dice.between(0, 3)) }
        : { weekdays: [dice.between(1, 7)] },
      { repeat: chore.repeat === "none" ? "weekly" : "none", weekdays: [dice.between(1, 7)] },
    ]);
    return about(chore, { ...editing(chore, fields), includeCurrent: dice.chance(50) });
  }),
  deleteChore: withA(
    aChangeableChore,
    (chore, { dice }) => dice.chance(40) && about(chore, { includeCurrent: dice.chance(50), expect: {} }),
  ),
  acceptProposal: withA(inState("proposed"), (chore) => about(chore)),
  declineProposal: withA(inState("proposed"), (chore) => about(chore)),

  markDone: act("done"),
  takeBackDone: act("takeBack"),
  approveOccurrence: act("approve"),
  rejectOccurrence: act("reject"),
  undoApproval: act("undoApproval", ({ dice }) => ({ advance: dice.chance(50) })),
  skipOccurrence: act("skip"),
  unskipOccurrence: act("unskip"),
  moveOccurrence: act("move", ({ today }) => ({ date: plusDays(today, 2) })),
  handOverOccurrence: act("handOver", ({ childId }) => ({ childId })),
  swapOccurrences(view) {
    const first = allowing("handOver", ({ childId }) => childId)(view);
    const other = first && allowing("handOver", ({ childId }) => childId && childId !== first.childId)(view);
    return (
      other && {
        input: { ...asShown(first), other: asShown(other) },
        on: [first.id, other.id],
        within: [first.choreId, other.choreId, AWAY],
      }
    );
  },
  claimOccurrence: act("claim"),
  giveBackOccurrence: act("giveBack"),
  askToChange: act("ask", ({ dice, today }) => ({ date: dice.pick([null, plusDays(today, 2)]) })),
  withdrawRequest: act("withdrawAsk"),
  declineRequest: act("declineAsk"),

  addAbsence: ({ id, childId, today }) => ({
    input: { id, childIds: [childId], from: plusDays(today, -1), until: plusDays(today, 2) },
    on: [AWAY],
    within: [childId],
  }),
  deleteAbsence: withA(
    ({ any }) => any("absences", undefined, ({ childId, from }) => childId + from),
    ({ id }) => ({ input: { id }, on: [AWAY] }),
  ),
};

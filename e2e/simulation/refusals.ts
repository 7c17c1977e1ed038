import { dayAfter } from "./model.ts";

/**
 * When a refusal is to be expected. A write that a device showed as saved may be refused only for a cause that the
 * device could not know of. `unseen` holds those: other writes, "day" for each that began, and "rewind".
 */
const FOR_WANT_OF_MONEY = ["insufficient_balance", "undo_overdraws", "count_matches"];
/** What a device with a clock that runs ahead takes to be possible already. */
const TOO_EARLY = ["not_due_yet", "claim_too_early", "future_date", "not_found"];
/** By command, what the mere passing of days can bring. What the server does by itself is never "stale". */
const WITH_TIME = {
  undoEntry: ["undo_too_late"],
  correctEntry: ["undo_too_late"],
  cancelAllowanceChange: ["no_pending_change"],
  releasePayday: ["payday_decided", "not_found"],
  editChore: ["one_off_needs_date", "not_found"],
  deleteChore: ["not_found"],
  moveOccurrence: ["one_off_ended"],
  handOverOccurrence: ["one_off_ended"],
  swapOccurrences: ["one_off_ended"],
  deleteAbsence: ["not_found"],
};
const CONFLICTS = [
  ...[
    "not_found",
    "stale",
    "already_undone",
    "already_corrected",
    "already_answered",
    "money_request_closed",
  ],
  ...[
    "goal_short",
    "goal_closed",
    "goal_not_reached",
    "no_pending_change",
    "payday_decided",
    "regular_ended",
  ],
  ...["already_decided", "already_claimed", "wrong_status", "child_away", "no_request", "proposal_decided"],
  ...[
    "one_off_done",
    "one_off_ended",
    "one_off_needs_date",
    "swap_needs_two",
    "not_due_yet",
    "claim_too_early",
  ],
];
const FIELD_EDITS = ["editChild", "editMyself", "editGoal", "editRegular", "editAllowance", "editChore"];
/** What the device itself may answer to a wish, which looks at neither the balance, the calendar nor the limits. */
export const AT_ONCE = [
  ...FOR_WANT_OF_MONEY,
  ...["storage_full", "subscription_expired", "undo_too_late", "goal_short", "child_away", "name_taken"],
  ...[
    "one_off_done",
    "one_off_ended",
    "one_off_needs_date",
    "no_pending_change",
    "limit_parents",
    "invitation_used",
  ],
];

const meet = (some, others) => some.some((each) => others.includes(each));

/** Whether an edit of some fields can conflict with the other write: only if that sets one of them. */
function setsSameField(write, other) {
  const setsAll = !FIELD_EDITS.includes(other.name) && other.name !== "pauseAllowance";
  return setsAll || meet(Object.keys(write.input.expect), Object.keys(other.input));
}

/** Its day was a week gone, or it was an offer that a later one has replaced. Only the server marks those as missed. */
function wasTooLate({ name, input: { expect }, madeOn }, today) {
  // Done counts if it was tapped in time. A missed day can no longer be given back.
  const day = name === "giveBackOccurrence" ? today : madeOn;
  return (
    expect?.status === "open" &&
    (dayAfter(expect.date, 7) <= day || (!expect.childId && expect.date < madeOn))
  );
}

export function isExpected(code, write, unseen, { today, isExpired }) {
  const { name, input, madeOn, on, within, purses } = write;
  const others = unseen.filter((each) => each.name);
  const hasDayBegun = unseen.includes("day");
  if (code === "subscription_expired") return isExpired;
  if (TOO_EARLY.includes(code) && madeOn > today) return code !== "future_date" || input.date !== madeOn;
  if (unseen.includes("rewind")) return [...CONFLICTS, ...AT_ONCE].includes(code);
  if (hasDayBegun && WITH_TIME[name]?.includes(code)) return true;
  if (hasDayBegun && code === "wrong_status" && wasTooLate(write, today)) return true;
  if (FOR_WANT_OF_MONEY.includes(code) || (name === "recordCount" && code === "stale"))
    return hasDayBegun || others.some((other) => meet(purses, other.purses));

  // It acts on the same record, on one that this belongs to, or on a part of this one.
  const rivals = others.filter(
    (other) => meet([...on, ...within, ...purses], other.on) || meet(on, other.within),
  );
  if (code === "stale" && FIELD_EDITS.includes(name))
    return rivals.some((other) => setsSameField(write, other));
  return CONFLICTS.includes(code) && rivals.length > 0;
}

import type { CHORE_COMMANDS } from "@pocket/rules";

import { titled, type WriteWording } from "../../frame/wording.ts";

export const CHORE_WRITE_WORDS: WriteWording<typeof CHORE_COMMANDS> = {
  addChore: titled("chores.add"),
  editChore: titled("chores.edit"),
  deleteChore: titled("chores.delete"),
  acceptProposal: titled("approvals.accept"),
  declineProposal: titled("approvals.decline"),
  markDone: titled("chores.events.done"),
  takeBackDone: titled("chores.actions.takeBack"),
  approveOccurrence: titled("approvals.approve"),
  rejectOccurrence: titled("approvals.reject"),
  undoApproval: titled("chores.actions.undoApproval"),
  skipOccurrence: titled("chores.actions.skip"),
  unskipOccurrence: titled("chores.actions.unskip"),
  moveOccurrence: titled("chores.move"),
  handOverOccurrence: titled("chores.handOver"),
  swapOccurrences: titled("chores.handOver"),
  claimOccurrence: titled("chores.actions.claim"),
  giveBackOccurrence: titled("chores.actions.giveBack"),
  askToChange: titled("chores.ask"),
  withdrawRequest: titled("chores.events.withdrawAsk"),
  declineRequest: titled("chores.events.declineAsk"),
  addAbsence: titled("away.add"),
  deleteAbsence: titled("away.title"),
};

import type { QueuedCommand } from "@pocket/client";
import type { Formats, Translate } from "@pocket/i18n";
import type { CommandName, EntryType, RecordMaps } from "@pocket/rules";

/** Each write goes by the words of the control that made it. */
const TITLES = {
  editFamily: "settings.members",
  editMyself: "common.tabs.settings",
  inviteCoparent: "settings.invite",
  signOutDevices: "settings.signOutDevices",
  removeCoparent: "settings.removeCoparent",
  subscribe: "paywall.subscribe",
  deleteFamily: "settings.deleteFamily",
  addChild: "account.addChild",
  editChild: "account.profile",
  renewJoinCode: "account.newCode",
  resetPin: "account.resetPin",
  askForDeletion: "settings.deleteMyData",
  dropDeletionRequest: "chores.events.withdrawAsk",
  deleteChild: "settings.deleteChild",
  setAllowance: "allowance.set",
  pauseAllowance: "allowance.title",
  runAllowances: "allowance.title",
  recordEntry: "terms.lines.adjustment",
  recordCount: "terms.lines.count",
  undoEntry: "ledger.undo",
  correctEntry: "ledger.correct",
  addGoal: "goals.add",
  editGoal: "common.edit",
  moveGoalMoney: "ledger.goalMoves",
  buyGoal: "goals.bought",
  deleteGoal: "goals.delete",
  addChore: "chores.add",
  editChore: "chores.edit",
  deleteChore: "chores.delete",
  acceptProposal: "approvals.accept",
  declineProposal: "approvals.decline",
  markDone: "chores.events.done",
  takeBackDone: "chores.actions.takeBack",
  approveOccurrence: "approvals.approve",
  rejectOccurrence: "approvals.reject",
  undoApproval: "chores.actions.undoApproval",
  skipOccurrence: "chores.actions.skip",
  unskipOccurrence: "chores.actions.unskip",
  moveOccurrence: "chores.move",
  handOverOccurrence: "chores.handOver",
  claimOccurrence: "chores.actions.claim",
  giveBackOccurrence: "chores.actions.giveBack",
  askToChange: "chores.ask",
  withdrawRequest: "chores.events.withdrawAsk",
  declineRequest: "chores.events.declineAsk",
  addAbsence: "away.add",
  deleteAbsence: "away.title",
} as const satisfies Record<CommandName, string>;

type Recognisable = Partial<
  Record<"id" | "childId" | "title" | "name" | "displayName" | "note" | "reason", string> &
    Record<"amountMinor" | "rewardMinor" | "targetMinor" | "totalMinor", number> & { type: EntryType }
>;

/** What a queued write does, whom it concerns and what was typed: enough to recognise it and to enter it again. */
export function writeWords(
  { name, input }: QueuedCommand,
  records: RecordMaps,
  t: Translate,
  format: Formats,
): { title: string; particulars: string[] } {
  const { id = "", type, ...typed } = input as Recognisable;
  const subject: Recognisable | undefined =
    records.occurrences.get(id) ??
    records.chores.get(id) ??
    records.goals.get(id) ??
    records.transactions.get(id);
  const amountMinor =
    typed.amountMinor ?? typed.rewardMinor ?? typed.targetMinor ?? typed.totalMinor ?? subject?.amountMinor;
  const particulars = [
    typed.displayName ?? records.members.get(typed.childId ?? subject?.childId ?? id)?.displayName,
    typed.title ?? typed.name ?? subject?.title ?? subject?.name,
    amountMinor ? format.money(amountMinor) : undefined,
    typed.note,
    typed.reason,
  ];
  return {
    title: t(type ? `terms.lines.${type}` : TITLES[name]),
    particulars: particulars.flatMap((each) => each || []),
  };
}

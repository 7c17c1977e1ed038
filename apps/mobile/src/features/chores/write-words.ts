import type { MessageKey } from "@pocket/i18n";
import { type CHORE_COMMANDS, choreTerms, type CommandInput, type Day } from "@pocket/rules";

import type { Wording, WriteWording, WriteWords } from "../../frame/wording.ts";
import { awayWords } from "./day-words.ts";
import { scheduleWords } from "./schedule-words.ts";

interface DayInput {
  id: string;
  childId?: string;
  date?: Day | null;
  rewardMinor?: number;
  reason?: string | null;
}

/** The chore, its day and its child, each with what the write makes of it. */
function dayParticulars(input: DayInput, { t, format, records, nameOf }: Wording): WriteWords["particulars"] {
  const occurrence = records.occurrences.get(input.id);
  const change = (from?: string | null, to?: string | null): string | undefined =>
    from && to && from !== to ? t("chores.fromTo", { from, to }) : (from ?? to ?? undefined);
  const rewardMinor = input.rewardMinor ?? occurrence?.rewardMinor;
  return [
    occurrence?.title,
    change(occurrence && format.shortDay(occurrence.date), input.date && format.shortDay(input.date)),
    change(occurrence?.childId && nameOf(occurrence.childId), input.childId && nameOf(input.childId)),
    !!rewardMinor && format.money(rewardMinor),
    input.reason ? t("common.quoted", { text: input.reason }) : undefined,
  ];
}

function onADay(title: MessageKey): (input: DayInput, wording: Wording) => WriteWords {
  return (input, wording) => ({ title: wording.t(title), particulars: dayParticulars(input, wording) });
}

type ChoreInput = CommandInput<"acceptProposal"> & { reason?: string | null };

/** The chore, and what the write says about it. */
function onAChore(title: MessageKey): (input: ChoreInput, wording: Wording) => WriteWords {
  return (input, { t, format, records, nameOf }) => {
    const chore = records.chores.get(input.id);
    const { title: name = chore?.title ?? "", rewardMinor = chore?.rewardMinor ?? 0 } = input;
    const { repeat = chore?.repeat, dueDate = chore?.dueDate } = input;
    const terms =
      repeat && dueDate && choreTerms({ ...input, title: name, rewardMinor, repeat, dueDate }, chore);
    const says = (...fields: (keyof ChoreInput)[]): boolean =>
      fields.some((field) => input[field] !== undefined);
    const text = input.reason || input.note;
    const particulars = [
      chore && chore.title !== name ? t("chores.fromTo", { from: chore.title, to: name }) : name,
      terms &&
        says("repeat", "weekdays", "everyWeeks", "dueDate", "endDate") &&
        scheduleWords(terms, t, format),
      terms && says("childId", "childIds", "assignment") && terms.childIds.map(nameOf).join(", "),
      says("rewardMinor") && (rewardMinor > 0 ? format.money(rewardMinor) : t("chores.unpaid")),
      input.partOfDay ? t(`board.parts.${input.partOfDay}`) : undefined,
      text ? t("common.quoted", { text }) : undefined,
    ];
    return { title: t(title), particulars };
  };
}

export const CHORE_WRITE_WORDS: WriteWording<typeof CHORE_COMMANDS> = {
  addChore: onAChore("chores.add"),
  editChore: onAChore("chores.edit"),
  deleteChore: onAChore("chores.delete"),
  acceptProposal: onAChore("approvals.accept"),
  declineProposal: onAChore("approvals.decline"),
  markDone: onADay("chores.events.done"),
  takeBackDone: onADay("chores.actions.takeBack"),
  approveOccurrence: onADay("approvals.approve"),
  rejectOccurrence: onADay("approvals.reject"),
  undoApproval: onADay("chores.actions.undoApproval"),
  skipOccurrence: onADay("chores.actions.skip"),
  unskipOccurrence: onADay("chores.actions.unskip"),
  moveOccurrence: onADay("chores.move"),
  handOverOccurrence: onADay("chores.handOver"),
  swapOccurrences: ({ id, other }, wording) => ({
    title: wording.t("chores.swapDays"),
    particulars: [{ id }, other].flatMap((each) => dayParticulars(each, wording)),
  }),
  claimOccurrence: onADay("chores.actions.claim"),
  giveBackOccurrence: onADay("chores.actions.giveBack"),
  askToChange: onADay("chores.ask"),
  withdrawRequest: onADay("chores.events.withdrawAsk"),
  declineRequest: onADay("chores.events.declineAsk"),
  addAbsence: ({ childIds, from, until, everyWeeks }, { t, format, nameOf }) => ({
    title: t("away.add"),
    particulars: [
      childIds.map(nameOf).join(", "),
      awayWords({ from, until, everyWeeks: everyWeeks ?? undefined }, t, format),
    ],
  }),
  deleteAbsence({ id }, { t, format, records, nameOf }) {
    const absence = records.absences.get(id);
    const particulars = absence ? [nameOf(absence.childId), awayWords(absence, t, format)] : [];
    return { title: t("away.remove"), particulars };
  },
};

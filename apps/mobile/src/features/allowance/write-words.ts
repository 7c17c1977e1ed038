import {
  A_LEAP_YEAR,
  type ALLOWANCE_COMMANDS,
  allowanceId,
  type CommandInput,
  dayInYear,
  type DayRange,
  pausesBeyond,
  pausesOf,
} from "@pocket/rules";

import { type Wording, type WriteWording, type WriteWords } from "../../frame/wording.ts";
import { paydayWords } from "./payday-words.ts";
import { regularAmount, regularName } from "./regulars/regular-words.ts";

type AllowanceWrite = CommandInput<"editAllowance">;

function pauseWords(input: AllowanceWrite, { t, format, records }: Wording): string[] {
  const stored = records.allowances.get(allowanceId(input.childId));
  const seen = (input.expect?.plannedPauses ?? (stored ? pausesOf(stored) : [])) as DayRange[];
  const wanted = input.plannedPauses ?? (input.plannedPause ? [input.plannedPause] : undefined);
  const toggles =
    input.paused !== undefined && input.paused !== (input.expect?.paused ?? stored?.paused ?? false);
  return [
    ...(toggles ? [t(input.paused ? "allowance.writes.paused" : "allowance.writes.resumed")] : []),
    ...pausesBeyond(wanted ?? [], seen).map((pause) => t("allowance.pauseOn", { days: format.range(pause) })),
    ...pausesBeyond(input.plannedPauses ? seen : [], wanted ?? []).map((pause) =>
      t("allowance.writes.noPause", { days: format.range(pause) }),
    ),
  ];
}

function termWords(input: AllowanceWrite, { t, format, records }: Wording): string[] {
  const { amountMinor, startDate, raise, savings, tiedToChores } = input;
  const stored = records.allowances.get(allowanceId(input.childId));
  const frequency = input.frequency ?? stored?.frequency ?? "weekly";
  const day = { weekday: input.weekday ?? stored?.weekday, monthDay: input.monthDay ?? stored?.monthDay };
  const shares = savings?.map((saving) =>
    t("allowance.shareTo", {
      amount:
        "percent" in saving
          ? t("allowance.regular.rateOf", { rate: saving.percent })
          : format.money(saving.amountMinor),
      goal: records.goals.get(saving.goalId)?.name,
    }),
  );
  const isEdit = !!stored;
  return [
    amountMinor && format.money(amountMinor),
    (input.frequency ?? input.weekday ?? input.monthDay) && paydayWords({ frequency, ...day }, t, format),
    startDate && t("allowance.writes.from", { day: format.day(startDate) }),
    input.changeover && t(`allowance.change.choices.${input.changeover}`),
    raise &&
      t("allowance.writes.raise", {
        amount: format.money(raise.amountMinor),
        day: format.dayAndMonth(dayInYear(A_LEAP_YEAR, raise.month, raise.day)),
      }),
    raise === null && stored?.raise && t("allowance.writes.noRaise"),
    shares && (shares.join(", ") || (isEdit && t("allowance.writes.noSaving"))),
    tiedToChores ? t("allowance.tied") : tiedToChores === false && isEdit && t("allowance.writes.notTied"),
  ].filter((words) => typeof words === "string");
}

function allowanceWords(input: AllowanceWrite, wording: Wording): WriteWords {
  const { t, records, nameOf } = wording;
  const [pauses, terms] = [pauseWords(input, wording), termWords(input, wording)];
  const change =
    terms.length === 0 && pauses.length > 0 ? "allowance.writes.pause" : "allowance.writes.change";
  const title = t(records.allowances.has(allowanceId(input.childId)) ? change : "allowance.set");
  return { title, particulars: [nameOf(input.childId), ...pauses, ...terms] };
}

function regularWords(
  title: "change" | "end",
): (input: CommandInput<"editRegular">, wording: Wording) => WriteWords {
  return (input, { t, format, records, nameOf }) => {
    const stored = records.regulars.get(input.id);
    const regular = stored && {
      ...stored,
      amountMinor: input.amountMinor ?? stored.amountMinor,
      basisPoints: input.basisPoints ?? stored.basisPoints,
      note: input.note ?? stored.note,
    };
    const named = regular
      ? [nameOf(regular.childId), regularName(regular, t), regularAmount(regular, t, format)]
      : [];
    const times = !!input.times && t("allowance.regular.timesOf", { count: input.times });
    return { title: t(`allowance.writes.regular.${title}`), particulars: [...named, times] };
  };
}

export const ALLOWANCE_WRITE_WORDS: WriteWording<typeof ALLOWANCE_COMMANDS> = {
  setAllowance: allowanceWords,
  editAllowance: allowanceWords,
  pauseAllowance: ({ childId, paused }, { t, nameOf }) => ({
    title: t("allowance.writes.pause"),
    particulars: [nameOf(childId), t(paused ? "allowance.writes.paused" : "allowance.writes.resumed")],
  }),
  cancelAllowanceChange: ({ childId }, { t, format, records, nameOf }) => {
    const stored = records.allowances.get(allowanceId(childId));
    const terms = stored && `${format.money(stored.amountMinor)} ${paydayWords(stored, t, format)}`;
    return { title: t("allowance.change.cancel"), particulars: [nameOf(childId), terms] };
  },
  runAllowances: (_, { t }) => ({ title: t("allowance.title"), particulars: [] }),
  releasePayday: ({ id, amountMinor, reason }, { t, format, records, nameOf }) => {
    const held = records.heldPaydays.get(id);
    const paid = amountMinor ? format.money(amountMinor) : t("allowance.held.nothing");
    return {
      title: t("allowance.writes.release"),
      particulars: [
        held && nameOf(held.childId),
        held && format.shortDay(held.date),
        paid,
        reason ?? undefined,
      ],
    };
  },
  addRegular: (input, { t, format, nameOf }) => {
    const regular = {
      ...input,
      amountMinor: input.amountMinor ?? undefined,
      basisPoints: input.basisPoints ?? undefined,
      note: input.note ?? undefined,
      weekday: input.weekday ?? undefined,
      monthDay: input.monthDay ?? undefined,
    };
    return {
      title: t("allowance.regular.add"),
      particulars: [
        nameOf(input.childId),
        regularName(regular, t),
        `${regularAmount(regular, t, format)} ${paydayWords(regular, t, format)}`,
        t("allowance.writes.from", { day: format.day(input.startDate) }),
        !!input.times && t("allowance.regular.timesOf", { count: input.times }),
      ],
    };
  },
  editRegular: regularWords("change"),
  endRegular: regularWords("end"),
};

import {
  type Day,
  type Entry,
  goalPartsOf,
  plainTyping,
  searchForm,
  type ToldEntry,
  told,
} from "@pocket/rules";

import type { Formats } from "./formats.ts";
import type { Translate } from "./translator.ts";

export interface EntryWording {
  t: Translate;
  format: Formats;
  /** One who has left the family has no name. */
  nameOf(memberId: string | undefined): string | undefined;
}

/** What kind of thing happened: "Clothes", "To Ben", "Counted 153.00, 7.00 less than recorded". */
export function kindWords(entry: ToldEntry, { t, format, nameOf }: EntryWording): string {
  const { line, amountMinor, totalMinor, siblingId } = entry;
  if (line === "transfer") {
    const name = nameOf(siblingId) ?? t("ledger.row.aSibling");
    return t(amountMinor < 0 ? "ledger.row.to" : "ledger.row.from", { name });
  }
  if (totalMinor === undefined) return t(`terms.lines.${line}`);
  const amounts = { total: format.money(totalMinor), amount: format.money(Math.abs(amountMinor)) };
  if (amountMinor === 0) return t("ledger.row.countedSame", amounts);
  return t(amountMinor < 0 ? "ledger.row.countedLess" : "ledger.row.countedMore", amounts);
}

/** Where the money came from or went, beside the available balance. */
export function splitWords(entry: Entry, { t, format }: EntryWording): string[] {
  const { advanceMinor, amountMinor: wholeMinor } = entry;
  const goals = goalPartsOf(entry).flatMap(({ amountMinor, note: goal }) => {
    if (amountMinor < 0) return t("ledger.row.savedFor", { amount: format.money(-amountMinor), goal });
    const paid = t("ledger.row.paidFrom", { amount: format.money(Math.min(amountMinor, -wholeMinor)), goal });
    const leftMinor = amountMinor + wholeMinor;
    return leftMinor > 0 ? [paid, t("ledger.row.leftOver", { amount: format.money(leftMinor) })] : paid;
  });
  return advanceMinor > 0
    ? [...goals, t("ledger.row.advanced", { amount: format.money(advanceMinor) })]
    : goals;
}

/** An entry as the list, the printed statement and search have it. */
export function entryWords(entry: Entry, wording: EntryWording): { title: string; details: string[] } {
  const { t, format } = wording;
  const { note, date, choreDate = date, basisPoints, instalment, correctsId } = entry.lead;
  const kind = basisPoints ? t("terms.lines.interest") : kindWords(told(entry), wording);
  const details = [
    // A week of one chore is often approved on one day.
    choreDate === date ? note && kind : t("ledger.rewardFor", { day: format.shortDay(choreDate) }),
    instalment && t("ledger.row.instalment", instalment),
    ...splitWords(entry, wording),
    entry.reversal ? t("ledger.undone") : correctsId && t("ledger.correction"),
  ];
  return { title: note ?? kind, details: details.flatMap((each) => each || []) };
}

/** Either decimal mark finds an amount, with its thousands grouped or not. */
function comparable(text: string): string {
  return searchForm(plainTyping(text))
    .replace(/(\d)[.,](?=\d{3}(?!\d))/g, "$1")
    .replace(/(\d)[,٫]/g, "$1.")
    .replace(/−/g, "-");
}

function searchWords(search: string): string[] {
  return comparable(search).split(" ").filter(Boolean);
}

function dayWords(day: Day, format: Formats): string[] {
  return comparable(`${day} ${format.shortDay(day)} ${format.longDay(day)} ${format.day(day)}`).split(
    /[ .,]+/,
  );
}

/** Finds an entry by any words of what the list shows of it, in any order. A date takes three letters. */
export function entryFinder(search: string, wording: EntryWording): (entry: Entry) => boolean {
  const { t, format } = wording;
  const words = searchWords(search);
  const days = new Map<Day, string[]>();
  const isOfDay = (word: string, day: Day): boolean => {
    if (!days.has(day)) days.set(day, dayWords(day, format));
    const bare = word.replace(/[.,]$/, "");
    const isName = /^\p{L}{3}/u.test(bare);
    return !!days.get(day)?.some((each) => (isName ? each.startsWith(bare) : each === bare));
  };
  return (entry) => {
    const { title, details } = entryWords(entry, wording);
    const { amountMinor, line, lead } = entry;
    const amounts = [format.signedMoney(amountMinor), format.editableAmount(amountMinor)];
    const shown = comparable([title, ...details, t(`terms.lines.${line}`), ...amounts].join("\n"));
    return words.every((word) => shown.includes(word) || isOfDay(word, lead.date));
  };
}

/** A word of the search that only a note can hold, so that a database need not read the other entries. */
export function wordOfANote(
  search: string,
  { t, format }: EntryWording,
  names: string[],
): string | undefined {
  const messages = [t("terms.lines", { returnObjects: true }), t("ledger.row", { returnObjects: true })];
  const ownWords = comparable(
    [
      ...messages.flatMap((each): string[] => Object.values(each)),
      ...[t("ledger.rewardFor"), t("ledger.undone"), t("ledger.correction"), format.currencySign, ...names],
      // The first days of these twelve months fall on every weekday.
      ...Array.from({ length: 12 }, (_, at) =>
        dayWords(`2024-${String(at + 1).padStart(2, "0")}-01`, format),
      ).flat(),
    ].join(" "),
  );
  return searchWords(search).find((word) => /^\p{L}+$/u.test(word) && !ownWords.includes(word));
}

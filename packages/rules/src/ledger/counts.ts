import type { CommandScope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { byItself, tell } from "../news/tell.ts";
import { type Balance, type CountQuestion, lineOf, placeOf, type StandingCount } from "../records/ledger.ts";
import type { Day } from "../time/days.ts";
import type { Entry } from "./entry.ts";
import { isGoalMove, sumMinor } from "./fold.ts";
import { LINES } from "./lines.ts";
import { told } from "./news.ts";
import type { NewRow } from "./post.ts";
import { requireEntry } from "./require-entry.ts";
import { writeRows } from "./write.ts";

const QUESTIONS_KEPT = 20;

/** Where something lies in the ledger's order. Without a place, it is the newest of its day. */
type Moment = { date: Day; place?: number };

function momentOf({ date, place, counted }: Pick<NewRow, "date" | "place" | "counted">): Moment {
  return { date, place: counted ? 0 : place };
}

/** The first standing count that comes after one of the moments. */
export function countAfter({ counts }: Balance, moments: readonly Moment[]): StandingCount | undefined {
  return counts?.find((count) =>
    moments.some(
      ({ date, place = Infinity }) => date < count.date || (date === count.date && place < count.place),
    ),
  );
}

/** The count that no parent has yet said to hold this entry or not. */
export function questionAbout(
  { counts, countQuestions }: Balance,
  { lead }: Entry,
): (CountQuestion & { count: StandingCount }) | undefined {
  const question = countQuestions?.find(({ place }) => place === placeOf(lead));
  const count = counts?.find(({ place }) => place === question?.countPlace);
  return question && count && { ...question, count };
}

/** A part of the count, so that its difference is what it would have been. */
export function absorbingRow(
  scope: CommandScope,
  childId: string,
  count: StandingCount,
  changeMinor: number,
): NewRow {
  return {
    id: derivedId(scope.commandId, "counted", childId),
    childId,
    type: "adjustment",
    kind: "count",
    amountMinor: -changeMinor,
    date: count.date,
    place: count.place,
    linkedId: count.id,
    createdBy: scope.actor.id,
  };
}

export function setQuestion({ draft }: CommandScope, { lead }: Entry, question?: CountQuestion): void {
  const balance = draft.require("balances", lead.childId);
  if (!question && !balance.countQuestions) return;
  const others = (balance.countQuestions ?? []).filter(({ place }) => place !== placeOf(lead));
  const open = [...others, ...(question ? [question] : [])].slice(-QUESTIONS_KEPT);
  draft.update("balances", balance, { countQuestions: open.length > 0 ? open : undefined });
}

export interface Answers {
  /** The child may owe afterwards. */
  advance?: boolean;
  /** Whether it had already happened at the count. */
  counted?: boolean;
}

interface EntryChange extends Answers {
  /** The entry that is undone or corrected. */
  former?: Entry;
  /** The reversals, and then the new entry with its lead first. */
  rows: readonly NewRow[];
}

/** Whether a count absorbs a new row, given the parent's answer. */
export function isAbsorbed(balance: Balance, row: NewRow, counted: boolean | undefined): boolean {
  return !!counted && !!countAfter(balance, [momentOf(row)]);
}

/**
 * Writes a change of one child's entry, and returns the entry as it then is. A later count absorbs the change if a
 * parent says that it held it already. Without an answer the change counts in full, and the parents are asked.
 */
export function writeEntry(scope: CommandScope, change: EntryChange): Entry {
  const { former, rows, advance } = change;
  const fresh = rows.find((row) => !row.reversesId && !isGoalMove(row));
  const lead = (fresh ?? former?.lead) as NewRow;
  const balance = scope.draft.require("balances", lead.childId);
  const { inLaterCount } = LINES[lineOf(lead)];
  const counted = change.counted ?? (inLaterCount === "always" || undefined);

  const open = former && questionAbout(balance, former);
  const ownPlace = former && placeOf(former.lead);
  const moments = [fresh, former && { ...former.lead, place: ownPlace }].flatMap((each) =>
    each ? momentOf(each) : [],
  );
  const others = { ...balance, counts: balance.counts?.filter(({ place }) => place !== ownPlace) };
  const count = open?.count ?? countAfter(others, moments);
  const changeMinor = (open?.amountMinor ?? 0) + sumMinor(rows.filter((row) => !isGoalMove(row)));
  const isInDoubt = count !== undefined && changeMinor !== 0;

  const absorbing = isInDoubt && counted ? [absorbingRow(scope, lead.childId, count, changeMinor)] : [];
  writeRows(scope, [...rows, ...absorbing], advance);

  const entry = requireEntry(scope, lead.id);
  if (former) setQuestion(scope, former);
  if (isInDoubt && counted === undefined && inLaterCount === "ask") {
    setQuestion(scope, entry, {
      place: placeOf(entry.lead),
      countPlace: count.place,
      amountMinor: changeMinor,
    });
    // A parent who wrote it without knowing of the count is asked too.
    const about = { childId: lead.childId, entry: told(entry), countedOn: count.date };
    tell(byItself(scope), "parents", { kind: "mayBeCounted", ...about });
  }
  return entry;
}

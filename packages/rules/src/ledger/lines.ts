import type { EntryType, Line } from "../records/ledger.ts";

export const LINE_GROUPS = ["earned", "spent", "saved", "adjusted"] as const;
export type LineGroup = (typeof LINE_GROUPS)[number];

export interface LineRules {
  /** Its part of the statement, which also says whether it is earned, spent or neither. */
  group: LineGroup;
  sign: "in" | "out" | "either";
  /** The filter that finds it. */
  type: EntryType;
  /** "its child" is a parent, or the child on the day that they recorded it. */
  undoneBy: "its child" | "a parent" | "nobody";
  /** What a correction can change: "values" are amount, date, category and note, and "anything" adds child and type. */
  corrects: "anything" | "values" | "amount and note" | "nothing";
  /** Whether a later count already holds it. */
  inLaterCount: "ask" | "always" | "if told";
}

export type LineTable = Record<Line, LineRules>;

const SPENDING: LineRules = {
  group: "spent",
  sign: "out",
  type: "spend",
  undoneBy: "its child",
  corrects: "anything",
  inLaterCount: "ask",
};
const ADJUSTMENT: LineRules = {
  group: "adjusted",
  sign: "either",
  type: "adjustment",
  undoneBy: "a parent",
  corrects: "anything",
  inLaterCount: "if told",
};
const INCOME = { group: "earned", sign: "in", undoneBy: "a parent", inLaterCount: "if told" } as const;
const UNTOUCHABLE = { undoneBy: "nobody", corrects: "nothing", inLaterCount: "if told" } as const;

/** All that the totals, the statement, the filters, undo and correction know of a line, in the statement's order. */
export const LINES: LineTable = {
  allowance: { ...INCOME, type: "allowance", corrects: "amount and note" },
  reward: { ...INCOME, ...UNTOUCHABLE, type: "reward" },
  deposit: { ...INCOME, type: "deposit", corrects: "anything", inLaterCount: "ask" },
  toys: SPENDING,
  games: SPENDING,
  food: SPENDING,
  clothes: SPENDING,
  gifts: SPENDING,
  other: SPENDING,
  toGoal: { ...UNTOUCHABLE, group: "saved", sign: "out", type: "toGoal" },
  fromGoal: { ...UNTOUCHABLE, group: "saved", sign: "in", type: "fromGoal" },
  opening: ADJUSTMENT,
  cash: { ...ADJUSTMENT, sign: "out", inLaterCount: "ask" },
  transfer: { ...ADJUSTMENT, corrects: "nothing" },
  count: { ...ADJUSTMENT, corrects: "values", inLaterCount: "always" },
  adjustment: ADJUSTMENT,
};

export const ALL_LINES = Object.keys(LINES) as Line[];

import type { Day, DayRange, Instant } from "../time/days.ts";
import { field, itsChild, recordKind } from "./kind.ts";

export type * from "./chores-news.ts";

export const REPEATS = ["none", "daily", "weekly", "monthly"] as const;
export type Repeat = (typeof REPEATS)[number];

export const ASSIGNMENTS = ["one", "turns", "grabs"] as const;
export type Assignment = (typeof ASSIGNMENTS)[number];

export const PARTS_OF_DAY = ["morning", "afternoon", "evening"] as const;
export type PartOfDay = (typeof PARTS_OF_DAY)[number];

export interface Schedule {
  repeat: Repeat;
  weekdays: number[];
  /** 2 skips every second week, counted from the week of the due date. */
  everyWeeks: 1 | 2;
  /** The weekday on which its weeks begin, and weekly turns swap. Monday unless given. */
  weekStartsOn?: number;
  dueDate: Day;
  endDate?: Day;
}

/** What holds for all of a chore's occurrences at once. */
export interface ChoreDetails {
  note?: string;
  partOfDay?: PartOfDay;
  /** Its place among the chores of that part of the day, lowest first. */
  position?: number;
  picture?: string;
}

export interface Chore extends Schedule, ChoreDetails {
  id: string;
  familyId: string;
  title: string;
  rewardMinor: number;
  needsApproval: boolean;
  assignment: Assignment;
  /** Set when the chore is for one child. */
  childId?: string;
  /** Everyone who may get it, in the order of their turns. */
  childIds: string[];
  turnBy: "occurrence" | "week";
  /** Turns are counted from this day, on which the child at `firstTurn` in `childIds`, or else the first, has it. */
  turnsFrom: Day;
  firstTurn?: number;
  /** How many turns each child has taken over from one who was away, coming ones included. */
  passedTurns?: Record<string, number>;
  /** A one-off chore's occurrence, once that may have left the date from which its id derives. */
  onlyId?: string;
  /** An ended chore was deleted or has run out. It is kept so that its id is never used again. */
  state: "proposed" | "declined" | "active" | "ended";
  /** Whether `state` is "active". */
  active: boolean;
  /** Original dates whose occurrences were erased with a child, and must not come back. */
  erasedDates?: Day[];
  /** Days of the schedule that an edit left out, as another occurrence stands for them. */
  leftOutDates?: Day[];
  /** Days whose derived id went along with a one-off chore to another day. */
  spentDates?: Day[];
  /** What the child asked for, on a chore that began as a proposal. */
  proposedRewardMinor?: number;
  decidedBy?: string;
  decidedOn?: Day;
  reason?: string;
  createdBy: string;
  editedBy: string;
  revision: number;
}

export const OCCURRENCE_STATUSES = ["open", "done", "approved", "rejected", "missed", "skipped"] as const;
export type OccurrenceStatus = (typeof OCCURRENCE_STATUSES)[number];

export type OccurrenceAction =
  | "done"
  | "takeBack"
  | "approve"
  | "reject"
  | "undoApproval"
  | "skip"
  | "unskip"
  | "move"
  | "handOver"
  | "claim"
  | "giveBack"
  | "ask"
  | "withdrawAsk"
  | "declineAsk";

export interface OccurrenceEvent {
  action: OccurrenceAction;
  by: string;
  at: Instant;
  /** Whose the occurrence was. Other children never see the event. */
  childId?: string;
  reason?: string;
  /** Where it was moved, or asked to be moved. */
  date?: Day;
  formerDate?: Day;
  /** Whose it was before a hand-over. Children do not receive this. */
  formerChildId?: string;
  /** The reward before an approval changed it. */
  formerRewardMinor?: number;
}

/** A child's wish to move an occurrence to `date`, or without one to skip it. */
export interface PlanRequest {
  date?: Day;
  reason?: string;
}

/** A child who was picked for the turn of one who is away, and those who could not be, being away too. */
export interface StandIn {
  childId: string;
  away: string[];
}

/** It holds its chore's details only where its child does not receive the chore. */
export interface Occurrence extends ChoreDetails {
  id: string;
  choreId: string;
  /** The day of the schedule that it stands for. */
  originalDate: Day;
  date: Day;
  status: OccurrenceStatus;
  title: string;
  rewardMinor: number;
  /** Done counts as approved. */
  selfApproving?: boolean;
  /** Absent while it is up for grabs. */
  childId?: string;
  /** Who may claim it, or else first whose it is when nobody is away. Children do not receive this. */
  candidates?: string[];
  /** The last has it. Earlier ones get it back when they are at home again. Children do not receive this. */
  standIns?: StandIn[];
  upForGrabs?: boolean;
  /** Who may claim it now. */
  offeredTo?: string[];
  handedOver?: boolean;
  /** Skipped by an absence, and so restored when that is removed. */
  skippedForAbsence?: boolean;
  /** Its one-off chore has ended, so its date and child are fixed. */
  isFixed?: boolean;
  doneAt?: Instant;
  decidedBy?: string;
  /** Tells one approval from the next, so that an undo can name it. */
  approvalId?: string;
  reason?: string;
  request?: PlanRequest;
  /** How many rewards it has paid, undone ones included. */
  rewardCount?: number;
  history?: OccurrenceEvent[];
}

/** Days on which a child is away. */
export interface Absence extends DayRange {
  id: string;
  childId: string;
  /** Repeats the range, for a child with two homes. */
  everyWeeks?: 1 | 2;
  /** The last day on which a repeating absence holds. */
  endDate?: Day;
}

/** Whether a parent has something to decide about it. */
export function awaitsDecision({ status, request }: Occurrence): boolean {
  return status === "done" || request !== undefined;
}

export function isMoved({ date, originalDate }: Occurrence): boolean {
  return date !== originalDate;
}

const FOR_GOOD = "9999-12-31";

export const CHORE_KINDS = {
  chores: recordKind<Chore>()({
    audience: ({ state, childIds }) => (state === "ended" ? "nobody" : childIds),
    forAChild: (chore, childId) => ({
      ...chore,
      childIds: [childId],
      erasedDates: undefined,
      passedTurns: undefined,
      // What began as a sibling's proposal shows as the chore of the parent who accepted it.
      ...(chore.createdBy !== childId && {
        createdBy: chore.decidedBy ?? chore.createdBy,
        proposedRewardMinor: undefined,
      }),
    }),
    columns: { state: field("state"), childId: field("childId") },
    snapshot: () => [{ state: ["active", "proposed", "declined"] }],
    chunks: "whole",
    whenChildIsDeleted: "left to the rule",
  }),
  occurrences: recordKind<Occurrence>()({
    audience: ({ childId, offeredTo }) => (childId ? [childId] : (offeredTo ?? [])),
    forAChild: (occurrence, childId) => ({
      ...occurrence,
      candidates: undefined,
      standIns: undefined,
      offeredTo: occurrence.offeredTo && [childId],
      history: occurrence.history
        ?.filter((event) => event.childId === childId)
        .map((event) => ({ ...event, formerChildId: undefined })),
    }),
    columns: {
      status: field("status"),
      date: field("date"),
      choreId: field("choreId"),
      originalDate: field("originalDate"),
      childId: field("childId"),
      undecided: (occurrence) => (awaitsDecision(occurrence) ? "yes" : undefined),
    },
    // Older ones that await a decision come in pages.
    snapshot: ({ occurrencesFrom }) => [{ date: { from: occurrencesFrom } }],
    chunks: "by week",
    whenChildIsDeleted: "erased",
  }),
  absences: recordKind<Absence>()({
    audience: itsChild,
    columns: {
      until: ({ until, everyWeeks, endDate = FOR_GOOD }) => (everyWeeks ? endDate : until),
      childId: field("childId"),
    },
    snapshot: ({ occurrencesFrom }) => [{ until: { from: occurrencesFrom } }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
};

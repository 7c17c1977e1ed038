import type { Day, Instant } from "../time/days.ts";
import type { AllowanceNews } from "./allowance.ts";
import type { ChoreNews } from "./chores.ts";
import type { FamilyNews } from "./family.ts";
import type { GoalNews } from "./goals.ts";
import { field, recordKind } from "./kind.ts";
import type { LedgerNews } from "./ledger.ts";

export const NEWS_KEPT_DAYS = 30;

/** What happened, with all that its words need: the records that it names may change or go. */
export type Happening = AllowanceNews | ChoreNews | FamilyNews | GoalNews | LedgerNews;

/** One thing that one member is told. */
export interface News<About = Happening> {
  id: string;
  readerId: string;
  /** The child whom it concerns, and with whom it is erased. */
  childId?: string;
  /** Absent when the server did it by itself. */
  by?: string;
  date: Day;
  at: Instant;
  /** Orders what one rule told at one instant. */
  place?: number;
  about: About;
  read?: true;
}

export const NEWS_KINDS = {
  news: recordKind<News>()({
    audience: ({ readerId }) => ({ only: readerId }),
    columns: { readerId: field("readerId"), childId: field("childId"), date: field("date") },
    snapshot: (_, readerId) => [{ readerId }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
};

/** The order in which things happened. */
export function compareNews(a: News, b: News): number {
  const field = a.date !== b.date ? "date" : a.at !== b.at ? "at" : a.place !== b.place ? "place" : "id";
  return (a[field] ?? 0) < (b[field] ?? 0) ? -1 : 1;
}

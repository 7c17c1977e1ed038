import type { Day, Month } from "../time/days.ts";

/** A value, no value, one of several values, or a range whose ends count. */
export type Condition = string | number | null | readonly string[] | { from?: string; until?: string };

/** A list names the children who see the record beside the parents. `only` leaves the parents out. */
export type Audience = "everyone" | "nobody" | readonly string[] | { only: string };

/** How far back a snapshot reaches, so that its cost does not grow with history. */
export interface SnapshotWindow {
  totalsFrom: Month;
  occurrencesFrom: Day;
}

/** All that storage, sync and deletion need to know of one kind of record. */
export interface RecordKind<Stored, Column extends string = string> {
  audience(record: Stored): Audience;
  /** What is left of it for a child: nothing about a sibling, and no code. */
  forAChild?(record: Stored, childId: string): Stored;
  /** What queries can name beside the id. Each is a column, which a migration adds. */
  columns: Record<Column, (record: Stored) => string | number | undefined>;
  /** A snapshot holds what meets any one of these conditions. */
  snapshot:
    | "newest ledger rows"
    | ((window: SnapshotWindow, memberId: string) => { [Name in NoInfer<Column>]?: Condition }[]);
  /** The pieces in which a device stores it. */
  chunks: "whole" | "by child" | "by week";
  /** Erased are the records whose `childId` column names the child. */
  whenChildIsDeleted: "childId" extends Column ? "erased" | "left to the rule" : "left to the rule";
  /** A family has a dozen at most, so the server loads them together. */
  few?: true;
}

/** Curried, so that the record's type is given and the columns are inferred. */
export function recordKind<Stored extends { id: string }>(): <Column extends string = never>(
  entry: RecordKind<Stored, Column>,
) => RecordKind<Stored, Column> {
  return (entry) => entry;
}

export const everything = (): object[] => [{}];
export const itsChild = ({ childId }: { childId: string }): Audience => [childId];

/** The column that holds the record's field of that name. */
export function field<Name extends string>(
  name: Name,
): (record: { [Key in Name]?: string | number }) => string | number | undefined {
  return (record) => record[name];
}

import {
  type Day,
  isParent,
  type Member,
  type Occurrence,
  UNDECIDED_PAGE_ROWS,
  type UndecidedPage,
} from "@pocket/rules";
import { sql } from "kysely";

import type { Tx } from "../db/tables.ts";
import { recordsOf, selectRecords } from "../store/records.ts";

const placeOf = ({ date, id }: Occurrence): string => `${date}_${id}`;

/** The occurrences that await a decision and lie before a day or an earlier page's `before`, newest first. */
export async function undecidedPage(tx: Tx, member: Member, before: Day): Promise<UndecidedPage> {
  const [date, id = ""] = before.split("_");
  const childId = isParent(member) ? undefined : member.id;
  const query = selectRecords(tx, member.familyId, "occurrences", { undecided: "yes", childId }).where(
    sql<boolean>`(date, id) < (${date}, ${id})`,
  );
  const items = await recordsOf<"occurrences">(
    query.orderBy("date", "desc").orderBy("id", "desc").limit(UNDECIDED_PAGE_ROWS),
  );
  const last = items[UNDECIDED_PAGE_ROWS - 1];
  if (!last) return { items };
  const { all } = await query
    .clearSelect()
    .select(sql<number>`count(*)`.as("all"))
    .executeTakeFirstOrThrow();
  const count = Number(all) - items.length;
  return { items, older: count > 0 ? { count, before: placeOf(last) } : undefined };
}

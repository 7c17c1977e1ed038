import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { goalRow, type NewRow, post, spendableMinor } from "./post.ts";

/** What pays for a purchase beside the available money. */
export interface Split {
  advanceMinor: number;
  /** A goal that is bought gives all that it holds, even if the price is lower. */
  goal?: { id?: string; name?: string; amountMinor: number };
}

/** A purchase's rows, the lead first. The lent part is an adjustment, since only those overdraw. */
export function spendRows(fields: Omit<NewRow, "type">, { advanceMinor, goal }: Split): NewRow[] {
  const spend = { ...fields, category: fields.category ?? "other", goalId: goal?.id };
  const { id, childId, date, createdBy, category, note } = spend;
  const advance = { type: "adjustment", kind: "advance", amountMinor: -advanceMinor } as const;
  const ownMinor = spend.amountMinor + advanceMinor;
  const rows: NewRow[] = [
    ownMinor === 0 ? { ...spend, ...advance } : { ...spend, type: "spend", amountMinor: ownMinor },
  ];
  const part = { childId, date, createdBy, linkedId: id };
  if (ownMinor !== 0 && advanceMinor > 0)
    rows.push({ ...part, ...advance, id: derivedId(id, "advance"), category, note });
  if (goal?.amountMinor)
    rows.push({ ...goalRow({ ...part, id: derivedId(id, "goal") }, goal, -goal.amountMinor), ...part });
  return rows;
}

export function shortfallMinor(priceMinor: number, coverMinor: number): number {
  return Math.max(0, priceMinor - Math.max(0, coverMinor));
}

/** Posts a spend, with an advance for what the available money does not cover. */
export function postSpend(scope: Scope, spend: Omit<NewRow, "type">): void {
  const advanceMinor = shortfallMinor(-spend.amountMinor, spendableMinor(scope.draft, spend.childId));
  for (const row of spendRows(spend, { advanceMinor })) post(scope, row);
}

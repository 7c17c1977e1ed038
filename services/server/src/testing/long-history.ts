import { randomInt, randomUUID } from "node:crypto";

import { CATEGORIES, plusDays, post } from "@pocket/rules";

import { inStatements } from "../db/lengths.ts";
import type { TestServer } from "./index.ts";

const ROWS_A_DAY = 5;
const NOTES = ["Ice cream", "Stickers", "Comic", "Cinema", "Trading cards", "Bus ticket", "Sweets"];

/** Writes years of rows that end today, through the ledger's own fold. Returns what they add up to. */
export async function plantHistory(
  server: Pick<TestServer, "tamper">,
  familyId: string,
  childId: string,
  rowCount: number,
): Promise<number> {
  let sumMinor = 0;
  const rows = Array.from({ length: rowCount }, (_, at) => {
    const amountMinor = at % 3 === 0 ? 2500 + randomInt(1000) : -1 - randomInt(1200);
    sumMinor += amountMinor;
    const kind =
      amountMinor > 0
        ? { type: "deposit" as const }
        : { type: "spend" as const, category: CATEGORIES[randomInt(6)] };
    return {
      ...kind,
      id: randomUUID(),
      childId,
      amountMinor,
      note: NOTES[randomInt(NOTES.length)],
      daysBack: Math.floor((rowCount - at - 1) / ROWS_A_DAY),
    };
  });
  for (const batch of inStatements(rows)) {
    await server.tamper(familyId, (scope) => {
      for (const { daysBack, ...row } of batch)
        post(scope, {
          ...row,
          date: plusDays(scope.today, -daysBack),
          createdBy: scope.family.ownerUserId,
        });
    });
  }
  return sumMinor;
}

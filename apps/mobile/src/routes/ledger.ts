import type { Addresses } from "./address.ts";

export type LedgerRoutes = {
  Entry: { childId: string; type: "spend" | "deposit" };
  EntryDetail: { id: string; isUndone?: boolean };
  Correction: { id: string };
  Adjustment: { childId: string; takeOffMinor?: number; note?: string };
  Statement: { childId: string };
};

export const LEDGER_ADDRESSES: Addresses<LedgerRoutes> = {
  Entry: { path: "children/:childId/record/:type" },
  EntryDetail: { path: "entries/:id", json: ["isUndone"] },
  Correction: { path: "entries/:id/correct" },
  Adjustment: { path: "children/:childId/adjust", who: "parent", json: ["takeOffMinor"] },
  Statement: { path: "children/:childId/statement" },
};

import type { Addresses } from "./address.ts";

export type LedgerRoutes = {
  Entry: { childId: string; type: "spend" | "deposit" };
  EntryDetail: { id: string };
  Correction: { id: string };
  Adjustment: { childId: string };
  Transfer: { childId: string };
  Statement: { childId: string };
};

export const LEDGER_ADDRESSES: Addresses<LedgerRoutes> = {
  Entry: { path: "children/:childId/record/:type" },
  EntryDetail: { path: "entries/:id" },
  Correction: { path: "entries/:id/correct" },
  Adjustment: { path: "children/:childId/adjust", who: "parent" },
  Transfer: { path: "children/:childId/transfer", who: "parent" },
  Statement: { path: "children/:childId/statement" },
};

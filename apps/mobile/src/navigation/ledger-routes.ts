import type { Month } from "@pocket/rules";

import type { Screens } from "./stack.tsx";

export type LedgerRoutes = {
  Child: { childId: string };
  Entry: { childId: string; type?: "spend" | "deposit" };
  Adjustment: { childId: string; kind?: "opening" | "cash" | "count"; amountMinor?: number };
  EntryDetail: { id: string };
  Statement: { childId: string; month?: Month };
};

export const LEDGER_SCREENS: Screens<LedgerRoutes> = {};

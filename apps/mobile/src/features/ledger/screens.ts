import type { LedgerRoutes } from "../../routes/ledger.ts";
import type { Screens } from "../../routes/index.ts";
import { EntryDetailScreen } from "./detail/EntryDetailScreen.tsx";
import { AdjustmentScreen } from "./entry/AdjustmentScreen.tsx";
import { CorrectionScreen } from "./entry/CorrectionScreen.tsx";
import { EntryScreen } from "./entry/EntryScreen.tsx";
import { StatementScreen } from "./statement/StatementScreen.tsx";

export const LEDGER_SCREENS: Screens<LedgerRoutes> = {
  Entry: EntryScreen,
  EntryDetail: EntryDetailScreen,
  Correction: CorrectionScreen,
  Adjustment: AdjustmentScreen,
  Statement: StatementScreen,
};

import type { LedgerRoutes } from "../../routes/ledger.ts";
import type { Screens } from "../../routes/index.ts";
import { EntryDetailScreen } from "./detail/EntryDetailScreen.tsx";
import { CorrectionScreen } from "./entry/CorrectionScreen.tsx";
import { AdjustmentScreen, EntryScreen } from "./entry/EntryScreen.tsx";
import { TransferScreen } from "./entry/TransferScreen.tsx";
import { StatementScreen } from "./statement/StatementScreen.tsx";

export const LEDGER_SCREENS: Screens<LedgerRoutes> = {
  Entry: EntryScreen,
  EntryDetail: EntryDetailScreen,
  Correction: CorrectionScreen,
  Adjustment: AdjustmentScreen,
  Transfer: TransferScreen,
  Statement: StatementScreen,
};

export { AvailableFigure, MonthFigures } from "./BalanceFigures.tsx";
export { CategoryPicker } from "./CategoryPicker.tsx";
export { HalfYearChart } from "./HalfYearChart.tsx";
export { LedgerFilters } from "./list/LedgerFilters.tsx";
export { LedgerList } from "./list/LedgerList.tsx";
export { LedgerMenu } from "./list/LedgerMenu.tsx";
export { useAdjustmentOffer } from "./use-adjustment-offer.ts";
export { LEDGER_NEWS_WORDS } from "./news-words.ts";
export { LEDGER_WRITE_WORDS } from "./write-words.ts";

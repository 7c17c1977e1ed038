import { useFormat, useText } from "@pocket/i18n";

/** The save button names the amount as it was understood. */
export function useSaveLabel(amountMinor: number | undefined): string {
  const t = useText();
  const format = useFormat();
  return amountMinor ? t("ledger.save", { amount: format.money(amountMinor) }) : t("common.save");
}

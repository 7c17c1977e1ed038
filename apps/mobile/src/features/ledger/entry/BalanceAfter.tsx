import { useNameOf, useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Balance, totalMinor } from "@pocket/rules";
import { Text } from "@pocket/ui";
import type { ReactElement } from "react";

/** What saving would leave, above the button that saves. A count is about the total. */
export function BalanceAfter({
  balances,
  isTotal,
}: {
  balances: Balance[];
  isTotal?: boolean;
}): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  const present = useRecords("balances");
  if (balances.length === 0) return null;
  const words = balances.map((balance) => {
    const amount = format.money(isTotal ? totalMinor(balance) : balance.availableMinor);
    if (balances.length > 1) return t("ledger.afterFor", { name: nameOf(balance.childId), amount });
    if (isTotal) return t("ledger.totalAfter", { amount });
    const touchesGoals = balance.savedMinor !== present.get(balance.childId)?.savedMinor;
    const saved = format.money(balance.savedMinor);
    return t(touchesGoals ? "ledger.bothAfter" : "ledger.availableAfter", { amount, saved });
  });
  const owes = balances.some(({ availableMinor }) => availableMinor < 0);
  return (
    <Text testID="balance-after" variant="label" tone={owes ? "danger" : "muted"} center>
      {words.join(balances.length > 2 ? " · " : "\n")}
    </Text>
  );
}

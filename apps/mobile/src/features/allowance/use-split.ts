import { useHoldings } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type AutoSaving, nextShares } from "@pocket/rules";

/** A line for each part of a payout: "15.00 to spend", "5.00 to Bike". Nothing, if none of it is saved. */
export function useSplit(
  childId: string,
): (savings: AutoSaving[], payoutMinor: number) => string | undefined {
  const t = useText();
  const format = useFormat();
  const holdings = useHoldings(childId);
  return (savings, payoutMinor) => {
    const saved = nextShares(savings, payoutMinor, holdings);
    if (saved.length === 0) return undefined;
    const shares = saved
      .map(({ goalId, amountMinor }) =>
        t("allowance.shareTo", {
          amount: format.money(amountMinor),
          goal: holdings.goals.find(({ id }) => id === goalId)?.name,
        }),
      )
      .join("\n");
    const keptMinor = saved.reduce((left, { amountMinor }) => left - amountMinor, payoutMinor);
    return keptMinor > 0
      ? t("allowance.split", {
          amount: format.money(keptMinor),
          shares,
        })
      : shares;
  };
}

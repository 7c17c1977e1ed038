import { useBalance, useNameOf } from "@pocket/client";
import { paydayOutlook } from "@pocket/rules";
import { Notice, Text } from "@pocket/ui";
import type { ReactElement } from "react";

import { changeSentences, paydayWords, usePaydayWording } from "../payday-words.ts";
import type { Foreseen } from "./use-foreseen.ts";

/** What saving does, in a sentence beside the button. */
export function Outcome({ allowance, paidNow }: Foreseen): ReactElement {
  const { childId, pending, amountMinor } = allowance;
  const words = usePaydayWording();
  const { t, format, today } = words;
  const name = useNameOf()(childId);
  const { next, pausedUntil } = paydayOutlook(allowance, format.currency, today);
  const rhythm = paydayWords(allowance, t, format);
  const sentences = [
    pending
      ? changeSentences(allowance, pending, words).join(" ")
      : next && t("allowance.sentence", { name, amount: format.money(amountMinor), rhythm }),
    pausedUntil && `${t("allowance.pausedUntil", { day: words.day(pausedUntil) })}.`,
    !next && t("allowance.pausedSentence"),
    next && (!pending || next.date < pending.from) && t("allowance.nextIs", { payday: words.payday(next) }),
  ];
  return (
    <>
      <Text variant="label" center testID="rule">
        {sentences.filter(Boolean).join(" ")}
      </Text>
      {paidNow.length > 0 && <PaidNow allowance={allowance} paidNow={paidNow} />}
    </>
  );
}

function PaidNow({ allowance, paidNow }: Foreseen): ReactElement {
  const { t, format } = usePaydayWording();
  const { openedOn = "" } = useBalance(allowance.childId);
  const amounts = paidNow.map(({ amountMinor }) => amountMinor);
  const sums = [...new Set(amounts)]
    .map((each) => `${amounts.filter((other) => other === each).length} × ${format.money(each)}`)
    .join(" + ");
  const count = paidNow.filter(({ date }) => date <= openedOn).length;
  const paysNow = t("allowance.paysNow", { sums });
  return count > 0 ? (
    <Notice tone="warning" title={paysNow} message={t("allowance.beforeOpening", { count })} />
  ) : (
    <Notice tone="positive" message={paysNow} />
  );
}

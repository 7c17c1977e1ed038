import { type Outcome, useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { RefusalDetails } from "@pocket/rules";
import { ConfirmDialog } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { useReport } from "../../frame/refusals.tsx";

type Undo = (advance?: true) => Promise<Outcome>;

/** "Ava will owe 34.00", from the details of a refused overdraft. */
export function useOwingWords(): (details?: RefusalDetails) => string {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  return ({ childId, shortMinor } = {}) =>
    t("ledger.willOwe", { name: nameOf(String(childId)), amount: format.money(Number(shortMinor)) });
}

/** For a one-tap undo. One that would overdraw brings up `dialog`, and runs again with `advance` after a yes. */
export function useOwingQuestion(): { attempt: (undo: Undo) => Promise<boolean>; dialog?: ReactElement } {
  const t = useText();
  const report = useReport();
  const owingWords = useOwingWords();
  const [asked, setAsked] = useState<{ undo: Undo; details?: RefusalDetails }>();
  return {
    async attempt(undo) {
      const outcome = await undo();
      if (outcome.ok || outcome.refusals[0].code !== "undo_overdraws")
        return report(Promise.resolve(outcome));
      setAsked({ undo, details: outcome.refusals[0].details });
      return false;
    },
    dialog: asked && (
      <ConfirmDialog
        visible
        title={owingWords(asked.details)}
        message={`${t("ledger.alreadyUsed")}. ${t("ledger.paidBack")}`}
        confirmLabel={t("ledger.goOn")}
        onClose={() => setAsked(undefined)}
        onConfirm={() => {
          setAsked(undefined);
          void report(asked.undo(true));
        }}
      />
    ),
  };
}

import type { Outcome } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Day, Line, RefusalDetails } from "@pocket/rules";
import type { ConfirmDialogProps } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useReport } from "../../frame/refusals.tsx";

interface AdjustmentOffer {
  /** Says whether the undo worked. One that would overdraw brings `dialog`, and any other refusal a toast. */
  attempt: (undo: Promise<Outcome>) => Promise<boolean>;
  dialog?: Pick<ConfirmDialogProps, "title" | "message" | "confirmLabel" | "onConfirm">;
  dismiss: () => void;
}

/** Money that is already used cannot be undone, so a parent is offered an adjustment in its place. */
export function useAdjustmentOffer({
  childId,
  line,
  date,
  takeOffMinor,
}: {
  childId?: string;
  line: Line;
  date: Day;
  takeOffMinor: number;
}): AdjustmentOffer {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const navigation = useNavigation();
  const [overdraft, setOverdraft] = useState<RefusalDetails>();
  const note = `${t(`terms.lines.${line}`)}, ${format.day(date)}`;
  return {
    async attempt(undo) {
      const outcome = await undo;
      if (outcome.ok || outcome.refusals[0].code !== "undo_overdraws") return report(undo);
      setOverdraft(outcome.refusals[0].details);
      return false;
    },
    dialog: overdraft && {
      title: t("ledger.alreadyUsed"),
      message: t("ledger.paidBack"),
      confirmLabel: t("ledger.adjust"),
      onConfirm: () =>
        navigation.dispatch(StackActions.replace("Adjustment", { childId, takeOffMinor, note })),
    },
    dismiss: () => setOverdraft(undefined),
  };
}

import { useNameOf, useSession } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown } from "@pocket/rules";
import { AmountField, Button, Text, TextField } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { type DaySheetProps, useClosed } from "./plan-sheets.tsx";
import { useApprovalToast } from "./use-approve.ts";

/** A parent's closer look at one occurrence: approve it, at another reward if wanted, or reject it. */
export function DecisionSheet(props: DaySheetProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const session = useSession();
  const announce = useApprovalToast();
  // The decision is about what the sheet opened with, whatever sync brings meanwhile.
  const [occurrence] = useState(props.occurrence);
  const { title, childId, date, status, rewardMinor } = occurrence;
  const form = useCommandForm({
    initial: {
      rewardMinor: rewardMinor ? format.editableAmount(rewardMinor) : "",
      reason: "",
      rejects: false,
    },
    closed: useClosed(props.occurrence, "approve"),
    save: ({ reason, rejects }, amount) =>
      rejects
        ? session.submit("rejectOccurrence", { ...asShown(occurrence), reason })
        : session.submit("approveOccurrence", {
            ...asShown(occurrence),
            reason,
            rewardMinor: amount("rewardMinor", 0),
          }),
    onSaved(_, { rejects }) {
      props.onClose();
      props.onDone?.();
      if (!rejects) announce([occurrence]);
    },
  });
  const decide = (rejects: boolean): void => {
    form.set({ rejects });
    form.submit();
  };
  const understood = form.amountOf("rewardMinor");
  return (
    <FormSheet
      title={title}
      form={{ ...form, submit: () => decide(false) }}
      submit={{
        variant: "positive",
        label: [t("approvals.approve"), understood && format.money(understood)].filter(Boolean).join(" · "),
      }}
      footer={
        status === "done" && (
          <Button variant="quietDanger" label={t("approvals.reject")} onPress={() => decide(true)} />
        )
      }
      onClose={props.onClose}
    >
      <Text tone="muted">{`${useNameOf()(childId)} · ${format.longDay(date)}`}</Text>
      <AmountField label={t("chores.reward")} currency={format.currencySign} {...form.field("rewardMinor")} />
      <TextField label={t("approvals.reason")} hint={t("approvals.reasonHint")} {...form.field("reason")} />
    </FormSheet>
  );
}

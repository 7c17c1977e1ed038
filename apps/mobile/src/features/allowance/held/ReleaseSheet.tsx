import { useCommand, useNameOf, useRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { HeldPayday } from "@pocket/rules";
import { AmountField, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";

export interface Asked {
  held: HeldPayday;
  /** Absent when the parent is to type it. */
  amountMinor?: number;
}

export function ReleaseSheet({ held, amountMinor, onClose }: Asked & { onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const name = useNameOf()(held.childId);
  const release = useCommand("releasePayday");
  const form = useCommandForm({
    initial: { amountMinor: amountMinor === undefined ? "" : format.editableAmount(amountMinor), reason: "" },
    save: ({ reason }, amount) => release({ id: held.id, amountMinor: amount("amountMinor"), reason }),
    closed: !useRecord("heldPaydays", held.id) && t("allowance.held.decided"),
    onSaved: onClose,
  });
  const typedMinor = form.amountOf("amountMinor");
  const pay = typedMinor ? t("allowance.held.pay", { amount: format.money(typedMinor) }) : t("common.save");
  return (
    <FormSheet
      form={form}
      title={t("allowance.held.title", { name })}
      submit={{ label: typedMinor === 0 ? t("allowance.held.nothing") : pay }}
      onClose={onClose}
    >
      {amountMinor !== 0 && (
        <AmountField
          autoFocus={amountMinor === undefined}
          label={t("allowance.amount")}
          hint={t("allowance.held.inFull", { amount: format.money(held.amountMinor) })}
          currency={format.currencySign}
          {...form.field("amountMinor")}
        />
      )}
      <TextField
        label={t("allowance.held.reason")}
        hint={t("allowance.held.reasonHint", { name })}
        {...form.field("reason")}
      />
    </FormSheet>
  );
}

import { DONE, useAccount, useCommand, useNameOf, useOlderRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Transaction } from "@pocket/rules";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { changedFields } from "../../../frame/forms/changed-fields.ts";
import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useSaveLabel } from "../../../frame/forms/use-save-label.ts";
import { Gone } from "../../../frame/Gone.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { EntryFields, type EntryValues } from "./EntryFields.tsx";

export function CorrectionScreen({ route }: ScreenProps<"Correction">): ReactElement {
  const { record: row, ...fetchingRow } = useOlderRecord("transactions", route.params.id);
  const { record: linked, ...fetchingLinked } = useOlderRecord("transactions", row?.linkedId);
  if (!row || (row.linkedId && !linked)) return <Gone fetching={row ? fetchingLinked : fetchingRow} />;
  return <Correction row={row} linked={linked} />;
}

function Correction({ row, linked }: { row: Transaction; linked?: Transaction }): ReactElement {
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const correctEntry = useCommand("correctEntry");
  // A spend and the advance that covered its rest are one purchase.
  const advance = row.kind === "advance" || linked?.kind === "advance";
  const formerMinor = Math.abs(row.amountMinor + (advance ? (linked?.amountMinor ?? 0) : 0));
  const initial: EntryValues = {
    type: advance ? "spend" : row.type,
    amountMinor: format.editableAmount(formerMinor),
    category: row.category ?? "other",
    note: row.note ?? "",
    date: row.date,
    advance,
  };
  const form = useCommandForm({
    initial,
    save: async (values, amount) =>
      changedFields(initial, values).length === 0
        ? DONE
        : correctEntry({
            ...values,
            id: row.id,
            newId: account.newId(),
            amountMinor: Math.sign(row.amountMinor) * amount("amountMinor"),
          }),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen
      form={form}
      title={t("ledger.correct")}
      subtitle={`${useNameOf()(row.childId)} · ${t(`terms.lines.${form.values.type}`)}`}
      submitLabel={useSaveLabel(form.amountOf("amountMinor"))}
    >
      <EntryFields form={form} hint={t("ledger.formerly", { amount: format.money(formerMinor) })} />
    </FormScreen>
  );
}

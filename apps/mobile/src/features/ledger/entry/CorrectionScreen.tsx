import { useAccount, useEntry, useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Entry, LINES } from "@pocket/rules";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { Gone } from "../../../frame/Gone.tsx";
import { useExplain } from "../../../frame/refusals.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { useMoneyForm } from "../use-money-form.ts";
import { headingWords } from "../values-words.ts";
import { BalanceAfter } from "./BalanceAfter.tsx";
import { correctingWrites, valuesOfEntry } from "./entry-values.ts";
import { EntryFields } from "./EntryFields.tsx";

export function CorrectionScreen({ route }: ScreenProps<"Correction">): ReactElement {
  const { entry, ...fetching } = useEntry(route.params.id);
  if (!entry) return <Gone fetching={fetching} />;
  return LINES[entry.line].corrects === "nothing" ? <Gone /> : <Correction entry={entry} />;
}

function Correction({ entry }: { entry: Entry }): ReactElement {
  const { lead, line, reversal } = entry;
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const account = useAccount();
  const navigation = useNavigation();
  const form = useMoneyForm({
    initial: valuesOfEntry(entry, format),
    closed: reversal && explain({ code: "already_undone", details: { by: reversal.createdBy } }),
    writesOf: (values, sizeMinor, seen, seenMinor) =>
      correctingWrites({ id: lead.id, newId: account.newId() }, [values, sizeMinor], [seen, seenMinor]),
    onSaved: () => navigation.goBack(),
  });
  const formerly = format.money(Math.abs(lead.countedMinor ?? entry.amountMinor));
  return (
    <FormScreen
      form={form}
      title={t("ledger.correct")}
      subtitle={`${useNameOf()(lead.childId)} · ${headingWords(line, { t })}`}
      footer={!form.problem && <BalanceAfter balances={form.balancesAfter} isTotal={line === "count"} />}
      submitLabel={
        form.amountMinor
          ? t("ledger.correctTo", { amount: format.money(form.amountMinor) })
          : t("common.save")
      }
    >
      <EntryFields
        isCorrection
        form={form}
        childId={lead.childId}
        hint={t("ledger.formerly", { amount: formerly })}
      />
    </FormScreen>
  );
}

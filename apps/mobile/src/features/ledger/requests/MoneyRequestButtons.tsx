import { useAccount, useBalance, useCommand, useIsPending, useWaitingMoneyRequests } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type MoneyRequest, REQUEST_KINDS } from "@pocket/rules";
import { AmountField, Button, IconAction, List, ListRow, Notice, TextField, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";

/** A child's two ways to ask about money, and what they are still waiting for. */
export function MoneyRequestButtons({ childId }: { childId: string }): ReactElement {
  const t = useText();
  const whenSubscribed = useWhenSubscribed();
  const waiting = useWaitingMoneyRequests(childId);
  const [asking, setAsking] = useState<MoneyRequest["kind"]>();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {REQUEST_KINDS.map((kind) => (
          <Button
            key={kind}
            size="small"
            variant="outline"
            className="grow"
            icon={kind}
            label={t(`ledger.requests.${kind}`)}
            onPress={whenSubscribed(() => setAsking(kind))}
          />
        ))}
      </View>
      {waiting.length > 0 && (
        <List>
          {waiting.map((request) => (
            <WaitingRequest key={request.id} request={request} />
          ))}
        </List>
      )}
      {asking && <RequestSheet childId={childId} kind={asking} onClose={() => setAsking(undefined)} />}
    </View>
  );
}

function WaitingRequest({
  request: { id, kind, note, amountMinor },
}: {
  request: MoneyRequest;
}): ReactElement {
  const t = useText();
  const report = useReport();
  const withdraw = useCommand("withdrawMoneyRequest");
  return (
    <ListRow
      testID="money-request"
      icon={kind}
      title={`${t(`ledger.requests.${kind}Of`)}: ${useFormat().money(amountMinor)}`}
      subtitle={note}
      status={{ icon: "waiting", tone: "warning", label: t("ledger.requests.waiting") }}
      pending={useIsPending("moneyRequests", id)}
      trailing={
        <IconAction
          bare
          icon="close"
          label={`${t("ledger.requests.withdraw")}: ${note}`}
          onPress={() => void report(withdraw({ id }))}
        />
      }
    />
  );
}

function RequestSheet({
  childId,
  kind,
  onClose,
}: Pick<MoneyRequest, "childId" | "kind"> & { onClose: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const requestMoney = useCommand("requestMoney");
  const { availableMinor } = useBalance(childId);
  const available = t("ledger.availableNow", { amount: format.money(availableMinor) });
  const form = useCommandForm({
    initial: { amountMinor: "", note: "" },
    save: ({ note }, amount) =>
      requestMoney({ id: account.newId(), childId, kind, note, amountMinor: amount("amountMinor") }),
    onSaved: onClose,
  });
  const amountMinor = form.amountOf("amountMinor");
  const label = amountMinor
    ? t("ledger.requests.sendAmount", { amount: format.money(amountMinor) })
    : t("ledger.requests.send");
  return (
    <FormSheet title={t(`ledger.requests.${kind}`)} form={form} submit={{ label }} onClose={onClose}>
      <AmountField
        big
        autoFocus
        label={t("ledger.amount")}
        hint={kind === "cash" ? available : t("ledger.requests.depositHint")}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      <TextField
        label={t(`ledger.requests.${kind}Note`)}
        onSubmitEditing={form.submit}
        {...form.field("note")}
      />
      {kind === "cash" && !!amountMinor && amountMinor > availableMinor && (
        <Notice tone="warning" message={t("ledger.requests.moreThanYouHave")} />
      )}
    </FormSheet>
  );
}

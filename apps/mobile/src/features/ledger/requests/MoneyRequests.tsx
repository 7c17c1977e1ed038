import { useBalance, useCommand, useNameOf, useToday, useWaitingMoneyRequests } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { MoneyRequest } from "@pocket/rules";
import { AmountField, Button, Card, IconBubble, Text, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { SubmitButton } from "../../../frame/forms/SubmitButton.tsx";
import { ReasonSheet } from "../../../frame/ReasonSheet.tsx";
import { useMoneyForm } from "../use-money-form.ts";

/** A child's requests that wait for a parent. */
export function MoneyRequests({ childId }: { childId: string }): ReactElement {
  return (
    <>
      {useWaitingMoneyRequests(childId).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

function RequestCard({ request }: { request: MoneyRequest }): ReactElement {
  const { id, childId, kind, note, date } = request;
  const t = useText();
  const format = useFormat();
  const decline = useCommand("declineMoneyRequest");
  const [open, setOpen] = useState<"amount" | "reason">();
  const form = useMoneyForm({
    initial: { amountMinor: format.editableAmount(request.amountMinor) },
    writesOf: (_, amountMinor) => [{ name: "approveMoneyRequest", input: { id, amountMinor } }],
  });
  const title = t(`ledger.requests.${kind}By`, {
    name: useNameOf()(childId),
    amount: format.money(request.amountMinor),
  });
  const available = t("ledger.availableNow", { amount: format.money(useBalance(childId).availableMinor) });
  const approve = form.amountMinor
    ? t("ledger.requests.approveAmount", { amount: format.money(form.amountMinor) })
    : t("ledger.requests.approve");
  const opener = (opens: typeof open, label: string): ReactElement => (
    <Button
      size="small"
      variant="outline"
      className="grow"
      label={label}
      spokenLabel={`${label}: ${note}`}
      onPress={() => setOpen(opens)}
    />
  );
  return (
    <Card>
      <View testID="money-request" className="flex-row items-center gap-3">
        <IconBubble icon={kind} tone={kind === "deposit" ? "positive" : "primary"} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text>{t("common.quoted", { text: note })}</Text>
          <Text variant="caption" tone="muted">
            {`${format.relativeDay(date, useToday())} · ${available}`}
          </Text>
        </View>
      </View>
      {(open === "amount" || form.isDirty) && (
        <AmountField
          autoFocus
          label={t("ledger.amount")}
          currency={format.currencySign}
          {...form.field("amountMinor")}
        />
      )}
      <View className="gap-2">
        <SubmitButton
          form={form}
          size="small"
          variant="positive"
          label={approve}
          spokenLabel={`${approve}: ${note}`}
        />
        <View className="flex-row flex-wrap gap-2">
          {opener("reason", t("ledger.requests.decline"))}
          {open !== "amount" && opener("amount", t("ledger.requests.otherAmount"))}
        </View>
      </View>
      {open === "reason" && (
        <ReasonSheet
          title={title}
          confirmLabel={t("ledger.requests.decline")}
          onConfirm={(reason) => decline({ id, reason })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Card>
  );
}

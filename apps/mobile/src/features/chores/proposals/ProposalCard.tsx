import { useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Chore } from "@pocket/rules";
import { Button, type ButtonProps, Card, StatusTag, Text, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ReasonSheet } from "../../../frame/ReasonSheet.tsx";
import { useReport } from "../../../frame/refusals.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { scheduleWords } from "../schedule-words.ts";

export function ProposalCard({ chore }: { chore: Chore }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const navigation = useNavigation();
  const accept = useCommand("acceptProposal");
  const decline = useCommand("declineProposal");
  const [isDeclining, setDeclining] = useState(false);
  const { id, title, rewardMinor, note, revision } = chore;
  const shown = { id, expect: { revision } };
  const button = (label: string, variant: ButtonProps["variant"], onPress: () => unknown): ReactElement => (
    <Button
      size="small"
      className="grow"
      variant={variant}
      label={label}
      spokenLabel={`${label}: ${title}`}
      onPress={onPress}
    />
  );
  return (
    <Card>
      <StatusTag icon="idea" tone="primary" label={t("approvals.proposal")} />
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text tone="muted">{`${scheduleWords(chore, t, format)} · ${rewardMinor > 0 ? format.money(rewardMinor) : t("chores.unpaid")}`}</Text>
        {!!note && <Text>{t("common.quoted", { text: note })}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {button(t("approvals.decline"), "outline", () => setDeclining(true))}
        {button(
          t("approvals.change"),
          "outline",
          useWhenSubscribed()(() => navigation.navigate("ChoreEditor", { id })),
        )}
        {button(t("approvals.accept"), "positive", () => report(accept(shown)))}
      </View>
      {isDeclining && (
        <ReasonSheet
          title={title}
          confirmLabel={t("approvals.decline")}
          onConfirm={(reason) => decline({ ...shown, reason })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}

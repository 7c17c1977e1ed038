import { useFormat, useText } from "@pocket/i18n";
import { Button, Card, Text, TextField } from "@pocket/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

interface DecisionCardProps {
  title: string;
  about: string;
  rewardMinor: number;
  onApprove: () => unknown;
  onReject: (reason: string) => Promise<boolean>;
}

export function DecisionCard({
  title,
  about,
  rewardMinor,
  onApprove,
  onReject,
}: DecisionCardProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const [reason, setReason] = useState("");
  const [isRejecting, setRejecting] = useState(false);
  return (
    <Card>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {about}
          </Text>
        </View>
        {rewardMinor > 0 && (
          <Text variant="strong" tone="positive">
            {format.money(rewardMinor)}
          </Text>
        )}
      </View>
      {isRejecting && (
        <TextField autoFocus label={t("approvals.reason")} value={reason} onChange={setReason} />
      )}
      <View className="flex-row gap-2">
        <Button
          size="small"
          className="flex-1"
          variant={isRejecting ? "danger" : "outline"}
          label={t("approvals.reject")}
          onPress={() => (isRejecting ? onReject(reason) : setRejecting(true))}
        />
        <Button
          size="small"
          className="flex-1"
          variant="positive"
          label={t("approvals.approve")}
          onPress={onApprove}
        />
      </View>
    </Card>
  );
}

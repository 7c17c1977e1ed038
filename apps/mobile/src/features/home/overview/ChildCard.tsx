import { useAllowance, useBalance, useIsPending, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Member, monthOf, totalsId } from "@pocket/rules";
import type { TextTone } from "@pocket/theme";
import { Avatar, Card, PendingTag, StatusTag, Text, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { PixelRatio } from "react-native";

import { personOf } from "../../../frame/people.ts";
import { PaydayLine } from "../../allowance/index.ts";

// With less, the balance moves under the name.
const ROOM_FOR_NAME = { flexBasis: 88 * PixelRatio.getFontScale() };

interface ChildCardProps {
  child: Member;
  /** How many of the child's things wait for a decision. */
  waiting: number;
}

/** A child's money at a glance, low enough for three to fit a phone. */
export const ChildCard = memo(function ChildCard({ child, waiting }: ChildCardProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: childId, displayName } = child;
  const allowance = useAllowance(childId);
  const { availableMinor, savedMinor } = useBalance(childId);
  const isPending = useIsPending("balances", childId);
  const month = monthOf(useToday());
  const totals = useRecord("totals", totalsId(childId, month));
  const figure = (label: string, amountMinor = 0, tone?: TextTone): ReactElement => (
    <View className="max-w-full">
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
      <Text variant="label" tone={tone}>
        {format.money(amountMinor)}
      </Text>
    </View>
  );
  const inMonth = (label: string): string => `${label}, ${format.shortMonth(month)}`;
  return (
    <Card
      testID="child"
      low
      className="grow"
      label={[displayName, format.money(availableMinor)].join(", ")}
      onPress={() => navigation.navigate("Child", { childId })}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Avatar {...personOf(child)} size={32} />
        <View className="shrink grow flex-row flex-wrap items-center gap-x-1.5" style={ROOM_FOR_NAME}>
          <Text variant="heading" className="max-w-full">
            {displayName}
          </Text>
          {waiting > 0 && (
            <View className="max-w-full">
              <StatusTag icon="waiting" tone="warning" label={t("approvals.toDecide", { count: waiting })} />
            </View>
          )}
        </View>
        <Text
          variant="figure"
          testID="balance"
          tone={availableMinor < 0 ? "danger" : "ink"}
          className="max-w-full"
        >
          {format.money(availableMinor)}
        </Text>
      </View>
      {isPending && <PendingTag />}
      <View className="-mx-2 flex-row flex-wrap justify-between gap-x-2 gap-y-1 rounded-lg bg-track px-2.5 py-1.5">
        {figure(t("overview.saved"), savedMinor)}
        {figure(inMonth(t("overview.earned")), totals?.earnedMinor, "positive")}
        {figure(inMonth(t("overview.spent")), totals?.spentMinor)}
      </View>
      {allowance ? (
        <PaydayLine childId={childId} />
      ) : (
        <Text variant="caption" tone="muted">
          {t("allowance.none")}
        </Text>
      )}
    </Card>
  );
});

import { useAccount, useAllowance, useBalance, useClientState, useMe, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { Button, Card, Columns, type IconActionProps, useIsWide, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { HeldPaydays, PaydayLine } from "../../allowance/index.ts";
import { ChildsDay, Proposals } from "../../chores/index.ts";
import { AvailableFigure, HalfYearChart, MoneyRequestButtons } from "../../ledger/index.ts";
import { useNewsAction } from "../../news/index.ts";
import { SubscriptionNotice, useWhenSubscribed } from "../../subscription/index.ts";

export function ChildOverview(): ReactElement {
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const { id: childId, displayName: name } = useMe();
  const allowance = useAllowance(childId);
  const isWide = useIsWide();
  const isShared = useClientState(({ profiles }) => profiles.length > 1);
  const switchChild: IconActionProps = {
    icon: "switchPerson",
    label: t("settings.switchChild"),
    onPress: () => account.stepAside(),
  };
  const news = useNewsAction();
  const money = <MoneyCard childId={childId} />;
  return (
    <Screen
      wide
      title={t("overview.hello", { name })}
      subtitle={format.longDay(useToday())}
      actions={isShared ? [news, switchChild] : [news]}
    >
      <SubscriptionNotice />
      <Columns>
        <View className="gap-4">
          {!isWide && money}
          <HeldPaydays childId={childId} />
          <ChildsDay />
        </View>
        <>
          {isWide && money}
          {allowance && (
            <Card>
              <PaydayLine childId={childId} />
            </Card>
          )}
          <MoneyRequestButtons childId={childId} />
          <Proposals />
          <HalfYearChart childId={childId} />
        </>
      </Columns>
    </Screen>
  );
}

function MoneyCard({ childId }: { childId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const spend = useWhenSubscribed()(() => navigation.navigate("Entry", { childId, type: "spend" }));
  return (
    <Card low className="flex-row flex-wrap items-center">
      <View className="max-w-full grow-[9]">
        <AvailableFigure withSaved={useBalance(childId).savedMinor > 0} childId={childId} />
      </View>
      <View className="grow basis-32 flex-row flex-wrap gap-1.5">
        <Button size="small" className="grow" label={t("ledger.addSpend")} onPress={spend} />
        <Button
          size="small"
          className="grow"
          variant="outline"
          label={t("overview.history")}
          onPress={() => navigation.navigate("Child", { childId })}
        />
      </View>
    </Card>
  );
}

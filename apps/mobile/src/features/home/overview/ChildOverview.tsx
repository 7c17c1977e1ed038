import { useAccount, useAllowance, useBalance, useClientState, useMe } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, Card } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Screen } from "../../../frame/Screen.tsx";
import { PaydayLine } from "../../allowance/index.ts";
import { Proposals } from "../../chores/index.ts";
import { AvailableFigure, HalfYearChart } from "../../ledger/index.ts";
import { SubscriptionNotice, useWhenSubscribed } from "../../subscription/index.ts";
import { ChildsDay } from "./ChildsDay.tsx";

export function ChildOverview(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const account = useAccount();
  const { id: childId, displayName: name } = useMe();
  const allowance = useAllowance(childId);
  const isShared = useClientState(({ profiles }) => profiles.length > 1);
  const spend = useWhenSubscribed()(() => navigation.navigate("Entry", { childId, type: "spend" }));
  return (
    <Screen
      title={t("overview.hello", { name })}
      actions={
        isShared
          ? [{ icon: "switchPerson", label: t("settings.switchChild"), onPress: () => account.stepAside() }]
          : []
      }
    >
      <SubscriptionNotice />
      <Card>
        <AvailableFigure withSaved={useBalance(childId).savedMinor > 0} childId={childId} />
        {allowance && <PaydayLine allowance={allowance} />}
        <View className="flex-row flex-wrap gap-2">
          <Button size="small" className="grow" icon="spend" label={t("ledger.addSpend")} onPress={spend} />
          <Button
            size="small"
            className="grow"
            variant="outline"
            label={t("overview.history")}
            onPress={() => navigation.navigate("Child", { childId })}
          />
        </View>
      </Card>
      <ChildsDay />
      <Proposals />
      <HalfYearChart childId={childId} />
    </Screen>
  );
}

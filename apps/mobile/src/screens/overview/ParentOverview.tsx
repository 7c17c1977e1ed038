import { useChildren, useOwnFamily, useUndecided } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Avatar, Card, EmptyState, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { BalanceFigures } from "../../parts/BalanceFigures.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { Screen } from "../../shell/Screen.tsx";

export function ParentOverview(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const children = useChildren();
  const { count } = useUndecided();
  const addChild = useWhenSubscribed()(() => navigation.navigate("ChildEditor", {}));
  const label = count > 0 ? `${t("approvals.title")}, ${count}` : t("approvals.title");
  return (
    <Screen
      title={useOwnFamily().name}
      actions={[{ icon: "approvals", count, label, onPress: () => navigation.navigate("Approvals") }]}
    >
      {children.length === 0 && (
        <EmptyState
          icon="addPerson"
          title={t("overview.firstChild")}
          message={t("overview.firstChildBody")}
          action={{ label: t("account.addChild"), onPress: addChild }}
        />
      )}
      {children.map(({ id, displayName, color }) => (
        <Card key={id} label={displayName} onPress={() => navigation.navigate("Child", { childId: id })}>
          <View className="flex-row items-center gap-3">
            <Avatar name={displayName} color={color} />
            <Text variant="heading" className="flex-1">
              {displayName}
            </Text>
          </View>
          <BalanceFigures childId={id} />
        </Card>
      ))}
    </Screen>
  );
}

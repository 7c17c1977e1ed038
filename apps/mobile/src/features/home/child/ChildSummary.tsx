import { useBalance, useGoals, useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { totalMinor } from "@pocket/rules";
import { Button, Card, FigureTile, IconBubble, List, Text, Touchable, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { pictureOf } from "../../../frame/pictures/pictures.ts";
import { AllowanceSummary } from "../../allowance/index.ts";
import { GoalProgress } from "../../goals/index.ts";
import { AvailableFigure } from "../../ledger/index.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";

/** What a child has, with their allowance and goals. */
export const ChildSummary = memo(function ChildSummary({ childId }: { childId: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const isParent = useIsParent();
  const balance = useBalance(childId);
  const { live: goals } = useGoals(childId);
  const enter = (type: "spend" | "deposit"): (() => void) =>
    whenSubscribed(() => navigation.navigate("Entry", { childId, type }));
  return (
    <>
      <Card>
        <AvailableFigure childId={childId} />
        <View className="flex-row flex-wrap gap-2">
          <FigureTile label={t("overview.saved")} value={format.money(balance.savedMinor)} />
          <FigureTile label={t("overview.total")} testID="total" value={format.money(totalMinor(balance))} />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button size="small" className="grow" label={t("ledger.addSpend")} onPress={enter("spend")} />
          {isParent && (
            <Button
              size="small"
              className="grow"
              variant="outline"
              label={t("ledger.addDeposit")}
              onPress={enter("deposit")}
            />
          )}
        </View>
      </Card>
      <AllowanceSummary childId={childId} />
      {goals.length > 0 && (
        <List>
          {goals.map((goal) => (
            <Touchable
              key={goal.id}
              namedByContent
              label={goal.name}
              className="flex-row items-center gap-3 px-4 py-3"
              onPress={() => navigation.navigate("GoalEditor", { childId, id: goal.id })}
            >
              <IconBubble
                icon={pictureOf("goal", goal.name, goal.picture).icon}
                tone={pictureOf("goal", goal.name, goal.picture).tone}
              />
              <View className="flex-1 gap-1">
                <Text variant="strong">{goal.name}</Text>
                <GoalProgress goal={goal} />
              </View>
            </Touchable>
          ))}
        </List>
      )}
    </>
  );
});

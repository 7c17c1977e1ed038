import { useIsPending } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Goal, stillNeededMinor } from "@pocket/rules";
import { Button, type ButtonProps, Card, IconAction, IconBubble, PendingTag, Text, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { pictureOf } from "../../frame/pictures/pictures.ts";
import { useWhenSubscribed } from "../subscription/index.ts";
import { GoalMoneySheet, PurchaseSheet } from "./goal-sheets.tsx";
import { GoalForecast, GoalProgress } from "./GoalProgress.tsx";

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { id, childId, name, savedMinor, status } = goal;
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const [sheet, setSheet] = useState<"in" | "out" | "bought">();
  const isAchieved = status === "achieved";
  const picture = pictureOf("goal", name, goal.picture);
  const inSheet = { goal, onClose: () => setSheet(undefined) };
  const button = (opens: NonNullable<typeof sheet>, variant: ButtonProps["variant"]): ReactElement => (
    <Button
      size="small"
      className="grow"
      variant={variant}
      label={t(`goals.${opens}`)}
      spokenLabel={`${t(`goals.${opens}`)}: ${name}`}
      onPress={whenSubscribed(() => setSheet(opens))}
    />
  );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBubble icon={picture.icon} tone={isAchieved ? "positive" : picture.tone} filled={isAchieved} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="label" tone={isAchieved ? "positive" : "muted"}>
            {isAchieved
              ? t("goals.achieved")
              : t("goals.toGo", { amount: format.money(stillNeededMinor(goal)) })}
          </Text>
        </View>
        <IconAction
          bare
          icon="edit"
          label={`${t("common.edit")}: ${name}`}
          onPress={whenSubscribed(() => navigation.navigate("GoalEditor", { childId, id }))}
        />
      </View>
      <View className="gap-1">
        <GoalProgress goal={goal} />
        <GoalForecast goal={goal} />
      </View>
      {useIsPending("goals", id) && <PendingTag />}
      <View className="flex-row flex-wrap gap-2">
        {savedMinor > 0 && button("out", "outline")}
        {isAchieved ? button("bought", "positive") : button("in", "primary")}
      </View>
      {sheet === "bought" ? (
        <PurchaseSheet {...inSheet} />
      ) : (
        sheet && <GoalMoneySheet {...inSheet} way={sheet} />
      )}
    </Card>
  );
}

import { useChildren, useLiveGoals } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { Member } from "@pocket/rules";
import { AddRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GoalCard } from "./GoalCard.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { Screen } from "../../shell/Screen.tsx";

export function GoalsScreen(): ReactElement {
  return (
    <Screen title={useText()("common.tabs.goals")}>
      {useChildren().map((child) => (
        <ChildGoals key={child.id} child={child} />
      ))}
    </Screen>
  );
}

function ChildGoals({ child }: { child: Member }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const add = useWhenSubscribed()(() => navigation.navigate("GoalEditor", { childId: child.id }));
  return (
    <Section title={child.displayName}>
      {useLiveGoals(child.id).map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <AddRow label={t("goals.add")} onPress={add} />
    </Section>
  );
}

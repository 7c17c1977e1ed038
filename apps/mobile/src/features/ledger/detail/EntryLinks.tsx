import { useIsParent, useOccurrencesByDay, useRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type DayRange, type Entry, isLiveGoal, tallyChores } from "@pocket/rules";
import { List, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FetchState } from "../../../frame/FetchState.tsx";

/** What an entry belongs to: its payday, chore or goal. */
export function EntryLinks({ entry: { lead } }: { entry: Entry }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const { childId, type, date, periodFrom, occurrenceId, goalId } = lead;
  const goal = useRecord("goals", goalId);
  const links = [
    type === "allowance" && (
      <ListRow
        key="payday"
        icon="payday"
        tone="positive"
        chevron={isParent}
        title={t("allowance.payday")}
        subtitle={format.longDay(date)}
        onPress={isParent ? () => navigation.navigate("Allowance", { childId }) : undefined}
      />
    ),
    periodFrom && <UnpaidChores key="chores" childId={childId} period={{ from: periodFrom, until: date }} />,
    occurrenceId && (
      <ListRow
        key="chore"
        chevron
        icon="chore"
        title={t("ledger.toChore")}
        subtitle={type === "reward" && isParent ? t("ledger.undoAtChore") : undefined}
        onPress={() => navigation.navigate("Occurrence", { id: occurrenceId })}
      />
    ),
    goal && isLiveGoal(goal) && (
      <ListRow
        key="goal"
        chevron
        icon="goal"
        title={t("ledger.toGoal")}
        subtitle={goal.name}
        onPress={() => navigation.navigate("GoalEditor", { childId, id: goal.id })}
      />
    ),
  ].filter(Boolean);
  return links.length > 0 ? <List>{links}</List> : null;
}

function UnpaidChores({ childId, period }: { childId: string; period: DayRange }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { byDay, ...fetching } = useOccurrencesByDay(period);
  if (fetching.isLoading || fetching.refusal)
    return (
      <View className="p-2">
        <FetchState {...fetching} />
      </View>
    );
  const unpaid = [...byDay.values()].flat().filter(({ rewardMinor }) => rewardMinor === 0);
  const { finished, count } = tallyChores(unpaid, childId, period);
  return (
    <ListRow
      icon="chore"
      title={t("allowance.unpaidChores")}
      subtitle={format.range(period)}
      value={count > 0 ? t("chores.finished", { finished, all: count }) : t("common.none")}
    />
  );
}

import { useIsParent, usePayoutScore, useRecord } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Entry, isLiveGoal } from "@pocket/rules";
import { List, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

/** What an entry belongs to: its payday, chore or goal. */
export function EntryLinks({ entry: { lead } }: { entry: Entry }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const { childId, type, date, coversUntil, occurrenceId, goalId } = lead;
  const goal = useRecord("goals", goalId);
  const score = usePayoutScore(lead);
  const links = [
    type === "allowance" && (
      <ListRow
        key="payday"
        icon="payday"
        tone="positive"
        chevron={isParent}
        title={t("allowance.payday")}
        subtitle={
          coversUntil
            ? t("allowance.covers", { from: format.shortDay(date), until: format.shortDay(coversUntil) })
            : format.longDay(date)
        }
        onPress={isParent ? () => navigation.navigate("Allowance", { childId }) : undefined}
      />
    ),
    score && (
      <ListRow
        key="chores"
        icon="chore"
        title={t("allowance.unpaidChores")}
        value={t("allowance.score", { ...score })}
      />
    ),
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

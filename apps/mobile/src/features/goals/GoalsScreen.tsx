import { useBalance, useChildren, useGoals, useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Goal, Member } from "@pocket/rules";
import { AddRow, EmptyState, List, ListRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { pictureOf } from "../../frame/pictures/pictures.ts";
import { Screen } from "../../frame/Screen.tsx";
import { useWhenSubscribed } from "../subscription/index.ts";
import { GoalCard } from "./GoalCard.tsx";

const BOUGHT_SHOWN_FIRST = 3;

export function GoalsScreen(): ReactElement {
  const t = useText();
  const children = useChildren();
  return (
    <Screen title={t("common.tabs.goals")}>
      {children.length === 0 && (
        <EmptyState icon="goal" title={t("goals.none")} message={t("goals.needsChild")} />
      )}
      {children.map((child) => (
        <ChildGoals key={child.id} child={child} />
      ))}
    </Screen>
  );
}

function ChildGoals({ child }: { child: Member }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { live, bought } = useGoals(child.id);
  const add = useWhenSubscribed()(() => navigation.navigate("GoalEditor", { childId: child.id }));
  const isParent = useIsParent();
  return (
    <Section
      title={child.displayName}
      trailing={t("ledger.availableNow", { amount: format.money(useBalance(child.id).availableMinor) })}
    >
      {live.length === 0 && !isParent && (
        <EmptyState
          icon="goal"
          title={t(bought.length > 0 ? "goals.next" : "goals.none")}
          message={t("goals.noneBody")}
        />
      )}
      {live.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <AddRow label={t("goals.add")} spokenLabel={`${t("goals.add")}: ${child.displayName}`} onPress={add} />
      {bought.length > 0 && <BoughtGoals goals={bought} />}
    </Section>
  );
}

function BoughtGoals({ goals }: { goals: Goal[] }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const dayOf = ({ purchase }: Goal): string => purchase?.date ?? "";
  const newestFirst = [...goals].sort((a, b) => dayOf(b).localeCompare(dayOf(a)));
  const shown = showsAll ? newestFirst : newestFirst.slice(0, BOUGHT_SHOWN_FIRST);
  return (
    <List>
      {shown.map(({ id, name, picture, purchase }) => (
        <ListRow
          key={id}
          icon={pictureOf("goal", name, picture).icon}
          tone="positive"
          title={name}
          subtitle={purchase ? t("goals.boughtOn", { day: format.day(purchase.date) }) : t("goals.isBought")}
          value={purchase && format.money(purchase.priceMinor)}
          onPress={purchase && (() => navigation.navigate("EntryDetail", { id: purchase.id }))}
        />
      ))}
      {shown.length < goals.length && (
        <ListRow
          icon="down"
          title={t("goals.allBought", { number: goals.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </List>
  );
}

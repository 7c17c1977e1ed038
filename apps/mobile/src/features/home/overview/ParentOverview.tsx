import { useChildren, useOccurrencesByDay, useOwnFamily, useToday, useUndecided } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isFinished, type Occurrence } from "@pocket/rules";
import { Columns, EmptyState, Section, useCardColumns, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Screen } from "../../../frame/Screen.tsx";
import { RoutineList } from "../../chores/index.ts";
import { useNewsAction } from "../../news/index.ts";
import { SubscriptionNotice, useWhenSubscribed } from "../../subscription/index.ts";
import { Checklist } from "./Checklist.tsx";
import { ChildCard } from "./ChildCard.tsx";
import { WaitingRow } from "./WaitingRow.tsx";

export function ParentOverview(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const children = useChildren();
  const today = useToday();
  const todays = useOccurrencesByDay({ from: today, until: today }).byDay.get(today) ?? [];
  const { count, countOf } = useUndecided();
  const columns = useCardColumns(children.length);
  const isSideBySide = columns > 1;
  const addChild = useWhenSubscribed()(() => navigation.navigate("ChildEditor", {}));
  const openApprovals = (): void => navigation.navigate("Approvals");
  const label = count > 0 ? `${t("approvals.title")}, ${count}` : t("approvals.title");
  return (
    <Screen
      wide={isSideBySide}
      title={useOwnFamily().name}
      actions={[useNewsAction(), { icon: "approvals", count, label, onPress: openApprovals }]}
    >
      <SubscriptionNotice />
      {children.length === 0 && (
        <EmptyState
          icon="addPerson"
          title={t("overview.firstChild")}
          message={t("overview.firstChildBody")}
          action={{ label: t("account.addChild"), onPress: addChild }}
        />
      )}
      <View className="gap-2.5">
        {count > 0 && <WaitingRow count={count} onPress={openApprovals} />}
        <Columns close count={columns}>
          {children.map((child) => (
            <ChildCard key={child.id} child={child} waiting={countOf(child.id)} />
          ))}
        </Columns>
      </View>
      <Checklist />
      {isSideBySide ? (
        <Columns count={columns}>
          {[...children, undefined].flatMap((child) => {
            const chores = todays.filter(({ childId }) => childId === child?.id);
            const title = child ? `${t("common.today")}: ${child.displayName}` : t("chores.grabs");
            return chores.length === 0 ? (
              []
            ) : (
              <TodaysChores key={child?.id ?? ""} ofOneChild={!!child} title={title} chores={chores} />
            );
          })}
        </Columns>
      ) : (
        <TodaysChores title={t("chores.today")} chores={todays} />
      )}
    </Screen>
  );
}

/** So that a parent can tick for a child who has no phone. */
function TodaysChores({
  title,
  chores,
  ofOneChild,
}: {
  title: string;
  chores: Occurrence[];
  ofOneChild?: boolean;
}): ReactElement | null {
  const t = useText();
  if (chores.length === 0) return null;
  const due = chores.filter(({ status }) => status !== "skipped");
  return (
    <Section
      title={title}
      trailing={t("board.finished", { finished: due.filter(isFinished).length, count: due.length })}
    >
      <RoutineList occurrences={chores} ofOneChild={ofOneChild} />
    </Section>
  );
}

import {
  useAllowance,
  useBalance,
  useChildren,
  useOccurrencesByDay,
  useOwnFamily,
  useToday,
  useUndecided,
} from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Member } from "@pocket/rules";
import { Avatar, Card, EmptyState, List, ListRow, Section, StatusTag, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { personOf } from "../../../frame/people.ts";
import { Screen } from "../../../frame/Screen.tsx";
import { PaydayLine } from "../../allowance/index.ts";
import { OccurrenceList } from "../../chores/index.ts";
import { AvailableFigure, MonthFigures } from "../../ledger/index.ts";
import { SubscriptionNotice, useWhenSubscribed } from "../../subscription/index.ts";

export function ParentOverview(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const children = useChildren();
  const { done, requests, proposals, count } = useUndecided();
  const addChild = useWhenSubscribed()(() => navigation.navigate("ChildEditor", {}));
  const openApprovals = (): void => navigation.navigate("Approvals");
  const label = count > 0 ? `${t("approvals.title")}, ${count}` : t("approvals.title");
  return (
    <Screen
      title={useOwnFamily().name}
      actions={[{ icon: "approvals", count, label, onPress: openApprovals }]}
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
      {count > 0 && (
        <List>
          <ListRow
            chevron
            icon="waiting"
            tone="warning"
            title={t("approvals.waiting", { count })}
            onPress={openApprovals}
          />
        </List>
      )}
      {children.map((child) => (
        <ChildCard
          key={child.id}
          child={child}
          count={[...done, ...requests, ...proposals].filter(({ childId }) => childId === child.id).length}
        />
      ))}
      <TodaysChores />
    </Screen>
  );
}

/** `count` is how many of the child's things wait for a decision. */
const ChildCard = memo(function ChildCard({ child, count }: { child: Member; count: number }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { id: childId, displayName } = child;
  const allowance = useAllowance(childId);

  return (
    <Card
      testID="child"
      label={[displayName, useFormat().money(useBalance(childId).availableMinor)].join(", ")}
      onPress={() => navigation.navigate("Child", { childId })}
    >
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar {...personOf(child)} />
        <Text variant="heading" className="shrink grow basis-32">
          {displayName}
        </Text>
        {count > 0 && (
          <View>
            <StatusTag icon="waiting" tone="warning" label={t("approvals.toDecide", { count })} />
          </View>
        )}
      </View>
      <AvailableFigure withSaved childId={childId} />
      <MonthFigures childId={childId} />
      {allowance ? (
        <PaydayLine allowance={allowance} />
      ) : (
        <Text variant="caption" tone="muted">
          {t("allowance.none")}
        </Text>
      )}
    </Card>
  );
});

/** So that a parent can tick for a child who has no phone. */
function TodaysChores(): ReactElement | null {
  const t = useText();
  const today = useToday();
  const chores = useOccurrencesByDay({ from: today, until: today }).byDay.get(today) ?? [];
  if (chores.length === 0) return null;
  return (
    <Section title={t("chores.today")}>
      <OccurrenceList occurrences={chores} />
    </Section>
  );
}

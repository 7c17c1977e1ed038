import { useChildren, useOwnFamily, useRecords, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { daysBetween } from "@pocket/rules";
import { type IconName, List, ListRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useRemembered } from "../../../frame/use-remembered.ts";
import { useWhenSubscribed } from "../../subscription/index.ts";

// After this, a step that is left was left on purpose, and a new device does not bring the list back.
const DAYS_AS_NEW_FAMILY = 30;

interface Step {
  name: "child" | "allowance" | "chores" | "device";
  icon: IconName;
  isDone: boolean;
  begin?: () => void;
}

/** A new family's first steps. It goes away when they are taken, or when it is dismissed. */
export function Checklist(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const { createdAt } = useOwnFamily();
  const children = useChildren();
  const allowances = useRecords("allowances");
  const chores = useRecords("chores");
  const today = useToday();
  // The time of founding tells this family from another on the same device, and names nobody.
  const [dismissedFor, dismiss] = useRemembered("checklist");
  const [first] = children;
  const steps: Step[] = [
    {
      name: "child",
      icon: "addPerson",
      isDone: !!first,
      begin: () => navigation.navigate("ChildEditor", {}),
    },
    {
      name: "allowance",
      icon: "payday",
      isDone: allowances.size > 0,
      begin: first && (() => navigation.navigate("Allowance", { childId: first.id })),
    },
    {
      name: "chores",
      icon: "chore",
      isDone: chores.size > 0,
      begin: first && (() => navigation.navigate("Starters")),
    },
    {
      name: "device",
      icon: "device",
      isDone: children.some(({ hasPin }) => hasPin),
      begin: first && (() => navigation.navigate("Member", { id: first.id })),
    },
  ];
  const isNew = daysBetween(createdAt.slice(0, 10), today) <= DAYS_AS_NEW_FAMILY;
  if (
    !isNew ||
    dismissedFor === undefined ||
    dismissedFor === createdAt ||
    steps.every(({ isDone }) => isDone)
  )
    return null;
  return (
    <Section
      title={t("overview.checklist")}
      action={{ label: t("overview.hideChecklist"), onPress: () => dismiss(createdAt) }}
    >
      <List>
        {steps.map(({ name, icon, isDone, begin }) => (
          <ListRow
            key={name}
            testID="step"
            icon={isDone ? "tick" : icon}
            tone={isDone ? "positive" : begin ? "primary" : "neutral"}
            title={t(`overview.steps.${name}`)}
            titleTone={isDone || !begin ? "muted" : "ink"}
            value={isDone ? t("common.done") : undefined}
            valueTone="positive"
            chevron={!isDone && !!begin}
            onPress={isDone ? undefined : begin && whenSubscribed(begin)}
          />
        ))}
      </List>
    </Section>
  );
}

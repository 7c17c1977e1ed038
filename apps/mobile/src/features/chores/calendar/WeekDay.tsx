import { useIsParent, useIsPending, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { dayOfMonth, type Occurrence, weekdayOf } from "@pocket/rules";
import { tones } from "@pocket/theme";
import { AddRow, Avatar, Icon, IconBubble, Text, Touchable } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { personOf } from "../../../frame/people.ts";
import { STATUS_LOOKS } from "../looks.ts";
import { useFirstFew } from "../occurrence/OccurrenceList.tsx";
import { DayNotes } from "./DayNotes.tsx";
import type { DayPlan } from "./use-plan.ts";

const SHOWN_AT_FIRST = 4;

export function WeekDay({ plan, onAdd }: { plan: DayPlan; onAdd: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { day, occurrences } = plan;
  const tone = day === useToday() ? "primary" : "ink";
  const [shown, more] = useFirstFew(occurrences, SHOWN_AT_FIRST);
  const addLabel = t(useIsParent() ? "chores.add" : "chores.propose");
  return (
    <View className="flex-row gap-2">
      <View
        accessible
        aria-label={format.longDay(day)}
        role="heading"
        aria-level={2}
        className={`w-12 items-center self-start rounded-field py-1 ${tone === "primary" ? "bg-primary-tint" : ""}`}
      >
        <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
          {dayOfMonth(day)}
        </Text>
        <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
          {format.weekday(weekdayOf(day), "short")}
        </Text>
      </View>
      <View className="flex-1 gap-1.5">
        <DayNotes plan={plan} />
        {shown.map((each) => (
          <PlanEntry key={each.id} occurrence={each} />
        ))}
        {more}
        <AddRow label={addLabel} spokenLabel={`${addLabel}: ${format.longDay(day)}`} onPress={onAdd} />
      </View>
    </View>
  );
}

function PlanEntry({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, status, childId, rewardMinor } = occurrence;
  const holder = useRecord("members", childId);
  const { icon, tone } = STATUS_LOOKS[status];
  const { tint, onTint: color } = tones[tone];
  const isPending = useIsPending("occurrences", id);
  const facts = [
    holder?.displayName ?? t("chores.grabs"),
    t(`terms.statuses.${status}`),
    rewardMinor > 0 && format.money(rewardMinor),
    isPending && t("common.pending"),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Touchable
      namedByContent
      label={`${title}, ${facts}`}
      onPress={() => navigation.navigate("Occurrence", { id })}
      className="flex-row items-center gap-2.5 rounded-field px-3 py-2"
      style={{ backgroundColor: tint }}
    >
      {holder ? <Avatar {...personOf(holder)} size={28} /> : <IconBubble icon="grab" size={28} filled />}
      <View className="flex-1">
        <Text variant="label" style={{ color }} struck={status === "skipped"}>
          {title}
        </Text>
        <Text variant="caption" style={{ color }}>
          {facts}
        </Text>
      </View>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

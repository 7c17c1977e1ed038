import { useFormat, useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import { Icon, IconBubble, Text, Touchable, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { pictureOf } from "../../../frame/pictures/pictures.ts";
import type { PickedStarter } from "./starters.ts";

interface StarterRowProps extends PickedStarter {
  isPlanned: boolean;
  namesTakers: boolean;
  isTicked: boolean;
  onToggle: () => void;
}

export function StarterRow(row: StarterRowProps): ReactElement {
  const { starter, title, takers, isPlanned, isTicked } = row;
  const t = useText();
  const format = useFormat();
  const { partOfDay, weekdays, isOwn } = starter;
  const picture = pictureOf("chore", title, starter.picture);
  const days = weekdays?.map((weekday) => format.weekday(weekday, "short"));
  const rhythm = !days
    ? t("chores.repeats.daily")
    : days.length > 2
      ? `${days[0]}–${days.at(-1)}`
      : days.join(", ");
  const names = takers.map(({ displayName }) => displayName).join(", ");
  const when = [rhythm, partOfDay && t(`board.parts.${partOfDay}`)].filter(Boolean).join(" · ");
  const who = takers.length > 1 ? t(isOwn ? "starters.each" : "starters.turns", { names }) : names;
  const facts = isPlanned
    ? [t("starters.planned")]
    : [when, isTicked && row.namesTakers && who].filter(Boolean);
  const isOn = isTicked || isPlanned;
  return (
    <Touchable
      role="checkbox"
      label={[title, ...facts].join(", ")}
      checked={isOn}
      disabled={isPlanned}
      onPress={row.onToggle}
      className="flex-row items-center gap-3 rounded-card px-4 py-2"
    >
      <IconBubble icon={picture.icon} tone={picture.tone} size={42} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {facts.join("\n")}
        </Text>
      </View>
      <Icon name={isOn ? "checked" : "open"} size={28} color={isOn ? colors.income : colors.edge} />
    </Touchable>
  );
}

import { useCommand, useIsPending, useMe, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { asShown, availableActions, isFinished, isMoved, type Occurrence } from "@pocket/rules";
import { shadows } from "@pocket/theme";
import { IconAction, IconBubble, PendingTag, StatusTag, Text, Touchable, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";

import { useReport } from "../../../frame/refusals.tsx";
import { statusTag } from "../looks.ts";
import { routineOf } from "./routine.ts";

// Room for a long word, so that large text gets fewer tiles a row.
const ROOM_FOR_TITLE = { flexBasis: 128 * PixelRatio.getFontScale() };

interface ChoreTileProps {
  occurrence: Occurrence;
  /** A tile that has a row to itself puts its words beside the picture. */
  isAlone: boolean;
  onFinish: () => void;
}

/** A chore as a large picture. One tap finishes it, or takes it if it is on offer. */
export function ChoreTile({ occurrence, isAlone, onFinish }: ChoreTileProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const report = useReport();
  const claim = useCommand("claimOccurrence");
  const today = useToday();
  const { id, title, status, date, childId, choreId, rewardMinor, reason, request } = occurrence;
  const chores = useRecords("chores");
  const { picture } = routineOf(occurrence, chores);
  const { note } = chores.get(choreId) ?? occurrence;
  const available = availableActions(occurrence, useMe(), today);
  const isPending = useIsPending("occurrences", id);
  const isOver = isFinished(occurrence);
  const tag = statusTag(occurrence, t);
  const openDetails = (): void => navigation.navigate("Occurrence", { id });
  const action = available.includes("claim")
    ? { label: t("chores.actions.claim"), onPress: () => void report(claim(asShown(occurrence))) }
    : available.includes("done") && {
        label: t(status === "rejected" ? "chores.tryAgain" : "chores.actions.done"),
        onPress: onFinish,
      };
  const facts = [
    date !== today && format.relativeDay(date, today),
    rewardMinor > 0 && format.money(rewardMinor),
  ].filter(Boolean);
  const remark = reason
    ? t("common.quoted", { text: reason })
    : request
      ? t("chores.events.ask")
      : !isOver &&
        (note ||
          (isMoved(occurrence) && t("chores.movedFrom", { day: format.shortDay(occurrence.originalDate) })));
  const spoken = [
    action ? `${action.label}: ${title}` : title,
    ...facts,
    remark,
    status !== "open" && tag.label,
    isPending && t("common.pending"),
  ];
  const frame = isOver
    ? "border-positive-tint bg-positive-tint"
    : childId
      ? "border-line bg-field"
      : "border-dashed border-clay bg-surface";
  return (
    <View testID="occurrence" className="relative shrink grow" style={ROOM_FOR_TITLE}>
      <Touchable
        label={spoken.filter(Boolean).join(", ")}
        onPress={action ? action.onPress : openDetails}
        className={`grow items-center rounded-group border-[1.5px] py-3 ${frame} ${isAlone ? "flex-row gap-3 pl-3.5 pr-11" : "gap-1.5 px-2"}`}
        style={{ boxShadow: isOver ? undefined : shadows.card }}
      >
        <View className="relative">
          <IconBubble
            icon={picture.icon}
            tone={isOver ? "positive" : picture.tone}
            filled={isOver}
            size={64}
          />
          {isOver && (
            <View className="absolute -bottom-1 -right-2 rounded-full bg-white p-0.5">
              <IconBubble icon="tick" tone="positive" size={24} />
            </View>
          )}
        </View>
        <View className={`gap-0.5 ${isAlone ? "flex-1 items-start" : "max-w-full items-center"}`}>
          {!childId && (
            <View>
              <StatusTag icon="grab" tone="primary" label={t("chores.actions.claim")} />
            </View>
          )}
          <Text variant="strong" center={!isAlone} struck={status === "skipped"} className="max-w-full">
            {title}
          </Text>
          {facts.length > 0 && (
            <Text variant="label" tone="positive" center={!isAlone} className="max-w-full">
              {facts.join(" · ")}
            </Text>
          )}
          {!!remark && (
            <Text
              variant="caption"
              center={!isAlone}
              numberOfLines={reason ? undefined : 2}
              className="max-w-full"
            >
              {remark}
            </Text>
          )}
          <View className={`max-w-full flex-row flex-wrap gap-1 ${isAlone ? "" : "justify-center"}`}>
            {status !== "open" && <StatusTag {...tag} />}
            {isPending && <PendingTag />}
          </View>
        </View>
      </Touchable>
      {action && (
        <View className="absolute right-0.5 top-0.5">
          <IconAction bare icon="more" label={`${title}, ${t("common.more")}`} onPress={openDetails} />
        </View>
      )}
    </View>
  );
}

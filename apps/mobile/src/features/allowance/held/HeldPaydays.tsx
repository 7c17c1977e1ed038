import { useChoreScore, useCommand, useHeldPaydays, useIsParent, useNameOf } from "@pocket/client";
import { type ChoreScore, earnedShareMinor, type HeldPayday, heldUntil } from "@pocket/rules";
import { Button, Card, Icon, IconBubble, ProgressBar, Text, Touchable, View } from "@pocket/ui";
import { colors } from "@pocket/theme";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { useReport } from "../../../frame/refusals.tsx";
import { usePaydayWording } from "../payday-words.ts";
import { type Asked, ReleaseSheet } from "./ReleaseSheet.tsx";

const CHORES_SHOWN = 4;

/** A child's paydays that wait for chores. A parent decides, and a child sees what is left. */
export function HeldPaydays({ childId }: { childId: string }): ReactElement {
  // Kept above the cards, so that the sheet can say it if someone else decides first.
  const [asked, setAsked] = useState<Asked>();
  return (
    <>
      {useHeldPaydays(childId).map((held) => (
        <HeldCard key={held.id} held={held} onAsk={(amountMinor) => setAsked({ held, amountMinor })} />
      ))}
      {asked && <ReleaseSheet {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

/** A missed chore can no longer be ticked. */
function wayOn(score?: ChoreScore): "allDone" | "tooLate" | "whatNow" {
  if (score?.left.length === 0) return "allDone";
  return score?.left.some(({ status }) => status === "missed") ? "tooLate" : "whatNow";
}

interface HeldProps {
  held: HeldPayday;
  /** For less than all of it. Without an amount, the parent types one. */
  onAsk: (amountMinor?: number) => void;
}

function HeldCard({ held, onAsk }: HeldProps): ReactElement {
  const words = usePaydayWording();
  const { t, format } = words;
  const isParent = useIsParent();
  const name = useNameOf()(held.childId);
  const score = useChoreScore(held.childId, held.scored);
  const day = words.day(heldUntil(held));
  return (
    <Card testID="held-payday">
      <View className="flex-row items-center gap-3">
        <IconBubble icon="waiting" tone="warning" />
        <View className="flex-1">
          <Text variant="strong">
            {isParent ? t("allowance.held.title", { name }) : t("allowance.held.own")}
          </Text>
          <Text variant="caption" tone="muted">
            {t("allowance.held.for", { amount: format.money(held.amountMinor), day: words.day(held.date) })}
          </Text>
        </View>
      </View>
      {score && (
        <View className="gap-1.5">
          <Text variant="label">{t("allowance.done", { done: score.done, of: score.count })}</Text>
          <ProgressBar label={t("allowance.unpaidChores")} value={score.done} max={score.count} />
          <ChoresLeft score={score} />
        </View>
      )}
      <Text variant="caption" tone="muted">
        {t(`allowance.held.${isParent ? "byItself" : wayOn(score)}`, { day })}
      </Text>
      {isParent && <Decision held={held} score={score} onAsk={onAsk} />}
    </Card>
  );
}

function ChoresLeft({ score: { left } }: { score: ChoreScore }): ReactElement {
  const { t, format, today } = usePaydayWording();
  const navigation = useNavigation();
  // The latest can still be ticked.
  const shown = left.slice(-CHORES_SHOWN);
  return (
    <View>
      {shown.map(({ id, title, date, status }) => (
        <Touchable
          key={id}
          namedByContent
          label={title}
          className="flex-row items-center gap-2"
          onPress={() => navigation.navigate("Occurrence", { id })}
        >
          <Icon name={status === "missed" ? "missed" : "open"} size={18} color={colors.muted} />
          <View className="flex-1 py-1">
            <Text>{title}</Text>
            <Text variant="caption" tone="muted">
              {[format.relativeDay(date, today), status === "missed" && t("terms.statuses.missed")]
                .filter(Boolean)
                .join(" · ")}
            </Text>
          </View>
          <Icon name="next" size={18} color={colors.muted} />
        </Touchable>
      ))}
      {left.length > shown.length && (
        <Text variant="caption" tone="muted">
          {t("allowance.held.more", { count: left.length - shown.length })}
        </Text>
      )}
    </View>
  );
}

function Decision({ held, score, onAsk }: HeldProps & { score?: ChoreScore }): ReactElement {
  const { t, format } = usePaydayWording();
  const report = useReport();
  const release = useCommand("releasePayday");
  const { id, amountMinor } = held;
  const shareMinor = score ? earnedShareMinor(amountMinor, score) : 0;
  const full = format.money(amountMinor);
  const lesser = { size: "small", variant: "outline", className: "grow" } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="small"
        variant="positive"
        className="grow"
        label={t("allowance.held.pay", { amount: full })}
        onPress={() => void report(release({ id, amountMinor }), t("allowance.held.paid", { amount: full }))}
      />
      {score && shareMinor > 0 && shareMinor < amountMinor && (
        <Button
          {...lesser}
          label={t("allowance.held.share", {
            amount: format.money(shareMinor),
            done: score.done,
            of: score.count,
          })}
          onPress={() => onAsk(shareMinor)}
        />
      )}
      <Button {...lesser} label={t("allowance.held.other")} onPress={() => onAsk()} />
      <Button {...lesser} label={t("allowance.held.nothing")} onPress={() => onAsk(0)} />
    </View>
  );
}

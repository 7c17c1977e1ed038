import { isPending, keepsFailing, type QueuedCommand, useCanSucceed, useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, type ButtonProps, Card, StatusTag, type StatusTagProps, Text, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { reopenForm } from "../../frame/forms/reopening.ts";
import { useExplain } from "../../frame/refusals.tsx";
import { useOpenPaywall } from "../subscription/index.ts";
import { useWriteWords } from "./use-write-words.ts";

const LOOKS: Record<QueuedCommand["state"], Omit<StatusTagProps, "label">> = {
  waiting: { icon: "pending", tone: "info" },
  sent: { icon: "pending", tone: "info" },
  blocked: { icon: "subscription", tone: "warning" },
  setAside: { icon: "pause", tone: "warning" },
  refused: { icon: "error", tone: "danger" },
  lost: { icon: "backup", tone: "warning" },
};

type Choice = Pick<ButtonProps, "label" | "onPress">;

/** The one thing that can get the write saved, or the others past it. */
function useWayOn(write: QueuedCommand): Choice | undefined {
  const t = useText();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const { outbox } = useSession();
  const canSucceed = useCanSucceed(write);
  const { id, state, form, refusal } = write;
  if (keepsFailing(write)) return { label: t("queue.setAside"), onPress: () => void outbox.setAside(id) };
  if (state === "blocked") return { label: t("paywall.title"), onPress: openPaywall };
  if (canSucceed) return { label: t("common.retry"), onPress: () => void outbox.retry(id) };
  const canBeEdited =
    state === "refused" && refusal?.code !== "not_found" && refusal?.code !== "unknown_command";
  return form && canBeEdited
    ? { label: t("queue.reopen"), onPress: () => reopenForm(navigation, write) }
    : undefined;
}

export function QueuedWrite({ write }: { write: QueuedCommand }): ReactElement {
  const t = useText();
  const explain = useExplain();
  const { outbox } = useSession();
  const { title, details, made } = useWriteWords()(write);
  const wayOn = useWayOn(write);
  const { id, state, refusal, isFaulty, wasLost } = write;
  const status = state === "waiting" || state === "sent" ? t("common.pending") : t(`queue.states.${state}`);
  const canBeDropped = !isPending(write) || isFaulty;
  return (
    <Card testID="queued-write">
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!details && <Text>{details}</Text>}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <StatusTag {...LOOKS[state]} label={status} />
        <Text variant="caption" tone="muted">
          {made}
        </Text>
      </View>
      {refusal ? <Text>{explain(refusal)}</Text> : isFaulty && <Text>{t("queue.faulty")}</Text>}
      {wasLost && state === "refused" && (
        <Text variant="caption" tone="muted">
          {t("queue.rewind.needsOthers")}
        </Text>
      )}
      {(canBeDropped || wayOn) && (
        <View className="flex-row flex-wrap justify-end gap-2">
          {canBeDropped && (
            <Button
              size="small"
              variant="quietDanger"
              label={t(state === "refused" ? "queue.dismiss" : "queue.discard")}
              onPress={() => void outbox.discard(id)}
            />
          )}
          {wayOn && <Button size="small" variant="outline" {...wayOn} />}
        </View>
      )}
    </Card>
  );
}

import { isPending, keepsFailing, type QueuedCommand, useSession, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { Button, Card, StatusTag, type StatusTagProps, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useExplain } from "../../frame/refusals.tsx";
import { useWording } from "../../frame/use-wording.ts";
import { useOpenPaywall } from "../subscription/index.ts";
import { writeWords } from "./write-words.ts";

const LOOKS: Record<QueuedCommand["state"], Omit<StatusTagProps, "label">> = {
  waiting: { icon: "pending", tone: "info" },
  sent: { icon: "pending", tone: "info" },
  blocked: { icon: "subscription", tone: "warning" },
  setAside: { icon: "pause", tone: "warning" },
  refused: { icon: "error", tone: "danger" },
};

export function QueuedWrite({ write }: { write: QueuedCommand }): ReactElement {
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const today = useToday();
  const openPaywall = useOpenPaywall();
  const { outbox } = useSession();
  const { title, particulars } = writeWords(write, useWording());
  const { id, state, refusal, madeOn } = write;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {[format.relativeDay(madeOn, today), ...particulars].join(" · ")}
        </Text>
      </View>
      <StatusTag
        {...LOOKS[state]}
        label={
          isPending(write)
            ? t("common.pending")
            : t(`queue.states.${state as "blocked" | "setAside" | "refused"}`)
        }
      />
      {refusal && <Text>{explain(refusal)}</Text>}
      {keepsFailing(write) && (
        <Button
          size="small"
          variant="outline"
          label={t("queue.setAside")}
          onPress={() => void outbox.setAside(id)}
        />
      )}
      {!isPending(write) && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            size="small"
            variant="quietDanger"
            label={t(state === "refused" ? "queue.dismiss" : "queue.discard")}
            onPress={() => void outbox.discard(id)}
          />
          {state === "blocked" ? (
            <Button size="small" variant="outline" label={t("paywall.title")} onPress={openPaywall} />
          ) : (
            <Button
              size="small"
              variant="outline"
              label={t("common.retry")}
              onPress={() => void outbox.retry(id)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

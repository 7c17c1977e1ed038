import {
  isPending,
  keepsFailing,
  type QueuedCommand,
  useSession,
  useSessionState,
  useToday,
} from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { commandNamed } from "@pocket/rules";
import { Button, Card, StatusTag, type StatusTagProps, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useExplain } from "../../shell/refusals.tsx";
import { useOpenPaywall } from "../paywall/paywall.tsx";

type Recognisable = Partial<
  Record<"id" | "childId" | "title" | "name" | "displayName" | "note" | "reason", string>
> &
  Partial<Record<"amountMinor" | "rewardMinor" | "targetMinor" | "totalMinor", number>>;

const SUBJECTS = ["transactions", "occurrences", "chores", "absences", "goals"] as const;

const LOOKS: Record<QueuedCommand["state"], Omit<StatusTagProps, "label">> = {
  waiting: { icon: "pending", tone: "info" },
  sent: { icon: "pending", tone: "info" },
  blocked: { icon: "subscription", tone: "warning" },
  setAside: { icon: "pause", tone: "warning" },
  refused: { icon: "error", tone: "danger" },
};

/** What was typed, and whom it concerns: enough to recognise the write and to enter it again. */
function useParticulars({ input }: QueuedCommand): string {
  const format = useFormat();
  const { id = "", childId = id, ...typed } = input as Recognisable;
  const subject = useSessionState(
    ({ records }) =>
      records.occurrences.get(id)?.title ?? records.chores.get(id)?.title ?? records.goals.get(id)?.name,
  );
  const child = useSessionState(({ records }) => records.members.get(childId)?.displayName);
  const amountMinor = typed.amountMinor ?? typed.rewardMinor ?? typed.targetMinor ?? typed.totalMinor;
  const amount = amountMinor && format.money(amountMinor);
  const particulars = [
    typed.displayName ?? child,
    typed.title ?? typed.name ?? subject,
    amount,
    typed.note,
    typed.reason,
  ];
  return particulars.filter(Boolean).join(" · ");
}

export function QueuedWrite({ write }: { write: QueuedCommand }): ReactElement {
  const t = useText();
  const format = useFormat();
  const explain = useExplain();
  const today = useToday();
  const openPaywall = useOpenPaywall();
  const { outbox } = useSession();
  const particulars = useParticulars(write);
  const { id, name, state, refusal, madeOn } = write;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">
          {t(
            `queue.${SUBJECTS.find((subject) => commandNamed(name).path.startsWith(`/${subject}`)) ?? "family"}`,
          )}
        </Text>
        <Text variant="caption" tone="muted">
          {[format.relativeDay(madeOn, today), particulars].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <StatusTag
        {...LOOKS[state]}
        label={
          isPending(write)
            ? t("common.pending")
            : t(`shell.states.${state as "blocked" | "setAside" | "refused"}`)
        }
      />
      {refusal && <Text>{explain(refusal)}</Text>}
      {keepsFailing(write) && (
        <Button
          size="small"
          variant="outline"
          label={t("shell.setAside")}
          onPress={() => void outbox.setAside(id)}
        />
      )}
      {!isPending(write) && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            size="small"
            variant="quietDanger"
            label={t(state === "refused" ? "shell.dismiss" : "shell.discard")}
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

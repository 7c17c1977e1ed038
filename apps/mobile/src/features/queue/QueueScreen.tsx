import { isPending, needsAttention, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, pageListStyle } from "@pocket/ui";
import { type ReactElement, useMemo } from "react";
import { FlatList } from "react-native";

import { Screen } from "../../frame/Screen.tsx";
import { QueuedWrite } from "./QueuedWrite.tsx";

export function QueueScreen(): ReactElement {
  const t = useText();
  const queue = useSessionState((state) => state.queue);
  const writes = useMemo(
    () => [
      ...queue.filter(needsAttention),
      ...queue.filter((write) => isPending(write) && !needsAttention(write)),
    ],
    [queue],
  );
  return (
    <Screen title={t("queue.queueTitle")} scroll={false}>
      <FlatList
        data={writes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QueuedWrite write={item} />}
        contentContainerStyle={{ ...pageListStyle, gap: 12, paddingTop: 8 }}
        ListEmptyComponent={
          <EmptyState
            icon="checkAll"
            tone="positive"
            title={t("queue.allSaved")}
            message={t("queue.allSavedBody")}
          />
        }
      />
    </Screen>
  );
}

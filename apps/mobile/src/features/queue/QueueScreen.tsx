import { isUnsaved, needsAttention, useSession, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState, PageList } from "@pocket/ui";
import { type ReactElement, useMemo } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { Screen } from "../../frame/Screen.tsx";
import { QueuedWrite } from "./QueuedWrite.tsx";

export function QueueScreen(): ReactElement {
  const t = useText();
  const { outbox } = useSession();
  const queue = useSessionState((state) => state.queue);
  const writes = useMemo(
    () => [
      ...queue.filter(needsAttention),
      ...queue.filter((each) => isUnsaved(each) && !needsAttention(each)),
    ],
    [queue],
  );
  const refusedIds = writes.filter(({ state }) => state === "refused").map(({ id }) => id);
  return (
    <Screen
      title={t("queue.queueTitle")}
      scroll={false}
      footer={
        refusedIds.length > 1 && (
          <ConfirmButton
            label={t("queue.dismissAll")}
            message={t("queue.dismissAllBody", { count: refusedIds.length })}
            onConfirm={() => outbox.discard(...refusedIds)}
          />
        )
      }
    >
      <PageList
        items={writes}
        row={(item) => <QueuedWrite write={item} />}
        spaced
        empty={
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

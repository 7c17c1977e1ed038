import { useSessionEvents } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { showToast } from "@pocket/ui";

import { useExplain } from "../../frame/refusals.tsx";
import { useWriteWords } from "./use-write-words.ts";

/** Says so when the server refuses a queued write, or had no need of it. */
export function RefusedWrites(): null {
  const t = useText();
  const explain = useExplain();
  const wordsFor = useWriteWords();
  useSessionEvents((event) => {
    if (event.type === "alreadySo") {
      const { count, refusal } = event;
      const title = count > 1 ? t("queue.alreadySo", { count }) : undefined;
      showToast({ tone: "info", title, message: explain(refusal) });
    }
    if (event.type === "refused") {
      const { title, details } = wordsFor(event.command);
      const write = [title, ...details.split(" · ").slice(0, 3)].filter(Boolean).join(" · ");
      showToast({
        tone: "danger",
        title: t("queue.refusedWrite", { write }),
        message: explain(event.refusal),
      });
    }
  });
  return null;
}

import { useSessionEvents } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { showToast } from "@pocket/ui";

import { useExplain } from "../../frame/refusals.tsx";
import { useWording } from "../../frame/use-wording.ts";
import { writeWords } from "./write-words.ts";

/** Says so when the server refuses a queued write. */
export function RefusedWrites(): null {
  const t = useText();
  const explain = useExplain();
  const wording = useWording();
  useSessionEvents((event) => {
    if (event.type !== "refused") return;
    const { title, particulars } = writeWords(event.command, wording);
    showToast({
      tone: "danger",
      title: t("queue.refusedWrite", { write: [title, ...particulars.slice(0, 2)].join(" · ") }),
      message: explain(event.refusal),
    });
  });
  return null;
}

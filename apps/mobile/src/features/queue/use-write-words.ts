import { type QueuedCommand, useToday } from "@pocket/client";
import { formatsFor } from "@pocket/i18n";

import { useWording } from "../../frame/use-wording.ts";
import { writeWords } from "./write-words.ts";

/** What a write does, to what, and when it was made. Its amounts are in the currency that they were typed in. */
export function useWriteWords(): (write: QueuedCommand) => { title: string; details: string; made: string } {
  const wording = useWording();
  const today = useToday();
  return (write) => {
    const { t, format } = wording;
    const { currency = format.currency, madeOn } = write;
    const typedIn = currency === format.currency ? format : formatsFor(format.locale, currency);
    const { title, particulars } = writeWords(write, { ...wording, format: typedIn });
    const made = t("queue.madeOn", { day: format.relativeDay(madeOn, today) });
    return { title, details: particulars.join(" · "), made };
  };
}

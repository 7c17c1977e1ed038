import type { Translate } from "@pocket/i18n";
import type { Occurrence, OccurrenceStatus } from "@pocket/rules";
import type { Tone } from "@pocket/theme";
import type { IconName, StatusTagProps } from "@pocket/ui";

export const STATUS_LOOKS: Record<OccurrenceStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: "open", tone: "neutral" },
  done: { icon: "waiting", tone: "warning" },
  approved: { icon: "tick", tone: "positive" },
  rejected: { icon: "retry", tone: "info" },
  missed: { icon: "close", tone: "danger" },
  skipped: { icon: "skip", tone: "neutral" },
};

/** How a chore's day stands, as an icon, a colour and a word. A newer server may send a status that this app lacks. */
export function statusTag(
  { status, childId }: Pick<Occurrence, "status" | "childId">,
  t: Translate,
): StatusTagProps {
  if (!Object.hasOwn(STATUS_LOOKS, status))
    return { icon: "help", tone: "neutral", label: t("board.unknownStatus") };
  if (status === "missed" && !childId) return { icon: "minus", tone: "neutral", label: t("board.notTaken") };
  return { ...STATUS_LOOKS[status], label: t(`terms.statuses.${status}`) };
}

import type { OccurrenceStatus } from "@pocket/rules";
import type { Tone } from "@pocket/theme";
import type { IconName } from "@pocket/ui";

export const STATUS_LOOKS: Record<OccurrenceStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: "open", tone: "info" },
  done: { icon: "waiting", tone: "warning" },
  approved: { icon: "approved", tone: "positive" },
  rejected: { icon: "rejected", tone: "danger" },
  missed: { icon: "missed", tone: "primary" },
  skipped: { icon: "skip", tone: "neutral" },
};

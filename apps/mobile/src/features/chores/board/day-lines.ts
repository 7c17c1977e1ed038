import type { Formats, Translate } from "@pocket/i18n";
import type { Tone } from "@pocket/theme";
import type { IconName } from "@pocket/ui";

import { regularAmount } from "../../allowance/index.ts";
import type { DayPlan } from "../calendar/use-plan.ts";
import type { Badges, Mark } from "./marks.ts";

export interface DayLine {
  title: string;
  icon: IconName;
  tone: Tone;
  /** For each day. */
  marks: Mark[][];
}

/** The lines under the chores, as far as the week has anything for them. */
export function moneyAndAbsences(days: DayPlan[], badges: Badges, t: Translate, format: Formats): DayLine[] {
  const line = (
    title: string,
    look: { icon: IconName; tone: Tone },
    marksOn: (plan: DayPlan) => (Partial<Mark> & { childId: string })[],
  ): DayLine => ({
    title,
    ...look,
    marks: days.map((plan) =>
      marksOn(plan).map(({ childId, ...mark }) => ({
        ...look,
        label: "",
        badge: badges.get(childId),
        ...mark,
      })),
    ),
  });
  return [
    line(t("board.payday"), { icon: "cash", tone: "positive" }, ({ paydays }) =>
      paydays.map(({ childId, amountMinor, isHeld }) => ({
        childId,
        label: format.money(amountMinor),
        ...(isHeld && { icon: "waiting", tone: "warning", label: t("board.held") }),
      })),
    ),
    line(t("allowance.regular.title"), { icon: "repeat", tone: "info" }, ({ regulars }) =>
      regulars.map(({ childId, regular }) => ({ childId, label: regularAmount(regular, t, format) })),
    ),
    line(t("board.away"), { icon: "away", tone: "info" }, ({ away }) => away.map((childId) => ({ childId }))),
  ].filter(({ marks }) => marks.some((day) => day.length > 0));
}

import type { Line } from "@pocket/rules";
import type { IconName } from "@pocket/ui";

export const LINE_ICONS: Record<Line, IconName> = {
  allowance: "payday",
  reward: "chore",
  deposit: "deposit",
  toGoal: "moveIn",
  fromGoal: "moveOut",
  adjustment: "adjust",
  opening: "wallet",
  cash: "cash",
  count: "count",
  advance: "advance",
  toys: "toys",
  games: "games",
  food: "food",
  clothes: "clothes",
  gifts: "gifts",
  other: "other",
};

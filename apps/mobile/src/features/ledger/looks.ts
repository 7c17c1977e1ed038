import type { MessageKey } from "@pocket/i18n";
import { type Line, type LineGroup, LINES } from "@pocket/rules";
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
  transfer: "transfer",
  toys: "toys",
  games: "games",
  food: "food",
  clothes: "clothes",
  gifts: "gifts",
  other: "other",
};

export const GROUP_TITLES = {
  earned: "overview.earned",
  spent: "overview.spent",
  saved: "ledger.goalMoves",
  adjusted: "ledger.adjusted",
} as const satisfies Record<LineGroup, MessageKey>;

export function toneOf(line: Line, amountMinor: number): "positive" | "info" | "primary" {
  if (LINES[line].group === "saved") return "info";
  return amountMinor > 0 ? "positive" : "primary";
}

import type { GOAL_COMMANDS } from "@pocket/rules";

import { titled, type WriteWording } from "../../frame/wording.ts";

export const GOAL_WRITE_WORDS: WriteWording<typeof GOAL_COMMANDS> = {
  addGoal: titled("goals.add"),
  editGoal: titled("common.edit"),
  moveGoalMoney: titled("ledger.goalMoves"),
  buyGoal: titled("goals.bought"),
  deleteGoal: titled("goals.delete"),
};

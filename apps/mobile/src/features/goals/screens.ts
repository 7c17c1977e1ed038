import type { GoalRoutes } from "../../routes/goals.ts";
import type { Screens } from "../../routes/index.ts";
import { GoalEditorScreen } from "./GoalEditorScreen.tsx";

export { GoalsScreen } from "./GoalsScreen.tsx";

export const GOAL_SCREENS: Screens<GoalRoutes> = {
  GoalEditor: GoalEditorScreen,
};

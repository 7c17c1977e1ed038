
import type { Screens } from "./stack.tsx";

export type SavingRoutes = {
  Allowance: { childId: string };
  Goal: { id: string };
  GoalEditor: { childId: string; id?: string };
};

export const SAVING_SCREENS: Screens<SavingRoutes> = {};

import type { Addresses } from "./address.ts";

export type GoalRoutes = {
  GoalEditor: { childId: string; id?: string };
};

export const GOAL_ADDRESSES: Addresses<GoalRoutes> = {
  GoalEditor: { path: "children/:childId/goal" },
};

import type { Day } from "@pocket/rules";

import type { Screens } from "./stack.tsx";

export type PlanningRoutes = {
  /** With the id of a proposal, a parent accepts it with changes. */
  ChoreEditor: { id?: string; date?: Day; childId?: string };
  Chores: undefined;
  Away: undefined;
};

export const PLANNING_SCREENS: Screens<PlanningRoutes> = {};

import type { Day } from "@pocket/rules";

import type { Addresses } from "./address.ts";

export type ChoreRoutes = {
  Chores: undefined;
  /** `like` names an occurrence to plan again. */
  ChoreEditor: { id?: string; date?: Day; childId?: string; like?: string };
  Occurrence: { id: string };
  Away: undefined;
  Starters: undefined;
  Routines: undefined;
};

export const CHORE_ADDRESSES: Addresses<ChoreRoutes> = {
  Chores: { path: "chores" },
  ChoreEditor: { path: "chore" },
  Occurrence: { path: "chore-days/:id" },
  Away: { path: "away", who: "parent" },
  Starters: { path: "chores/ideas", who: "parent" },
  Routines: { path: "chores/order", who: "parent" },
};

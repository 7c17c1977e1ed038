import type { Day } from "@pocket/rules";

import type { Addresses } from "./address.ts";

export type ChoreRoutes = {
  Chores: undefined;
  ChoreEditor: { id?: string; date?: Day; childId?: string };
  Occurrence: { id: string };
  Away: undefined;
};

export const CHORE_ADDRESSES: Addresses<ChoreRoutes> = {
  Chores: { path: "chores" },
  ChoreEditor: { path: "chore" },
  Occurrence: { path: "chore-days/:id" },
  Away: { path: "away" },
};

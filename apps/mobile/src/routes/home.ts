import type { LedgerFilter } from "@pocket/rules";

import type { Addresses } from "./address.ts";

export type HomeRoutes = {
  Child: { childId: string; filter?: LedgerFilter };
  Approvals: undefined;
};

export const HOME_ADDRESSES: Addresses<HomeRoutes> = {
  Child: { path: "children/:childId", json: ["filter"] },
  Approvals: { path: "approvals", who: "parent" },
};
